import type { NewsItem } from '@gym/domain/contracts/news';
import { router } from 'expo-router';
import Newspaper from 'lucide-react-native/icons/newspaper';
import type { ReactNode } from 'react';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { Picture } from '@/components/ui/Picture';
import { Row } from '@/components/ui/Row';
import { colors, radius, size } from '@/constants/theme';
import { formatDate } from '@/utils/dates';
import { dotted } from '@/utils/words';

const thumbnail = {
  width: size.target,
  height: size.target,
  borderRadius: radius.tile,
  backgroundColor: colors.page,
};

export const sourceOf = (item: NewsItem): string => (item.clubId ? 'Your club' : 'All clubs');

export function NewsRow({ item }: { item: NewsItem }): ReactNode {
  return (
    <Row
      title={item.title}
      detail={dotted(sourceOf(item), formatDate(item.publishedAt, 'day'))}
      icon={Newspaper}
      leading={item.imageUrl ? <Picture url={item.imageUrl} style={thumbnail} /> : undefined}
      onPress={() => router.push(`/news/${item.id}`)}
    />
  );
}

export function NoNews(): ReactNode {
  return (
    <EmptyCard
      icon={Newspaper}
      title="No news yet"
      message="What the clubs announce will show here."
    />
  );
}
