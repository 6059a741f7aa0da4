import { useIsFocused } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { MemoryCard } from "#components/Memories/MemoryCard";
import { PagedList } from "#components/ui/PagedList";
import { Text } from "#components/ui/Text";
import { useIsForeground } from "#hooks/useIsForeground";
import { useLocalDate } from "#hooks/useNow";
import { formatWeekdayDate } from "#utils/format";

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50 };

/** Lists `memories` under their days. Only the covers on screen cycle. */
export function DiaryList({ memories, ...listProps }) {
  const today = useLocalDate();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const canCycle = isFocused && isForeground;
  const [visibleIds, setVisibleIds] = useState([]);
  const handleViewableItemsChanged = useCallback(
    ({ viewableItems }) => setVisibleIds(viewableItems.map(({ key }) => key)),
    [],
  );

  function renderMemory({ item: memory, index }) {
    const isFirstOfDay = memories[index - 1]?.date !== memory.date;
    return (
      <>
        {isFirstOfDay && (
          <Text variant="label" role="heading" className="mb-2.5 mt-1">
            {formatWeekdayDate(memory.date, today)}
          </Text>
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
      items={memories}
      renderItem={renderMemory}
      initialNumToRender={5}
      keyboardDismissMode="on-drag"
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={handleViewableItemsChanged}
      {...listProps}
    />
  );
}
