import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { ClassesByDay, type ListedClass } from '@/components/classes/ClassesByDay';
import { ClassRow } from '@/components/classes/ClassRow';
import { Button } from '@/components/ui/Button';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { PageHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { useStaffClasses } from '@/queries/staff';

function StaffRow({ groupClass, zone }: ListedClass): ReactNode {
  const { id, status, bookedCount, capacity } = groupClass;
  return (
    <ClassRow
      groupClass={groupClass}
      zone={zone}
      standing={
        status === 'open'
          ? { label: `${bookedCount} of ${capacity} booked`, accent: 'primary' }
          : { label: 'Cancelled', accent: 'danger' }
      }
      onPress={() => router.push(`/staff/classes/${id}`)}
    />
  );
}

export function StaffTimetable(): ReactNode {
  return (
    <Screen
      fixed
      header={<PageHeader title="Timetable" fallback="/staff" />}
      footer={
        <Button icon={Plus} label="New class" onPress={() => router.push('/staff/classes/new')} />
      }
    >
      <ClassesByDay
        query={useStaffClasses()}
        classOf={(groupClass) => groupClass}
        Row={StaffRow}
        empty={
          <EmptyCard
            icon={CalendarX}
            title="No classes planned"
            message="Create one, and members can book it at once."
          />
        }
      />
    </Screen>
  );
}
