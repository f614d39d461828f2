import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { Screen } from '@/components/ui/Screen';

export default function NotFound(): ReactNode {
  return (
    <Screen>
      <EmptyCard
        icon={SearchX}
        title="Page not found"
        message="The link may be wrong or out of date."
        action={{ label: 'Go to Home', onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
