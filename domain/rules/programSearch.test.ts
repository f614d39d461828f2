import fc from 'fast-check';
import { ProgramQuery, ProgramSort } from '../contracts/catalogue';
import { Goal, Level, Location, type ProgramSummary } from '../contracts/programs';
import { anyCatalogue, anyFilters, aProgram } from '../testing/programs';
import { activeFilters, searchPrograms, waysOut } from './programSearch';

const anySort = fc.constantFrom(...ProgramSort.options);
const ids = (programs: ProgramSummary[]) => programs.map(({ id }) => id);

describe('filters', () => {
  test('a search lists exactly the programs that pass every filter, once each', () => {
    fc.assert(
      fc.property(anyCatalogue, anyFilters, anySort, (catalogue, filters, sort) => {
        const { equipment, maxMinutes = Infinity, ...exact } = filters;
        const expected = catalogue.filter(
          (program) =>
            Object.entries(exact).every(([name, value]) => Reflect.get(program, name) === value) &&
            program.minutes <= maxMinutes &&
            !program.equipment.some((needed) => equipment && !equipment.includes(needed)),
        );
        expect(ids(searchPrograms(catalogue, filters, sort)).sort()).toEqual(ids(expected).sort());
      }),
    );
  });

  test('owning dumbbells allows programs that need less, and owning nothing is a filter', () => {
    const catalogue = [
      aProgram('bodyweight'),
      aProgram('dumbbells', { equipment: ['dumbbells'] }),
      aProgram('with-bench', { equipment: ['dumbbells', 'bench'] }),
    ];
    const owning = (equipment: string) =>
      ids(searchPrograms(catalogue, ProgramQuery.parse({ equipment })));
    expect(owning('dumbbells, band')).toEqual(['bodyweight', 'dumbbells']);
    expect(owning('none')).toEqual(['bodyweight']);
    expect(owning('')).toHaveLength(3);
  });

  test('blank values are no filter', () => {
    const blank = { level: '', goal: ' ', q: '', daysPerWeek: '', maxMinutes: '', sort: '' };
    expect(activeFilters(ProgramQuery.parse(blank))).toEqual([]);
  });
});

describe('order', () => {
  test('it does not depend on the order in which the programs arrived', () => {
    fc.assert(
      fc.property(anyCatalogue, anySort, (catalogue, sort) => {
        expect(ids(searchPrograms([...catalogue].reverse(), {}, sort))).toEqual(
          ids(searchPrograms(catalogue, {}, sort)),
        );
      }),
    );
  });

  test.each([
    ['most_followed', (program: ProgramSummary) => -program.followerCount],
    ['newest', (program: ProgramSummary) => -Date.parse(program.createdAt)],
    ['shortest', (program: ProgramSummary) => program.weeks * 1000 + program.minutes],
  ] as const)('%s sorts by what it says', (sort, key) => {
    fc.assert(
      fc.property(anyCatalogue, (catalogue) => {
        const keys = searchPrograms(catalogue, {}, sort).map(key);
        expect(keys).toEqual([...keys].sort((a, b) => a - b));
      }),
    );
  });

  test('under any filters, every family shows once before one shows twice', () => {
    fc.assert(
      fc.property(anyCatalogue, anyFilters, (catalogue, filters) => {
        const families = searchPrograms(catalogue, filters).map(({ familyId }) => familyId);
        const distinct = [...new Set(families)];
        expect(families.slice(0, distinct.length)).toEqual(distinct);
      }),
    );
  });

  test('new followers do not move the recommended order', () => {
    fc.assert(
      fc.property(anyCatalogue, (catalogue) => {
        const followed = catalogue.map((program, index) => ({ ...program, followerCount: index }));
        expect(ids(searchPrograms(followed, {}))).toEqual(ids(searchPrograms(catalogue, {})));
      }),
    );
  });

  test('neighbours on the first screens share no level, goal or place', () => {
    const catalogue = Level.options.flatMap((level) =>
      Goal.options.flatMap((goal) =>
        Location.options.map((location) =>
          aProgram(`${level}-${goal}-${location}`, { level, goal, location }),
        ),
      ),
    );
    const first = searchPrograms(catalogue, {}).slice(0, 9);
    first.slice(1).forEach((program, index) => {
      expect(program.level).not.toBe(first[index]!.level);
      expect(program.goal).not.toBe(first[index]!.goal);
      expect(program.location).not.toBe(first[index]!.location);
    });
  });
});

describe('when nothing matches', () => {
  test('the session length is offered before the level', () => {
    const catalogue = [aProgram('long', { minutes: 60 }), aProgram('hard', { level: 'advanced' })];
    expect(waysOut(catalogue, { level: 'beginner', goal: 'gain_muscle', maxMinutes: 30 })).toEqual([
      { drop: 'maxMinutes', count: 1 },
      { drop: 'level', count: 1 },
    ]);
  });

  test('each way out finds as many programs as it promises', () => {
    fc.assert(
      fc.property(anyCatalogue, anyFilters, (catalogue, filters) => {
        for (const { drop, count } of waysOut(catalogue, filters)) {
          expect(searchPrograms(catalogue, { ...filters, [drop]: undefined })).toHaveLength(count);
        }
      }),
    );
  });
});
