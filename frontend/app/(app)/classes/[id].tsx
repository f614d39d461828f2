export { ClassDetail as default } from '@/components/classes/ClassDetail';
