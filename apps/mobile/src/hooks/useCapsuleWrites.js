import { useNavigation } from "@react-navigation/native";
import { useApiMutation } from "#hooks/useApiMutation";
import { useOutbox } from "#hooks/useOutbox";
import { useServices } from "#hooks/useServices";
import { CAPSULE_WRITE_KIND } from "#utils/capsules";
import { createId } from "#utils/createId";
import { showErrorToast } from "#utils/toasts";

const RESOURCES = ["capsules"];

function buildWrite(id, write) {
  return {
    kind: CAPSULE_WRITE_KIND,
    label: "Time capsule",
    resources: RESOURCES,
    recordKey: id,
    ...write,
  };
}

export function useCapsuleWrites() {
  const outbox = useOutbox();

  function sealCapsule({ type, body, openOn }, file) {
    const id = createId();
    return outbox.submit(
      buildWrite(id, {
        method: "POST",
        url: "/capsules",
        isCreate: true,
        body: { id, type, body, openOn },
        text: body,
        file,
      }),
    );
  }

  function deleteCapsule(id) {
    return outbox.submit(
      buildWrite(id, { method: "DELETE", url: `/capsules/${id}` }),
    );
  }

  return { sealCapsule, deleteCapsule };
}

/** A tap is an unlock check, so it needs the network and is never queued. */
export function useTapCapsule(id) {
  const { haptics } = useServices();
  return useApiMutation({
    request: () => ({ method: "POST", url: `/capsules/${id}/taps` }),
    resources: RESOURCES,
    onSuccess: haptics.playSelection,
    onError: showErrorToast,
  });
}

/** Returns a function that navigates to a capsule, and records the first look at an opened one. */
export function useShowCapsule() {
  const navigation = useNavigation();
  const outbox = useOutbox();
  return function showCapsule(capsule) {
    const { id, state, seen } = capsule;
    if (state === "unsent") return navigation.navigate("PendingWrites");
    if (state === "opened" && !seen) {
      outbox.enqueue(
        buildWrite(id, { method: "PUT", url: `/capsules/${id}/seen` }),
      );
    }
    navigation.navigate("Capsule", { capsule });
  };
}
