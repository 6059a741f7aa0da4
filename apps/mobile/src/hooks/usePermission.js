import { useServices } from "#hooks/useServices";
import { confirmAction } from "#utils/confirm";
import { PERMISSION_TEXTS } from "#utils/media/permissionTexts";

/** Returns a function that explains and requests the permission `name`, and resolves to whether it is granted. */
export function usePermission(name) {
  const { permissions, openSettings } = useServices();
  const { title, subject, reason, alternative } = PERMISSION_TEXTS[name];

  async function offerSettings() {
    const isConfirmed = await confirmAction({
      title: `${subject} access is off`,
      message: `${reason}\n\nYou can allow it in Settings, or ${alternative}.`,
      confirmLabel: "Open Settings",
      cancelLabel: "Not now",
    });
    if (isConfirmed) await openSettings();
  }

  return async function requestPermission() {
    const { granted, canAskAgain } = await permissions.get(name);
    if (granted) return true;
    if (canAskAgain) {
      const isConfirmed = await confirmAction({
        title,
        message: reason,
        confirmLabel: "Continue",
        cancelLabel: "Not now",
      });
      if (!isConfirmed) return false;
      if ((await permissions.request(name)).granted) return true;
    }
    await offerSettings();
    return false;
  };
}
