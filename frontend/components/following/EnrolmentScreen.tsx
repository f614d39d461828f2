import type { Enrolment } from '@gym/domain/contracts/enrolments';
import { isFinished } from '@gym/domain/rules/progress';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { openProgram } from '@/components/programs/ProgramCard';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { PageHeader } from '@/components/ui/Headers';
import { Loaded } from '@/components/ui/Loaded';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { Stack } from '@/components/ui/Stack';
import { useEnrolments } from '@/queries/enrolments';
import { commitment } from '@/utils/programFacts';
import { DayMap } from './DayMap';
import { EnrolmentOverview } from './EnrolmentOverview';
import { FinishView } from './FinishView';
import { FollowButton } from './FollowButton';
import { LeaveButton } from './LeaveButton';
import { NextDayButtons } from './NextDayButtons';

interface Props {
  enrolment: Enrolment;
  enrolments: readonly Enrolment[];
}

function Standing({ enrolment, enrolments }: Props): ReactNode {
  const { program, status } = enrolment;
  return (
    <>
      {isFinished(enrolment) ? (
        <FinishView enrolment={enrolment} enrolments={enrolments} />
      ) : (
        <EnrolmentOverview enrolment={enrolment} />
      )}
      <Section title="Week by week">
        <DayMap enrolment={enrolment} />
      </Section>
      <Stack>
        <Row
          icon={BookOpen}
          title="About this program"
          detail={commitment(program)}
          onPress={() => openProgram(program.id)}
        />
        {status === 'active' && <LeaveButton enrolment={enrolment} />}
      </Stack>
    </>
  );
}

/** Only a program's newest enrolment can go on; an earlier run is a record. */
function mainAction({ enrolment, enrolments }: Props): ReactNode {
  const { id, programId, status } = enrolment;
  if (status === 'active') return <NextDayButtons enrolment={enrolment} />;
  if (enrolments.find((each) => each.programId === programId) !== enrolment) return null;
  return (
    <FollowButton
      programId={programId}
      enrolments={enrolments}
      onFollowed={(run) => run.id !== id && router.setParams({ enrolmentId: run.id })}
    />
  );
}

export function EnrolmentScreen({ id }: { id: string }): ReactNode {
  const query = useEnrolments();
  const enrolments = query.data ?? [];
  const enrolment = enrolments.find((each) => each.id === id);
  const missing = query.isFetching ? (
    <Skeleton />
  ) : (
    <EmptyCard
      icon={SearchX}
      title="This is not one of your programs"
      message="The link may belong to another account."
      action={{ label: 'See my programs', onPress: () => router.replace('/following') }}
    />
  );

  return (
    <Screen
      header={<PageHeader title="My progress" fallback="/following" />}
      footer={enrolment && mainAction({ enrolment, enrolments })}
    >
      <Loaded query={query} skeleton={{ height: 200 }}>
        {() => (enrolment ? <Standing enrolment={enrolment} enrolments={enrolments} /> : missing)}
      </Loaded>
    </Screen>
  );
}
