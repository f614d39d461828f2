import { loadLater } from '@/components/shell/loadLater';

export default loadLater(async () => (await import('@/components/history/LogEditor')).LogEditor);
