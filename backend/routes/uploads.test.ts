import { randomBytes } from 'node:crypto';
import { request } from 'node:http';
import { database } from '../config/database';
import { eventually } from '../testing/eventually';
import { testApi } from '../testing/testApi';

const api = testApi();

const MB = 1024 * 1024;
const png = (bytes) =>
  Buffer.concat([Buffer.from('89504e470d0a1a0a', 'hex'), randomBytes(bytes - 8)]);
const mp4 = (bytes, brand = 'isom') =>
  Buffer.concat([Buffer.from(`\0\0\0\x18ftyp${brand}`), randomBytes(bytes - 12)]);

const stored = () =>
  Promise.all(
    ['uploads.files', 'uploads.chunks'].map((name) => database().collection(name).countDocuments()),
  );

let creator;
beforeAll(async () => {
  creator = await api.account({ role: 'creator' });
});

/** An upload of unknown length, sent piece by piece. */
function startUpload(path) {
  const headers = {
    authorization: `Bearer ${creator.token}`,
    'content-type': 'multipart/form-data; boundary=edge',
  };
  const upload = request(`${api.url}/api${path}`, { method: 'POST', headers });
  const status = new Promise((resolve) =>
    upload.on('response', (response) => resolve(response.resume().statusCode)).on('error', resolve),
  );
  upload.write('--edge\r\nContent-Disposition: form-data; name="file"; filename="clip"\r\n\r\n');
  return { upload, status };
}

test('a video comes back whole or by range, typed by its content', async () => {
  const video = mp4(MB);
  const { body } = await creator
    .post('/uploads/videos')
    .attach('file', video, 'page.html')
    .expect(201);

  const whole = await fetch(api.url + body.url);
  expect(whole.headers.get('content-type')).toBe('video/mp4');
  expect(video.equals(Buffer.from(await whole.arrayBuffer()))).toBe(true);

  const part = await fetch(api.url + body.url, { headers: { range: 'bytes=261000-600000' } });
  expect([part.status, part.headers.get('content-range')]).toEqual([
    206,
    `bytes 261000-600000/${MB}`,
  ]);
  expect(video.subarray(261_000, 600_001).equals(Buffer.from(await part.arrayBuffer()))).toBe(true);

  await api.nobody.get(body.url.replace('/api', '')).set('range', `bytes=${MB}-`).expect(416);
});

test.each([
  [
    'text named like a picture',
    '/uploads/covers',
    Buffer.from('<svg onload="x"/>'.repeat(99)),
    415,
    /not a JPEG/,
  ],
  ['an empty file', '/uploads/covers', Buffer.alloc(0), 415, /not a JPEG/],
  ['a picture sent as a video', '/uploads/videos', png(MB), 415, /not an MP4/],
  ['a HEIC photo sent as a video', '/uploads/videos', mp4(999, 'heic'), 415, /not an MP4/],
  ['a picture one byte too large', '/uploads/covers', png(10 * MB + 1), 413, /limit is 10 MB/],
])('%s is refused and leaves nothing behind', async (_name, path, file, status, cause) => {
  const before = await stored();
  const { body } = await creator.post(path).attach('file', file, 'photo.png').expect(status);
  expect(body.message).toMatch(cause);
  expect(await stored()).toEqual(before);
});

test('a form with no file, or with two, is refused and leaves nothing behind', async () => {
  const before = await stored();
  await creator.post('/uploads/covers', { file: 'x' }).expect(400);
  await creator
    .post('/uploads/covers')
    .attach('file', png(999), 'a.png')
    .attach('file', png(999), 'b.png')
    .expect(400);
  expect(await stored()).toEqual(before);
});

test('a form that ends in the middle of its file leaves nothing behind', async () => {
  const before = await stored();
  const { upload, status } = startUpload('/uploads/videos');
  upload.end(mp4(MB));
  expect(await status).toBe(400);
  expect(await stored()).toEqual(before);
});

test('a dropped connection leaves nothing behind', async () => {
  const before = await stored();
  const { upload } = startUpload('/uploads/videos');
  upload.write(mp4(2 * MB));
  await eventually(async () => expect(await stored()).not.toEqual(before));
  upload.destroy();
  await eventually(async () => expect(await stored()).toEqual(before));
});
