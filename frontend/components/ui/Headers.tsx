import type { Href } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { size } from '@/constants/theme';
import { goBack } from '@/utils/navigation';
import { IconButton } from './Button';
import { Stack } from './Stack';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  action?: ReactNode;
}

export function TabHeader({
  eyebrow,
  title,
  action,
}: HeaderProps & { eyebrow: string }): ReactNode {
  return (
    <Stack row wrap justify="space-between" gap="sm">
      <Stack gap={0} style={{ flexShrink: 1 }}>
        <Text variant="eyebrow" tone="secondary">
          {eyebrow}
        </Text>
        <Text variant="title" role="heading">
          {title}
        </Text>
      </Stack>
      {action}
    </Stack>
  );
}

interface BackProps {
  /** Where Back leads when the page was opened from a link. */
  fallback?: Href;
}

export function BackButton({
  fallback,
  onArtwork,
}: BackProps & { onArtwork?: boolean }): ReactNode {
  return (
    <IconButton
      icon={ChevronLeft}
      label="Back"
      ground={onArtwork ? 'veil' : 'pressed'}
      onPress={() => goBack(fallback)}
    />
  );
}

export function PageHeader({ title, action, fallback }: HeaderProps & BackProps): ReactNode {
  return (
    <Stack row gap="sm">
      <BackButton fallback={fallback} />
      <Text variant="section" role="heading" centred numberOfLines={2} style={{ flex: 1 }}>
        {title}
      </Text>
      <Stack row gap="sm" style={{ minWidth: size.target }}>
        {action}
      </Stack>
    </Stack>
  );
}
