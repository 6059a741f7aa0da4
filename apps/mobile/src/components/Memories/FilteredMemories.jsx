import { MemoryRow } from "#components/Memories/MemoryRow";
import { Card } from "#components/ui/Card";
import { PagedList } from "#components/ui/PagedList";
import { Screen } from "#components/ui/Screen";
import { useMemories } from "#hooks/useMemories";

/** A screen that lists the memories of `view` as compact cards. `RowFooter` takes the prop `memory`. */
export function FilteredMemories({ title, view, RowFooter, summary, empty }) {
  const { query, memories } = useMemories({ view });

  function renderMemory({ item: memory }) {
    return (
      <Card>
        <MemoryRow memory={memory} />
        <RowFooter memory={memory} />
      </Card>
    );
  }

  return (
    <Screen title={title} back scroll={false} refreshing={query.isRefetching}>
      <PagedList
        query={query}
        items={memories}
        renderItem={renderMemory}
        header={memories.length > 0 ? summary : null}
        empty={empty}
      />
    </Screen>
  );
}
