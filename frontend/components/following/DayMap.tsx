import type { Enrolment } from '@gym/domain/contracts/enrolments';
import { placeOfDay } from '@gym/domain/rules/agenda';
import { nextDayId } from '@gym/domain/rules/progress';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Stack } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { colors, radius, size, space, tint, type Tone } from '@/constants/theme';
import { useProgramDays } from '@/queries/programs';
import { openDay } from '@/utils/planNavigation';
import { weekAndDay } from '@/utils/planWords';

const LOOKS = {
  done: { tone: 'success', ground: tint('success'), border: colors.clear },
  next: { tone: 'onAccent', ground: colors.primary, border: colors.primary },
  missed: { tone: 'warning', ground: colors.page, border: colors.warning },
  'to do': { tone: 'soft', ground: colors.page, border: colors.hairline },
} satisfies Record<string, { tone: Tone; ground: string; border: string }>;

const WEEK_NAME_WIDTH = 62;

/** Every day of the program, week by week. Any of them opens its session. */
export function DayMap({ enrolment }: { enrolment: Enrolment }): ReactNode {
  const { dayIds, completedDayIds, missedDayIds, status, program } = enrolment;
  const days = useProgramDays(program.id).data;
  const { fontScale } = useWindowDimensions();
  const next = status === 'active' && nextDayId(enrolment);

  function stateOf(id: string): keyof typeof LOOKS {
    if (completedDayIds.includes(id)) return 'done';
    if (id === next) return 'next';
    return missedDayIds.includes(id) ? 'missed' : 'to do';
  }

  function showDay(id: string): ReactNode {
    const place = placeOfDay(enrolment, id);
    const state = stateOf(id);
    const { tone, ground, border } = LOOKS[state];
    const title = days?.find((day) => day.id === id)?.title;
    return (
      <Tappable
        key={id}
        aria-label={[weekAndDay(place), title, state].filter(Boolean).join(', ')}
        onPress={() => openDay(enrolment, id)}
        style={[styles.day, { backgroundColor: ground, borderColor: border }]}
      >
        {state === 'done' ? (
          <Icon icon={Check} tone={tone} />
        ) : (
          <Text variant="label" tone={tone}>
            {place.day}
          </Text>
        )}
      </Tappable>
    );
  }

  return (
    <Card gap="sm" style={styles.map}>
      {Array.from({ length: program.weeks }, (_, index) => {
        const ids = dayIds.slice(index * program.daysPerWeek, (index + 1) * program.daysPerWeek);
        return (
          <Stack key={index} row wrap gap="xs">
            <Stack gap={0} style={{ minWidth: WEEK_NAME_WIDTH * fontScale }}>
              <Text variant="label" tone="soft">{`Week ${index + 1}`}</Text>
              {days?.find(({ week }) => week === index + 1)?.easy && (
                <Text variant="caption" tone="secondary">
                  Easy
                </Text>
              )}
            </Stack>
            <Stack
              row
              wrap
              gap="xs"
              style={[styles.days, { flexBasis: ids.length * (size.target + space.xs) }]}
            >
              {ids.map(showDay)}
            </Stack>
          </Stack>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { padding: space.md },
  // The days go under their week's name when they do not fit beside it.
  days: { flexGrow: 1, flexShrink: 1 },
  day: {
    flexGrow: 1,
    flexBasis: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    borderWidth: 1,
  },
});
