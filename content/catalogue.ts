import { families } from './families/all';
import { buildProgram, type BuiltInProgram } from './programs/buildProgram';
import { isTaster } from './programs/describe';
import { TEAM_NAMES } from './programs/teams';

export type { BuiltInProgram };

export const coachingTeams: { id: string; name: string }[] = Object.entries(TEAM_NAMES).map(
  ([id, name]) => ({ id, name }),
);

function titleOf(programId: string): string {
  const edition = families.flatMap((family) => family.editions).find(({ id }) => id === programId);
  if (!edition) throw new Error(`No built-in program has the id ${programId}`);
  return edition.title;
}

/** Every built-in program with all its days. The same families always give the same result. */
export function buildCatalogue(): BuiltInProgram[] {
  return families.flatMap((family) => {
    const followOn = titleOf(family.next.programId);
    return family.editions.map((edition) =>
      buildProgram(
        family,
        edition,
        isTaster(family, edition) ? family.editions[0].title : followOn,
      ),
    );
  });
}
