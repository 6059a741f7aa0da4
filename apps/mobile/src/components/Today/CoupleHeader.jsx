import { getCoupleStatus, isHugging } from "@twomorrow/rules";
import Flame from "lucide-react-native/icons/flame";
import Heart from "lucide-react-native/icons/heart";
import { useWindowDimensions, View } from "react-native";
import { CoupleAvatars } from "#components/Avatar/CoupleAvatars";
import { Countdown } from "#components/Today/Countdown";
import { HarmonyChip } from "#components/Today/HarmonyChip";
import { Card } from "#components/ui/Card";
import { Chip } from "#components/ui/Chip";
import { Reveal } from "#components/ui/Reveal";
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

function getLayout(windowWidth) {
  const height = (windowWidth - RESERVED_WIDTH) / COUPLE_ASPECT_RATIO;
  return {
    avatarHeight: Math.min(
      MAX_AVATAR_HEIGHT,
      Math.max(MIN_AVATAR_HEIGHT, height),
    ),
    // Once the avatars stop shrinking, the chips drop their icons to stay on one line.
    isCompact: height < MIN_AVATAR_HEIGHT,
  };
}

export function CoupleHeader({ today }) {
  const tw = useTw();
  const { avatar } = useMe();
  const { partner } = useCouple();
  const { avatarHeight, isCompact } = getLayout(useWindowDimensions().width);
  const hugging = isHugging(today);
  return (
    <Card className="flex-row gap-2 py-0 pl-1.5 pr-1.5">
      <View style={tw("justify-end overflow-hidden")}>
        {/* The key replays the spring when a hug begins. */}
        <Reveal key={hugging} spring={hugging}>
          <CoupleAvatars
            left={avatar}
            right={partner.avatar}
            hugging={hugging}
            height={avatarHeight}
            label={`You and ${partner.name}${hugging ? ", hugging" : ""}`}
          />
        </Reveal>
      </View>
      <View style={tw("flex-1 pt-3.5")}>
        <Text
          variant="subheading"
          role="heading"
          className={isCompact && "text-body"}
        >
          {getCoupleStatus(today)}
        </Text>
        <View style={tw("mt-1 flex-row flex-wrap gap-1.5")}>
          <Chip
            icon={!isCompact && Flame}
            label={formatCount(today.streak, "day")}
          />
          <HarmonyChip harmony={today.harmony} icon={!isCompact && Heart} />
        </View>
        <Countdown meetAt={today.meetAt} />
      </View>
    </Card>
  );
}
