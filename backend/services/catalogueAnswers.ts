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
import { type Published, publishedCatalogue } from './catalogue';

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
  return pagesOf(publishedCatalogue().programs).memo(JSON.stringify(query), { context: query });
}

function toSummary(program: Program): ProgramSummary {
  const { description, published, suggestedWeekdays, ...summary } = program;
  return summary;
}

/** In a fixed order, so that every process gives one catalogue the same version. */
const listed = (programs: Programs): Programs => inOrder(programs, 'recommended');

const digestOf = (value: unknown): string =>
  createHash('sha1').update(JSON.stringify(value)).digest('base64url');

/** Leaves out followers, or one member's follow would send every phone the whole catalogue again. */
const contentDigestOf = remember((edition: Programs) =>
  digestOf(listed(edition).map((program) => ({ ...toSummary(program), followerCount: 0 }))),
);

const countsOf = remember(({ programs, edition }: Published) => {
  const followerCounts = listed(programs).map(({ followerCount }) => followerCount);
  return { version: `${contentDigestOf(edition)}.${digestOf(followerCounts)}`, followerCounts };
});

const wholeOf = remember((catalogue: Published) =>
  prepareJson<Catalogue>({
    version: countsOf(catalogue).version,
    programs: listed(catalogue.programs).map(toSummary),
  }),
);

/** Only what the caller lacks: nothing, the follower counts, or everything. */
export function catalogueSince(knownVersion = ''): Catalogue | PreparedJson<Catalogue> {
  const catalogue = publishedCatalogue();
  const counts = countsOf(catalogue);
  if (knownVersion === counts.version) return { version: knownVersion };
  const hasContent = knownVersion.startsWith(contentDigestOf(catalogue.edition));
  return hasContent ? prepareJson(counts) : wholeOf(catalogue);
}
