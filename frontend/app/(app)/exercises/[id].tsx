import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ExerciseScreen } from '@/components/exercises/ExerciseScreen';

export default function ExercisePage(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ExerciseScreen key={id} id={id} />;
}
