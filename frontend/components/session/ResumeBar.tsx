import type { Session } from '@gym/domain/rules/session/model';
import { type Href, router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconTile } from '@/components/ui/Icon';
import { Stack } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { colors, space } from '@/constants/theme';
import { useSession } from '@/stores/session';
import { sessionLink } from '@/utils/sessionLink';
import { SessionClock } from './SessionHeader';

export function resumeLink({ day, programDayId, enrolmentId, planSlotId }: Session): Href {
  return sessionLink({
    programId: day.programId,
    dayId: programDayId,
    enrolmentId,
    slotId: planSlotId,
  });
}

export function ResumeBar(): ReactNode {
  const session = useSession((state) => (state.underWay ? state.session : undefined));
  if (!session) return null;
  const { dayTitle } = session.day;
  return (
    <Tappable
      aria-label={`Resume ${dayTitle}`}
      onPress={() => router.push(resumeLink(session))}
      style={styles.bar}
    >
      <IconTile icon={Play} />
      <Stack grow gap={0}>
        <Text variant="row" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {dayTitle}
        </Text>
        <SessionClock session={session} />
      </Stack>
      <Text variant="label" tone="primary" maxFontSizeMultiplier={1.3}>
        Resume
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderTopWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.card,
  },
});
