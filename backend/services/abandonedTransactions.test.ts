import mongoose from 'mongoose';
import { testApi } from '../testing/testApi';
import { lockMember } from './transactions';

const api = testApi();

test('a transaction that nobody finishes does not lock its member out for a minute', async () => {
  const member = await api.account();
  const session = mongoose.connection.getClient().startSession();
  session.startTransaction();
  await lockMember(member.id, session);

  await member.patch('/me', { displayName: 'Kim' }).expect(200);

  await expect(session.commitTransaction()).rejects.toThrow();
  await session.endSession();
}, 40_000);
