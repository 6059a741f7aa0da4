import { CapsuleArt } from "#components/Capsules/CapsuleArt";
import { Celebration } from "#components/ui/Celebration";
import { useWaitingCapsules } from "#hooks/useCapsules";
import { useShowCapsule } from "#hooks/useCapsuleWrites";
import { useCouple } from "#hooks/useCouple";
import { formatDate } from "#utils/format";
import { CAPSULE_TYPES, getCapsuleTitle } from "#utils/capsuleTexts";

// Its only action navigates, so it must not appear over an editor or a player.
const ROUTE_NAMES = [
  "Today",
  "Connect",
  "Memories",
  "Trips",
  "Us",
  "Capsules",
  "Capsule",
];

/** Appears on both phones at the second tap, or at the next launch of a phone that missed it. */
export function CapsuleCelebration({ routeName }) {
  const { partner } = useCouple();
  const showCapsule = useShowCapsule();
  const capsule = useWaitingCapsules().capsules.find(
    ({ state }) => state === "opened",
  );
  if (!capsule) return null;
  return (
    <Celebration
      visible={ROUTE_NAMES.includes(routeName)}
      title="You opened it together"
      message={`${getCapsuleTitle(capsule, partner)}, sealed on ${formatDate(capsule.createdAt)}`}
      actionLabel={CAPSULE_TYPES[capsule.type].action}
      onClose={() => showCapsule(capsule)}
    >
      <CapsuleArt key={capsule.id} type={capsule.type} isOpen />
    </Celebration>
  );
}
