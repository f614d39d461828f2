import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EnrolmentScreen } from '@/components/following/EnrolmentScreen';

export default function EnrolmentRoute(): ReactNode {
  const { enrolmentId } = useLocalSearchParams<{ enrolmentId: string }>();
  return <EnrolmentScreen id={enrolmentId} />;
}
