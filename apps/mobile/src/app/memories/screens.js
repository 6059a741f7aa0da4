import DeletedMemoriesScreen from "#app/memories/DeletedMemoriesScreen";
import FilmScreen from "#app/memories/FilmScreen";
import MemoryEditorScreen from "#app/memories/MemoryEditorScreen";
import MemoryScreen from "#app/memories/MemoryScreen";
import UnsettledScreen from "#app/memories/UnsettledScreen";

export const screens = [
  { name: "Memory", component: MemoryScreen },
  { name: "MemoryEditor", component: MemoryEditorScreen },
  { name: "Unsettled", component: UnsettledScreen },
  { name: "DeletedMemories", component: DeletedMemoriesScreen },
  { name: "Film", component: FilmScreen, options: { animation: "fade" } },
];
