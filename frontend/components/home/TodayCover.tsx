import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CoverCard } from '@/components/programs/CoverCard';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import type { Glyph } from '@/components/ui/Icon';
import type { Action } from '@/components/ui/Notice';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { space, type Accent } from '@/constants/theme';

export const TODAY_COVER_HEIGHT = 216;

interface Props {
  coverUrl: string | null;
  badge: string;
  accent?: Accent;
  title: string;
  lines: string[];
  action: Action & { icon: Glyph };
}

export function TodayCover({ coverUrl, badge, accent, title, lines, action }: Props): ReactNode {
  return (
    <CoverCard coverUrl={coverUrl} style={styles.card}>
      <Badge label={badge} accent={accent} />
      <Stack gap="xs" style={!!coverUrl && styles.clearOfFigure}>
        <Text variant="headline" maxFontSizeMultiplier={1.3} role="heading" aria-level={2}>
          {title}
        </Text>
        <Stack gap={0}>
          {lines.filter(Boolean).map((line) => (
            <Text key={line} variant="caption" tone="soft">
              {line}
            </Text>
          ))}
        </Stack>
      </Stack>
      <Button kind="light" compact {...action} style={styles.button} />
    </CoverCard>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: TODAY_COVER_HEIGHT, gap: space.gap, padding: space.gutter },
  clearOfFigure: { maxWidth: '66%' },
  button: { alignSelf: 'flex-start', minWidth: 120 },
});
