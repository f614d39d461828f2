export { LogEditor as default } from '@/components/history/LogEditor';
