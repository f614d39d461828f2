import { Program, ProgramDay } from '@gym/domain/contracts/programs';
import { bestFits } from '@gym/domain/rules/programFinder';
import { buildCatalogue, coachingTeams } from './catalogue';
import { families } from './families/all';
import { exerciseOf } from './programs/exerciseOf';
import {
  groupOf,
  lackingAnEquipmentFreeProgram,
  nearCopies,
  repeatedTitles,
} from './programs/rules/checkCatalogue';
import { checkProgram } from './programs/rules/checkProgram';
import advanced from './released/advanced.json';
import beginner from './released/beginner.json';
import intermediate from './released/intermediate.json';

const programs = buildCatalogue();
const byId = (id) => programs.find((program) => program.id === id);
const idsWhere = (isWrong) => programs.filter(isWrong).map(({ id }) => id);
const linesOf = (program) => program.days.flatMap((day) => day.exercises);

describe('the built-in catalogue', () => {
  test('has over 300 programs, ten or more for each level, goal and location', () => {
    const groups = programs.map(groupOf);
    const sizes = [...new Set(groups)].map(
      (group) => groups.filter((other) => other === group).length,
    );
    expect(programs.length).toBeGreaterThan(300);
    expect(sizes).toHaveLength(18);
    expect(Math.min(...sizes)).toBeGreaterThanOrEqual(10);
  });

  test('gives every family four to six editions', () => {
    const odd = families.filter(({ editions }) => editions.length < 4 || editions.length > 6);
    expect(odd.map(({ id }) => id)).toEqual([]);
  });

  test('keeps every coaching rule in every program', () => {
    expect(programs.flatMap(checkProgram)).toEqual([]);
  });

  test('has no near copies and no repeated titles', () => {
    expect(nearCopies(programs)).toEqual([]);
    expect(repeatedTitles(programs)).toEqual([]);
  });

  test('has an equipment-free home program wherever one is honest', () => {
    expect(lackingAnEquipmentFreeProgram(programs)).toEqual([]);
  });

  test.each(['lose_weight', 'gain_muscle', 'stay_fit'])(
    'fits a beginner at home with dumbbells, three days and half an hour: %s',
    (goal) => {
      const summaries = programs.map((program) => ({ ...program, followerCount: 0 }));
      const place = { location: 'home', equipment: ['dumbbells'] };
      const [best] = bestFits(summaries, { goal, level: 'beginner', place, days: 3, minutes: 30 });
      expect(best).toMatchObject({
        misses: [],
        program: { equipment: ['dumbbells'], daysPerWeek: 3 },
      });
    },
  );

  test('is the same every time it is built', () => {
    expect(JSON.stringify(buildCatalogue()) === JSON.stringify(programs)).toBe(true);
  });
});

describe('every program', () => {
  test('fits the contracts', () => {
    const Days = ProgramDay.array();
    const fits = (program) =>
      Program.safeParse({ ...program, followerCount: 0, published: true }).success &&
      Days.safeParse(program.days).success;
    expect(idsWhere((program) => !fits(program))).toEqual([]);
    expect(
      idsWhere(
        ({ title, weeks }) => title.length < 3 || title.length > 80 || weeks < 1 || weeks > 16,
      ),
    ).toEqual([]);
  });

  test('asks for reps or for time, as each exercise is measured', () => {
    const isMeasured = (line) =>
      exerciseOf(line).measure === 'reps'
        ? line.reps > 0 && !line.durationSec
        : line.durationSec > 0 && !line.reps;
    expect(idsWhere((program) => !linesOf(program).every(isMeasured))).toEqual([]);
  });

  test('is credited to a coaching team and shows one of its own exercises on the cover', () => {
    expect(idsWhere(({ creatorId }) => !coachingTeams.some(({ id }) => id === creatorId))).toEqual(
      [],
    );
    expect(
      idsWhere(
        (program) => !linesOf(program).some((line) => line.exerciseId === program.coverExerciseId),
      ),
    ).toEqual([]);
  });

  test('says who it is for, what a week is like, how it progresses and what to do next', () => {
    expect(
      idsWhere(
        ({ description }) =>
          !/^For .+\n\nYou train .+\n\n.+\n\n(.+\n\n)?.+“.+”.+$/.test(description),
      ),
    ).toEqual([]);
  });
});

describe('a description', () => {
  test('takes its figures from the days', () => {
    const { description, minutes, days } = byId('classic-upper-lower');
    expect([...new Set(days.filter((day) => day.easy).map((day) => day.week))]).toEqual([6, 12]);
    expect(description).toContain(`four days a week, for about ${minutes} minutes`);
    expect(description).toContain('Weeks 6 and 12 are easy');
  });

  test('leads from a taster to the full plan of its family', () => {
    expect(byId('machines-and-walk-taster').description).toContain(
      'carry on with “Machines and Incline Walk”, which runs for 8 weeks',
    );
  });
});

// Enrolments, slots and logs hold these ids. To change a program's weeks or days, add an edition.
test('released programs keep their ids, their weeks and their days a week', () => {
  const released = { ...beginner, ...intermediate, ...advanced };
  const shapes = programs.map(({ id, weeks, daysPerWeek }) => [id, [weeks, daysPerWeek]]);
  expect(Object.fromEntries(shapes)).toEqual(released);
  expect(shapes).toHaveLength(Object.keys(released).length);

  const dayIds = (id) => {
    const [weeks, perWeek] = released[id];
    return Array.from(
      { length: weeks * perWeek },
      (_, index) => `${id}-w${Math.floor(index / perWeek) + 1}d${(index % perWeek) + 1}`,
    );
  };
  expect(
    idsWhere(({ id, days }) => days.map((day) => day.id).join() !== dayIds(id).join()),
  ).toEqual([]);
});
