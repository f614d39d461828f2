import { parseArgs } from 'node:util';
import { Email, Role } from '@gym/domain/contracts/account';
import { Currency } from '@gym/domain/contracts/club';
import { Id, text } from '@gym/domain/contracts/common';
import { IANAZone } from 'luxon';
import { z } from 'zod';
import { Club } from './models/Club';
import { issueImportKey } from './services/importKeys';
import { grantRole } from './services/roles';
import { OpeningHours } from './utils/openingHours';

/** Checks its arguments at once, and gives the work to do when the database is connected. */
type Command = (args: string[]) => () => Promise<string>;

export const USAGE = `Usage: npm run operator -- <command> [options]

  clubs   List the clubs.

  club    Create a club, or change the options given on one that exists.
          --id north --name "Gym Club North" --address "1 High Street, Leeds"
          --lat=53.8 --lng=-1.55 --phone "+44 113 496 0000" --email north@example.com
          --time-zone Europe/London --currency GBP
          --hours "mon-fri 06:00-22:00, sat-sun 08:00-20:00"

  grant   Set an account's role, creating the account if need be.
          --email sam@example.com --role member|creator|staff
          Staff also take --club north, and --network-news to post to every club.

  import-key  Issue the key for a club's membership system. The old one stops working.
          --club north`;

const flagOf = (field: string): string => field.replace(/[A-Z]/g, '-$&').toLowerCase();

function check<Output>(schema: z.ZodType<Output>, options: Record<string, unknown>): Output {
  const { data, error } = schema.safeParse(options);
  if (!error) return data;
  const faults = error.issues.map(({ path: [field], message }) => {
    const flag = `--${flagOf(String(field))}`;
    return options[String(field)] === undefined ? `${flag} is missing` : `${flag}: ${message}`;
  });
  throw new Error(faults.join('\n'));
}

/** Each field is a flag: `timeZone` is read from `--time-zone`. */
function readOptions<Schema extends z.ZodObject>(schema: Schema, args: string[]): z.output<Schema> {
  const fields = Object.entries<z.ZodType>(schema.shape);
  const options = Object.fromEntries(
    fields.map(([field, rule]) => [
      flagOf(field),
      { type: rule.safeParse(true).success ? ('boolean' as const) : ('string' as const) },
    ]),
  );
  const { values } = parseArgs({ args, options });
  const given = fields.map(([field]) => [field, values[flagOf(field)]]);
  const input = Object.fromEntries(given.filter(([, value]) => value !== undefined));
  return check(schema, input) as z.output<Schema>;
}

function degrees(limit: number): z.ZodType<number> {
  const range = `Use a number between -${limit} and ${limit}`;
  return z
    .string()
    .regex(/^\s*-?\d+([.,]\d+)?\s*$/, range)
    .transform((written) => Number(written.replace(',', '.')))
    .refine((value) => Math.abs(value) <= limit, range);
}

const ClubOptions = z.object({
  id: Id,
  name: text('The name', 1, 80),
  address: text('The address', 1, 200),
  lat: degrees(90),
  lng: degrees(180),
  phone: text('The phone number', 3, 30),
  email: Email,
  timeZone: z.string().refine(IANAZone.isValidZone, 'Use a time zone such as Europe/Paris'),
  currency: Currency,
  hours: OpeningHours,
});

const club: Command = (args) => {
  const { id, ...changes } = readOptions(ClubOptions.partial().extend({ id: Id }), args);
  return async () => {
    const { matchedCount } = await Club.updateOne({ _id: id }, { $set: changes });
    if (matchedCount > 0) return `Updated the club "${id}".`;
    await Club.create({ _id: id, ...readOptions(ClubOptions, args) });
    return `Created the club "${id}".`;
  };
};

const clubs: Command = () => async () => {
  const rows = await Club.find().sort({ _id: 1 }).lean();
  return rows.map(({ _id, name }) => `${_id}\t${name}`).join('\n') || 'There is no club yet.';
};

const GrantOptions = z.object({
  email: Email,
  role: Role,
  club: Id.optional(),
  networkNews: z.boolean().default(false),
});

const grant: Command = (args) => {
  const { email, role, club: clubId, networkNews } = readOptions(GrantOptions, args);
  if (role !== 'staff') {
    if (clubId || networkNews) throw new Error('--club and --network-news are for staff only');
    return () => grantRole(email, { role }).then(() => `${email} is now a ${role}.`);
  }
  if (!clubId) throw new Error('--club is missing: staff work at one club');
  return async () => {
    await grantRole(email, { role, clubId, canPostNetworkNews: networkNews });
    return `${email} is now staff of "${clubId}"${networkNews ? ', with network news' : ''}.`;
  };
};

const importKey: Command = (args) => {
  const { club: clubId } = readOptions(z.object({ club: Id }), args);
  return async () =>
    `The import key of "${clubId}", shown only now:\n${await issueImportKey(clubId)}`;
};

export const COMMANDS = new Map(Object.entries({ clubs, club, grant, 'import-key': importKey }));
