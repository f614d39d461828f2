import type { Enrolment } from '@gym/domain/contracts/enrolments';
import type { ProgramDay } from '@gym/domain/contracts/programs';
import { dayMinutes } from '@gym/domain/rules/sessionLength';
import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { surfaces } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Stack } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { colors, radius, space } from '@/constants/theme';
import { dotted } from '@/utils/words';
import { WeekStepper } from './WeekStepper';

interface Props {
  enrolment: Enrolment;
  days: readonly ProgramDay[];
  chosen: ProgramDay;
  onChange: (dayId: string) => void;
}

/** One week of the program at a time. Stepping chooses the same day of the other week. */
export function ProgramDayPicker({ enrolment, days, chosen, onChange }: Props): ReactNode {
  const { weeks, title } = enrolment.program;
  const dayIn = (week: number): ProgramDay =>
    days.find((day) => day.week === week && day.day === chosen.day) ?? chosen;

  return (
    <Stack gap="sm">
      <WeekStepper
        unit="program week"
        canGoBack={chosen.week > 1}
        canGoOn={chosen.week < weeks}
        onStep={(by) => onChange(dayIn(chosen.week + by).id)}
      >
        <Text variant="label">{title}</Text>
        <Text variant="caption" tone="secondary">{`Week ${chosen.week} of ${weeks}`}</Text>
      </WeekStepper>
      <Stack gap="xs" role="radiogroup" aria-label="Program day">
        {days
          .filter(({ week }) => week === chosen.week)
          .map(({ id, day, title, exercises }) => {
            const isChosen = id === chosen.id;
            const done = enrolment.completedDayIds.includes(id);
            return (
              <Tappable
                key={id}
                role="radio"
                aria-checked={isChosen}
                onPress={() => onChange(id)}
                style={[surfaces.row, styles.day, isChosen && styles.chosen]}
              >
                <Icon
                  icon={isChosen ? CircleDot : Circle}
                  tone={isChosen ? 'primary' : 'secondary'}
                />
                <Text variant="label" style={styles.title}>
                  {dotted(`Day ${day}`, title)}
                </Text>
                <Text variant="caption" tone={done ? 'success' : 'secondary'}>
                  {done ? 'Done' : `${dayMinutes(exercises)} min`}
                </Text>
              </Tappable>
            );
          })}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  day: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    padding: space.gap,
    borderRadius: radius.control,
  },
  chosen: { borderColor: colors.primary },
  title: { flex: 1, fontSize: 14 },
});
