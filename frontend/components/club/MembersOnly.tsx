import { router } from 'expo-router';
import IdCard from 'lucide-react-native/icons/id-card';
import type { ReactNode } from 'react';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { Screen } from '@/components/ui/Screen';
import { useUser } from '@/stores/account';

interface Props {
  /** What linking opens, as a sentence. */
  message?: string;
  /** Makes the prompt a whole page under this header, for children that are a `Screen`. */
  header?: ReactNode;
  children: ReactNode;
}

/** A guest gets the prompt to link. The children are not mounted, so they request nothing. */
export function MembersOnly({
  message = 'This is for club members. Have your membership number ready.',
  header,
  children,
}: Props): ReactNode {
  if (useUser().homeClubId !== null) return children;
  const prompt = (
    <EmptyCard
      icon={IdCard}
      title="Link your membership"
      message={message}
      action={{ label: 'Link membership', onPress: () => router.push('/link-membership') }}
    />
  );
  return header ? <Screen header={header}>{prompt}</Screen> : prompt;
}
