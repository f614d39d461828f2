import type { PerformedSet } from '@gym/domain/contracts/history';
import type { WeightUnit } from '@gym/domain/contracts/measures';
import { formatClock } from '@gym/domain/rules/typedNumbers';
import { formatWeight, fromKg } from '@gym/domain/rules/weights';
import { spokenDuration } from './prescription';
import { counted } from './words';

export type SetField = keyof PerformedSet;

export const FIELD_NAMES: Record<SetField, string> = {
  weightKg: 'Weight',
  reps: 'Reps',
  durationSec: 'Time',
};

/** What a field shows for a stored number. */
export function fieldText(field: SetField, value: number | undefined, unit: WeightUnit): string {
  if (value === undefined) return '';
  if (field === 'durationSec') return formatClock(value);
  return String(field === 'weightKg' ? fromKg(value, unit) : value);
}

/** "kg", "reps" or "time". */
export function fieldUnit(field: SetField, unit: WeightUnit): string {
  return field === 'weightKg' ? unit : FIELD_NAMES[field].toLowerCase();
}

/** "50 kg × 10, 10, 9", "12, 11 reps" or "45 s". A weight is named again only where it changes. */
export function setsText(sets: readonly PerformedSet[], unit: WeightUnit): string {
  return sets
    .map(({ weightKg, reps, durationSec = 0 }, index) => {
      const effort = reps === undefined ? spokenDuration(durationSec) : String(reps);
      if (weightKg === undefined)
        return reps && index === sets.length - 1 ? counted(reps, 'rep') : effort;
      return weightKg === sets[index - 1]?.weightKg
        ? effort
        : `${formatWeight(weightKg, unit)} × ${effort}`;
    })
    .join(', ');
}
