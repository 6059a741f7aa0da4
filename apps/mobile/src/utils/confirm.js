import { create } from "zustand";

export const useConfirmStore = create(() => ({ request: null, hostIds: [] }));

/** Shows the confirm dialog and resolves to whether the user confirmed. */
export function confirmAction(options) {
  resolveConfirmation(false);
  return new Promise((resolve) => {
    useConfirmStore.setState({ request: { ...options, resolve } });
  });
}

export function confirmDiscard() {
  return confirmAction({
    title: "Discard your changes?",
    message: "They haven’t been saved yet.",
    confirmLabel: "Discard",
    cancelLabel: "Keep editing",
    destructive: true,
  });
}

export function resolveConfirmation(isConfirmed) {
  useConfirmStore.getState().request?.resolve(isConfirmed);
  useConfirmStore.setState({ request: null });
}

/** Makes `hostId` the topmost dialog host until the returned function is called. */
export function registerConfirmHost(hostId) {
  useConfirmStore.setState(({ hostIds }) => ({
    hostIds: [...hostIds, hostId],
  }));
  return () =>
    useConfirmStore.setState(({ hostIds }) => ({
      hostIds: hostIds.filter((id) => id !== hostId),
    }));
}
