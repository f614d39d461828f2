import type { ProgramFilters, ProgramSort } from '@gym/domain/contracts/catalogue';
import { create } from 'zustand';

/** The Programs tab, or Home training. Each keeps its own choices while the app runs. */
export type Shelf = 'all' | 'home';

interface Choices {
  filters: ProgramFilters;
  sort: ProgramSort;
}

const OPEN: Choices = { filters: {}, sort: 'recommended' };

export const useCatalogueFilters = create<Record<Shelf, Choices>>(() => ({
  all: OPEN,
  home: OPEN,
}));

function choose(shelf: Shelf, change: (now: Choices) => Partial<Choices>): void {
  useCatalogueFilters.setState((state) => ({
    [shelf]: { ...state[shelf], ...change(state[shelf]) },
  }));
}

/** `undefined` drops a filter. */
export function changeFilters(shelf: Shelf, change: ProgramFilters): void {
  choose(shelf, ({ filters }) => ({ filters: { ...filters, ...change } }));
}

export function resetFilters(shelf: Shelf, filters: ProgramFilters = {}): void {
  choose(shelf, () => ({ filters }));
}

export function sortBy(shelf: Shelf, sort: ProgramSort): void {
  choose(shelf, () => ({ sort }));
}
