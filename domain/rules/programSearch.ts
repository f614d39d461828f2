import type { ProgramFilters, ProgramSort } from '../contracts/catalogue';
import type { Equipment } from '../contracts/exercises';
import type { ProgramSummary } from '../contracts/programs';
import { inOrder } from './keptOrders';
import { mixFamilies } from './programOrder';
import { remember } from './remember';
import { searchableTitle, titleMatcher } from './titleSearch';

export type FilterName = keyof ProgramFilters;

/** From what a member gives up most readily to what matters most. */
const EASIEST_TO_DROP: readonly FilterName[] = [
  'creatorId',
  'maxMinutes',
  'daysPerWeek',
  'equipment',
  'location',
  'q',
  'goal',
  'level',
];

const titleOf = remember((program: ProgramSummary) => searchableTitle(program.title));
const sectionsOf = remember(
  (_ordered: readonly ProgramSummary[]): Record<string, ProgramSummary[]> => ({}),
);

export function canBeDoneWith(program: ProgramSummary, owned: readonly Equipment[]): boolean {
  return program.equipment.every((needed) => owned.includes(needed));
}

function matcher(filters: ProgramFilters): (program: ProgramSummary) => boolean {
  const { level, goal, location, creatorId, daysPerWeek, maxMinutes, equipment, q } = filters;
  const matchesTitle = q ? titleMatcher(q) : undefined;
  return (program) =>
    (!level || program.level === level) &&
    (!goal || program.goal === goal) &&
    (!location || program.location === location) &&
    (!creatorId || program.creatorId === creatorId) &&
    (!daysPerWeek || program.daysPerWeek === daysPerWeek) &&
    (!maxMinutes || program.minutes <= maxMinutes) &&
    (!equipment || canBeDoneWith(program, equipment)) &&
    (!matchesTitle || matchesTitle(titleOf(program)));
}

/**
 * The programs that pass every filter, in order: the answer of `GET /programs` and of the app's
 * own list. A catalogue is sorted once, so pass a new array when its programs change.
 */
export function searchPrograms<P extends ProgramSummary>(
  catalogue: readonly P[],
  filters: ProgramFilters,
  sort: ProgramSort = 'recommended',
): P[] {
  const { level, goal, location, ...finer } = filters;
  const ordered = inOrder(catalogue, sort);
  // These three have few combinations, so each is kept and the finer filters read only that part.
  const section = (sectionsOf(ordered)[`${level} ${goal} ${location}`] ??= ordered.filter(
    matcher({ level, goal, location }),
  )) as P[];
  const matches = section.filter(matcher(finer));
  return sort === 'recommended' ? mixFamilies(matches) : matches;
}

export function activeFilters(filters: ProgramFilters): FilterName[] {
  return EASIEST_TO_DROP.filter((name) =>
    Boolean(name === 'q' ? filters.q?.trim() : filters[name]),
  );
}

export interface WayOut {
  drop: FilterName;
  count: number;
}

/** For a search that found nothing: each single filter whose removal finds something. */
export function waysOut(catalogue: readonly ProgramSummary[], filters: ProgramFilters): WayOut[] {
  return activeFilters(filters)
    .map((drop) => ({
      drop,
      count: catalogue.filter(matcher({ ...filters, [drop]: undefined })).length,
    }))
    .filter(({ count }) => count > 0);
}
