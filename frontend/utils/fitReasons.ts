import type { Fit, Wishes } from '@gym/domain/rules/programFinder';
import { GOAL_LABELS, LEVEL_LABELS } from '@/constants/labels';
import { daysAWeek, equipmentInWords } from './programFacts';

export interface Reason {
  text: string;
  met: boolean;
}

/** Why a program was offered, and before that where it falls short. */
export function fitReasons({ program, misses }: Fit, wishes: Wishes): Reason[] {
  const { daysPerWeek, minutes, equipment, location } = program;
  const goal = GOAL_LABELS[program.goal].toLowerCase();
  const level = LEVEL_LABELS[program.level];
  const days = daysAWeek(daysPerWeek);
  const needs = equipment.length > 0 ? `only ${equipmentInWords(equipment)}` : 'no equipment';

  const wordings = [
    ['goal', `Built to help you ${goal}`, `Built to help you ${goal} instead`],
    ['level', `${level} level, like you`, `${level} level, easier than you asked for`],
    [
      'place',
      location === 'gym' ? 'Made for the gym floor' : `Needs ${needs}`,
      'A home program, which you can do at the gym too',
    ],
    [
      'days',
      daysPerWeek === wishes.days ? `${days}, as you asked` : `${days}, within your ${wishes.days}`,
      `${days}, ${daysPerWeek - wishes.days} more than you asked for`,
    ],
    [
      'minutes',
      `About ${minutes} min a session`,
      `About ${minutes} min a session, ${minutes - wishes.minutes} more than you asked for`,
    ],
  ] as const;

  const reasons = wordings.map(([wish, whenMet, whenMissed]) =>
    misses.includes(wish) ? { text: whenMissed, met: false } : { text: whenMet, met: true },
  );
  return [...reasons.filter(({ met }) => !met), ...reasons.filter(({ met }) => met)];
}
