import type { ProgramDay as Resource } from '@gym/domain/contracts/programs';
import { Schema } from 'mongoose';
import { defineModel, required, type Row } from './defineModel';

export interface ProgramDayRow extends Row, Omit<Resource, 'id'> {}

/** Logs and plan slots point at a day, so its id never changes. */
export const ProgramDay = defineModel<ProgramDayRow>(
  'ProgramDay',
  {
    programId: required(String),
    week: required(Number),
    day: required(Number),
    title: required(String),
    easy: Boolean,
    // The contract has checked them; casting every exercise again would slow the start.
    exercises: required(Schema.Types.Mixed),
  },
  [[{ programId: 1, week: 1, day: 1, _id: 1 }]],
);
