import { hasCoordinates, measureRoute } from "@twomorrow/rules";
import { View } from "react-native";
import { StopMarker } from "#components/RouteDrawing/StopMarker";
import { Text } from "#components/ui/Text";
import { Touchable } from "#components/ui/Touchable";
import { useTw } from "#hooks/useTw";
import { describeUnlocatedStops, formatKilometres } from "#utils/tripText";

function describeLeg(stop, legKm, index) {
  if (!hasCoordinates(stop)) return "No pin";
  if (legKm === null) return index === 0 ? "Start" : "First pin";
  return legKm < 0.5 ? "Under 1 km" : `+ ${formatKilometres(legKm)}`;
}

function StopRail({ stop, index, isLast }) {
  const tw = useTw();
  return (
    <View style={tw("items-center self-stretch")}>
      <View style={tw("w-0.5 flex-1", index > 0 && "bg-coast")} />
      <StopMarker number={index + 1} isPinned={hasCoordinates(stop)} />
      <View style={tw("w-0.5 flex-1", !isLast && "bg-coast")} />
    </View>
  );
}

function RouteTotal({ totalKm, unlocatedCount }) {
  const tw = useTw();
  return (
    <View
      style={tw("mt-2 flex-row items-center gap-3 border-t border-line pt-3")}
    >
      <View style={tw("flex-1")}>
        <Text variant="strong">In all</Text>
        <Text variant="caption">
          {unlocatedCount > 0
            ? describeUnlocatedStops(unlocatedCount)
            : "As the crow flies"}
        </Text>
      </View>
      <Text variant="heading">{formatKilometres(totalKm)}</Text>
    </View>
  );
}

/** The stops in order, with each leg and the total. `onPressStop` and `renderActions` take an index. */
export function StopList({ stops, onPressStop, renderActions }) {
  const tw = useTw();
  const { legsKm, ...total } = measureRoute(stops);
  const Body = onPressStop ? Touchable : View;
  return (
    <View>
      {stops.map((stop, index) => (
        <View key={index} style={tw("flex-row items-center")}>
          <StopRail
            stop={stop}
            index={index}
            isLast={index === stops.length - 1}
          />
          <Body
            style={tw("flex-1 py-2 pl-3")}
            onPress={onPressStop && (() => onPressStop(index))}
          >
            <Text variant="strong">{stop.placeName}</Text>
            <Text variant="caption">
              {describeLeg(stop, legsKm[index], index)}
            </Text>
          </Body>
          {renderActions?.(index)}
        </View>
      ))}
      {stops.length > 1 && <RouteTotal {...total} />}
    </View>
  );
}
