import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { PageHeader } from '@/components/ui/Headers';
import { List } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useNews } from '@/queries/news';
import { useUser } from '@/stores/account';
import { NewsRow, NoNews } from './NewsRow';

export function NewsList(): ReactNode {
  const isGuest = useUser().homeClubId === null;
  const link = { label: 'Link', onPress: () => router.push('/link-membership') };
  return (
    <Screen fixed header={<PageHeader title="News" />}>
      <List
        query={useNews()}
        header={
          isGuest && (
            <Notice
              accent="primary"
              message="Link your membership to see your own club's news too."
              action={link}
            />
          )
        }
        keyOf={(item) => item.id}
        renderItem={(item) => <NewsRow item={item} />}
        empty={<NoNews />}
      />
    </Screen>
  );
}
