import { z } from 'zod';
import {
  MAX_DURATION_SEC,
  MAX_REPS,
  MAX_WEIGHT_KG,
  Reps,
  type WeightUnit,
} from '../contracts/measures';
import { fromKg, toKg } from './weights';

/** Text from a form field in, a number out. */
export type Typed<Value = number> = z.ZodType<Value, string>;

/** Full-width digits, letter case and stray spaces make no difference. */
function tidy(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s*([.,:])\s*/g, '$1')
    .trim();
}

/** The number, or the message that says why there is none. */
function readNumber(text: string, hint: string): number | string {
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(text)) {
    const [decimal, whole] = [text.replace(',', '.'), text.replace(/[.,]/, '')];
    return `"${text}" could mean ${Number(decimal)} or ${whole}: type one of those`;
  }
  return /^-?(\d+[.,]?\d*|[.,]\d+)$/.test(text) ? Number(text.replace(',', '.')) : hint;
}

function typed(read: (text: string) => number | string): Typed {
  return z.string().transform((text, context) => {
    const result = read(tidy(text));
    if (typeof result === 'number') return result;
    context.addIssue(result);
    return z.NEVER;
  });
}

/** A weight typed in the member's unit. The result is in kg. */
export function typedWeight(unit: WeightUnit): Typed {
  const most = fromKg(MAX_WEIGHT_KG, unit);
  return typed((text) => {
    const digits = text.replace(new RegExp(`\\s*${unit}s?$`), '');
    const weight = readNumber(digits, `Enter a weight in ${unit}, such as 62.5`);
    if (typeof weight === 'string') return weight;
    if (weight < 0 || weight > most) return `Weight must be between 0 and ${most} ${unit}`;
    if (Number(weight.toFixed(2)) !== weight) return 'Use at most two decimals';
    return toKg(Math.abs(weight), unit);
  });
}

export const TypedReps: Typed = typed((text) =>
  readNumber(text, `Enter the reps, from 1 to ${MAX_REPS}`),
).pipe(Reps);

function readSeconds(text: string): number | string {
  const hint = 'Enter seconds, or minutes and seconds such as 1:30';
  if (/^\d+(:[0-5]\d){1,2}$/.test(text)) {
    return text.split(':').reduce((seconds, part) => seconds * 60 + Number(part), 0);
  }
  const inMinutes = /^(.+?)\s*min(ute)?s?$/.exec(text)?.[1];
  if (inMinutes) {
    const minutes = readNumber(inMinutes, hint);
    return typeof minutes === 'string' ? minutes : Math.round(minutes * 60);
  }
  // "1.30" is refused: it could be 78 seconds or 90.
  const seconds = /^(\d+)\s*(s|secs?|seconds?)?$/.exec(text)?.[1];
  return seconds ? Number(seconds) : hint;
}

/** "45", "1:30" or "20 min". The result is in seconds. */
export const TypedDuration: Typed = typed((text) => {
  const seconds = readSeconds(text);
  return typeof seconds === 'string' || (seconds >= 1 && seconds <= MAX_DURATION_SEC)
    ? seconds
    : `Time must be between 1 and ${MAX_DURATION_SEC} seconds (${MAX_DURATION_SEC / 60} minutes)`;
});

/** The same field, where leaving it empty is allowed. */
export function orEmpty(field: Typed): Typed<number | undefined> {
  return z
    .string()
    .transform((text) => text.trim() || undefined)
    .pipe(field.optional());
}

/** "0:45", "20:00" or "1:05:00": what a timer shows, and what `TypedDuration` reads back. */
export function formatClock(seconds: number): string {
  const twoDigits = (part: number): string => String(part).padStart(2, '0');
  const [hours, minutes] = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60];
  return `${hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(seconds % 60)}`;
}
