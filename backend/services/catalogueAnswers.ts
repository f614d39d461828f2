import { createHash } from 'node:crypto';
import type { Catalogue, ProgramQuery } from '@gym/domain/contracts/catalogue';
import type { Page } from '@gym/domain/contracts/common';
import type { Program, ProgramSummary } from '@gym/domain/contracts/programs';
import { inOrder } from '@gym/domain/rules/keptOrders';
import { searchPrograms } from '@gym/domain/rules/programSearch';
import { remember } from '@gym/domain/rules/remember';
import { LRUCache } from 'lru-cache';
import { slicePage } from '../models/resources';
import { PreparedJson, prepareJson } from '../utils/preparedJson';
import { publishedPrograms } from './catalogue';

const KEPT_PAGES_BYTES = 32 * 1024 * 1024;

type Programs = readonly Program[];
type ProgramPage = PreparedJson<Page<Program>>;

const jsonOf = remember((program: Program) => JSON.stringify(program));

function preparePage(programs: Programs, query: ProgramQuery): ProgramPage {
  const matches = searchPrograms(programs, query, query.sort);
  const { items, page, pageSize, total } = slicePage(matches, query);
  return new PreparedJson(
    `{"items":[${items.map(jsonOf).join()}],"page":${page},"pageSize":${pageSize},"total":${total}}`,
  );
}

// What is remembered goes with the array it was made from, so a change needs no invalidation.
const pagesOf = remember(
  (programs: Programs) =>
    new LRUCache<string, ProgramPage, ProgramQuery>({
      maxSize: KEPT_PAGES_BYTES,
      sizeCalculation: (page, key) => page.bytes.length + key.length + 1024,
      memoMethod: (_key, _stale, { context }) => preparePage(programs, context),
    }),
);

export function programPage(query: ProgramQuery): ProgramPage {
  return pagesOf(publishedPrograms()).memo(JSON.stringify(query), { context: query });
}

function toSummary(program: Program): ProgramSummary {
  const { description, published, suggestedWeekdays, ...summary } = program;
  return summary;
}

const digestOf = (text: string): string => createHash('sha1').update(text).digest('base64url');

/** Leaves out followers, or one member's follow would send every phone the whole catalogue again. */
const fingerprintOf = remember((program: Program) =>
  digestOf(JSON.stringify({ ...toSummary(program), followerCount: undefined })),
);

const editionOf = remember((programs: Programs) => {
  // In a fixed order, so that every process gives one catalogue the same version.
  const listed = inOrder(programs, 'recommended');
  const version = digestOf(listed.map(fingerprintOf).join());
  const followerCounts = listed.map(({ followerCount }) => followerCount);
  return { listed, version, counts: prepareJson<Catalogue>({ version, followerCounts }) };
});

const wholeOf = remember((programs: Programs) => {
  const { listed, version } = editionOf(programs);
  return prepareJson<Catalogue>({ version, programs: listed.map(toSummary) });
});

export function catalogueSince(knownVersion?: string): PreparedJson<Catalogue> {
  const programs = publishedPrograms();
  const { version, counts } = editionOf(programs);
  return version === knownVersion ? counts : wholeOf(programs);
}
