import type { Role, User as Account } from '@gym/domain/contracts/account';
import { Club } from '../models/Club';
import { Membership } from '../models/Membership';
import { User } from '../models/User';
import { conflict, found } from '../utils/apiError';
import { findOrCreateAccount } from './accounts';
import { rereadAccount } from './signIns';
import { inMemberTransaction } from './transactions';

type Grant =
  { role: Exclude<Role, 'staff'> } | { role: 'staff'; clubId: string; canPostNetworkNews: boolean };

/** Replaces the account's role, creating the account if this address has never signed in. */
export async function grantRole(email: string, grant: Grant): Promise<Account> {
  const job = grant.role === 'staff' ? grant : undefined;
  if (job) found(await Club.exists({ _id: job.clubId }), `Club "${job.clubId}"`);
  const { user } = await findOrCreateAccount(email);

  await inMemberTransaction(user.id, async (session, { membershipNo }) => {
    const membership = membershipNo
      ? await Membership.findOne({ membershipNo }).session(session).lean()
      : null;
    if (job && membership && membership.clubId !== job.clubId) {
      throw conflict(
        `${email} is a member of "${membership.clubId}", and an account has one club. ` +
          'Release that membership first, or use another address',
        'other_club',
      );
    }
    const changes = {
      role: grant.role,
      homeClubId: job?.clubId ?? membership?.clubId ?? null,
      canPostNetworkNews: job?.canPostNetworkNews ?? false,
    };
    await User.updateOne({ _id: user.id }, changes, { session });
  });
  return rereadAccount(user.id);
}
