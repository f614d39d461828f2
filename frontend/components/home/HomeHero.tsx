import { LinearGradient } from 'expo-linear-gradient';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Flame from 'lucide-react-native/icons/flame';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Figures } from '@/components/ui/Figures';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { colors, radius, space } from '@/constants/theme';
import { useNow } from '@/hooks/useNow';
import { useTrainingWeeks } from '@/queries/history';
import { useUser } from '@/stores/account';

function greetingAt(hour: number): string {
  if (hour < 12) return 'Good morning';
  return hour < 18 ? 'Good afternoon' : 'Good evening';
}

export function HomeHero(): ReactNode {
  const [firstName] = useUser().displayName.split(' ');
  const hour = new Date(useNow(60_000)).getHours();
  const training = useTrainingWeeks().data;
  return (
    <LinearGradient colors={[colors.page, colors.card]} style={styles.hero}>
      <Stack gap={0}>
        <Text variant="row" tone="secondary">
          {greetingAt(hour)},
        </Text>
        <Text variant="hero" role="heading" numberOfLines={1}>
          {firstName}
        </Text>
      </Stack>
      <Figures
        figures={[
          { label: 'This week', value: training?.weeks.at(-1)?.sessions, icon: CalendarCheck },
          { label: 'Week streak', value: training?.streak, icon: Flame, accent: 'warning' },
          {
            label: 'All sessions',
            value: training?.totals.sessions,
            icon: Trophy,
            accent: 'success',
          },
        ]}
      />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: space.gutter,
    padding: space.gutter,
    borderBottomLeftRadius: radius.hero,
    borderBottomRightRadius: radius.hero,
  },
});
