import { useRef, useState } from "react";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import {
  GRID_CELL_CLASSES,
  GRID_COLUMN_COUNT,
} from "#components/Memory/AttachmentGrid";
import { useServices } from "#hooks/useServices";
import { useTw } from "#hooks/useTw";

const LONG_PRESS_MS = 300;
const DRAG_SCALE = 1.08;

function getDropIndex(index, count, columnOffset, rowOffset) {
  const column = (index % GRID_COLUMN_COUNT) + Math.round(columnOffset);
  const row = Math.floor(index / GRID_COLUMN_COUNT) + Math.round(rowOffset);
  const dropIndex =
    Math.max(0, row) * GRID_COLUMN_COUNT +
    clamp(column, 0, GRID_COLUMN_COUNT - 1);
  return Math.min(dropIndex, count - 1);
}

/** A square grid cell that a long press lifts. `onDrop` gets the index under it. */
export function DraggableCell({ index, count, onDrop, children }) {
  const tw = useTw();
  const { haptics } = useServices();
  const cellSize = useRef(1);
  const [isDragging, setIsDragging] = useState(false);
  const offset = useSharedValue({ x: 0, y: 0 });

  function startDrag() {
    haptics.playSelection();
    setIsDragging(true);
  }

  function endDrag({ x, y }, isDropped) {
    const size = cellSize.current;
    if (isDropped) onDrop(getDropIndex(index, count, x / size, y / size));
    setIsDragging(false);
    offset.set({ x: 0, y: 0 });
  }

  const drag = Gesture.Pan()
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(() => scheduleOnRN(startDrag))
    .onUpdate(({ translationX: x, translationY: y }) => offset.set({ x, y }))
    .onEnd((_event, isDropped) =>
      scheduleOnRN(endDrag, offset.get(), isDropped),
    );

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offset.get().x },
      { translateY: offset.get().y },
      { scale: isDragging ? DRAG_SCALE : 1 },
    ],
  }));

  return (
    <GestureDetector gesture={drag}>
      <Animated.View
        onLayout={({ nativeEvent }) => {
          cellSize.current = nativeEvent.layout.width;
        }}
        style={[tw(GRID_CELL_CLASSES, isDragging && "z-10"), animatedStyle]}
      >
        {children}
      </Animated.View>
    </GestureDetector>
  );
}
