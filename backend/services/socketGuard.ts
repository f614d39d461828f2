import type { User } from '@gym/domain/contracts/account';
import type { Socket } from 'socket.io';
import { ApiError } from '../utils/apiError';
import { authenticate } from './signIns';

type Connection = Pick<Socket, 'handshake'>;

/** The account behind a socket as it is now. Rejects once its token has been revoked. */
export async function userOn({ handshake }: Connection): Promise<User> {
  return (await authenticate(String(handshake.auth.token))).user;
}

/** Socket.IO middleware that admits signed-in accounts only. */
export function signedInOnly(socket: Connection, next: (refusal?: Error) => void): void {
  userOn(socket).then(
    () => next(),
    (error: unknown) => next(new Error(error instanceof ApiError ? error.code : 'unavailable')),
  );
}
