import { createHash } from 'node:crypto';
import type { Catalogue, ProgramQuery } from '@gym/domain/contracts/catalogue';
import type { Page } from '@gym/domain/contracts/common';
import type { Program, ProgramSummary } from '@gym/domain/contracts/programs';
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

const catalogueOf = remember((programs: Programs) => {
  // In a fixed order, so that every process gives one catalogue the same version.
  const summaries = searchPrograms(programs, {}).map(toSummary);
  const version = createHash('sha1').update(JSON.stringify(summaries)).digest('base64url');
  return { version, whole: prepareJson<Catalogue>({ version, programs: summaries }) };
});

export function catalogueSince(knownVersion?: string): Catalogue | PreparedJson<Catalogue> {
  const { version, whole } = catalogueOf(publishedPrograms());
  return version === knownVersion ? { version } : whole;
}
