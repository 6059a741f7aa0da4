import Pencil from "lucide-react-native/icons/pencil";
import { MemoryDetails } from "#components/Memory/MemoryDetails";
import { MemoryFallback } from "#components/Memory/MemoryFallback";
import { IconButton } from "#components/ui/IconButton";
import { Screen } from "#components/ui/Screen";
import { useMemory } from "#hooks/useMemory";

export default function MemoryScreen({ navigation, route }) {
  const { id } = route.params;
  const { query, memory, isPurged } = useMemory(id);
  if (!memory) return <MemoryFallback query={query} isPurged={isPurged} />;
  return (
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
  );
}
