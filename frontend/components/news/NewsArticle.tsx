import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { PageHeader } from '@/components/ui/Headers';
import { Loaded } from '@/components/ui/Loaded';
import { Picture } from '@/components/ui/Picture';
import { Screen } from '@/components/ui/Screen';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { colors, radius } from '@/constants/theme';
import { useNewsItem } from '@/queries/news';
import { formatDate } from '@/utils/dates';
import { sourceOf } from './NewsRow';

const picture = { aspectRatio: 4 / 3, borderRadius: radius.card, backgroundColor: colors.card };

export function NewsArticle({ id }: { id: string }): ReactNode {
  return (
    <Screen header={<PageHeader title="News" fallback="/news" />}>
      <Loaded query={useNewsItem(id)} skeleton={{ rows: 2, height: 180 }}>
        {(item) => (
          <Stack gap="md">
            {!!item.imageUrl && <Picture url={item.imageUrl} style={picture} />}
            <Stack row wrap>
              <Badge label={sourceOf(item)} accent={item.clubId ? 'success' : 'primary'} />
              <Text variant="caption" tone="secondary">
                {formatDate(item.publishedAt, 'date')}
              </Text>
            </Stack>
            <Text variant="headline" role="heading" aria-level={2}>
              {item.title}
            </Text>
            <Text tone="soft" selectable>
              {item.body}
            </Text>
          </Stack>
        )}
      </Loaded>
    </Screen>
  );
}
