import Pencil from "lucide-react-native/icons/pencil";
import { MemoryBoundary } from "#components/Memory/MemoryBoundary";
import { MemoryDetails } from "#components/Memory/MemoryDetails";
import { IconButton } from "#components/ui/IconButton";
import { Screen } from "#components/ui/Screen";

export default function MemoryScreen({ navigation, route }) {
  const { id } = route.params;
  return (
    <MemoryBoundary id={id}>
      {(memory, query) => (
        <Screen
          title="Memory"
          back
          refreshing={query.isFetching}
          actions={
            !memory.deletesAt && (
              <IconButton
                icon={Pencil}
                label="Edit memory"
                onPress={() => navigation.navigate("MemoryEditor", { id })}
              />
            )
          }
        >
          <MemoryDetails memory={memory} />
        </Screen>
      )}
    </MemoryBoundary>
  );
}
