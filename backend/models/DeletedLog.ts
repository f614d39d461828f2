import { defineModel, required, type Row } from './defineModel';

export interface DeletedLogRow extends Row {
  userId: string;
}

/** Keeps only the `_id` of a deleted log, so that a late replay cannot bring the log back. */
export const DeletedLog = defineModel<DeletedLogRow>('DeletedLog', { userId: required(String) }, [
  [{ userId: 1 }],
]);
