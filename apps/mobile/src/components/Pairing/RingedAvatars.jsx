import Heart from "lucide-react-native/icons/heart";
import UserRoundPlus from "lucide-react-native/icons/user-round-plus";
import { View } from "react-native";
import { AvatarBadge } from "#components/Avatar/AvatarBadge";
import { Icon } from "#components/ui/Icon";
import { useTw } from "#hooks/useTw";

function RingedAvatar({ avatar, size }) {
  const tw = useTw();
  if (avatar)
    return (
      <AvatarBadge
        avatar={avatar}
        size={size}
        className="border-4 border-white"
      />
    );
  return (
    <View
      style={[
        tw(
          "items-center justify-center rounded-full border-2 border-dashed border-white bg-white/15",
        ),
        { width: size, height: size },
      ]}
    >
      <Icon icon={UserRoundPlus} color="white" size={30} />
    </View>
  );
}

/** Two avatars joined by a heart. A missing `right` is drawn as an empty ring. */
export function RingedAvatars({ left, right, size }) {
  const tw = useTw();
  return (
    <View style={tw("flex-row items-center justify-center")}>
      <RingedAvatar avatar={left} size={size} />
      <View
        style={tw(
          "z-10 -mx-2.5 h-10 w-10 items-center justify-center rounded-full bg-white",
        )}
      >
        <Icon icon={Heart} color="magenta" fill />
      </View>
      <RingedAvatar avatar={right} size={size} />
    </View>
  );
}
