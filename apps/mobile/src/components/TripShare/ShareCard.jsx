import { measureRoute } from "@twomorrow/rules";
import { View } from "react-native";
import { StopsDrawing } from "#components/RouteDrawing/StopsDrawing";
import { Gradient } from "#components/ui/Gradient";
import { Text } from "#components/ui/Text";
import { getTheme } from "#utils/theme";
import {
  describeUnlocatedStops,
  formatKilometres,
  formatStopNames,
} from "#utils/tripText";

const LONG_TITLE_LENGTH = 40;
const LONG_NAMES_LENGTH = 70;
const LONG_DISTANCE_KM = 10_000;

// The image leaves the phone, so it ignores the phone's colour scheme and text size.
const { tw, colors } = getTheme("light");

function getNamesClassName(stopNames, totalKm) {
  if (stopNames.length > LONG_NAMES_LENGTH) return "text-caption";
  return totalKm > 0 ? "text-subheading" : "font-black text-title";
}

function CardText({ className, ...props }) {
  return (
    <Text
      allowFontScaling={false}
      className={["font-bold text-on-brand", className]}
      {...props}
    />
  );
}

/** Receives only `title` and `stops`, so no diary content can reach the image captured from `ref`. */
export function ShareCard({ ref, title, stops }) {
  const { totalKm, unlocatedCount } = measureRoute(stops);
  const stopNames = formatStopNames(stops);
  return (
    // The corners are rounded outside the capture, because chat apps paint transparency black.
    <View
      style={tw(
        "w-full max-w-[420px] self-center overflow-hidden rounded-card",
      )}
    >
      <View
        ref={ref}
        testID="share-card"
        collapsable={false}
        style={tw("bg-brand")}
      >
        <Gradient colors={colors.brandGradient} className="gap-4 p-6">
          <CardText
            className={[
              "font-black",
              title.length > LONG_TITLE_LENGTH ? "text-heading" : "text-title",
            ]}
          >
            {title}
          </CardText>
          <StopsDrawing
            stops={stops}
            colors={colors}
            className="aspect-square w-full rounded-button"
          />
          <View>
            <CardText className={getNamesClassName(stopNames, totalKm)}>
              {stopNames}
            </CardText>
            {totalKm > 0 && (
              <CardText
                className={[
                  "mt-1 font-black text-display",
                  totalKm >= LONG_DISTANCE_KM && "text-[40px] leading-[52px]",
                ]}
              >
                {formatKilometres(totalKm)}
              </CardText>
            )}
            {totalKm > 0 && unlocatedCount > 0 && (
              <CardText className="text-caption">
                {describeUnlocatedStops(unlocatedCount)}
              </CardText>
            )}
          </View>
          <CardText className="mt-2">Twomorrow</CardText>
        </Gradient>
      </View>
    </View>
  );
}
