import type { Equipment } from '@gym/domain/contracts/exercises';
import type { ProgramSummary } from '@gym/domain/contracts/programs';
import { EQUIPMENT_LABELS } from '@/constants/labels';
import { counted, dotted, inMinutes } from './words';

export const daysAWeek = (days: number): string => `${counted(days, 'day')} a week`;

/** "8 weeks · 3 days a week · 30 min". */
export function commitment({ weeks, daysPerWeek, minutes }: ProgramSummary): string {
  return dotted(counted(weeks, 'week'), daysAWeek(daysPerWeek), inMinutes(minutes));
}

/** "dumbbells, a bench and a step", or "no equipment". */
export function equipmentInWords(equipment: readonly Equipment[]): string {
  const names = equipment
    .map((piece) => EQUIPMENT_LABELS[piece].toLowerCase())
    .map((name) => (name.endsWith('s') ? name : `a ${name}`));
  const last = names.pop() ?? 'no equipment';
  return names.length > 0 ? `${names.join(', ')} and ${last}` : last;
}

/** "Dumbbells, Bench", or "No equipment". */
export function equipmentList(equipment: readonly Equipment[]): string {
  return equipment.map((piece) => EQUIPMENT_LABELS[piece]).join(', ') || 'No equipment';
}

export function byline({ creatorName, followerCount }: ProgramSummary): string {
  return dotted(creatorName, counted(followerCount, 'follower'));
}
