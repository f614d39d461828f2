import { required, type Row } from './defineModel';

export interface MembershipRecordRow extends Row {
  clubId: string;
  /** The id that the club gave it, so that it is known when it arrives again. */
  senderId: string;
  membershipNo: string;
}

export const OF_MEMBERSHIP = {
  clubId: required(String),
  senderId: required(String),
  membershipNo: required(String),
};

/** A visit or a debit as the API shows it, with the account that holds its membership. */
export function heldBy<Kept extends { senderId: string }>(
  userId: string | null,
  { senderId, ...record }: Kept,
): Omit<Kept, 'senderId'> & { userId: string | null } {
  return { ...record, userId };
}
