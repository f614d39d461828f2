import { privacyApi } from '@gym/domain/contracts/privacy';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { callerFor } from '@/services/api';
import { logStorage } from '@/services/logStorage';
import { saveFile } from '@/services/saveFile';
import { endSignIn, useUser } from '@/stores/account';
import { useQueuedLogs } from '@/stores/outbox';
import { useSessionStore } from '@/stores/session';
import { toast } from '@/stores/toasts';
import { today } from '@/utils/dates';
import { requireConnection } from './connected';

const call = callerFor(privacyApi);

/** Years of sessions are several megabytes. */
const EXPORT_TIMEOUT_MS = 120_000;

export function useExportData(): UseMutationResult<void, Error, void> {
  const unsentLogs = useQueuedLogs().filter(({ status }) => status !== 'delivered');
  return useMutation({
    async mutationFn() {
      requireConnection();
      const stored = await call('GET /me/export', { timeout: EXPORT_TIMEOUT_MS });
      const json = JSON.stringify({ ...stored, unsentLogs });
      await saveFile(`gym-club-workout-${today()}.json`, 'application/json', json);
    },
  });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { id } = useUser();
  const sessionStore = useSessionStore();
  return useMutation({
    async mutationFn() {
      requireConnection();
      await call('DELETE /me');
      await endSignIn('signedOut');
      await sessionStore.getState().discard();
      // Whatever outlives a sign-out is stored under its account's id.
      const left = (await logStorage.getAllKeys()).filter((key) => key.includes(id));
      await Promise.all(left.map((key) => logStorage.removeItem(key)));
      toast({ message: 'Your account is deleted' });
    },
  });
}
