import CloudOff from "lucide-react-native/icons/cloud-off";
import Lock from "lucide-react-native/icons/lock";
import { View } from "react-native";
import { AvatarBadge } from "#components/Avatar/AvatarBadge";
import { Icon } from "#components/ui/Icon";
import { Text } from "#components/ui/Text";
import { useCouple } from "#hooks/useCouple";
import { useIsOnline } from "#hooks/useIsOnline";
import { useNow } from "#hooks/useNow";
import { useTw } from "#hooks/useTw";
import { formatTimeAtOffset } from "#utils/partnerTime";

function describeLock({ myAnswer, partnerAnswered }, partnerName) {
  if (partnerAnswered) {
    return myAnswer
      ? "Unlocking…"
      : `${partnerName} has answered. Yours unlocks both.`;
  }
  return myAnswer
    ? `Waiting for ${partnerName}`
    : "Locked until you both answer";
}

function PartnerTime({ utcOffsetMinutes }) {
  return ` · ${formatTimeAtOffset(useNow(), utcOffsetMinutes)}\u00a0there`;
}

/** The placeholder for the partner's answer, until the server unlocks it. */
export function LockedAnswer({ day, isServerUnreachable }) {
  const tw = useTw();
  const { partner } = useCouple();
  const isOnline = useIsOnline();
  const { myAnswer, partnerUtcOffsetMinutes = null } = day;
  const needsNetwork =
    myAnswer && (!isOnline || isServerUnreachable || myAnswer.isRetrying);

  return (
    <View style={tw("flex-row items-center gap-2")}>
      <AvatarBadge avatar={partner.avatar} label={partner.name} />
      <View
        style={tw(
          "min-h-10 flex-1 flex-row items-center gap-2.5 rounded-field border border-dashed border-outline px-3 py-2",
        )}
      >
        <Icon icon={needsNetwork ? CloudOff : Lock} color="muted" size={16} />
        <Text className="flex-1 text-muted">
          {needsNetwork
            ? "Saved. Unlocking needs network"
            : describeLock(day, partner.name)}
          {partnerUtcOffsetMinutes !== null && (
            <PartnerTime utcOffsetMinutes={partnerUtcOffsetMinutes} />
          )}
        </Text>
      </View>
    </View>
  );
}
