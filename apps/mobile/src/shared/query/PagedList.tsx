import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, SkeletonRows, useCommonMessages } from '~/shared/ui';

import { OfflineBanner } from './OfflineBanner';
import { QueryView } from './QueryView';

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  empty: ReactNode;
  /** Scrolls with the rows. */
  header?: ReactNode;
}

/** An endless list with its loading, empty, offline and error states. It adds the screen's gutters. */
export function PagedList<Item>({
  query,
  getKey,
  renderItem,
  empty,
  header,
}: PagedListProps<Item>): ReactNode {
  const common = useCommonMessages();
  const insets = useSafeAreaInsets();

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  return (
    <FlashList
      data={query.data}
      keyExtractor={getKey}
      renderItem={({ item }) => <View className="px-5">{renderItem(item)}</View>}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      onRefresh={() => void query.refetch()}
      refreshing={false}
      keyboardShouldPersistTaps="handled"
      // New rows arrive at the top and must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <View className="gap-3 px-5 pb-1">
          {query.data && <OfflineBanner updatedAt={query.dataUpdatedAt} />}
          {header}
        </View>
      }
      ListEmptyComponent={
        <View className="px-5">
          <QueryView query={query}>{() => empty}</QueryView>
        </View>
      }
      ListFooterComponent={
        <View className="px-5" style={{ paddingBottom: insets.bottom + 16 }}>
          {query.isFetchingNextPage && <SkeletonRows count={2} />}
          {query.isFetchNextPageError && (
            <Button label={common('retry')} variant="text" onPress={loadNextPage} />
          )}
        </View>
      }
    />
  );
}
