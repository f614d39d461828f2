import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SessionScreen } from '@/components/session/SessionScreen';
import type { SessionAddress } from '@/utils/sessionLink';

export default function SessionRoute(): ReactNode {
  const address = useLocalSearchParams<Pick<SessionAddress, keyof SessionAddress>>();
  return <SessionScreen key={address.dayId} address={address} />;
}
