import { useRef } from "react";
import { FlatList } from "react-native";
import { Button } from "#components/ui/Button";
import { QueryFallback } from "#components/ui/QueryFallback";
import { Spinner } from "#components/ui/Spinner";
import { TabScrollReset } from "#components/ui/TabScrollReset";
import { useScrollProps } from "#hooks/useScrollProps";
import { useStableCallback } from "#hooks/useStableCallback";
import { useTw } from "#hooks/useTw";

function NextPageStatus({ query }) {
  if (query.isFetchingNextPage) return <Spinner />;
  if (!query.isFetchNextPageError) return null;
  return (
    <Button
      label="Couldn’t load more. Retry"
      variant="soft"
      small
      onPress={() => query.fetchNextPage()}
    />
  );
}

/** Lists the data of a `query` from usePagedQuery, or `items` derived from it. */
export function PagedList({
  query,
  items,
  header,
  empty,
  skeleton,
  className,
  onViewableItemsChanged,
  ...listProps
}) {
  const tw = useTw();
  const list = useRef(null);
  const scrollProps = useScrollProps(className);
  // FlatList rejects a handler whose identity changes.
  const handleViewableItemsChanged = useStableCallback((change) => {
    query.setVisibleItem?.(change.viewableItems[0]?.item);
    onViewableItemsChanged?.(change);
  });

  return (
    <>
      <FlatList
        ref={list}
        data={items ?? query.data}
        keyExtractor={(item) => item.id}
        onEndReached={query.loadMore}
        onEndReachedThreshold={1}
        onViewableItemsChanged={handleViewableItemsChanged}
        windowSize={7}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={tw("gap-3")}
        ListEmptyComponent={
          query.data ? (
            empty
          ) : (
            <QueryFallback query={query} skeleton={skeleton} />
          )
        }
        ListFooterComponent={<NextPageStatus query={query} />}
        {...scrollProps}
        {...listProps}
      />
      <TabScrollReset scrollRef={list} />
    </>
  );
}
