import { RENEWED_TOKEN_HEADER, type User } from '@gym/domain/contracts/account';
import type { Request, Response } from 'express';
import { clubWithKey } from '../services/importKeys';
import { authenticate, rereadAccount } from '../services/signIns';
import { ApiError, forbidden, notSignedIn } from '../utils/apiError';
import type { ClubCaller, ClubSystemCaller, SignedInCaller } from './handler';

export interface Guard<Caller> {
  name: 'anyone' | 'signedIn' | 'linked' | 'creator' | 'staff' | 'clubSystem';
  admit: (req: Request, res: Response) => Promise<Caller>;
}

const bearerOf = (req: Request): string | undefined =>
  /^bearer +(\S+)$/i.exec(req.headers.authorization ?? '')?.[1];

export const anyone: Guard<object> = { name: 'anyone', admit: async () => ({}) };

export const signedIn: Guard<SignedInCaller> = {
  name: 'signedIn',
  async admit(req, res) {
    const token = bearerOf(req);
    if (!token) throw notSignedIn();
    const { user, signInId, renewedToken } = await authenticate(token);
    if (renewedToken) res.setHeader(RENEWED_TOKEN_HEADER, renewedToken);
    return { user, signInId };
  },
};

function restricted<Allowed extends User>(
  name: Guard<unknown>['name'],
  allows: (user: User) => user is Allowed,
  refusal: string,
  code?: string,
): Guard<SignedInCaller & { user: Allowed }> {
  return {
    name,
    async admit(req, res) {
      const { user: cached, signInId } = await signedIn.admit(req, res);
      // Another process may have linked or promoted the account a moment ago.
      const user = allows(cached) ? cached : await rereadAccount(cached.id);
      if (!allows(user)) throw forbidden(refusal, code);
      return { user, signInId };
    },
  };
}

type ClubUser = ClubCaller['user'];

/** Has a home club: through a membership, or by working there. */
export const linked = restricted(
  'linked',
  (user): user is ClubUser => user.homeClubId !== null,
  'Link your membership to use club features',
  'membership_required',
);

export const creator = restricted(
  'creator',
  (user): user is User & { role: 'creator' } => user.role === 'creator',
  'Only creators can do this',
);

export const staff = restricted(
  'staff',
  (user): user is ClubUser => user.role === 'staff' && user.homeClubId !== null,
  'Only club staff can do this',
);

/** A club's membership system, which sends its import key in place of a token. */
export const clubSystem: Guard<ClubSystemCaller> = {
  name: 'clubSystem',
  async admit(req) {
    const clubId = await clubWithKey(bearerOf(req) ?? '');
    if (clubId) return { clubId };
    throw new ApiError(
      401,
      'bad_import_key',
      "Send the club's current import key as the bearer token",
    );
  },
};
