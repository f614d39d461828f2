import { loadLater } from '@/components/shell/loadLater';

export default loadLater(
  async () => (await import('@/components/live/CoachSessions')).CoachSessions,
);
