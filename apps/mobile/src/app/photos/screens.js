import PhotoCalendarScreen from "#app/photos/PhotoCalendarScreen";
import PhotoDayScreen from "#app/photos/PhotoDayScreen";

export const screens = [
  { name: "PhotoCalendar", component: PhotoCalendarScreen },
  { name: "PhotoDay", component: PhotoDayScreen },
];
