import type { Equipment, Load, Muscle, Pattern } from '@gym/domain/contracts/exercises';
import type { Level } from '@gym/domain/contracts/programs';

/** An exercise as it is written down. `library.ts` works out the rest. */
export interface Definition<Id extends string = string> {
  name: string;
  pattern: Pattern;
  muscles: readonly Muscle[];
  secondaryMuscles?: readonly Muscle[];
  equipment?: readonly Equipment[];
  /** Only where the equipment does not say it. */
  load?: Load;
  timed?: boolean;
  perSide?: boolean;
  /** The lowest level that is given it, when that is not beginner. */
  from?: Level;
  jumping?: boolean;
  /** Cardio whose minutes count double. */
  vigorous?: boolean;
  setUp: string;
  cues: readonly string[];
  /** Closest first. Those that need only home equipment are also the home substitutes. */
  swaps: readonly Id[];
}

type Shared = Pick<Definition, 'pattern' | 'muscles' | 'secondaryMuscles' | 'timed' | 'perSide'>;
type Own = Omit<Definition, keyof Shared> & Partial<Shared>;

/** Variations of one movement: they share its facts unless they state their own. */
export function variations<const Entries extends Record<string, Own>>(
  shared: Shared,
  entries: Entries,
): { [Id in keyof Entries]: Definition<Entries[Id]['swaps'][number]> } {
  const merged = Object.entries(entries).map(([id, own]) => [id, { ...shared, ...own }]);
  return Object.fromEntries(merged);
}
