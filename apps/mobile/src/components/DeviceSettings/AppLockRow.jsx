import Lock from "lucide-react-native/icons/lock";
import { SwitchRow } from "#components/ui/SwitchRow";
import { useAppLockSetting } from "#hooks/useAppLock";
import { useServices } from "#hooks/useServices";
import { showErrorToast } from "#utils/toasts";

export function AppLockRow() {
  const { appLock } = useServices();
  const [isEnabled, setIsEnabled] = useAppLockSetting();

  async function handleChange(shouldEnable) {
    if (shouldEnable && !(await appLock.isAvailable())) {
      showErrorToast("Set a passcode on your phone first.");
    } else if (await appLock.authenticate()) {
      setIsEnabled(shouldEnable);
    }
  }

  return (
    <SwitchRow
      icon={Lock}
      title="App lock"
      subtitle="Face, fingerprint or passcode after a minute away"
      value={isEnabled}
      onChange={handleChange}
    />
  );
}
