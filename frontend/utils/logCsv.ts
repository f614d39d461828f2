import type { WeightUnit } from '@gym/domain/contracts/measures';
import type { SessionLog } from '@gym/domain/contracts/sessionLogs';
import { dateIn } from '@gym/domain/rules/calendar';
import { setsByExercise } from '@gym/domain/rules/loggedSets';
import { logMinutes } from '@gym/domain/rules/trainingWeeks';
import { fromKg } from '@gym/domain/rules/weights';
import Papa from 'papaparse';
import { formatDate } from './dates';

interface CsvStyle {
  unit: WeightUnit;
  zone: string;
  /** Where 62,5 is a number, spreadsheets expect semicolons between the columns. */
  decimalComma: boolean;
}

/** Without it, Excel reads UTF-8 as a local code page. */
const BYTE_ORDER_MARK = '\uFEFF';
const STARTS_A_FORMULA = /^\s*[=+\-@]|^[\t\r]/;

function rowsOf(log: SessionLog, { unit, zone, decimalComma }: CsvStyle): unknown[][] {
  const session = [
    dateIn(zone, log.doneAt),
    formatDate(log.doneAt, 'time', zone),
    log.programTitle,
    log.week,
    log.day,
    log.dayTitle,
    logMinutes(log) || undefined,
  ];
  const written = (weightKg: number): string =>
    String(fromKg(weightKg, unit)).replace('.', decimalComma ? ',' : '.');
  return setsByExercise(log.entries)
    .flatMap(({ sets }) =>
      sets
        .flatMap((set) => Array.from({ length: set.sets ?? 1 }, () => set))
        .map(({ exercise, reps, weightKg, durationSec, warmUp, assisted }, index) => [
          exercise,
          index + 1,
          reps,
          weightKg === undefined ? undefined : written(weightKg),
          durationSec,
          warmUp ? 'warm-up' : assisted ? 'assisted' : undefined,
        ]),
    )
    .map((set, index) => [...session, ...set, index === 0 ? log.note : undefined]);
}

/** One row a set, in the member's unit and zone. A log's note stands on its first row. */
export function logsAsCsv(logs: readonly SessionLog[], style: CsvStyle): string {
  const fields = [
    ...['Date', 'Finished', 'Program', 'Week', 'Day', 'Session', 'Session minutes'],
    ...['Exercise', 'Set', 'Reps', `Weight (${style.unit})`, 'Seconds', 'Set type', 'Note'],
  ];
  const table = { fields, data: logs.flatMap((log) => rowsOf(log, style)) };
  const delimiter = style.decimalComma ? ';' : ',';
  return BYTE_ORDER_MARK + Papa.unparse(table, { delimiter, escapeFormulae: STARTS_A_FORMULA });
}
