import Papa from 'papaparse';
import { aStoredLog, squat } from '@/testing/logs';
import { logsAsCsv } from './logCsv';

const style = { unit: 'kg', zone: 'Europe/Paris', decimalComma: false } as const;
const rowsIn = (csv: string) => Papa.parse<Record<string, string>>(csv, { header: true }).data;

test('each set is a row, dated in the local zone, with the note on the first', () => {
  const csv = logsAsCsv([aStoredLog({ note: 'Très "dur",\nmais bon' })], style);
  const set = { Date: '2027-01-11', Finished: '00:30', Reps: '8', 'Weight (kg)': '62.5' };
  expect(csv.startsWith('\uFEFFDate,')).toBe(true);
  expect(rowsIn(csv)).toMatchObject([
    { ...set, Set: '1', Note: 'Très "dur",\nmais bon' },
    { ...set, Set: '2', Note: '' },
  ]);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', ' =1', '=A1\nsecond line'])(
  '%j stays text in a spreadsheet',
  (text) => {
    const log = aStoredLog({
      note: text,
      programTitle: text,
      entries: [{ ...squat, exercise: text }],
    });
    const inert = `'${text}`;
    expect(rowsIn(logsAsCsv([log], style))).toMatchObject([
      { Note: inert, Program: inert, Exercise: inert },
    ]);
  },
);

test('where decimals take a comma, columns take a semicolon; pounds are pounds', () => {
  const csv = logsAsCsv([aStoredLog()], { ...style, unit: 'lb', decimalComma: true });
  expect(csv).toContain(';Weight (lb);');
  expect(csv).toContain(';Back Squat;1;8;137,79;');
});
