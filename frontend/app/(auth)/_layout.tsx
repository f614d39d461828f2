import { QueryClientProvider } from '@tanstack/react-query';
import { Redirect, Stack } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { createQueryClient } from '@/queries/client';
import { useAccount } from '@/stores/account';
import { useDestination } from '@/stores/destination';

export default function SignedOutLayout(): ReactNode {
  const [client] = useState(createQueryClient);
  const { signIn, firstSignIn } = useAccount();
  const { path } = useDestination();
  const next = firstSignIn ? '/welcome' : path;
  if (signIn) return <Redirect href={next} withAnchor={next !== '/'} />;
  return (
    <QueryClientProvider client={client}>
      <Stack screenOptions={{ headerShown: false }} />
    </QueryClientProvider>
  );
}
