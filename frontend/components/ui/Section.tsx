import type { ReactNode } from 'react';
import { space } from '@/constants/theme';
import { Button } from './Button';
import type { Action } from './Notice';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  title: string;
  action?: Action;
  children: ReactNode;
}

export function Section({ title, action, children }: Props): ReactNode {
  return (
    <Stack>
      <Stack row justify="space-between">
        <Text variant="section" role="heading" aria-level={2}>
          {title}
        </Text>
        {action && <Button kind="link" {...action} style={{ marginVertical: -space.sm }} />}
      </Stack>
      {children}
    </Stack>
  );
}
