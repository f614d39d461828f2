import { z } from 'zod';
import { CalendarDate, Id, Instant, oneOf, text } from './common';
import type { Api } from './endpoint';
import { WeightUnit } from './measures';

/** The server answers an ageing token with a fresh one in this header. */
export const RENEWED_TOKEN_HEADER = 'x-renewed-token';
export const TIME_ZONE_HEADER = 'x-time-zone';

export const CODE_LENGTH = 6;

export const Role = oneOf('role', ['member', 'creator', 'staff']);
export type Role = z.infer<typeof Role>;

export const User = z.object({
  id: Id,
  authId: z.string(),
  email: z.string(),
  role: Role,
  displayName: z.string(),
  homeClubId: Id.nullable(),
  membershipNo: z.string().nullable(),
  notifyNews: z.boolean(),
  referralCode: z.string(),
  weightUnit: WeightUnit,
  hasPassword: z.boolean(),
  canPostNetworkNews: z.boolean(),
  createdAt: Instant,
});
export type User = z.infer<typeof User>;

const badEmail = 'Enter an e-mail address such as sam@example.com';
export const Email = z
  .string(badEmail)
  .trim()
  .toLowerCase()
  .max(254, badEmail)
  .pipe(z.email(badEmail));

const badCode = `Enter the ${CODE_LENGTH} digits from the e-mail`;
export const SignInCode = z
  .string(badCode)
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, badCode);

// bcrypt reads only the first 72 bytes.
export const NewPassword = z
  .string('Enter a password')
  .min(8, 'Use at least 8 characters')
  .refine((password) => new TextEncoder().encode(password).length <= 72, 'Use at most 72 bytes');

export const MembershipNo = z
  .string('Enter your membership number')
  .overwrite((number) => number.replace(/\s/g, '').toUpperCase())
  .min(1, 'Enter your membership number')
  .max(32, 'A membership number has at most 32 characters');

export const CodeRequest = z.object({ email: Email });
export const CodeSignIn = z.object({ email: Email, code: SignInCode });
export const PasswordSignIn = z.object({
  email: Email,
  password: z.string('Enter your password').min(1, 'Enter your password').max(200),
});
export const PasswordChange = z.object({ code: SignInCode, password: NewPassword });

export const SignedIn = z.object({ token: z.string(), user: User, firstSignIn: z.boolean() });
export type SignedIn = z.infer<typeof SignedIn>;

export const Profile = z.object({
  displayName: text('Name', 1, 60),
  notifyNews: z.boolean(),
  weightUnit: WeightUnit,
});

export const MembershipLink = z.object({
  membershipNo: MembershipNo,
  dob: CalendarDate,
  referralCode: z
    .string()
    .overwrite((code) => code.replace(/[\s-]/g, '').toUpperCase())
    .max(32, 'A referral code has 8 characters')
    .optional(),
});

export const accountApi = {
  'POST /auth/otp/request': { summary: 'Mail a sign-in code', body: CodeRequest, status: 202 },
  'POST /auth/otp/verify': { summary: 'Sign in with a code', body: CodeSignIn, response: SignedIn },
  'POST /auth/login': {
    summary: 'Sign in with a password',
    body: PasswordSignIn,
    response: SignedIn,
  },
  'POST /auth/logout': { summary: 'Revoke this token' },
  'GET /me': { summary: 'The signed-in account', response: User },
  'PATCH /me': { summary: 'Change name or settings', body: Profile.partial(), response: User },
  'PUT /me/password': {
    summary: 'Set a password, with a fresh code',
    body: PasswordChange,
    response: User,
  },
  'POST /membership/link': {
    summary: 'Link a club membership',
    body: MembershipLink,
    response: User,
  },
} satisfies Api;
