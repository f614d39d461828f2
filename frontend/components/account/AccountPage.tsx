import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { IconTile, type Glyph } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

interface Props {
  icon: Glyph;
  title: string;
  message: string;
  header?: ReactNode;
  /** The other ways on, under the form. */
  links?: ReactNode;
  children: ReactNode;
}

/** The layout of the steps on the way in: an emblem, a title and a form card. */
export function AccountPage({ icon, title, message, header, links, children }: Props): ReactNode {
  return (
    <Screen header={header}>
      <Stack gap="lg" style={{ width: '100%', maxWidth: 440, margin: 'auto' }}>
        <Stack align="center" gap="md">
          <IconTile icon={icon} large />
          <Stack gap="sm" style={{ width: '100%' }}>
            <Text variant="title" role="heading" centred>
              {title}
            </Text>
            <Text tone="secondary" centred>
              {message}
            </Text>
          </Stack>
        </Stack>
        <Card gap="gutter">{children}</Card>
        <Stack gap={0}>{links}</Stack>
      </Stack>
    </Screen>
  );
}
