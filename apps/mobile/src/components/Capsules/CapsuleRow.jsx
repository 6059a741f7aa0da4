import Hourglass from "lucide-react-native/icons/hourglass";
import Lock from "lucide-react-native/icons/lock";
import { OpenCapsuleButton } from "#components/Capsules/OpenCapsuleButton";
import { Icon } from "#components/ui/Icon";
import { ListRow } from "#components/ui/ListRow";
import { useShowCapsule } from "#hooks/useCapsuleWrites";
import { useCouple } from "#hooks/useCouple";
import { useMe } from "#hooks/useMe";
import { canTapCapsule, getCapsuleStatus } from "#utils/capsules";
import { formatDayMonth } from "#utils/format";
import { CAPSULE_TYPES, getCapsuleTitle } from "#utils/capsuleTexts";

const STATUS_ICONS = { sealed: Lock, awaitingPartner: Hourglass };

export function CapsuleRow({ capsule, today }) {
  const { partner } = useCouple();
  const showCapsule = useShowCapsule();
  const status = getCapsuleStatus(capsule, useMe().id);
  const dateText = formatDayMonth(capsule.openOn, today);
  const subtitles = {
    unsent: `For ${dateText} · not sent yet`,
    sealed: `Sealed until ${dateText}`,
    ready: "Ready · opens when you both tap",
    awaitingMe: `${partner.name} has tapped. Yours opens it.`,
    awaitingPartner: `Waiting for ${partner.name} to tap`,
    opened: `Kept for ${dateText}`,
  };
  const statusIcon = STATUS_ICONS[status] && (
    <Icon icon={STATUS_ICONS[status]} color="muted" />
  );
  return (
    <ListRow
      icon={CAPSULE_TYPES[capsule.type].icon}
      title={getCapsuleTitle(capsule, partner)}
      titleLineCount={2}
      subtitle={subtitles[status]}
      onPress={() => showCapsule(capsule)}
      trailing={
        canTapCapsule(status) ? (
          <OpenCapsuleButton id={capsule.id} small />
        ) : (
          statusIcon
        )
      }
    />
  );
}
