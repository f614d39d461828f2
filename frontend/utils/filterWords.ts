import type { ProgramFilters } from '@gym/domain/contracts/catalogue';
import type { ProgramSummary } from '@gym/domain/contracts/programs';
import type { FilterName } from '@gym/domain/rules/programSearch';
import { EQUIPMENT_LABELS, GOAL_LABELS, LEVEL_LABELS, LOCATION_LABELS } from '@/constants/labels';
import { daysAWeek } from './programFacts';

export const upToMinutes = (minutes: number): string => `Up to ${minutes} min`;

/** One chosen filter in a few words: "3 days a week", "Dumbbells + 2". */
export function filterInWords(
  name: FilterName,
  filters: ProgramFilters,
  programs: readonly ProgramSummary[],
): string {
  const { level, goal, location, creatorId, q, daysPerWeek, maxMinutes, equipment = [] } = filters;
  const [piece, ...more] = equipment;
  const words: Record<FilterName, () => string | 0 | undefined> = {
    level: () => level && LEVEL_LABELS[level],
    goal: () => goal && GOAL_LABELS[goal],
    location: () => location && LOCATION_LABELS[location],
    creatorId: () => programs.find((program) => program.creatorId === creatorId)?.creatorName,
    q: () => q?.trim(),
    daysPerWeek: () => daysPerWeek && daysAWeek(daysPerWeek),
    maxMinutes: () => maxMinutes && upToMinutes(maxMinutes),
    equipment: () =>
      piece ? EQUIPMENT_LABELS[piece] + (more.length ? ` + ${more.length}` : '') : 'No equipment',
  };
  // Only a creator can vanish, with their last program.
  return words[name]() || 'Creator';
}
