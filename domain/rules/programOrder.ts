import type { ProgramSort } from '../contracts/catalogue';
import { Goal, Level, Location, type ProgramSummary } from '../contracts/programs';

type Comparison = (a: ProgramSummary, b: ProgramSummary) => number;

// Not localeCompare: the phone and the server must agree whatever their locales.
const compareText = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

const oldestFirst: Comparison = (a, b) =>
  compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id);

const COMPARISONS: Record<Exclude<ProgramSort, 'recommended'>, Comparison> = {
  most_followed: (a, b) => b.followerCount - a.followerCount,
  newest: (a, b) => compareText(b.createdAt, a.createdAt),
  shortest: (a, b) => a.weeks - b.weeks || a.minutes - b.minutes,
};

const rotated = <Item>(items: readonly Item[], by: number): Item[] => [
  ...items.slice(by % items.length),
  ...items.slice(0, by % items.length),
];

/** The nine pairs of level and goal, arranged so that neighbours share neither. */
const SHELVES = [0, 1, 2].flatMap((shift) =>
  Level.options.map((level, index) => ({ level, goal: rotated(Goal.options, shift)[index] })),
);

/** The top item of every pile, then the second of every pile, and so on. */
function dealt<Item>(piles: readonly (readonly Item[])[]): Item[] {
  const rounds: Item[][] = [];
  for (const pile of piles) pile.forEach((item, round) => (rounds[round] ??= []).push(item));
  return ([] as Item[]).concat(...rounds);
}

function familiesOf<P extends ProgramSummary>(programs: readonly P[]): P[][] {
  const families = new Map<string, P[]>();
  for (const program of programs) {
    const editions = families.get(program.familyId);
    if (editions) editions.push(program);
    else families.set(program.familyId, [program]);
  }
  return [...families.values()];
}

/** One edition of every family before any family's second. Families must come in side by side. */
export function mixFamilies<P extends ProgramSummary>(programs: readonly P[]): P[] {
  const rounds: P[][] = [];
  let round = 0;
  let previous: string | undefined;
  for (const program of programs) {
    round = program.familyId === previous ? round + 1 : 0;
    previous = program.familyId;
    (rounds[round] ??= []).push(program);
  }
  return ([] as P[]).concat(...rounds);
}

/**
 * Whole families, taking turns by level, goal and place. Followers play no part, so the order
 * holds still while a member scrolls or pages through it. It is total, whatever order they come in.
 */
export function familyByFamily<P extends ProgramSummary>(programs: readonly P[]): P[] {
  const families = familiesOf([...programs].sort(oldestFirst));
  const shelves = SHELVES.map(({ level, goal }, index) =>
    dealt(
      rotated(Location.options, index).map((location) =>
        families.filter(
          ([first]) => first?.level === level && first.goal === goal && first.location === location,
        ),
      ),
    ),
  );
  return dealt(shelves).flat();
}

/** Takes what `familyByFamily` gives. Ties fall back on the recommended mix. */
export function sortPrograms<P extends ProgramSummary>(
  families: readonly P[],
  sort: keyof typeof COMPARISONS,
): P[] {
  return mixFamilies(families)
    .map((program, rank) => ({ program, rank }))
    .sort((a, b) => COMPARISONS[sort](a.program, b.program) || a.rank - b.rank)
    .map(({ program }) => program);
}
