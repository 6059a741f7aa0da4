import Lock from "lucide-react-native/icons/lock";
import { BackHandler, Modal, Platform } from "react-native";
import { FullWindowOverlay } from "react-native-screens";
import { EmptyState } from "#components/ui/EmptyState";
import { Screen } from "#components/ui/Screen";

const TITLE = "Twomorrow is locked";

export function LockCover({ onUnlock }) {
  const content = (
    <Screen className="grow justify-center">
      <EmptyState
        icon={Lock}
        title={TITLE}
        message="What’s in here is just for the two of you."
        actionLabel="Unlock"
        onAction={onUnlock}
      />
    </Screen>
  );

  // iOS cannot present a Modal while a sheet or the viewer is open.
  if (Platform.OS === "ios") {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
        {content}
      </FullWindowOverlay>
    );
  }
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={TITLE}
      onRequestClose={BackHandler.exitApp}
    >
      {content}
    </Modal>
  );
}
