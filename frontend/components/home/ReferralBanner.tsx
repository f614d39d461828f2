import { router } from 'expo-router';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactNode } from 'react';
import { Row } from '@/components/ui/Row';

export function ReferralBanner(): ReactNode {
  return (
    <Row
      icon={Gift}
      accent="purple"
      title="Refer a friend"
      detail="Share your code and train together"
      onPress={() => router.push('/refer')}
    />
  );
}
