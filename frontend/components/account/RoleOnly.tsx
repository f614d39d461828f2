import { router, Stack } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { Screen } from '@/components/ui/Screen';
import { useUser } from '@/stores/account';

const TITLES = { staff: 'For club staff', creator: 'For coaches and creators' };

/** The layout of a folder of routes that only one role may open. */
export function RoleOnly({ role }: { role: keyof typeof TITLES }): ReactNode {
  if (useUser().role === role) return <Stack screenOptions={{ headerShown: false }} />;
  return (
    <Screen>
      <EmptyCard
        icon={Lock}
        title={TITLES[role]}
        message="Your account cannot open this page."
        action={{ label: 'Go to Home', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
