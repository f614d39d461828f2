import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ProgramScreen } from '@/components/programDetail/ProgramScreen';

export default function ProgramPage(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ProgramScreen key={id} id={id} />;
}
