import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { openApiText } from './document';

const document = JSON.parse(openApiText());
const { paths } = document;

test('docs/openapi.json is current (if not: npm run openapi)', () => {
  const committed = readFileSync(join(__dirname, '../../docs/openapi.json'), 'utf8');
  expect(JSON.parse(committed)).toEqual(document);
});

test('it leaves out the stand-in, and says who may call what', () => {
  expect(Object.keys(paths).filter((path) => path.includes('stand-in'))).toEqual([]);
  expect(paths['/auth/login'].post.security).toEqual([]);
  expect(paths['/enrolments/{id}/leave'].post.security).toEqual([{ token: [] }]);
  expect(paths['/imports'].post.security).toEqual([{ importKey: [] }]);
});

test('an upload is a form, and a query has its parsed type and limits', () => {
  expect(paths['/uploads/videos'].post.requestBody.content).toHaveProperty(['multipart/form-data']);
  expect(paths['/programs'].get.parameters.find(({ name }) => name === 'pageSize')).toMatchObject({
    required: false,
    schema: { type: 'integer', maximum: 500, default: 20 },
  });
});
