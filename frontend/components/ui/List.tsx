import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import type { Feed } from '@/queries/paging';
import { Loaded, type LoadedProps } from './Loaded';
import { Skeleton } from './Skeleton';
import { Stack } from './Stack';

type Passed<Item> = Pick<FlashListProps<Item>, 'getItemType' | 'extraData' | 'drawDistance'>;

interface Props<Item> extends Pick<LoadedProps<Item[]>, 'skeleton' | 'empty'>, Passed<Item> {
  query: Feed<Item>;
  keyOf: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactNode;
  /** Scrolls away with the rows. */
  header?: ReactNode;
  ref?: Ref<FlashListRef<Item>>;
}

/** A recycling list with every state of `Loaded`. It scrolls itself, so its `Screen` is `fixed`. */
export function List<Item>({
  query,
  keyOf,
  renderItem,
  header,
  skeleton,
  empty,
  ...list
}: Props<Item>): ReactNode {
  return (
    <FlashList
      data={query.data}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => <View style={styles.item}>{renderItem(item, index)}</View>}
      ListHeaderComponent={
        <Stack style={styles.header}>
          {header}
          <Loaded query={query} skeleton={skeleton} empty={empty}>
            {() => null}
          </Loaded>
          <View />
        </Stack>
      }
      ListFooterComponent={query.loadingMore ? <Skeleton rows={1} /> : null}
      onEndReached={query.loadMore}
      // New rows at the top should come into view, not push the reader down.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      tabIndex={0}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingBottom: space.md },
  header: { paddingTop: space.sm },
  item: { paddingBottom: space.gap },
});
