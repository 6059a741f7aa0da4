import { useNavigation } from "@react-navigation/native";
import PenLine from "lucide-react-native/icons/pen-line";
import Trash from "lucide-react-native/icons/trash";
import Wallet from "lucide-react-native/icons/wallet";
import { View } from "react-native";
import { Chip } from "#components/ui/Chip";
import { Spinner } from "#components/ui/Spinner";
import { useDiarySummary } from "#hooks/useDiarySummary";
import { useTw } from "#hooks/useTw";

/** Also holds the spinner, for which the header has no room beside its three actions. */
export function DiaryShortcuts({ refreshing }) {
  const tw = useTw();
  const navigation = useNavigation();
  const { hasDraft, hasUnsettled, hasDeleted } = useDiarySummary();
  const shortcuts = [
    hasDraft && { route: "MemoryEditor", icon: PenLine, label: "Your draft" },
    hasUnsettled && { route: "Unsettled", icon: Wallet, label: "To settle" },
    hasDeleted && {
      route: "DeletedMemories",
      icon: Trash,
      label: "Recently deleted",
    },
  ].filter(Boolean);
  return (
    <View style={tw("-mb-3 -mt-1 flex-row flex-wrap gap-x-2")}>
      {shortcuts.map(({ route, ...chipProps }) => (
        <Chip
          key={route}
          onPress={() => navigation.navigate(route)}
          {...chipProps}
        />
      ))}
      {refreshing && (
        <View style={tw("absolute right-1 top-1")}>
          <Spinner aria-label="Refreshing" />
        </View>
      )}
    </View>
  );
}
