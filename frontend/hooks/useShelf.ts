import type { ProgramFilters, ProgramSort } from '@gym/domain/contracts/catalogue';
import type { ProgramSummary } from '@gym/domain/contracts/programs';
import { searchPrograms } from '@gym/domain/rules/programSearch';
import { useMemo } from 'react';
import { useCatalogue } from '@/queries/programs';
import { useCatalogueFilters, type Shelf } from '@/stores/catalogueFilters';
import { mapLoadable, type Loadable } from '@/utils/loadable';

export interface ShelfView {
  shelf: Shelf;
  filters: ProgramFilters;
  sort: ProgramSort;
  /** Everything on the shelf, before the member's filters. */
  stock: ProgramSummary[];
  matches: Loadable<ProgramSummary[]>;
}

/** Filters the kept catalogue on the phone, so a tap needs no request. */
export function useShelf(shelf: Shelf): ShelfView {
  const catalogue = useCatalogue();
  const { filters, sort } = useCatalogueFilters((state) => state[shelf]);
  const programs = catalogue.data;
  const stock = useMemo(
    () => programs?.filter(({ location }) => shelf === 'all' || location === shelf) ?? [],
    [programs, shelf],
  );
  // From the whole catalogue, as the server does: the recommended order depends on it.
  const matches = useMemo(() => {
    const fixed = shelf === 'all' ? filters : { ...filters, location: shelf };
    return searchPrograms(programs ?? [], fixed, sort);
  }, [programs, shelf, filters, sort]);
  return { shelf, filters, sort, stock, matches: mapLoadable(catalogue, () => matches) };
}
