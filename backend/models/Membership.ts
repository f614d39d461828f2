import { defineModel, nullable, required, type Row } from './defineModel';

/** The club's own record of a member. Numbers are unique across the network. */
export interface MembershipRow extends Row {
  membershipNo: string;
  dob: string;
  clubId: string;
  /** The account that linked it. */
  userId: string | null;
}

export const Membership = defineModel<MembershipRow>(
  'Membership',
  {
    membershipNo: required(String),
    dob: required(String),
    clubId: required(String),
    userId: nullable(String),
  },
  [[{ membershipNo: 1 }, { unique: true }], [{ clubId: 1, membershipNo: 1, _id: 1 }]],
);
