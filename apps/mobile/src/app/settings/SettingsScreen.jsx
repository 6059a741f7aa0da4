import CloudUpload from "lucide-react-native/icons/cloud-upload";
import Download from "lucide-react-native/icons/download";
import Mail from "lucide-react-native/icons/mail";
import Smartphone from "lucide-react-native/icons/smartphone";
import Unlink from "lucide-react-native/icons/unlink";
import { DeviceSettingsSection } from "#components/DeviceSettings/DeviceSettingsSection";
import { QuestionSettingsSection } from "#components/QuestionSettings/QuestionSettingsSection";
import {
  DeleteAccountRow,
  PrivacyRow,
  SignOutRow,
} from "#components/Settings/AccountRows";
import { ProfileCard } from "#components/Settings/ProfileCard";
import { RouteRow } from "#components/ui/RouteRow";
import { RowGroup } from "#components/ui/RowGroup";
import { Screen } from "#components/ui/Screen";
import { Text } from "#components/ui/Text";
import { useCouple } from "#hooks/useCouple";
import { useMe } from "#hooks/useMe";
import { useServices } from "#hooks/useServices";
import { formatDate } from "#utils/format";

export default function SettingsScreen() {
  const { email } = useMe();
  const { partner, pairedOn } = useCouple();
  const { config } = useServices();
  return (
    <Screen back title="Settings">
      <ProfileCard />
      <QuestionSettingsSection />
      <DeviceSettingsSection />
      <RowGroup title="Your data">
        <RouteRow
          route="PendingWrites"
          icon={CloudUpload}
          title="Waiting to send"
          subtitle="Changes still on this phone"
        />
        <RouteRow
          route="Export"
          icon={Download}
          title="Export"
          subtitle="A copy of everything, always free"
        />
        <PrivacyRow />
      </RowGroup>
      <RowGroup title="Account">
        <RouteRow
          route="EmailChange"
          icon={Mail}
          title="E-mail address"
          subtitle={email}
        />
        <RouteRow route="Devices" icon={Smartphone} title="Signed-in devices" />
        <SignOutRow />
      </RowGroup>
      <RowGroup title="Leaving">
        <RouteRow
          route="Unpair"
          icon={Unlink}
          title="Unpair"
          subtitle={`With ${partner.name} since ${formatDate(pairedOn)}`}
          danger
        />
        <DeleteAccountRow />
      </RowGroup>
      <Text variant="caption" className="mt-2 text-center">
        Twomorrow {config.appVersion}
      </Text>
    </Screen>
  );
}
