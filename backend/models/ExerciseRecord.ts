import type { ExerciseRecord as Record } from '@gym/domain/contracts/history';
import { defineModel, required, type Row } from './defineModel';

export interface ExerciseRecordRow extends Row {
  userId: string;
  record: Record;
}

/** Derived from a member's logs as they are written, so reading it never walks their history. */
export const ExerciseRecord = defineModel<ExerciseRecordRow>(
  'ExerciseRecord',
  { userId: required(String), record: required(Object) },
  [[{ userId: 1, 'record.lastDoneAt': -1, _id: 1 }]],
);

export function recordRowId(userId: string, key: string): string {
  return `${userId}:${key}`;
}
