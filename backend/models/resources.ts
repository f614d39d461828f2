import type { Page, Paging } from '@gym/domain/contracts/common';
import type { Model, QueryFilter } from 'mongoose';
import type { Row } from './defineModel';

type Written<Value> = Value extends Date ? string : Value;

export type Resource<Stored extends Row> = { id: string } & {
  [Field in keyof Stored as Exclude<Field, '_id'>]: Written<Stored[Field]>;
};

/** A lean row as the API shows it: `id` for `_id`, and top-level dates as ISO instants. */
export function toResource<Stored extends Row>({ _id, ...fields }: Stored): Resource<Stored> {
  const resource: Record<string, unknown> = { id: _id };
  for (const [field, value] of Object.entries(fields)) {
    resource[field] = value instanceof Date ? value.toISOString() : value;
  }
  return resource as Resource<Stored>;
}

/**
 * One page of resources. `_id` breaks ties, in the direction of the last sort key, so pages never
 * repeat or drop a row: end the matching index with it.
 */
export async function findPage<Stored extends Row>(
  model: Model<Stored>,
  filter: QueryFilter<Stored>,
  sort: { [Field in keyof Stored]?: 1 | -1 },
  { page, pageSize }: Paging,
): Promise<Page<Resource<Stored>>> {
  const skipped = (page - 1) * pageSize;
  const rows = await model
    .find(filter)
    .sort({ ...sort, _id: Object.values(sort).at(-1) ?? 1 })
    .skip(skipped)
    .limit(pageSize)
    .lean<Stored[]>();
  const isLastPage = rows.length < pageSize && (rows.length > 0 || page === 1);
  const total = isLastPage ? skipped + rows.length : await model.countDocuments(filter);
  return { items: rows.map(toResource), page, pageSize, total };
}

/** One page of a list that is already in memory and in order. */
export function slicePage<Item>(items: readonly Item[], { page, pageSize }: Paging): Page<Item> {
  const start = (page - 1) * pageSize;
  return { items: items.slice(start, start + pageSize), page, pageSize, total: items.length };
}
