import { Referral } from '../models/Referral';
import { testApi } from '../testing/testApi';
import { inMemberTransaction, inTransaction, lockMember } from './transactions';

const api = testApi();

async function addUpToThree(referrerId, session) {
  if ((await Referral.countDocuments({ referrerId }, { session })) >= 3) return;
  await Referral.create([{ referrerId, code: 'C', status: 'joined', createdAt: 0 }], { session });
}

test('locking the member first holds a limit against ten transactions at once', async () => {
  const { id } = await api.account();

  const attempt = () =>
    inTransaction(async (session) => {
      await lockMember(id, session);
      await addUpToThree(id, session);
    });
  await Promise.all(Array.from({ length: 10 }, attempt));

  expect(await Referral.countDocuments({ referrerId: id })).toBe(3);
});

test("a refusal undoes the transaction's writes and does not hold up the member's next", async () => {
  const { id } = await api.account();

  const refused = inMemberTransaction(id, async (session) => {
    await addUpToThree(id, session);
    throw new Error('refused');
  });
  const next = inMemberTransaction(id, (session) => addUpToThree(id, session));

  await expect(refused).rejects.toThrow('refused');
  await next;
  expect(await Referral.countDocuments({ referrerId: id })).toBe(1);
});
