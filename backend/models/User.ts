import { Role, type User as Account } from '@gym/domain/contracts/account';
import { WeightUnit } from '@gym/domain/contracts/measures';
import { defineModel, nullable, required, type Row } from './defineModel';
import { toResource } from './resources';

export interface UserRow extends Row, Omit<Account, 'id' | 'hasPassword' | 'createdAt'> {
  passwordHash: string | null;
  /** Raised by `lockMember`; its value means nothing. */
  lockCount: number;
  /** When news notifications were last turned on. Earlier news is never pushed. */
  newsSince: Date | null;
  createdAt: Date;
}

/** Signed-in accounts are cached: call `forgetAccount` after changing a row. */
export const User = defineModel<UserRow>(
  'User',
  {
    authId: required(String),
    email: required(String),
    role: { type: String, enum: Role.options, default: 'member' },
    displayName: required(String),
    homeClubId: nullable(String),
    membershipNo: nullable(String),
    notifyNews: { type: Boolean, default: false },
    referralCode: required(String),
    weightUnit: { type: String, enum: WeightUnit.options, default: 'kg' },
    canPostNetworkNews: { type: Boolean, default: false },
    passwordHash: nullable(String),
    lockCount: { type: Number, default: 0 },
    newsSince: nullable(Date),
    createdAt: required(Date),
  },
  [
    [{ email: 1 }, { unique: true }],
    [{ referralCode: 1 }, { unique: true }],
  ],
);

export function toAccount({ passwordHash, lockCount, newsSince, ...row }: UserRow): Account {
  return { ...toResource(row), hasPassword: passwordHash !== null };
}
