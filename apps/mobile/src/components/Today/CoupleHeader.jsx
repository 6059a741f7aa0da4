import { getCoupleStatus, isHugging } from "@twomorrow/rules";
import Flame from "lucide-react-native/icons/flame";
import { useWindowDimensions, View } from "react-native";
import { CoupleAvatars } from "#components/Avatar/CoupleAvatars";
import { Countdown } from "#components/Today/Countdown";
import { HarmonyChip } from "#components/Today/HarmonyChip";
import { Card } from "#components/ui/Card";
import { Chip } from "#components/ui/Chip";
import { Text } from "#components/ui/Text";
import { useCouple } from "#hooks/useCouple";
import { useMe } from "#hooks/useMe";
import { useTw } from "#hooks/useTw";
import { COUPLE_ASPECT_RATIO } from "#utils/avatar/renderAvatar";
import { formatCount } from "#utils/format";

// The gutters and the text column at the width that keeps both chips on one line.
const RESERVED_WIDTH = 258;
const MIN_AVATAR_HEIGHT = 72;
const MAX_AVATAR_HEIGHT = 104;

function getAvatarHeight(windowWidth) {
  const height = (windowWidth - RESERVED_WIDTH) / COUPLE_ASPECT_RATIO;
  return Math.min(MAX_AVATAR_HEIGHT, Math.max(MIN_AVATAR_HEIGHT, height));
}

export function CoupleHeader({ today }) {
  const tw = useTw();
  const { avatar } = useMe();
  const { partner } = useCouple();
  const { width } = useWindowDimensions();
  const hugging = isHugging(today);
  return (
    <Card className="flex-row gap-2 py-0 pl-1.5 pr-1.5">
      <View style={tw("self-end")}>
        <CoupleAvatars
          left={avatar}
          right={partner.avatar}
          hugging={hugging}
          height={getAvatarHeight(width)}
          label={`You and ${partner.name}${hugging ? ", hugging" : ""}`}
        />
      </View>
      <View style={tw("flex-1 pt-3.5")}>
        <Text variant="subheading" role="heading">
          {getCoupleStatus(today)}
        </Text>
        <View style={tw("mt-1 flex-row flex-wrap gap-1.5")}>
          <Chip icon={Flame} label={formatCount(today.streak, "day")} />
          <HarmonyChip harmony={today.harmony} />
        </View>
        <Countdown meetAt={today.meetAt} />
      </View>
    </Card>
  );
}
