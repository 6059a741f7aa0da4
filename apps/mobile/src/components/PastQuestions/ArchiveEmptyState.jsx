import { useNavigation } from "@react-navigation/native";
import CheckCheck from "lucide-react-native/icons/check-check";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import Search from "lucide-react-native/icons/search";
import { EmptyState } from "#components/ui/EmptyState";

const PROPS_BY_VIEW = {
  all: {
    icon: MessagesSquare,
    title: "It starts with today",
    message: "Every question and both your answers will be kept here.",
    actionLabel: "Go to today’s question",
  },
  unanswered: {
    icon: CheckCheck,
    title: "All caught up",
    message: "You’ve answered every past question.",
  },
  search: {
    icon: Search,
    title: "Nothing found",
    message: "Search covers the days you’ve both answered. Try another word.",
  },
};

export function ArchiveEmptyState({ view }) {
  const navigation = useNavigation();
  return <EmptyState {...PROPS_BY_VIEW[view]} onAction={navigation.goBack} />;
}
