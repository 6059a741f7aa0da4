import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { MemoryCard } from "#components/Memories/MemoryCard";
import { CoverCardSkeleton } from "#components/Record/CoverCardSkeleton";
import { GroupHeading } from "#components/Record/GroupHeading";
import { PagedList } from "#components/ui/PagedList";
import { useIsForeground } from "#hooks/useIsForeground";
import { useLocalDate } from "#hooks/useNow";
import { useStableCallback } from "#hooks/useStableCallback";
import { formatWeekdayDate } from "#utils/format";

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50 };

/** Lists `memories` under their days. Only the covers on screen cycle. */
export function DiaryList({ query, memories, ...listProps }) {
  const today = useLocalDate();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const canCycle = isFocused && isForeground;
  const [visibleIds, setVisibleIds] = useState([]);
  const handleViewableItemsChanged = useStableCallback(({ viewableItems }) => {
    setVisibleIds(viewableItems.map(({ key }) => key));
  });

  function renderMemory({ item: memory, index }) {
    const isFirstOfDay = memories[index - 1]?.date !== memory.date;
    return (
      <>
        {isFirstOfDay && (
          <GroupHeading>{formatWeekdayDate(memory.date, today)}</GroupHeading>
        )}
        <MemoryCard
          memory={memory}
          isCycling={canCycle && visibleIds.includes(memory.id)}
        />
      </>
    );
  }

  return (
    <PagedList
      query={query}
      items={memories}
      renderItem={renderMemory}
      skeleton={<CoverCardSkeleton />}
      initialNumToRender={5}
      keyboardDismissMode="on-drag"
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={handleViewableItemsChanged}
      {...listProps}
    />
  );
}
