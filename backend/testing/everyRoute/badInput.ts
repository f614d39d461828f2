import { z } from 'zod';

export type Path = (string | number)[];

const WRONG_TYPES = [undefined, null, true, [], [null], [[]], ['a', 'b'], {}, { length: 1e9 }];
const OPERATORS = [{ $ne: null }, { $gt: '' }, { $regex: '.*' }, { toString: 1, valueOf: 1 }];
const NUMBERS = [0, -1, 0.5, 1e-320, 2 ** 31, 2 ** 53, 1e308, -1e308, '1e999', 'NaN', '0x10'];
const TEXTS = [
  ...['', ' ', '\0', 'a\0b', '\ud800', 'ab\udfff', '\u202e\u200b\u0301', '💪🏽İßﬃ', '---', 'a\r\nb'],
  ...['__proto__', 'constructor', '$set', '$a.b', '(.*[\\', '%E0%A4%A', '<script>', '=1+1'],
  ...['/\0', '/\ud800', '/api/uploads/none', '00000000-0000-0000-0000-000000000000'],
  'x'.repeat(5000),
];
const DATES = [
  ...['0000-01-01', '0000-01-03', '0001-01-01', '1969-12-29', '2027-02-30', '2028-02-29'],
  ...['9999-12-27', '9999-12-31', '+275760-09-13', '00:00', '23:59', '24:00'],
  ...['0000-01-01T00:00:00Z', '0000-01-01T00:00:00+23:59', '1969-12-31T23:59:59.999999999Z'],
  ...['9999-12-31T23:59:59Z', '9999-12-31T23:59:59-23:59', '2027-01-06T23:59:60Z'],
];
const ODD_VALUES = [...WRONG_TYPES, ...OPERATORS, ...NUMBERS, ...TEXTS, ...DATES];

/** Already encoded, some of them badly. */
export const ODD_IDS = [
  ...['%00', 'a%00b', '%ED%A0%80', '%E0%A4%A', '%20', '%F0%9F%92%AA', 'a%2Fb', '%24ne', '-1'],
  ...['__proto__', 'constructor', 'undefined', '%7B%22%24ne%22%3Anull%7D', 'x'.repeat(5000)],
];

export const ODD_ZONES = [
  ...['Pacific/Kiritimati', 'Etc/GMT+12', 'Asia/Kathmandu', 'europe/paris', 'EST5EDT', 'Factory'],
  ...['Mars/Olympus', '+23:59', 'UTC+99', 'local', '__proto__', 'é', 'x'.repeat(5000)],
];

/** Each limit that a field declares, and one step past it. */
function edgesOf({ minimum, maximum, maxLength, enum: choices = [] }): unknown[] {
  return [
    ...choices,
    ...(minimum === undefined ? [] : [minimum, minimum - 1]),
    ...(maximum === undefined ? [] : [maximum, maximum + 1]),
    ...(maxLength === undefined ? [] : ['ﬃ'.repeat(maxLength), 'x'.repeat(maxLength + 1)]),
  ];
}

function* walk(declared, example, path: Path): Generator<{ path: Path; values: unknown[] }> {
  const schema = { ...declared, ...declared?.anyOf?.[0] };
  yield { path, values: [...ODD_VALUES, ...edgesOf(schema)] };
  if (schema.type === 'array') return yield* walk(schema.items, example?.[0], [...path, 0]);
  // An import's records are checked after the contract, so only the example names their fields.
  const fields = schema.properties ?? (typeof example === 'object' ? example : {});
  for (const name in fields)
    yield* walk(schema.properties?.[name], example?.[name], [...path, name]);
}

/** Every place in a contract, from the whole down to each field, with the values to try there. */
export function placesIn(contract: z.ZodType, example: unknown) {
  return [...walk(z.toJSONSchema(contract, { io: 'input', unrepresentable: 'any' }), example, [])];
}

export function withValue(whole, [step, ...rest]: Path, value: unknown) {
  if (step === undefined) return value;
  const copy = typeof step === 'number' ? [...(whole ?? [])] : { ...whole };
  copy[step] = withValue(copy[step], rest, value);
  return copy;
}
