import type { z } from 'zod';
import { badRequest } from './apiError';

const MAX_FIELDS_REPORTED = 50;

// Zod's own wording ("expected string") does not say which field it means.
const ZOD_WORDING = /^(Invalid|Too (big|small)|Unrecognized)/;

/** The parsed input, or a 400 whose message is the first cause and whose fields are all of them. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const fields = new Map<string, string>();
  for (const { path, message } of result.error.issues.slice(0, MAX_FIELDS_REPORTED)) {
    const field = path.join('.') || 'body';
    if (!fields.has(field)) fields.set(field, message);
  }
  const [[field, cause] = ['body', 'Invalid input']] = fields;
  const message = ZOD_WORDING.test(cause) ? `${field}: ${cause}` : cause;
  throw badRequest(message, 'invalid', Object.fromEntries(fields));
}
