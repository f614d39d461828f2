import { EnrolmentStatus, type Enrolment } from '@gym/domain/contracts/enrolments';
import { router } from 'expo-router';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactNode } from 'react';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { PageHeader } from '@/components/ui/Headers';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useEnrolments } from '@/queries/enrolments';
import { EnrolmentCard } from './EnrolmentCard';
import { STATUS_LOOKS } from './EnrolmentProgress';

function byStatus(enrolments: Enrolment[]): ReactNode {
  return EnrolmentStatus.options.map((status) => {
    const those = enrolments.filter((enrolment) => enrolment.status === status);
    return (
      those.length > 0 && (
        <Section key={status} title={STATUS_LOOKS[status].label}>
          {those.map((enrolment) => (
            <EnrolmentCard key={enrolment.id} enrolment={enrolment} />
          ))}
        </Section>
      )
    );
  });
}

export function MyPrograms(): ReactNode {
  return (
    <Screen header={<PageHeader title="My programs" fallback="/week" />}>
      <Loaded
        query={useEnrolments()}
        skeleton={{ height: 134 }}
        empty={
          <EmptyCard
            icon={Dumbbell}
            title="No programs yet"
            message="Follow one, and your progress through it shows here."
            action={{ label: 'Find my program', onPress: () => router.push('/find-program') }}
          />
        }
      >
        {byStatus}
      </Loaded>
    </Screen>
  );
}
