import fc from 'fast-check';
import { RateLimit } from '../models/RateLimit';
import { ODD_IDS, ODD_ZONES, placesIn, withValue } from '../testing/everyRoute/badInput';
import { aScene, type Scene } from '../testing/everyRoute/scene';
import { type Call, send } from '../testing/everyRoute/send';
import { rightfulCaller, validCall } from '../testing/everyRoute/validCalls';
import { testApi } from '../testing/testApi';
import { NOW } from '../testing/training';
import { routesFor } from '.';
import type { Route } from './routeTable';

// SEED=<number> draws another sample, and BAD_INPUT=all sends everything, which takes minutes.
const SEND_ALL = process.env.BAD_INPUT === 'all';
if (SEND_ALL) jest.setTimeout(600_000);

const api = testApi();
const routes = routesFor('production');
const reads = routes.filter(({ method }) => method === 'GET');
const writes = routes.filter(({ method }) => method !== 'GET');

let draws = 0;
function some<Item>(count: number, items: Item[]): Item[] {
  if (SEND_ALL || items.length <= count) return items;
  const seed = fc.readConfigureGlobal().seed! + 1000 * ++draws;
  const subset = fc.shuffledSubarray(items, { minLength: count, maxLength: count });
  return fc.sample(subset, { seed, numRuns: 1, unbiased: true })[0];
}

/** Single changes to a valid call. Most pass the contract, since only those reach the handler. */
function spoilersFor({ endpoint }: Route, valid: Call) {
  const at = (path, values: unknown[]) => values.map((value) => ({ path, value }));
  const inFields = (['query', 'body'] as const).flatMap((part) => {
    const contract = endpoint[part];
    if (!contract) return [];
    // A body can be any JSON as a whole, but a query is always a set of fields.
    const places = placesIn(contract, valid[part]).slice(part === 'query' ? 1 : 0);
    return places.flatMap(({ path, values }) => {
      const passes = (value) =>
        contract.safeParse(withValue(valid[part] ?? {}, path, value)).success;
      const refused = values.filter((value) => !passes(value));
      const passed = values.filter((value) => !refused.includes(value));
      return at([part, ...path], [...some(2, passed), ...some(1, refused)]);
    });
  });
  return [
    ...inFields,
    ...Object.keys(valid.params ?? {}).flatMap((name) => at(['params', name], some(3, ODD_IDS))),
    ...at(['timeZone'], some(1, ODD_ZONES)),
    ...(valid.file ? at(['file'], [undefined, Buffer.alloc(0), valid.file.subarray(0, 5)]) : []),
  ];
}

/** What is wrong with the answer, if anything. The client throws on one that breaks its contract. */
const faultIn = (answer: Promise<{ status: number }>) =>
  answer.then(
    ({ status }) => (status >= 500 ? `status ${status}` : undefined),
    (error) => error.message.slice(0, 400),
  );

let scene: Scene;
beforeAll(async () => {
  scene = await aScene(api);
});
beforeEach(() => api.setClock(NOW));

async function prepare(route: Route) {
  const caller = await rightfulCaller(route, scene);
  return { caller, call: await validCall(route.key, scene, caller) };
}

// Writes go first, so that the reads meet whatever odd values were stored.
test.each([...writes, ...reads])('$key gives no 500 and keeps to its contract', async (route) => {
  await scene.enrolment();
  let { caller, call } = await prepare(route);
  const faults = [];
  for (const { path, value } of spoilersFor(route, call)) {
    const answer = send(api.url, route.key, caller, withValue(call, path, value));
    const fault = await faultIn(answer);
    if (fault) faults.push(`${path.join('.')} = ${JSON.stringify(value)?.slice(0, 50)}: ${fault}`);
    const isRepeatable = route.method === 'GET' || route.method === 'PATCH';
    if (isRepeatable || (!fault && (await answer).status === 400)) continue;
    await RateLimit.deleteMany();
    ({ caller, call } = await prepare(route));
  }
  expect(faults).toEqual([]);
});

test.each(['Pacific/Kiritimati', 'Etc/GMT+12'])(
  'everything that was stored can still be listed in %s',
  async (timeZone) => {
    for (const route of reads) {
      const { caller, call } = await prepare(route);
      const query = { ...call.query, pageSize: 500 };
      await send(api.url, route.key, caller, { ...call, query, timeZone }).expect(200);
    }
  },
);
