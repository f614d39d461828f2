import type { Enrolment } from '@gym/domain/contracts/enrolments';
import { followOns, type FollowOn } from '@gym/domain/rules/followOns';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { ProgramCard } from '@/components/programs/ProgramCard';
import { Card } from '@/components/ui/Card';
import { Figures } from '@/components/ui/Figures';
import { IconTile } from '@/components/ui/Icon';
import { Loaded } from '@/components/ui/Loaded';
import { Section } from '@/components/ui/Section';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCatalogue } from '@/queries/programs';
import { mapLoadable } from '@/utils/loadable';

const REASONS: Record<FollowOn['reason'], string> = {
  step_up: 'A step up, towards the same goal',
  same_level: 'Keep building at this level',
  new_goal: 'A new goal at this level',
};

interface Props {
  enrolment: Enrolment;
  enrolments: readonly Enrolment[];
}

/** A program at 100 %, and what to follow after it. */
export function FinishView({ enrolment, enrolments }: Props): ReactNode {
  const { program, completedDayIds, progress } = enrolment;
  const suggestions = mapLoadable(useCatalogue(), (catalogue) =>
    followOns(catalogue, program, enrolments),
  );
  return (
    <>
      <Card gap="md">
        <Stack align="center" gap="sm">
          <IconTile icon={Trophy} accent="success" large />
          <Text variant="headline" role="heading" aria-level={2} centred>
            Program completed
          </Text>
          <Text tone="soft" centred>{`You did every day of ${program.title}.`}</Text>
        </Stack>
        <Figures
          figures={[
            { label: 'Done', value: `${progress}%` },
            { label: 'Days', value: completedDayIds.length },
            { label: 'Weeks', value: program.weeks },
          ]}
        />
      </Card>
      {suggestions.data?.length !== 0 && (
        <Section title="What to follow next">
          <Loaded query={suggestions} skeleton={{ height: 160 }}>
            {(offers) =>
              offers.map(({ program: offered, reason }) => (
                <Stack key={offered.id} gap="sm">
                  <Text variant="label" tone="soft">
                    {REASONS[reason]}
                  </Text>
                  <ProgramCard program={offered} />
                </Stack>
              ))
            }
          </Loaded>
        </Section>
      )}
    </>
  );
}
