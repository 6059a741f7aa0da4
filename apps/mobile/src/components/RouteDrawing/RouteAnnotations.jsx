import { StopMarker } from "#components/RouteDrawing/StopMarker";
import { Text } from "#components/ui/Text";

/** Native text over the SVG, because SVG text loses the app's font in a capture. */
export function RouteAnnotations({ markers, markerRadius, labels, color }) {
  return (
    <>
      {markers.map(({ x, y, number }) => (
        <StopMarker
          key={number}
          number={number}
          size={2 * markerRadius}
          className="absolute border-[1.5px] border-white"
          style={{ left: x - markerRadius, top: y - markerRadius }}
        />
      ))}
      {labels.map(({ text, left, right, top, align }) => (
        <Text
          key={`${left},${top}`}
          numberOfLines={1}
          allowFontScaling={false}
          className="absolute font-black text-label"
          style={{ left, top, width: right - left, textAlign: align, color }}
        >
          {text}
        </Text>
      ))}
    </>
  );
}
