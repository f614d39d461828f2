import { z } from 'zod';

// Hours, then minutes with or without a separator, then "am" or "pm". Seconds of zero may follow.
const TIME =
  /^(\d{1,2}?)(?:\s*[:.,h\s]\s*(\d{2})(?::00)?|(\d{2})|\s*h)?\s*(?:([ap])\.?\s*(?:m\.?)?)?$/;
const NAMED_TIMES = new Map([
  ['noon', '12:00'],
  ['midday', '12:00'],
  ['midnight', '00:00'],
]);

const twoDigits = (part: number): string => String(part).padStart(2, '0');

function readTime(typed: string, context: z.RefinementCtx): string {
  const text = typed.normalize('NFKC').trim().toLowerCase();
  const refuse = (message: string): never => {
    context.addIssue(message);
    return z.NEVER;
  };
  const match = TIME.exec(NAMED_TIMES.get(text) ?? text);
  if (!match) return refuse('Use a time such as 18:30 or 6:30 pm');
  const [, hours, separated, joined, half] = match;
  const [hour, minute] = [Number(hours), Number(separated ?? joined ?? 0)];
  if (minute > 59) return refuse('Minutes go up to 59');
  if (hour > 23) return refuse('Hours go up to 23');
  if ((half === 'a' && hour > 12) || (half === 'p' && hour === 0)) {
    return refuse(`There is no ${hour} ${half}m: leave out "${half}m"`);
  }
  const onTheClock = half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour;
  return `${twoDigits(onTheClock)}:${twoDigits(minute)}`;
}

/** A time as people type it (`18.30`, `6:30 pm`, `1830`, `18h`) as `HH:mm`. 24-hour unless it says. */
export const TypedTime = z.string().transform(readTime);

/** The same, where an empty field means no time. */
export const TypedTimeOrNone = z
  .string()
  .transform((typed, context) => (typed.trim() === '' ? null : readTime(typed, context)));
