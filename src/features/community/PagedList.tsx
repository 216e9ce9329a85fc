import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { RefreshControl, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { useListPadding } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { UnloadedQueryState } from '@/components/UnloadedQueryState';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useIsOnline } from '@/hooks/useIsOnline';
import { spacing, useTheme } from '@/theme';

import type { PagedQuery } from './pagedQuery';

/** The headers, the offline banner and the tab bar. A message is centered in the remainder. */
const RESERVED_HEIGHT_PT = 320;

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  /** Replaces the query's items, to show only some of them. */
  items?: Item[];
  renderItem: (item: Item) => ReactNode;
  emptyState: ReactNode;
  header?: ReactElement;
  onRefreshed?: () => void;
  listRef?: Ref<FlashListRef<Item>>;
}

function NextPageState({ query }: { query: PagedQuery<unknown> }): ReactNode {
  if (query.isFetchingNextPage) return <Skeleton accessibilityLabel="Loading more" cardCount={1} />;
  if (!query.isFetchNextPageError) return null;
  const action = { label: 'Retry', onPress: () => void query.fetchNextPage() };
  return <Banner tone="danger" message="We couldn’t load more." action={action} />;
}

/** A virtualized list of a paged route, with pull to refresh and all of its loading states. */
export function PagedList<Item extends { id: string }>({
  query,
  items,
  renderItem,
  emptyState,
  header,
  onRefreshed,
  listRef,
}: PagedListProps<Item>): ReactNode {
  const { colors } = useTheme();
  const padding = useListPadding();
  const messageHeight = useWindowDimensions().height - RESERVED_HEIGHT_PT;
  const isOnline = useIsOnline();
  const showErrorToast = useErrorToast();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList(): Promise<void> {
    // Offline, the refetch would pause and keep the spinner on screen.
    if (!isOnline) return;
    setIsRefreshing(true);
    const { error } = await query.refetch();
    setIsRefreshing(false);
    if (error) showErrorToast(error);
    else onRefreshed?.();
  }

  async function loadNextPage(): Promise<void> {
    if (!query.hasNextPage) return;
    // A query runs one fetch at a time, so wait for a refetch that is in flight.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlashList
      ref={listRef}
      data={items ?? query.data}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
      keyExtractor={(item) => item.id}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.item}
      ListEmptyComponent={
        <View style={!query.isLoading && { minHeight: messageHeight }}>
          {query.data ? emptyState : <UnloadedQueryState query={query} />}
        </View>
      }
      ListFooterComponent={<NextPageState query={query} />}
      onEndReached={() => void loadNextPage()}
      onEndReachedThreshold={1}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={() => void refreshList()}
          tintColor={colors.primary}
          colors={[colors.primary]}
          progressBackgroundColor={colors.sheet}
        />
      }
      // The default would keep a new first item above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={padding}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.sm },
});
