import { GroupClass as Contract } from '@gym/domain/contracts/classes';
import { defineModel, required, type Row } from './defineModel';

export interface GroupClassRow extends Row, Omit<Contract, 'id' | 'startAt' | 'bookingId'> {
  startAt: Date;
}

export const GroupClass = defineModel<GroupClassRow>(
  'GroupClass',
  {
    clubId: required(String),
    name: required(String),
    coachName: required(String),
    room: required(String),
    startAt: required(Date),
    durationMin: required(Number),
    capacity: required(Number),
    bookedCount: { type: Number, default: 0 },
    status: { type: String, enum: Contract.shape.status.options, default: 'open' },
  },
  [[{ clubId: 1, startAt: 1, _id: 1 }]],
);
