import TripEditorScreen from "#app/trips/TripEditorScreen";
import TripScreen from "#app/trips/TripScreen";
import TripShareScreen from "#app/trips/TripShareScreen";

export const screens = [
  { name: "Trip", component: TripScreen },
  { name: "TripEditor", component: TripEditorScreen },
  { name: "TripShare", component: TripShareScreen },
];
