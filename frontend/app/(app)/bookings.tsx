export { MyBookings as default } from '@/components/classes/MyBookings';
