import type { GroupClass } from '@gym/domain/contracts/classes';
import { dateIn } from '@gym/domain/rules/calendar';
import type { ComponentType, ReactNode } from 'react';
import { List } from '@/components/ui/List';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useNow } from '@/hooks/useNow';
import { useHomeClub } from '@/queries/club';
import type { Feed } from '@/queries/paging';
import { dayName } from '@/utils/classWords';
import { allOf, mapLoadable } from '@/utils/loadable';

export interface ListedClass {
  groupClass: GroupClass;
  zone: string;
  now: number;
}

interface Props<Item> {
  query: Feed<Item>;
  classOf: (item: Item) => GroupClass;
  Row: ComponentType<ListedClass>;
  empty: ReactNode;
}

/** Classes under a heading for each day, by the club's clock and calendar. */
export function ClassesByDay<Item extends { id: string }>({
  query,
  classOf,
  Row,
  empty,
}: Props<Item>): ReactNode {
  const now = useNow(30_000);
  const rows = mapLoadable(allOf({ club: useHomeClub(), items: query }), ({ club, items }) => {
    const zone = club.timeZone;
    const dated = items.map((item) => ({
      id: item.id,
      zone,
      groupClass: classOf(item),
      date: dateIn(zone, classOf(item).startAt),
    }));
    return dated.map((row, index) => ({ ...row, opensDay: row.date !== dated[index - 1]?.date }));
  });
  return (
    <List
      query={{ loadMore: query.loadMore, loadingMore: query.loadingMore, ...rows }}
      keyOf={(row) => row.id}
      skeleton={{ rows: 5, height: 88 }}
      empty={empty}
      renderItem={({ groupClass, zone, date, opensDay }, index) => (
        <Stack>
          {opensDay && (
            <Text
              variant="section"
              role="heading"
              aria-level={2}
              style={index > 0 && { marginTop: space.gap }}
            >
              {dayName(date, zone, now, 'longDay')}
            </Text>
          )}
          <Row groupClass={groupClass} zone={zone} now={now} />
        </Stack>
      )}
    />
  );
}
