import { defineModel, nullable, required, type Row } from './defineModel';

export interface PlanSlotRow extends Row {
  userId: string;
  weekStart: string;
  weekday: number;
  position: number;
  programDayId: string;
  time: string | null;
  programId: string;
  enrolmentId: string;
  sessionLogId: string | null;
}

export const PlanSlot = defineModel<PlanSlotRow>(
  'PlanSlot',
  {
    userId: required(String),
    weekStart: required(String),
    weekday: required(Number),
    position: required(Number),
    programDayId: required(String),
    time: nullable(String),
    programId: required(String),
    enrolmentId: required(String),
    sessionLogId: nullable(String),
  },
  [
    [{ userId: 1, weekStart: 1, weekday: 1, position: 1, _id: 1 }],
    [{ userId: 1, programDayId: 1 }],
    [{ enrolmentId: 1, sessionLogId: 1, weekStart: 1 }],
  ],
);
