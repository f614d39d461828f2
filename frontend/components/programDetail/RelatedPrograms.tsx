import type { ProgramSummary } from '@gym/domain/contracts/programs';
import { searchPrograms } from '@gym/domain/rules/programSearch';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { openProgram, ProgramCard } from '@/components/programs/ProgramCard';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { resetFilters } from '@/stores/catalogueFilters';
import { commitment, equipmentList } from '@/utils/programFacts';

const FROM_THE_CREATOR = 3;

interface Props {
  program: ProgramSummary;
  catalogue: ProgramSummary[];
}

export function RelatedPrograms({ program, catalogue }: Props): ReactNode {
  const { id, familyId, creatorId, level, location } = program;
  const editions = catalogue.filter((other) => other.familyId === familyId && other.id !== id);
  const byCreator = searchPrograms(catalogue, { creatorId }).filter(
    (other) => other.familyId !== familyId,
  );
  const isAlike = (other: ProgramSummary): boolean =>
    other.level === level && other.location === location;
  const others = [...new Set([...byCreator.filter(isAlike), ...byCreator])];

  function seeAll(): void {
    resetFilters('all', { creatorId });
    router.dismissTo('/programs');
  }

  return (
    <>
      {editions.length > 0 && (
        <Section title="Other editions">
          {editions.map((edition) => (
            <Row
              key={edition.id}
              title={edition.title}
              detail={`${commitment(edition)}\n${equipmentList(edition.equipment)}`}
              onPress={() => openProgram(edition.id)}
            />
          ))}
        </Section>
      )}
      {others.length > 0 && (
        <Section title="By the same creator" action={{ label: 'See all', onPress: seeAll }}>
          {others.slice(0, FROM_THE_CREATOR).map((other) => (
            <ProgramCard key={other.id} program={other} />
          ))}
        </Section>
      )}
    </>
  );
}
