import { Push } from '../models/Push';
import { testApi } from '../testing/testApi';

const api = testApi();

const titlesFor = async (account) =>
  (await account.get('/news?pageSize=500').expect(200)).body.items.map(({ title }) => title);

test('a member reads network and home-club news in one list; a guest, the network only', async () => {
  const staff = await api.account({ role: 'staff', clubId: 'north', networkNews: true });
  const elsewhere = await api.account({ role: 'staff', clubId: 'south' });
  await staff.post('/news', { title: 'Everywhere', body: 'x', network: true }).expect(201);
  await staff.post('/news', { title: 'North only', body: 'x' }).expect(201);
  const { body: south } = await elsewhere.post('/news', { title: 'South only', body: 'x' });

  const member = await api.account({ linked: true, clubId: 'north' });
  expect((await titlesFor(member)).slice(0, 2)).toEqual(['North only', 'Everywhere']);
  expect((await titlesFor(await api.account()))[0]).toBe('Everywhere');
  await member.get(`/news/${south.id}`).expect(404);
});

test('a retry after a lost reply posts and notifies once, and one with other words is refused', async () => {
  const staff = await api.account({ role: 'staff', clubId: 'east' });
  const post = { id: 'pool-news', title: 'Pool closed', body: 'On Monday' };
  const pushesBefore = await Push.countDocuments();

  const answers = await Promise.all([staff.post('/news', post), staff.post('/news', post)]);
  await staff.post('/news', { ...post, body: 'On Tuesday' }).expect(409);

  expect(answers.map(({ status }) => status).sort()).toEqual([200, 201]);
  expect((await titlesFor(staff)).filter((title) => title === post.title)).toHaveLength(1);
  expect(await Push.countDocuments()).toBe(pushesBefore + 1);
});

test('network news needs the flag', async () => {
  const staff = await api.account({ role: 'staff' });
  await staff.post('/news', { title: 'Hello all', body: 'x', network: true }).expect(403);
  expect(await titlesFor(staff)).not.toContain('Hello all');
});

test('a blank title is refused by name, and any other is stored as typed', async () => {
  const staff = await api.account({ role: 'staff' });
  const refusal = await staff.post('/news', { title: '  ', body: 'x' }).expect(400);
  expect(refusal.body.fields).toEqual({ title: 'Title is required' });
  const { body } = await staff.post('/news', { title: '<script>$set</script>', body: '=1+1' });
  expect((await staff.get(`/news/${body.id}`)).body).toMatchObject({
    title: '<script>$set</script>',
    body: '=1+1',
  });
});
