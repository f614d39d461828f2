import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CodeForm } from '@/components/account/CodeForm';

export default function Code(): ReactNode {
  const { email } = useLocalSearchParams<{ email?: string }>();
  return email ? <CodeForm email={email} /> : <Redirect href="/sign-in" />;
}
