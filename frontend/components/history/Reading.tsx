import type { ReactNode } from 'react';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

interface Props {
  label: string;
  value: string | number;
  /** Set against the right edge. */
  end?: boolean;
}

/** A figure under its label, at the head of a chart. */
export function Reading({ label, value, end }: Props): ReactNode {
  return (
    <Stack gap={0} accessible align={end ? 'flex-end' : 'flex-start'} style={{ flexShrink: 1 }}>
      <Text variant="label" tone="secondary">
        {label}
      </Text>
      <Text variant="section">{value}</Text>
    </Stack>
  );
}
