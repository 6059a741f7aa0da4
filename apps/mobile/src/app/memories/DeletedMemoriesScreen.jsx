import { MEMORY_RETENTION_DAY_COUNT } from "@twomorrow/rules";
import Trash from "lucide-react-native/icons/trash";
import { MemoryRowList } from "#components/Memories/MemoryRowList";
import { RestoreBar } from "#components/Memories/RestoreBar";
import { EmptyState } from "#components/ui/EmptyState";
import { Screen } from "#components/ui/Screen";
import { useMemories } from "#hooks/useMemories";

const EMPTY_MESSAGE = `A deleted memory waits here for ${MEMORY_RETENTION_DAY_COUNT} days, and either of you can bring it back.`;

export default function DeletedMemoriesScreen() {
  const { query, memories } = useMemories({ view: "deleted" });
  return (
    <Screen
      title="Recently deleted"
      back
      scroll={false}
      refreshing={query.isRefetching}
    >
      <MemoryRowList
        query={query}
        items={memories}
        RowFooter={RestoreBar}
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
