import { placeOfDay, type Upcoming } from '@gym/domain/rules/agenda';
import { dayMinutes } from '@gym/domain/rules/sessionLength';
import { useProgramDays } from '@/queries/programs';
import { weekAndDay } from '@/utils/planWords';
import { dotted, inMinutes } from '@/utils/words';

/** A day's title, over "Week 1, day 2 · 35 min". It never waits for the days to load. */
export function useDayFacts({ enrolment, dayId, slot }: Upcoming): {
  title: string;
  facts: string;
} {
  const day = useProgramDays(enrolment.programId).data?.find(({ id }) => id === dayId);
  const place = weekAndDay(placeOfDay(enrolment, dayId));
  const title = day?.title ?? slot?.dayTitle;
  const minutes = day ? dayMinutes(day.exercises) : slot?.minutes;
  return {
    title: title ?? place,
    facts: dotted(title && place, minutes !== undefined && inMinutes(minutes)),
  };
}
