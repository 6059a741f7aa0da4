import Hourglass from "lucide-react-native/icons/hourglass";
import { ClosedCapsule } from "#components/Capsules/ClosedCapsule";
import { DeleteCapsuleButton } from "#components/Capsules/DeleteCapsuleButton";
import { OpenCapsuleButton } from "#components/Capsules/OpenCapsuleButton";
import { OpenedCapsule } from "#components/Capsules/OpenedCapsule";
import { EmptyState } from "#components/ui/EmptyState";
import { Screen } from "#components/ui/Screen";
import { useCapsule } from "#hooks/useCapsules";
import { useCouple } from "#hooks/useCouple";
import { useMe } from "#hooks/useMe";
import { canTapCapsule, getCapsuleStatus } from "#utils/capsules";
import { getCapsuleTitle } from "#utils/capsuleTexts";

export default function CapsuleScreen({ route }) {
  const me = useMe();
  const { partner } = useCouple();
  const capsule = useCapsule(route.params.capsule);

  if (!capsule) {
    return (
      <Screen title="Time capsule" back>
        <EmptyState
          icon={Hourglass}
          title="This capsule is gone"
          message="It was deleted before its day came."
        />
      </Screen>
    );
  }

  const status = getCapsuleStatus(capsule, me.id);
  const canDelete = status === "sealed" && capsule.authorId === me.id;
  return (
    <Screen
      title={getCapsuleTitle(capsule, partner)}
      back
      actions={canDelete && <DeleteCapsuleButton id={capsule.id} />}
      footer={canTapCapsule(status) && <OpenCapsuleButton id={capsule.id} />}
    >
      {status === "opened" ? (
        <OpenedCapsule capsule={capsule} />
      ) : (
        <ClosedCapsule capsule={capsule} />
      )}
    </Screen>
  );
}
