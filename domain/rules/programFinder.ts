import type { Equipment } from '../contracts/exercises';
import { type Goal, Level, type ProgramSummary } from '../contracts/programs';
import { canBeDoneWith, searchPrograms } from './programSearch';

/** A club has every piece of equipment; at home there is only what the member owns. */
export type Place = { location: 'gym' } | { location: 'home'; equipment: Equipment[] };

export interface Wishes {
  goal: Goal;
  level: Level;
  place: Place;
  /** The most days a week, and the most minutes a session, that the member can give. */
  days: number;
  minutes: number;
}

export type Wish = keyof Wishes;

export interface Fit {
  program: ProgramSummary;
  /** The wishes that it does not meet. It meets all the others. */
  misses: Wish[];
}

export const WISHES: readonly Wish[] = ['goal', 'level', 'place', 'days', 'minutes'];

const FITS_OFFERED = 3;
/** In the units of `shortfalls`: a second edition of a family weighs as much as ten minutes over. */
const REPEATED_FAMILY = 2;

const levelRank = (level: Level): number => Level.options.indexOf(level);

/** Never harder than the member's level, and never with equipment that they lack. */
function isWithinReach(program: ProgramSummary, { level, place }: Wishes): boolean {
  if (levelRank(program.level) > levelRank(level)) return false;
  if (place.location === 'gym') return true;
  return program.location === 'home' && canBeDoneWith(program, place.equipment);
}

/** How badly each wish is missed, where 1 is a session five minutes too long. */
function shortfalls(program: ProgramSummary, wishes: Wishes): Record<Wish, number> {
  return {
    goal: program.goal === wishes.goal ? 0 : 8,
    level: 5 * (levelRank(wishes.level) - levelRank(program.level)),
    place: program.location === wishes.place.location ? 0 : 4,
    days: 3 * Math.max(0, program.daysPerWeek - wishes.days),
    minutes: Math.max(0, program.minutes - wishes.minutes) / 5,
  };
}

/** What the member offers and the program leaves unused: days, minutes and equipment. */
function slack(program: ProgramSummary, { days, minutes, place }: Wishes): number {
  const owned = place.location === 'home' ? place.equipment.length : 0;
  const idleEquipment = owned > 0 ? 1 - program.equipment.length / owned : 0;
  return (
    Math.max(0, days - program.daysPerWeek) +
    Math.max(0, minutes - program.minutes) / 20 +
    1.5 * idleEquipment
  );
}

interface Candidate extends Fit {
  shortfall: number;
  slack: number;
}

function assess(program: ProgramSummary, wishes: Wishes): Candidate {
  const missed = shortfalls(program, wishes);
  return {
    program,
    misses: WISHES.filter((wish) => missed[wish] > 0),
    shortfall: WISHES.reduce((sum, wish) => sum + missed[wish], 0),
    // A family is named after its most general edition, which wins a close call.
    slack: slack(program, wishes) + (program.id === program.familyId ? 0 : 0.5),
  };
}

/** Up to three programs, best first. Every full fit comes before any near miss. */
export function bestFits(catalogue: readonly ProgramSummary[], wishes: Wishes): Fit[] {
  let candidates = searchPrograms(catalogue, {})
    .filter((program) => isWithinReach(program, wishes))
    .map((program) => assess(program, wishes));
  const fits: Fit[] = [];

  const cost = ({ program, shortfall }: Candidate): number =>
    shortfall +
    REPEATED_FAMILY * fits.filter((fit) => fit.program.familyId === program.familyId).length;
  const compare = (a: Candidate, b: Candidate): number =>
    Math.sign(a.shortfall) - Math.sign(b.shortfall) || cost(a) - cost(b) || a.slack - b.slack;

  while (fits.length < FITS_OFFERED && candidates.length > 0) {
    const best = candidates.reduce((leader, next) => (compare(next, leader) < 0 ? next : leader));
    fits.push({ program: best.program, misses: best.misses });
    candidates = candidates.filter((candidate) => candidate !== best);
  }
  return fits;
}
