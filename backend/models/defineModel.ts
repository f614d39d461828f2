import { randomUUID } from 'node:crypto';
import mongoose, {
  type IndexDefinition,
  type IndexOptions,
  type Model,
  type SchemaDefinition,
} from 'mongoose';

/** A stored document, as `lean()` returns it. */
export interface Row {
  _id: string;
}

type Index = [keys: IndexDefinition, options?: IndexOptions];

/** A model whose `_id` is a string: a UUID unless the writer gives one. */
export function defineModel<Stored extends Row>(
  name: string,
  fields: SchemaDefinition<Omit<Stored, '_id'>>,
  indexes: Index[] = [],
): Model<Stored> {
  const schema = new mongoose.Schema(
    { _id: { type: String, default: () => randomUUID() }, ...(fields as SchemaDefinition) },
    // The server builds collections and indexes itself, after the migrations.
    { versionKey: false, autoIndex: false, autoCreate: false, bufferCommands: false },
  );
  for (const [keys, options] of indexes) schema.index(keys, options);
  return mongoose.model(name, schema) as unknown as Model<Stored>;
}

/** Shorthand for a field that every row has. */
export function required<Type>(type: Type): { type: Type; required: true } {
  return { type, required: true };
}

/** Shorthand for a field that is null until it is set. */
export function nullable<Type>(type: Type): { type: Type; default: null } {
  return { type, default: null };
}
