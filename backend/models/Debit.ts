import { type Debit as Shown, DebitStatus } from '@gym/domain/contracts/club';
import { defineModel, required } from './defineModel';
import { type MembershipRecordRow, OF_MEMBERSHIP } from './membershipRecord';

export interface DebitRow extends MembershipRecordRow, Omit<Shown, 'id' | 'userId'> {}

export const Debit = defineModel<DebitRow>(
  'Debit',
  {
    ...OF_MEMBERSHIP,
    date: required(String),
    amountCents: required(Number),
    currency: required(String),
    status: { ...required(String), enum: DebitStatus.options },
  },
  [[{ clubId: 1, senderId: 1 }, { unique: true }], [{ membershipNo: 1, date: -1, _id: -1 }]],
);
