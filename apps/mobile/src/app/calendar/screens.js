import CalendarFilesScreen from "#app/calendar/CalendarFilesScreen";
import EventEditorScreen from "#app/calendar/EventEditorScreen";

export const screens = [
  { name: "EventEditor", component: EventEditorScreen },
  { name: "CalendarFiles", component: CalendarFilesScreen },
];
