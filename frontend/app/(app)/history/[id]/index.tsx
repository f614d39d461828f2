export { LogScreen as default } from '@/components/history/LogScreen';
