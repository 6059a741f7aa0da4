import { View } from "react-native";
import { CoupleAvatars } from "#components/Avatar/CoupleAvatars";
import { Gradient } from "#components/ui/Gradient";
import { Text } from "#components/ui/Text";
import { useCoupleAvatars } from "#hooks/useCoupleAvatars";
import { useTw } from "#hooks/useTw";
import { WIDGET_CAPTIONS } from "#utils/widgetCaptions";

function AppIconColumn() {
  const tw = useTw();
  const iconStyle = tw(
    "aspect-square w-full rounded-field bg-white opacity-30",
  );
  return (
    <View style={tw("max-w-16 flex-1 justify-around")}>
      <View style={iconStyle} />
      <View style={iconStyle} />
    </View>
  );
}

export function WidgetPreview() {
  const tw = useTw();
  const avatars = useCoupleAvatars();
  return (
    <Gradient
      accessible
      role="img"
      aria-label="The widget on a home screen, with both your avatars"
      className="flex-row justify-center gap-4 rounded-card px-4 py-7"
    >
      <View
        style={tw(
          "h-38 w-38 items-center justify-between overflow-hidden rounded-card bg-surface pt-4",
        )}
      >
        <Text
          allowFontScaling={false}
          className="font-black text-caption text-accent"
        >
          {WIDGET_CAPTIONS.ready}
        </Text>
        <CoupleAvatars {...avatars} height={102} />
      </View>
      <AppIconColumn />
      <AppIconColumn />
    </Gradient>
  );
}
