import { MEMORY_RETENTION_DAY_COUNT } from "@twomorrow/rules";
import Trash from "lucide-react-native/icons/trash";
import { MemoryRow } from "#components/Memories/MemoryRow";
import { RestoreBar } from "#components/Memories/RestoreBar";
import { Card } from "#components/ui/Card";
import { EmptyState } from "#components/ui/EmptyState";
import { PagedList } from "#components/ui/PagedList";
import { Screen } from "#components/ui/Screen";
import { useMemories } from "#hooks/useMemories";

const EMPTY_MESSAGE = `A deleted memory waits here for ${MEMORY_RETENTION_DAY_COUNT} days, and either of you can bring it back.`;

function renderMemory({ item: memory }) {
  return (
    <Card>
      <MemoryRow memory={memory} />
      <RestoreBar memory={memory} />
    </Card>
  );
}

export default function DeletedMemoriesScreen() {
  const { query, memories } = useMemories({ view: "deleted" });
  return (
    <Screen
      title="Recently deleted"
      back
      scroll={false}
      refreshing={query.isRefetching}
    >
      <PagedList
        query={query}
        items={memories}
        renderItem={renderMemory}
        empty={
          <EmptyState
            icon={Trash}
            title="Nothing here"
            message={EMPTY_MESSAGE}
          />
        }
      />
    </Screen>
  );
}
