import { View } from "react-native";
import { CoupleAvatars } from "#components/Avatar/CoupleAvatars";
import { Text } from "#components/ui/Text";
import { useCoupleAvatars } from "#hooks/useCoupleAvatars";
import { useTw } from "#hooks/useTw";

const PERFORATION_COUNT = 14;

function PerforationStrip() {
  const tw = useTw();
  return (
    <View style={tw("flex-row justify-evenly bg-brand py-1.5")}>
      {Array.from({ length: PERFORATION_COUNT }, (_, index) => (
        <View key={index} style={tw("h-1.5 w-2.5 rounded-[2px] bg-white/80")} />
      ))}
    </View>
  );
}

export function FilmPoster() {
  const tw = useTw();
  const avatars = useCoupleAvatars();
  return (
    <View style={tw("overflow-hidden rounded-field bg-soft")}>
      <PerforationStrip />
      <View style={tw("flex-row items-end gap-2 pl-1 pr-3")}>
        <CoupleAvatars {...avatars} height={80} />
        <View style={tw("min-h-24 flex-1 justify-center py-2")}>
          <Text variant="label">Starring</Text>
          <Text variant="subheading">The two of you</Text>
        </View>
      </View>
      <PerforationStrip />
    </View>
  );
}
