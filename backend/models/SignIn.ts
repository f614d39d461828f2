import { defineModel, nullable, required, type Row } from './defineModel';

/** One signed-in device. Deleting the row revokes its tokens and its push token with them. */
export interface SignInRow extends Row {
  userId: string;
  pushToken: string | null;
  expiresAt: Date;
}

export const SignIn = defineModel<SignInRow>(
  'SignIn',
  { userId: required(String), pushToken: nullable(String), expiresAt: required(Date) },
  [
    [{ userId: 1 }],
    [{ expiresAt: 1 }, { expireAfterSeconds: 0 }],
    [{ pushToken: 1 }, { unique: true, partialFilterExpression: { pushToken: { $gt: '' } } }],
  ],
);
