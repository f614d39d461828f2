import type { Enrolment } from '@gym/domain/contracts/enrolments';
import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { Row } from '@/components/ui/Row';

interface Props {
  active: readonly Enrolment[];
  onPlan: (enrolment: Enrolment) => void;
}

/** What to do about a week with nothing in it. */
export function EmptyWeek({ active, onPlan }: Props): ReactNode {
  if (active.length === 0) {
    return (
      <EmptyCard
        icon={CalendarPlus}
        title="Follow a program to plan your week"
        message="Then put its sessions on the days and at the times that suit you."
        action={{ label: 'Browse programs', onPress: () => router.navigate('/programs') }}
      />
    );
  }
  return active.map((enrolment) => (
    <Row
      key={enrolment.id}
      icon={CalendarPlus}
      title={`Plan ${enrolment.program.title}`}
      detail="Put all of its sessions on your days"
      onPress={() => onPlan(enrolment)}
    />
  ));
}
