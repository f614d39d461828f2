import type { Program, ProgramDay } from '@gym/domain/contracts/programs';
import { nextDayId } from '@gym/domain/rules/progress';
import { weeklySets } from '@gym/domain/rules/weeklySets';
import Check from 'lucide-react-native/icons/check';
import { useRef, useState, type ReactNode } from 'react';
import { type LayoutChangeEvent, type ScrollView, View } from 'react-native';
import { Chip, ChipStrip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { size } from '@/constants/theme';
import { useEnrolments } from '@/queries/enrolments';
import type { ExerciseLibrary } from '@/queries/exercises';
import { dotted } from '@/utils/words';
import { DayCard } from './DayCard';
import { WeeklySets } from './WeeklySets';

interface Props {
  program: Program;
  days: ProgramDay[];
  library: ExerciseLibrary;
}

/** One week at a time. It opens on a follower's next day, and on the first for anyone else. */
export function ProgramPlan({ program, days, library }: Props): ReactNode {
  const enrolment = useEnrolments().data?.find(
    ({ programId, status }) => programId === program.id && status === 'active',
  );
  const nextId = enrolment && nextDayId(enrolment);
  const start = days.find(({ id }) => id === nextId) ?? days[0];
  const [week, setWeek] = useState(start?.week ?? 1);
  // By number, so that stepping through the weeks shows how one day changes.
  const [openDay, setOpenDay] = useState(start?.day);

  const strip = useRef<ScrollView>(null);
  // Part of the week before stays in view, to show that the strip scrolls both ways.
  const bringIntoView = ({ nativeEvent: { layout } }: LayoutChangeEvent): void =>
    strip.current?.scrollTo({ x: Math.max(0, layout.x - size.control), animated: false });

  const daysOf = (number: number): ProgramDay[] => days.filter((day) => day.week === number);
  const isEasy = (number: number): boolean => daysOf(number).some((day) => day.easy);
  const isDone = ({ id }: ProgramDay): boolean => enrolment?.completedDayIds.includes(id) ?? false;
  const weeks = [...new Set(days.map((day) => day.week))];

  return (
    <>
      <Section title="The plan">
        {weeks.length > 1 && (
          <View role="radiogroup" aria-label="Week">
            <ChipStrip ref={strip}>
              {weeks.map((number) => (
                <View key={number} onLayout={number === start?.week ? bringIntoView : undefined}>
                  <Chip
                    role="radio"
                    label={dotted(`Week ${number}`, isEasy(number) && 'easy')}
                    icon={daysOf(number).every(isDone) ? Check : undefined}
                    selected={number === week}
                    onPress={() => setWeek(number)}
                  />
                </View>
              ))}
            </ChipStrip>
          </View>
        )}
        {isEasy(week) && (
          <Notice
            accent="primary"
            message="An easy week: the same days with less work, to recover."
          />
        )}
        {daysOf(week).map((day) => (
          <DayCard
            key={day.day}
            day={day}
            library={library}
            enrolmentId={enrolment?.id}
            standing={isDone(day) ? 'done' : day.id === nextId ? 'next' : undefined}
            open={day.day === openDay}
            onToggle={() => setOpenDay(day.day === openDay ? undefined : day.day)}
          />
        ))}
      </Section>
      <WeeklySets week={week} sets={weeklySets(daysOf(week), (id) => library[id])} />
    </>
  );
}
