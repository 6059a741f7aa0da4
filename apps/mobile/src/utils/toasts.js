import { toast } from "sonner-native";

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

export function showToast(message) {
  toast.success(message, { duration: SHORT_DURATION_MS });
}

/** `error` is an Error or a message. */
export function showErrorToast(error) {
  const message = error.message ?? error;
  // The id makes a repeated message replace its toast.
  toast.error(message, { id: message, duration: LONG_DURATION_MS });
}

export function showUndoToast(message, onUndo) {
  const toastId = toast.success(message, {
    duration: LONG_DURATION_MS,
    action: {
      label: "Undo",
      onClick() {
        toast.dismiss(toastId);
        onUndo();
      },
    },
  });
}
