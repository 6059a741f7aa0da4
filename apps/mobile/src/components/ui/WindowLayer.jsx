import { Modal, Platform } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

/** Covers the whole window, whatever else is presented. */
export function WindowLayer({ label, onRequestClose, children }) {
  // iOS never presents a Modal that mounts beside another modal, a picker or the share sheet.
  if (Platform.OS === "ios") {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
        {children}
      </FullWindowOverlay>
    );
  }
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}
