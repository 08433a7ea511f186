import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';
import { RefreshControl, View } from 'react-native';
import { useColors } from '@/theme/ThemeProvider';
import { EmptyState, type EmptyStateProps, Loaded, type Source } from './states';

interface ListProps<Item> {
  /** What `useApi` or `usePages` returned, or `{ data }`. */
  from: Source<readonly Item[]> & { loadMore?(): void };
  keyOf(item: Item): string;
  row(item: Item, index: number): ReactElement;
  empty: EmptyStateProps;
  header?: ReactNode;
  footer?: ReactNode;
  /** For a grid. `row` supplies the horizontal spacing between its cells. */
  columnCount?: number;
  /** Replaces the default skeleton of rows. */
  skeleton?: ReactElement;
}

const Gap = () => <View className="h-2" />;
const padding = { paddingHorizontal: 20, paddingBottom: 20 };

/** A long list with its skeleton, error and empty states, pull to refresh and paging. */
export function List<Item>({
  from,
  keyOf,
  row,
  empty,
  header,
  footer,
  columnCount,
  skeleton,
}: ListProps<Item>) {
  const { accent } = useColors();
  const [refreshing, setRefreshing] = useState(false);
  async function pull() {
    setRefreshing(true);
    await from.refetch?.();
    setRefreshing(false);
  }
  return (
    <FlashList
      data={from.data}
      numColumns={columnCount}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => row(item, index)}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={header ? <View className="gap-3 pb-3">{header}</View> : null}
      ListFooterComponent={footer ? <View className="gap-3 pt-3">{footer}</View> : null}
      ListEmptyComponent={
        <Loaded from={from} skeleton={skeleton}>
          {() => <EmptyState {...empty} />}
        </Loaded>
      }
      refreshControl={
        from.refetch && (
          <RefreshControl
            refreshing={refreshing}
            onRefresh={pull}
            tintColor={accent}
            colors={[accent]}
          />
        )
      }
      onEndReached={from.loadMore}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={padding}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
    />
  );
}
