import type { ReactNode } from 'react';
import { space, type Accent } from '@/constants/theme';
import { Button } from './Button';
import { Card } from './Card';
import { IconTile, type Glyph } from './Icon';
import type { Action } from './Notice';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  icon: Glyph;
  title: string;
  message: string;
  accent?: Accent;
  action?: Action;
}

export function EmptyCard({ icon, title, message, accent, action }: Props): ReactNode {
  return (
    <Card align="center" gap="md" style={{ paddingVertical: space.xl }}>
      <IconTile icon={icon} accent={accent} />
      <Stack gap="xs">
        <Text variant="section" centred>
          {title}
        </Text>
        <Text tone="secondary" centred>
          {message}
        </Text>
      </Stack>
      {action && <Button compact {...action} />}
    </Card>
  );
}
