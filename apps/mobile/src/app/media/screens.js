import MediaViewerScreen from "#app/media/MediaViewerScreen";
import PendingWritesScreen from "#app/media/PendingWritesScreen";

export const screens = [
  {
    name: "MediaViewer",
    component: MediaViewerScreen,
    // The back gesture would compete with swiping to the previous item.
    options: { animation: "fade", gestureEnabled: false },
  },
  { name: "PendingWrites", component: PendingWritesScreen },
];
