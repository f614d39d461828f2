import { exerciseApi, type Exercise } from '@gym/domain/contracts/exercises';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { callerFor } from '@/services/api';
import { everyPage } from './paging';

const call = callerFor(exerciseApi);

/** By id. A creator's own exercise is not in it. */
export type ExerciseLibrary = Record<string, Exercise>;

export const exerciseLibraryQuery: UseQueryOptions<ExerciseLibrary> = {
  queryKey: ['exercises'],
  async queryFn({ signal }) {
    const exercises = await everyPage((query) => call('GET /exercises', { query, signal }));
    return Object.fromEntries(exercises.map((exercise) => [exercise.id, exercise]));
  },
  // It changes only with a release of the server.
  staleTime: 60 * 60_000,
  meta: { offline: true },
};

export function useExerciseLibrary(): UseQueryResult<ExerciseLibrary> {
  return useQuery(exerciseLibraryQuery);
}
