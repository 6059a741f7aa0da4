import { useMemo, useState } from "react";
import { View } from "react-native";
import { RouteAnnotations } from "#components/RouteDrawing/RouteAnnotations";
import { RouteShapes } from "#components/RouteDrawing/RouteShapes";
import { useThemeColors } from "#hooks/useThemeColors";
import { useTw } from "#hooks/useTw";
import { layOutDrawing } from "#utils/map/layOutDrawing";

const NUMBERED_MARKER_RADIUS = 11;
const DOT_MARKER_RADIUS = 5;

/** Draws `routes` on the land outline. `className` sets the size; a single route is numbered. */
export function RouteDrawing({ routes, label, colors, className }) {
  const tw = useTw();
  const themeColors = useThemeColors();
  const palette = colors ?? themeColors;
  const [size, setSize] = useState(null);
  const isNumbered = routes.length === 1;
  const markerRadius = isNumbered ? NUMBERED_MARKER_RADIUS : DOT_MARKER_RADIUS;
  const drawing = useMemo(
    () => size && layOutDrawing(routes, size, markerRadius),
    [markerRadius, routes, size],
  );

  function handleLayout({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    const isResized = width !== size?.width || height !== size?.height;
    if (isResized && width > 0) setSize({ width, height });
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={handleLayout}
      style={[
        tw("overflow-hidden", className),
        { backgroundColor: palette.sea },
      ]}
    >
      {drawing && (
        <View aria-hidden style={tw("absolute inset-0")}>
          <RouteShapes drawing={drawing} size={size} colors={palette} />
          <RouteAnnotations
            markers={isNumbered ? drawing.markers : []}
            markerRadius={markerRadius}
            labels={drawing.labels}
            color={palette.ink}
          />
        </View>
      )}
    </View>
  );
}
