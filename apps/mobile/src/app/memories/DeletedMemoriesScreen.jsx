import { MEMORY_RETENTION_DAY_COUNT } from "@twomorrow/rules";
import BookHeart from "lucide-react-native/icons/book-heart";
import { FilteredMemories } from "#components/Memories/FilteredMemories";
import { RestoreBar } from "#components/Memories/RestoreBar";
import { EmptyState } from "#components/ui/EmptyState";

const EMPTY_MESSAGE = `A deleted memory waits here for ${MEMORY_RETENTION_DAY_COUNT} days, and either of you can bring it back.`;

export default function DeletedMemoriesScreen() {
  return (
    <FilteredMemories
      title="Recently deleted"
      view="deleted"
      RowFooter={RestoreBar}
      empty={
        <EmptyState
          icon={BookHeart}
          title="All safe in your diary"
          message={EMPTY_MESSAGE}
        />
      }
    />
  );
}
