import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Button,
  SkeletonRows,
  SkeletonTiles,
  useCommonMessages,
  usePullToRefresh,
} from '~/shared/ui';

import { OfflineBanner } from './OfflineBanner';
import { QueryView } from './QueryView';

/** About one row ahead, because each tile that is drawn downloads a picture. */
const GRID_DRAW_DISTANCE = 100;

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  empty: ReactNode;
  /** Scrolls with the rows. */
  header?: ReactNode;
  /** Above 1, the items form a grid of tiles. */
  columnCount?: number;
}

/** FlashList's own columns are not mirrored in a right-to-left browser, so a grid is a list of rows. */
function splitIntoRows<Item>(items: readonly Item[], columnCount: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / columnCount) }, (_, rowIndex) =>
    items.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount)
  );
}

/** An endless list with its loading, empty, offline and error states. It adds the screen's gutters. */
export function PagedList<Item>({
  query,
  getKey,
  renderItem,
  empty,
  header,
  columnCount = 1,
}: PagedListProps<Item>): ReactNode {
  const common = useCommonMessages();
  const insets = useSafeAreaInsets();
  const refreshProps = usePullToRefresh(query.refetch);
  const { isRefetching } = query;
  const rows = useMemo(
    () => splitIntoRows(query.data ?? [], columnCount),
    [query.data, columnCount]
  );
  const tileSkeleton = columnCount > 1 ? <SkeletonTiles columnCount={columnCount} /> : undefined;

  function renderRow(row: Item[]): ReactElement {
    const cells = Array.from({ length: columnCount }, (_, index) => row[index]);
    return (
      <View className="flex-row gap-3 px-5">
        {cells.map((item, index) => (
          <View key={index} className="flex-1">
            {item !== undefined && renderItem(item)}
          </View>
        ))}
      </View>
    );
  }

  /** By default `fetchNextPage` cancels a refetch, and the list would miss its newest rows. */
  async function loadNextPage(): Promise<void> {
    if (!query.hasNextPage) return;
    if (isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.map(getKey).join()}
      renderItem={({ item }) => renderRow(item)}
      drawDistance={columnCount > 1 ? GRID_DRAW_DISTANCE : undefined}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      {...refreshProps}
      keyboardShouldPersistTaps="handled"
      // A list without buttons must still scroll by keyboard.
      tabIndex={0}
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
          <QueryView query={query} skeleton={tileSkeleton}>
            {() => empty}
          </QueryView>
        </View>
      }
      ListFooterComponent={
        <View className="px-5" style={{ paddingBottom: insets.bottom + 16 }}>
          {query.isFetchingNextPage && (tileSkeleton ?? <SkeletonRows count={2} />)}
          {query.isFetchNextPageError && (
            <Button label={common('retry')} variant="text" onPress={loadNextPage} />
          )}
        </View>
      }
    />
  );
}
