export { MyPrograms as default } from '@/components/following/MyPrograms';
