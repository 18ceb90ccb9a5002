import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { RefreshControl } from "react-native";

import { isReadyForNextPage, type PagedQuery } from "@/lib/queryStatus";

import PagedListFooter from "./PagedListFooter";
import VirtualList, { type VirtualListProps } from "./VirtualList";
import QueryFallback from "../states/QueryFallback";
import type { SkeletonShape } from "../states/Skeleton";
import { useAppTheme } from "../theme/theme";

/** While a filter hides every item, up to this many pages load without a tap. */
const MAX_AUTOMATIC_PAGE_COUNT = 10;

export interface PagedListProps<Item> extends Omit<VirtualListProps<Item>, "data"> {
  query: PagedQuery<Item>;
  skeletonShape: SkeletonShape;
  emptyState: ReactElement;
}

export default function PagedList<Item extends { id: string }>({
  query,
  skeletonShape,
  emptyState,
  ...listProps
}: PagedListProps<Item>): ReactNode {
  const { colors } = useAppTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { items, hasNextPage, pageCount, fetchNextPage } = query;
  const canFetchNextPage = isReadyForNextPage(query);
  const isEmpty = items?.length === 0;

  useEffect(() => {
    if (isEmpty && canFetchNextPage && pageCount < MAX_AUTOMATIC_PAGE_COUNT) {
      fetchNextPage();
    }
  }, [isEmpty, canFetchNextPage, pageCount, fetchNextPage]);

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  function renderEmptyList(): ReactElement | null {
    if (!items) {
      return <QueryFallback query={query} skeletonShape={skeletonShape} />;
    }
    return hasNextPage ? null : emptyState;
  }

  return (
    <VirtualList
      data={items}
      onEndReached={() => canFetchNextPage && fetchNextPage()}
      onEndReachedThreshold={1}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing && !query.isPaused}
          onRefresh={refreshList}
          tintColor={colors.primary}
          colors={[colors.primary]}
          progressBackgroundColor={colors.surface}
        />
      }
      ListEmptyComponent={renderEmptyList()}
      ListFooterComponent={items && <PagedListFooter query={query} skeletonShape={skeletonShape} />}
      {...listProps}
    />
  );
}
