import { useEffect, useId } from "react";
import { Button } from "#components/ui/Button";
import { DialogCard } from "#components/ui/DialogCard";
import { Overlay } from "#components/ui/Overlay";
import { Text } from "#components/ui/Text";
import {
  registerConfirmHost,
  resolveConfirmation,
  useConfirmStore,
} from "#utils/confirm";

/**
 * Renders the pending `confirmAction` request in `layer`. iOS shows only the topmost
 * modal, so every sheet mounts a host and the last one mounted renders.
 */
export function ConfirmHost({ layer: Layer = Overlay }) {
  const hostId = useId();
  const request = useConfirmStore((state) =>
    state.hostIds.at(-1) === hostId ? state.request : null,
  );
  useEffect(() => registerConfirmHost(hostId), [hostId]);

  if (!request) return null;
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = "Cancel",
    destructive,
  } = request;
  return (
    <Layer label={title} onClose={() => resolveConfirmation(false)}>
      <DialogCard title={title}>
        {message && <Text className="mb-1 text-muted">{message}</Text>}
        <Button
          label={confirmLabel}
          variant={destructive ? "danger" : "primary"}
          onPress={() => resolveConfirmation(true)}
        />
        <Button
          label={cancelLabel}
          variant="ghost"
          className="-mt-1"
          onPress={() => resolveConfirmation(false)}
        />
      </DialogCard>
    </Layer>
  );
}
