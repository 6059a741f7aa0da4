import Lock from "lucide-react-native/icons/lock";
import { BackHandler } from "react-native";
import { EmptyState } from "#components/ui/EmptyState";
import { Screen } from "#components/ui/Screen";
import { WindowLayer } from "#components/ui/WindowLayer";

const TITLE = "Twomorrow is locked";

export function LockCover({ onUnlock }) {
  return (
    <WindowLayer label={TITLE} onRequestClose={BackHandler.exitApp}>
      <Screen className="grow justify-center">
        <EmptyState
          icon={Lock}
          title={TITLE}
          message="What’s in here is just for the two of you."
          actionLabel="Unlock"
          onAction={onUnlock}
        />
      </Screen>
    </WindowLayer>
  );
}
