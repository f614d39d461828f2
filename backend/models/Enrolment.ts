import { type Enrolment as Shown, EnrolmentStatus } from '@gym/domain/contracts/enrolments';
import { defineModel, required, type Row } from './defineModel';

export interface EnrolmentRow
  extends Row, Omit<Shown, 'id' | 'progress' | 'program' | 'missedDayIds'> {
  createdAt: Date;
}

export const Enrolment = defineModel<EnrolmentRow>(
  'Enrolment',
  {
    userId: required(String),
    programId: required(String),
    startedAt: required(String),
    status: { ...required(String), enum: EnrolmentStatus.options },
    // A copy is safe: a program's days are fixed once it has been followed.
    dayIds: [String],
    completedDayIds: [String],
    weekdays: [Number],
    createdAt: required(Date),
  },
  [
    [{ userId: 1, createdAt: -1, _id: -1 }],
    [{ programId: 1, userId: 1, createdAt: -1 }],
    [
      { userId: 1, programId: 1 },
      { unique: true, partialFilterExpression: { status: 'active' } },
    ],
  ],
);
