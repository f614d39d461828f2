import type { ProgramSort } from '../contracts/catalogue';
import type { ProgramSummary } from '../contracts/programs';
import { familyByFamily, sortPrograms } from './programOrder';
import { remember } from './remember';

const ordersOf = remember(
  (_catalogue: readonly ProgramSummary[]) => new Map<ProgramSort, ProgramSummary[]>(),
);

/** Sorts a catalogue once. `recommended` leaves families together, to be mixed once filtered. */
export function inOrder<P extends ProgramSummary>(
  catalogue: readonly P[],
  sort: ProgramSort,
): readonly P[] {
  const orders = ordersOf(catalogue);
  const order =
    orders.get(sort) ??
    (sort === 'recommended'
      ? familyByFamily(catalogue)
      : sortPrograms(inOrder(catalogue, 'recommended'), sort));
  orders.set(sort, order);
  return order as P[];
}

/**
 * The catalogue with `after` in place of `before`, which differ only in their followers. The orders
 * in which followers play no part carry over.
 */
export function withRecount<P extends ProgramSummary>(
  catalogue: readonly P[],
  before: P,
  after: P,
): P[] {
  const swapIn = <Item>(list: readonly Item[]): (Item | P)[] =>
    list.map((program) => (Object.is(program, before) ? after : program));
  const recounted = swapIn(catalogue);
  for (const [sort, order] of ordersOf(catalogue)) {
    if (sort !== 'most_followed') ordersOf(recounted).set(sort, swapIn(order));
  }
  return recounted;
}
