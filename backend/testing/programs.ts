import { randomUUID } from 'node:crypto';
import { aProgram } from '@gym/domain/testing/programs';
import { Program } from '../models/Program';
import { ProgramDay } from '../models/ProgramDay';
import { refreshProgram } from '../services/catalogue';
import type { BuiltInProgram } from '../services/catalogueLoading';

type Changes = Partial<Omit<BuiltInProgram, 'days'>>;

/** A small program with its days: two weeks of two, unless `changes` say otherwise. */
export function smallProgram(changes: Changes = {}): BuiltInProgram {
  const { id = randomUUID(), weeks = 2, daysPerWeek = 2 } = changes;
  const { followerCount, ...summary } = aProgram(id, { weeks, daysPerWeek });
  return {
    ...summary,
    description: 'Squats and push-ups.',
    suggestedWeekdays: [0, 2, 4, 5, 1, 3, 6].slice(0, daysPerWeek).sort(),
    ...changes,
    days: Array.from({ length: weeks * daysPerWeek }, (_, index) => {
      const [week, day] = [Math.floor(index / daysPerWeek) + 1, (index % daysPerWeek) + 1];
      return {
        id: `${id}-w${week}d${day}`,
        programId: id,
        week,
        day,
        title: `Full body ${day}`,
        exercises: [{ name: 'Squat', sets: 3, reps: 8 }],
      };
    }),
  };
}

/** Stores a small program as a creator's, beside the built-in ones. */
export async function addProgram({
  published = true,
  ...changes
}: Changes & { published?: boolean } = {}) {
  const program = smallProgram(changes);
  const { id, days, ...fields } = program;
  await ProgramDay.insertMany(days.map(({ id: _id, ...day }) => ({ _id, ...day })));
  await Program.create({ _id: id, ...fields, published });
  await refreshProgram(id);
  return program;
}
