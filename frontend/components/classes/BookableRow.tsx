import { isChangeable } from '@gym/domain/rules/bookings';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { standingOf } from '@/utils/classWords';
import { BookingButton } from './BookingButton';
import type { ListedClass } from './ClassesByDay';
import { ClassRow } from './ClassRow';

export function BookableRow({ groupClass, zone, now }: ListedClass): ReactNode {
  return (
    <ClassRow
      groupClass={groupClass}
      zone={zone}
      standing={standingOf(groupClass, now)}
      // The key keeps a recycled row from showing another class's spinner.
      action={
        isChangeable(groupClass, now) && (
          <BookingButton key={groupClass.id} compact groupClass={groupClass} zone={zone} />
        )
      }
      onPress={() => router.push(`/classes/${groupClass.id}`)}
    />
  );
}
