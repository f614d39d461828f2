import type { Push as Message } from '@gym/domain/contracts/push';
import { defineModel, required, type Row } from './defineModel';

const KEPT_SEC = 14 * 24 * 3600;

/** Stored once for its whole audience, so posting costs the same for ten members or a million. */
export interface PushRow extends Row, Omit<Message, 'id'> {
  /** Account ids, or a topic such as one club's news. */
  audience: string[];
  sentAt: Date;
}

export const Push = defineModel<PushRow>(
  'Push',
  {
    title: required(String),
    body: required(String),
    payload: required(Object),
    audience: [String],
    sentAt: required(Date),
  },
  [[{ audience: 1, sentAt: -1 }], [{ sentAt: 1 }, { expireAfterSeconds: KEPT_SEC }]],
);

/** `_id` is `<account id>:<push id>`. It outlives its push, which therefore never arrives again. */
export const PushReceipt = defineModel<Row & { receivedAt: Date }>(
  'PushReceipt',
  { receivedAt: required(Date) },
  [[{ receivedAt: 1 }, { expireAfterSeconds: 2 * KEPT_SEC }]],
);
