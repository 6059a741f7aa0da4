import { RingedAvatars } from "#components/Pairing/RingedAvatars";
import { Celebration } from "#components/ui/Celebration";
import { useMe } from "#hooks/useMe";
import { useNewPairing } from "#hooks/useNewPairing";

export function PairingCelebration() {
  const me = useMe();
  const { isNewPairing, dismissPairing } = useNewPairing();
  if (!isNewPairing) return null;
  const { partner } = me.couple;
  return (
    <Celebration
      visible
      title={`You and ${partner.name} are paired`}
      message="There’s a question waiting for you both."
      actionLabel="Let’s go"
      onClose={dismissPairing}
    >
      <RingedAvatars left={me.avatar} right={partner.avatar} size={120} />
    </Celebration>
  );
}
