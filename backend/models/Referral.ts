import { defineModel, nullable, required, type Row } from './defineModel';

export interface ReferralRow extends Row {
  referrerId: string;
  code: string;
  inviteeUserId: string | null;
  status: 'sent' | 'joined';
  createdAt: Date;
}

export const Referral = defineModel<ReferralRow>(
  'Referral',
  {
    referrerId: required(String),
    code: required(String),
    inviteeUserId: nullable(String),
    status: { ...required(String), enum: ['sent', 'joined'] },
    createdAt: required(Date),
  },
  [
    [{ referrerId: 1, createdAt: -1, _id: -1 }],
    // A member has one open invitation at most, and is referred once at most.
    [{ referrerId: 1 }, { unique: true, partialFilterExpression: { status: 'sent' } }],
    [
      { inviteeUserId: 1 },
      { unique: true, partialFilterExpression: { inviteeUserId: { $gt: '' } } },
    ],
  ],
);
