import { z } from 'zod';

export const MAX_PAGE_SIZE = 500;

export const Id = z.string().regex(/^[\w-]{1,100}$/, 'This is not an id');

/** `YYYY-MM-DD`, with no zone. */
export const CalendarDate = z.iso.date('Use a real date, written YYYY-MM-DD');

/** An offset can carry a moment out of the four-digit years, where no answer could write it. */
function isWritableInUtc(moment: string): boolean {
  const year = new Date(moment).getUTCFullYear();
  return year >= 0 && year <= 9999;
}

export function instant(error: string): z.ZodISODateTime {
  return z.iso.datetime({ offset: true, error, abort: true }).refine(isWritableInUtc, error);
}

/** An ISO 8601 moment. Answers are always in UTC. */
export const Instant = instant('Use an ISO 8601 date and time');

export const ClockTime = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Use a time such as 18:30');

/** Absolute, or a path on the app's own server. */
export const MediaUrl = z
  .string()
  .max(500)
  .regex(/^(https?:\/\/|\/(?!\/))[^\s\\]+$/, 'Use a web address');

export function text(label: string, min: number, max: number): z.ZodString {
  const tooShort = min === 1 ? `${label} is required` : `${label} must be ${min}–${max} characters`;
  return z
    .string(`${label} must be text`)
    .trim()
    .min(min, tooShort)
    .max(max, `${label} must be at most ${max} characters`);
}

export function wholeNumber(label: string, min: number, max: number): z.ZodInt {
  const limits = `${label} must be a whole number between ${min} and ${max}`;
  return z.int(limits).min(min, limits).max(max, limits);
}

/** A whole number in a query string, where everything arrives as text. */
export function queryNumber(
  label: string,
  min: number,
  max: number,
): z.ZodType<number, number | string> {
  return z
    .union([z.number(), z.string()])
    .transform(Number)
    .pipe(wholeNumber(label, min, max));
}

/** An enum whose refusal names the value and the choices. */
export function oneOf<const Values extends readonly [string, ...string[]]>(
  label: string,
  values: Values,
): z.ZodEnum<{ [Value in Values[number]]: Value }> {
  return z.enum(values, {
    error: ({ input }) =>
      input === undefined
        ? `Choose a ${label}`
        : `Unknown ${label} ${JSON.stringify(input).slice(0, 60)}: use ${values.join(', ')}`,
  });
}

export const Paging = z.object({
  page: queryNumber('page', 1, 1_000_000).default(1),
  pageSize: queryNumber('pageSize', 1, MAX_PAGE_SIZE).default(20),
});
export type Paging = z.infer<typeof Paging>;

export interface Page<Item> extends Paging {
  items: Item[];
  total: number;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodType<Page<z.output<Item>>, Page<z.input<Item>>> {
  return z.object({ items: z.array(item), page: z.int(), pageSize: z.int(), total: z.int() });
}

export const ErrorBody = z.object({
  message: z.string(),
  code: z.string(),
  /** On a 400: a message for each bad field, keyed by its dotted path. */
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorBody = z.infer<typeof ErrorBody>;
