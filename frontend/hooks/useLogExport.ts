import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { readAllLogs } from '@/queries/sessionLogs';
import { saveFile } from '@/services/saveFile';
import { useUser } from '@/stores/account';
import { useQueuedLogs } from '@/stores/outbox';
import { toast } from '@/stores/toasts';
import { phoneZone, today } from '@/utils/dates';
import { logsAsCsv } from '@/utils/logCsv';

/** Hands the member every log as a CSV file. It needs a connection, so that none is left out. */
export function useLogExport(): UseMutationResult<void, Error, void> {
  const { weightUnit: unit } = useUser();
  const queued = useQueuedLogs();
  return useMutation({
    async mutationFn() {
      const logs = await readAllLogs(queued);
      if (logs.length === 0) return toast({ kind: 'info', message: 'No sessions to export yet' });
      const decimalComma = (0.5).toLocaleString().includes(',');
      const csv = logsAsCsv(logs, { unit, zone: phoneZone(), decimalComma });
      await saveFile(`gym-club-sessions-${today()}.csv`, 'text/csv', csv);
    },
  });
}
