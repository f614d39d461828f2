import fc from 'fast-check';
import type { ProgramFilters } from '../contracts/catalogue';
import type { Equipment } from '../contracts/exercises';
import { Goal, Level, Location, type ProgramSummary } from '../contracts/programs';

export function aProgram(id: string, changes: Partial<ProgramSummary> = {}): ProgramSummary {
  return {
    id,
    creatorId: 'strength-team',
    creatorName: 'Strength Team',
    familyId: id,
    title: id,
    level: 'beginner',
    goal: 'gain_muscle',
    location: 'home',
    weeks: 8,
    daysPerWeek: 3,
    minutes: 30,
    equipment: [],
    followerCount: 0,
    coverUrl: null,
    createdAt: '2027-01-01T00:00:00.000Z',
    ...changes,
  };
}

export const anyTrait = {
  level: fc.constantFrom(...Level.options),
  goal: fc.constantFrom(...Goal.options),
  location: fc.constantFrom(...Location.options),
  creatorId: fc.constantFrom('strength-team', 'cardio-team'),
  daysPerWeek: fc.integer({ min: 2, max: 5 }),
  equipment: fc.subarray<Equipment>(['dumbbells', 'band', 'bench']),
};
export const anyMinutes = fc.constantFrom(15, 30, 45, 60);

export const anyCatalogue = fc
  .array(
    fc.record({
      ...anyTrait,
      familyId: fc.constantFrom(...'abcdefgh'),
      title: fc.constantFrom('Push-Up Starter', 'Défi Kettlebell', 'Row and Lift'),
      weeks: fc.integer({ min: 1, max: 4 }),
      minutes: anyMinutes,
      followerCount: fc.nat(3),
      createdAt: fc.constantFrom('2027-01-01T00:00:00.000Z', '2027-02-01T00:00:00.000Z'),
    }),
    { maxLength: 80, size: 'max' },
  )
  .map((programs) => programs.map((traits, index) => aProgram(`program-${index}`, traits)));

export const anyFilters: fc.Arbitrary<ProgramFilters> = fc.record(
  { ...anyTrait, maxMinutes: anyMinutes },
  { requiredKeys: [] },
);
