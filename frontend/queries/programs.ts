import { catalogueApi, type Catalogue } from '@gym/domain/contracts/catalogue';
import type { Program, ProgramDay, ProgramSummary } from '@gym/domain/contracts/programs';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { callerFor } from '@/services/api';
import { everyPage } from './paging';

const call = callerFor(catalogueApi);
const meta = { offline: true };

/** Invalidate it after following or editing: it covers the catalogue and each program. */
export const PROGRAMS_KEY = ['programs'];
export const CATALOGUE_KEY = [...PROGRAMS_KEY, 'catalogue'];

type KeptCatalogue = Required<Pick<Catalogue, 'version' | 'programs'>>;

const programsOf = ({ programs }: KeptCatalogue): ProgramSummary[] => programs;

function recounted(programs: ProgramSummary[] = [], counts: number[] = []): ProgramSummary[] {
  return programs.map((program, index) => {
    const followerCount = counts[index] ?? program.followerCount;
    return followerCount === program.followerCount ? program : { ...program, followerCount };
  });
}

export const catalogueQuery: UseQueryOptions<KeptCatalogue> = {
  queryKey: CATALOGUE_KEY,
  async queryFn({ client, signal }) {
    const kept = client.getQueryData<KeptCatalogue>(CATALOGUE_KEY);
    const answer = await call('GET /catalogue', { query: { have: kept?.version }, signal });
    const programs = answer.programs ?? recounted(kept?.programs, answer.followerCounts);
    return { version: answer.version, programs };
  },
  meta,
};

/** Every published program in brief. Filter it with `searchPrograms`. */
export function useCatalogue(): UseQueryResult<ProgramSummary[]> {
  return useQuery({ ...catalogueQuery, select: programsOf });
}

export function programQuery(id: string): UseQueryOptions<Program> {
  return {
    queryKey: [...PROGRAMS_KEY, 'detail', id],
    queryFn: ({ signal }) => call('GET /programs/:id', { params: { id }, signal }),
    meta,
  };
}

export function useProgram(id: string): UseQueryResult<Program> {
  return useQuery(programQuery(id));
}

/** All of a program's days, in order. */
export function programDaysQuery(id: string): UseQueryOptions<ProgramDay[]> {
  return {
    queryKey: ['programDays', id],
    queryFn: ({ signal }) =>
      everyPage((query) => call('GET /programs/:id/days', { params: { id }, query, signal })),
    staleTime: 5 * 60_000,
    meta,
  };
}

export function useProgramDays(id: string): UseQueryResult<ProgramDay[]> {
  return useQuery(programDaysQuery(id));
}
