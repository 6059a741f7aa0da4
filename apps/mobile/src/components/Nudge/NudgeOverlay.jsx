import { MINUTE_MS } from "@twomorrow/rules";
import Heart from "lucide-react-native/icons/heart";
import X from "lucide-react-native/icons/x";
import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AvatarBadge } from "#components/Avatar/AvatarBadge";
import { Gradient } from "#components/ui/Gradient";
import { IconButton } from "#components/ui/IconButton";
import { Reveal } from "#components/ui/Reveal";
import { Text } from "#components/ui/Text";
import { useCouple } from "#hooks/useCouple";
import { useNow } from "#hooks/useNow";
import { useSendNudge } from "#hooks/useSendNudge";
import { useServices } from "#hooks/useServices";
import { useTw } from "#hooks/useTw";
import { useUnseenNudge } from "#hooks/useUnseenNudge";
import { formatDateTime } from "#utils/format";

function NudgeCard({ nudge, onClose }) {
  const tw = useTw();
  const { haptics } = useServices();
  const { partner } = useCouple();
  const { mutate: sendNudge, isPending } = useSendNudge();
  const isRecent = useNow() - Date.parse(nudge.sentAt) < 2 * MINUTE_MS;
  const title = `${partner.name} ${isRecent ? "is" : "was"} thinking of you`;

  useEffect(() => {
    haptics.playSuccess();
    AccessibilityInfo.announceForAccessibility("Thinking of you");
  }, [haptics]);

  return (
    <Gradient className="flex-row items-center rounded-card bg-brand py-2 pl-3 pr-1 shadow-card">
      <AvatarBadge avatar={partner.avatar} size={44} />
      <View role="alert" style={tw("flex-1 px-3")}>
        <Text variant="strong" className="text-on-brand">
          {title}
        </Text>
        <Text variant="caption" className="text-on-brand">
          {isRecent ? "Just now" : formatDateTime(nudge.sentAt)}
        </Text>
      </View>
      <IconButton
        fill
        icon={Heart}
        label="Send one back"
        color="magenta"
        className="rounded-full bg-white"
        disabled={isPending}
        onPress={() => sendNudge(undefined, { onSuccess: onClose })}
      />
      <IconButton
        icon={X}
        label="Dismiss"
        variant="plain"
        color="on-brand"
        onPress={onClose}
      />
    </Gradient>
  );
}

/** Floats over any screen until dismissed. It is not modal, so it never interrupts typing. */
export function NudgeOverlay() {
  const tw = useTw();
  const { top } = useSafeAreaInsets();
  const { nudge, markSeen } = useUnseenNudge();
  if (!nudge) return null;
  return (
    <View
      style={[tw("absolute w-full max-w-2xl self-center px-3 pt-1.5"), { top }]}
    >
      <Reveal key={nudge.id} spring>
        <NudgeCard nudge={nudge} onClose={markSeen} />
      </Reveal>
    </View>
  );
}
