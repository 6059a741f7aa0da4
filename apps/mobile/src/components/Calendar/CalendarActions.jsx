import { useNavigation } from "@react-navigation/native";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Import from "lucide-react-native/icons/import";
import List from "lucide-react-native/icons/list";
import Plus from "lucide-react-native/icons/plus";
import { IconButton } from "#components/ui/IconButton";
import { useCalendarView } from "#hooks/useCalendarView";

export function CalendarActions() {
  const navigation = useNavigation();
  const { isAgenda, toggleAgenda, openNewEvent } = useCalendarView();
  return (
    <>
      <IconButton
        icon={Import}
        label="Import and export"
        onPress={() => navigation.navigate("CalendarFiles")}
      />
      <IconButton
        icon={isAgenda ? CalendarDays : List}
        label={isAgenda ? "Show the month" : "Show the agenda"}
        onPress={toggleAgenda}
      />
      <IconButton icon={Plus} label="New event" onPress={openNewEvent} />
    </>
  );
}
