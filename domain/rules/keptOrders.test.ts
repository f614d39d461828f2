import fc from 'fast-check';
import { ProgramSort } from '../contracts/catalogue';
import { anyCatalogue, anyFilters } from '../testing/programs';
import { withRecount } from './keptOrders';
import { searchPrograms } from './programSearch';

test('after a new follower count, every search answers as a catalogue sorted afresh would', () => {
  fc.assert(
    fc.property(anyCatalogue, anyFilters, fc.nat(), fc.nat(5), (catalogue, filters, at, count) => {
      fc.pre(catalogue.length > 0);
      const everySort = (programs) =>
        ProgramSort.options.map((sort) => searchPrograms(programs, filters, sort));
      const answersBefore = everySort(catalogue);
      const before = catalogue[at % catalogue.length];
      const after = { ...before, followerCount: count };

      const recounted = withRecount(catalogue, before, after);

      expect(everySort(recounted)).toEqual(everySort(catalogue.with(at % catalogue.length, after)));
      expect(everySort(catalogue)).toEqual(answersBefore);
    }),
  );
});
