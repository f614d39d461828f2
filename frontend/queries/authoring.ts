import { authoringApi } from '@gym/domain/contracts/authoring';
import type { Program } from '@gym/domain/contracts/programs';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { callerFor } from '@/services/api';
import { savedDraft } from '@/services/savedDrafts';
import { useUser } from '@/stores/account';
import { blankDraft, draftOf, type FinishedProgram, type ProgramDraft } from '@/utils/programDraft';
import { useFeed, type Feed } from './paging';
import { programDaysQuery, PROGRAMS_KEY } from './programs';

const call = callerFor(authoringApi);

export const NEW_PROGRAM = 'new';

export function useOwnPrograms(): Feed<Program> {
  return useFeed([...PROGRAMS_KEY, 'own'], (query) => call('GET /me/programs', { query }));
}

export interface Editing {
  draft: ProgramDraft;
  /** The draft holds changes from earlier that were never sent. */
  resumed: boolean;
  published: boolean;
  daysFixed: boolean;
}

/** Read once each time the editor opens: a cached or refreshed copy would undo newer work. */
export function useEditing(id: string): UseQueryResult<Editing> {
  const userId = useUser().id;
  return useQuery({
    queryKey: ['editing', id],
    async queryFn() {
      const unsent = await savedDraft(userId, id).read();
      const own =
        id === NEW_PROGRAM ? undefined : await call('GET /me/programs/:id', { params: { id } });
      const stored = own ? draftOf(own) : blankDraft(randomUUID());
      const fixed = own?.daysFixed && { weeks: stored.weeks, daysPerWeek: stored.daysPerWeek };
      return {
        draft: { ...(unsent ?? stored), ...fixed },
        resumed: unsent !== null,
        published: own?.program.published ?? false,
        daysFixed: Boolean(fixed),
      };
    },
    networkMode: 'always',
    staleTime: 'static',
    gcTime: 0,
  });
}

export function useSaveProgram(
  programId: string,
): UseMutationResult<Program, Error, FinishedProgram & { published: boolean }> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: ({ id, ...body }) =>
      programId === NEW_PROGRAM
        ? call('POST /programs', { body: { id, ...body } })
        : call('PATCH /programs/:id', { params: { id }, body }),
    onSuccess({ id }) {
      for (const queryKey of [PROGRAMS_KEY, programDaysQuery(id).queryKey])
        void client.invalidateQueries({ queryKey });
    },
    meta: { formShowsError: true },
  });
}
