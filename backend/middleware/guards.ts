import { RENEWED_TOKEN_HEADER, type User } from '@gym/domain/contracts/account';
import type { Request, Response } from 'express';
import { authenticate, rereadAccount } from '../services/signIns';
import { forbidden, notSignedIn } from '../utils/apiError';
import type { ClubCaller, SignedInCaller } from './handler';

export interface Guard<Caller> {
  name: 'anyone' | 'signedIn' | 'linked' | 'creator' | 'staff';
  admit: (req: Request, res: Response) => Promise<Caller>;
}

export const anyone: Guard<object> = { name: 'anyone', admit: async () => ({}) };

export const signedIn: Guard<SignedInCaller> = {
  name: 'signedIn',
  async admit(req, res) {
    const token = /^bearer +(\S+)$/i.exec(req.headers.authorization ?? '')?.[1];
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
