import type { DayExercise } from '@gym/domain/contracts/programs';

/** "45 s", "90 s", "2 min", "2 min 30 s": seconds up to two minutes, as lifters count them. */
export function spokenDuration(seconds: number): string {
  if (seconds < 120) return `${seconds} s`;
  const minutes = `${Math.floor(seconds / 60)} min`;
  return seconds % 60 === 0 ? minutes : `${minutes} ${seconds % 60} s`;
}

type Dose = Pick<DayExercise, 'sets' | 'reps' | 'repsMax' | 'durationSec' | 'perSide'>;

function amount({ sets = 1, reps, repsMax, durationSec }: Dose): string {
  const times = sets > 1 ? `${sets} × ` : '';
  if (reps === undefined) {
    if (durationSec !== undefined) return times + spokenDuration(durationSec);
    return sets > 1 ? `${sets} sets` : '1 set';
  }
  const range = repsMax !== undefined && repsMax > reps ? `${reps}–${repsMax}` : `${reps}`;
  return sets > 1 ? times + range : `${range} ${range === '1' ? 'rep' : 'reps'}`;
}

/** "3 × 8–12", "2 × 30 s each side", "20 min". */
export function prescription(dose: Dose): string {
  return dose.perSide ? `${amount(dose)} each side` : amount(dose);
}
