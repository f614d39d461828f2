import type { Fit, Wishes } from '@gym/domain/rules/programFinder';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ProgramCard } from '@/components/programs/ProgramCard';
import { Icon } from '@/components/ui/Icon';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { colors, radius, space } from '@/constants/theme';
import { fitReasons } from '@/utils/fitReasons';

interface Props {
  fit: Fit;
  wishes: Wishes;
  isFirst: boolean;
}

export function FitCard({ fit, wishes, isFirst }: Props): ReactNode {
  const full = fit.misses.length === 0;
  const [first, other] = full ? ['Best fit', 'Also fits'] : ['Closest match', 'Near miss'];
  return (
    <Stack gap={0} style={styles.card}>
      <ProgramCard program={fit.program} />
      <Stack gap="xs" style={styles.reasons}>
        <Text variant="eyebrow" tone={full ? 'success' : 'warning'}>
          {isFirst ? first : other}
        </Text>
        {fitReasons(fit, wishes).map(({ text, met }) => (
          <Stack key={text} row gap="sm">
            <Icon icon={met ? Check : TriangleAlert} tone={met ? 'success' : 'warning'} size={16} />
            <Text variant="caption" tone={met ? 'soft' : 'text'}>
              {text}
            </Text>
          </Stack>
        ))}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, backgroundColor: colors.card },
  reasons: { padding: space.md, paddingTop: space.gap },
});
