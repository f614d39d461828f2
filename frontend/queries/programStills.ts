import type { UseQueryOptions } from '@tanstack/react-query';
import { keepPictures } from '@/services/keptPictures';
import { onServer } from '@/utils/serverAddress';
import { exerciseLibraryQuery } from './exercises';
import { programDaysQuery, programQuery } from './programs';

/** Downloads a program's cover and its exercises' stills. After a failure it runs again on reconnect. */
export function programStillsQuery(id: string): UseQueryOptions<string[]> {
  return {
    queryKey: ['programStills', id],
    async queryFn({ client }) {
      const [{ coverUrl }, days, library] = await Promise.all([
        client.ensureQueryData(programQuery(id)),
        client.ensureQueryData(programDaysQuery(id)),
        client.ensureQueryData(exerciseLibraryQuery),
      ]);
      const stills = days
        .flatMap(({ exercises }) => exercises)
        .flatMap(({ exerciseId }) => (exerciseId && library[exerciseId]?.stillUrl) || []);
      const urls = [...new Set(stills.concat(coverUrl ?? []))].map(onServer);
      if (urls.length > 0 && !(await keepPictures(urls)))
        throw new Error('Some stills did not arrive');
      return urls;
    },
    staleTime: Infinity,
  };
}
