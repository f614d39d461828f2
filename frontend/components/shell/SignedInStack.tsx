import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useFollowedProgramsOffline } from '@/hooks/useFollowedProgramsOffline';
import { useOutboxDelivery } from '@/hooks/useOutboxDelivery';
import { usePushes } from '@/hooks/usePushes';
import { useSessionUpkeep } from '@/hooks/useSessionUpkeep';
import { useAccountRefresh } from '@/queries/account';

/** The signed-in screens, and the work that goes on behind all of them. */
export function SignedInStack(): ReactNode {
  useAccountRefresh();
  useSessionUpkeep();
  useOutboxDelivery();
  useFollowedProgramsOffline();
  usePushes();
  return <Stack screenOptions={{ headerShown: false }} />;
}
