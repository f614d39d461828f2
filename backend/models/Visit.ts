import { defineModel, required } from './defineModel';
import { type MembershipRecordRow, OF_MEMBERSHIP } from './membershipRecord';

export interface VisitRow extends MembershipRecordRow {
  at: Date;
}

export const Visit = defineModel<VisitRow>('Visit', { ...OF_MEMBERSHIP, at: required(Date) }, [
  [{ clubId: 1, senderId: 1 }, { unique: true }],
  [{ membershipNo: 1, at: -1, _id: -1 }],
]);
