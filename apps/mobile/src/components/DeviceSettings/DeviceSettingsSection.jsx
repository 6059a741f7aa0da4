import LayoutGrid from "lucide-react-native/icons/layout-grid";
import Sparkles from "lucide-react-native/icons/sparkles";
import { AppLockRow } from "#components/DeviceSettings/AppLockRow";
import { NotificationSettings } from "#components/DeviceSettings/NotificationSettings";
import { RouteRow } from "#components/ui/RouteRow";
import { RowGroup } from "#components/ui/RowGroup";
import { useCouple } from "#hooks/useCouple";

export function DeviceSettingsSection() {
  const { premium } = useCouple();
  return (
    <>
      <NotificationSettings />
      <RowGroup title="This phone">
        <AppLockRow />
        <RouteRow
          route="WidgetGuide"
          icon={LayoutGrid}
          title="Home-screen widget"
        />
      </RowGroup>
      <RowGroup title="Your plan">
        <RouteRow
          route="Subscription"
          icon={Sparkles}
          title="Subscription"
          value={premium ? "Premium" : "Free"}
        />
      </RowGroup>
    </>
  );
}
