import { useNavigation } from "@react-navigation/native";
import ArrowDownUp from "lucide-react-native/icons/arrow-down-up";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { View } from "react-native";
import { AgendaView } from "#components/Calendar/AgendaView";
import { MonthView } from "#components/Calendar/MonthView";
import { OccurrenceSheet } from "#components/Calendar/OccurrenceSheet";
import { Button } from "#components/ui/Button";
import { ChoiceChips } from "#components/ui/ChoiceChips";
import { IconButton } from "#components/ui/IconButton";
import { useLocalDate } from "#hooks/useNow";
import { useTw } from "#hooks/useTw";

const VIEW_OPTIONS = [
  { value: "month", label: "Month" },
  { value: "agenda", label: "Agenda" },
];

export function CalendarPane() {
  const tw = useTw();
  const navigation = useNavigation();
  const today = useLocalDate();
  const [view, setView] = useState("month");
  const [pickedDate, setPickedDate] = useState(null);
  const [openOccurrence, setOpenOccurrence] = useState(null);
  const date = (view === "month" && pickedDate) || today;

  const header = (
    <View style={tw("flex-row items-center justify-between gap-2")}>
      <ChoiceChips
        label="Calendar view"
        hideLabel
        options={VIEW_OPTIONS}
        value={view}
        onChange={setView}
        className="flex-1"
      />
      <IconButton
        icon={ArrowDownUp}
        label="Import and export"
        onPress={() => navigation.navigate("CalendarFiles")}
      />
    </View>
  );
  const viewProps = { header, today, onOpen: setOpenOccurrence };

  return (
    <View style={tw("flex-1")}>
      {view === "month" ? (
        <MonthView
          {...viewProps}
          selectedDate={date}
          onSelectDate={setPickedDate}
        />
      ) : (
        <AgendaView {...viewProps} />
      )}
      <Button
        label="Add an event"
        icon={Plus}
        onPress={() => navigation.navigate("EventEditor", { date })}
        className="mx-4 mb-3 mt-2"
      />
      {openOccurrence && (
        <OccurrenceSheet
          occurrence={openOccurrence}
          onClose={() => setOpenOccurrence(null)}
        />
      )}
    </View>
  );
}
