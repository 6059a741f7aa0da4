import { confirmAction } from "#utils/confirm";

export function confirmDeletion(noun, message = "It goes for you both.") {
  return confirmAction({
    title: `Delete this ${noun}?`,
    message,
    confirmLabel: "Delete",
    cancelLabel: "Keep it",
    destructive: true,
  });
}
