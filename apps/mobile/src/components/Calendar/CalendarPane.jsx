import { useState } from "react";
import { AgendaView } from "#components/Calendar/AgendaView";
import { MonthView } from "#components/Calendar/MonthView";
import { OccurrenceSheet } from "#components/Calendar/OccurrenceSheet";
import { useCalendarView } from "#hooks/useCalendarView";

export function CalendarPane() {
  const { isAgenda } = useCalendarView();
  const [openOccurrence, setOpenOccurrence] = useState(null);
  const CalendarView = isAgenda ? AgendaView : MonthView;

  return (
    <>
      <CalendarView onOpen={setOpenOccurrence} />
      {openOccurrence && (
        <OccurrenceSheet
          occurrence={openOccurrence}
          onClose={() => setOpenOccurrence(null)}
        />
      )}
    </>
  );
}
