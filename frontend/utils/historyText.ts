import type { Mark, RecordKind } from '@gym/domain/contracts/history';
import type { WeightUnit } from '@gym/domain/contracts/measures';
import { addDays, weekStartOf } from '@gym/domain/rules/calendar';
import { formatVolume, formatWeight, fromKg } from '@gym/domain/rules/weights';
import { formatDate } from './dates';
import { spokenDuration } from './prescription';
import { counted } from './words';

const RECORD_NAMES: Record<RecordKind, string> = {
  weight: 'Best weight',
  estimatedMax: 'Estimated max',
  reps: 'Most reps',
  duration: 'Longest time',
};

export function recordName(kind: RecordKind, assisted: boolean): string {
  return kind === 'weight' && assisted ? 'Least assistance' : RECORD_NAMES[kind];
}

/** "62.5 kg", "12 reps" or "45 s". An estimate is in whole units, as it is no more exact than that. */
export function markText(
  kind: RecordKind,
  { value }: Pick<Mark, 'value'>,
  unit: WeightUnit,
): string {
  if (kind === 'reps') return counted(value, 'rep');
  if (kind === 'duration') return spokenDuration(value);
  return kind === 'weight' ? formatWeight(value, unit) : formatVolume(value, unit);
}

/** The number that a chart plots for a mark. */
export function plottedValue(kind: RecordKind, { value }: Mark, unit: WeightUnit): number {
  return kind === 'weight' || kind === 'estimatedMax' ? fromKg(value, unit) : value;
}

/** "This week", "Last week" or "Week of 4 Jan 2027". */
export function weekHeading(weekStart: string, today: string): string {
  if (weekStart === weekStartOf(today)) return 'This week';
  if (addDays(weekStart, 7) === weekStartOf(today)) return 'Last week';
  return `Week of ${formatDate(weekStart, 'date')}`;
}
