import LockOpen from "lucide-react-native/icons/lock-open";
import { useWindowDimensions, View } from "react-native";
import { CoupleAvatars } from "#components/Avatar/CoupleAvatars";
import { Card } from "#components/ui/Card";
import { Chip } from "#components/ui/Chip";
import { Reveal } from "#components/ui/Reveal";
import { Text } from "#components/ui/Text";
import { useTw } from "#hooks/useTw";

const AVATAR_HEIGHT_RATIO = 0.23;
const LEFT_AVATAR = {
  skinTone: "light",
  hairStyle: "waves",
  hairColor: "chestnut",
  top: "rollneck",
  topColor: "magenta",
};
const RIGHT_AVATAR = { skinTone: "bronze", hairColor: "black", top: "shirt" };

export function WelcomeArt() {
  const tw = useTw();
  const { height } = useWindowDimensions();
  return (
    <View aria-hidden style={tw("items-center")}>
      <Reveal spring>
        <CoupleAvatars
          left={LEFT_AVATAR}
          right={RIGHT_AVATAR}
          hugging
          height={height * AVATAR_HEIGHT_RATIO}
        />
      </Reveal>
      <Card className="-mt-2 w-full max-w-76 -rotate-2 gap-2 bg-surface">
        <Text variant="label">Today’s question</Text>
        <Text variant="subheading">
          Which small thing of mine would you know anywhere?
        </Text>
        <Chip icon={LockOpen} label="Unlocks when you’ve both answered" />
      </Card>
    </View>
  );
}
