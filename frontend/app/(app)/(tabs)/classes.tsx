export { Timetable as default } from '@/components/classes/Timetable';
