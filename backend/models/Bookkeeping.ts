import { defineModel, required, type Row } from './defineModel';

/** A single row: the shape that the stored data is in. */
export const SchemaVersion = defineModel<Row & { version: number }>('SchemaVersion', {
  version: required(Number),
});

/** A single row, present while one process prepares the database. */
export const StartUpLease = defineModel<Row & { holder: string; expiresAt: Date }>('StartUpLease', {
  holder: required(String),
  expiresAt: required(Date),
});
