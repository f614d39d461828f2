import type { EarlierTraining } from '@gym/domain/contracts/history';
import { defineModel, required, type Row } from './defineModel';

export interface LogTallyRow extends Row {
  sessions: number;
  /** Rises with every change to the member's logs. */
  revision: number;
  /** The sum of the logs before a moment, kept until one of them changes. */
  earlier?: { zone: string; before: Date; training: EarlierTraining };
}

/** One row for each member with logs, under the member's id. */
export const LogTally = defineModel<LogTallyRow>('LogTally', {
  sessions: required(Number),
  revision: required(Number),
  earlier: Object,
});
