import { defineModel, required, type Row } from './defineModel';

/** One key a club, under the club's id. */
export const ImportKey = defineModel<Row & { hash: string }>(
  'ImportKey',
  { hash: required(String) },
  [[{ hash: 1 }, { unique: true }]],
);
