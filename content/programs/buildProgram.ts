import type { Equipment } from '@gym/domain/contracts/exercises';
import type { Program, ProgramDay } from '@gym/domain/contracts/programs';
import { equipmentFor } from '@gym/domain/rules/programShape';
import { programMinutes } from '@gym/domain/rules/sessionLength';
import { coverUrl } from '../mediaUrls';
import { buildWeek } from './buildWeek';
import { weeksOf } from './calendar';
import { describe } from './describe';
import { exerciseOf } from './exerciseOf';
import { type Edition, type Family, sessionsOf } from './notation';
import { TEAM_NAMES } from './teams';

export type BuiltInProgram = Omit<Program, 'followerCount' | 'published'> & {
  coverExerciseId: string;
  days: ProgramDay[];
};

export function equipmentOf(days: readonly ProgramDay[]): Equipment[] {
  return equipmentFor(days, (exerciseId) => exerciseOf({ exerciseId }));
}

export function buildProgram(family: Family, edition: Edition, nextTitle: string): BuiltInProgram {
  const days = weeksOf(family, edition).flatMap((week) => buildWeek(family, edition, week));
  const suggestedWeekdays = sessionsOf(edition).map(({ weekday }) => weekday);
  const minutes = programMinutes(days);
  const equipment = equipmentOf(days);
  return {
    id: edition.id,
    familyId: family.id,
    creatorId: family.team,
    creatorName: TEAM_NAMES[family.team],
    title: edition.title,
    description: describe({ family, edition, days, minutes, equipment, nextTitle }),
    level: family.level,
    goal: family.goal,
    location: family.location,
    weeks: edition.weeks,
    daysPerWeek: suggestedWeekdays.length,
    suggestedWeekdays,
    minutes,
    equipment,
    coverUrl: coverUrl(edition.id),
    coverExerciseId: edition.cover,
    createdAt: `${family.added}T00:00:00.000Z`,
    days,
  };
}
