import { measureRoute } from "@twomorrow/rules";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Route from "lucide-react-native/icons/route";
import { View } from "react-native";
import { StopsDrawing } from "#components/RouteDrawing/StopsDrawing";
import { Card } from "#components/ui/Card";
import { Chip } from "#components/ui/Chip";
import { Text } from "#components/ui/Text";
import { useTw } from "#hooks/useTw";
import { formatCount, formatDateRange } from "#utils/format";
import { describeTripTiming, formatKilometres } from "#utils/tripText";

/** A list item with `onPress`, and the larger header of the trip's own screen without it. */
export function TripCard({ trip, today, onPress }) {
  const tw = useTw();
  const { title, start, end, stops } = trip;
  const { totalKm, unlocatedCount } = measureRoute(stops);
  const distance = formatKilometres(totalKm);
  const dates = formatDateRange(start, end);
  return (
    <Card
      aria-label={onPress && `${title}, ${dates}`}
      onPress={onPress}
      className="gap-0 p-0"
    >
      <StopsDrawing
        stops={stops}
        className={["rounded-t-[21px]", onPress ? "h-40" : "h-56"]}
      />
      <View style={tw("gap-0.5 p-4")}>
        {onPress ? (
          <Text variant="subheading" numberOfLines={2}>
            {title}
          </Text>
        ) : (
          <Text variant="heading" role="heading">
            {title}
          </Text>
        )}
        <Text variant="caption">
          {dates}
          {stops.length > 0 && ` · ${formatCount(stops.length, "stop")}`}
        </Text>
        <View style={tw("mt-2 flex-row flex-wrap gap-2")}>
          <Chip icon={CalendarDays} label={describeTripTiming(trip, today)} />
          {totalKm > 0 && (
            <Chip
              icon={Route}
              label={unlocatedCount > 0 ? `At least ${distance}` : distance}
            />
          )}
        </View>
      </View>
    </Card>
  );
}
