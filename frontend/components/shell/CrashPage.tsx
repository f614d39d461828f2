import type { ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { Stack } from '@/components/ui/Stack';
import { colors, space } from '@/constants/theme';

export function CrashPage({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Stack grow justify="center" style={{ padding: space.gutter, backgroundColor: colors.page }}>
      <EmptyCard
        icon={CircleAlert}
        accent="danger"
        title="Something went wrong"
        message="Your logged sets are safe on this phone."
        action={{ label: 'Try again', onPress: () => void retry() }}
      />
    </Stack>
  );
}
