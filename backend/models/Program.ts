import { Equipment } from '@gym/domain/contracts/exercises';
import { Goal, Level, Location, type Program as Resource } from '@gym/domain/contracts/programs';
import { defineModel, nullable, required, type Row } from './defineModel';

export interface ProgramRow extends Row, Omit<Resource, 'id' | 'createdAt'> {
  /** Of the built-in content that was last loaded; null for a creator's program. */
  contentHash: string | null;
  createdAt: Date;
}

/** Programs are served from memory: call `refreshProgram` after committing a change to a row. */
export const Program = defineModel<ProgramRow>(
  'Program',
  {
    creatorId: required(String),
    creatorName: required(String),
    familyId: required(String),
    title: required(String),
    description: { type: String, default: '' },
    level: { type: String, enum: Level.options, required: true },
    goal: { type: String, enum: Goal.options, required: true },
    location: { type: String, enum: Location.options, required: true },
    weeks: required(Number),
    daysPerWeek: required(Number),
    minutes: required(Number),
    equipment: { type: [String], enum: Equipment.options },
    suggestedWeekdays: [Number],
    coverUrl: nullable(String),
    published: { type: Boolean, default: false },
    followerCount: { type: Number, default: 0 },
    contentHash: nullable(String),
    createdAt: required(Date),
  },
  [[{ creatorId: 1, createdAt: -1, _id: -1 }]],
);

/** One literal, not `toResource`: V8 filters these twice as fast as objects built key by key. */
export function toProgram({ _id, contentHash, createdAt, ...fields }: ProgramRow): Resource {
  return { id: _id, ...fields, createdAt: createdAt.toISOString() };
}
