import Eraser from "lucide-react-native/icons/eraser";
import Unlink from "lucide-react-native/icons/unlink";
import UserRoundX from "lucide-react-native/icons/user-round-x";
import { DangerFooter } from "#components/Settings/DangerFooter";
import { ExportOffer } from "#components/Settings/ExportOffer";
import { FactList } from "#components/Settings/FactList";
import { Screen } from "#components/ui/Screen";
import { useDeleteAccount } from "#hooks/useDeleteAccount";
import { useMe } from "#hooks/useMe";

const CONSEQUENCES = [
  {
    icon: UserRoundX,
    title: "Your account goes at once",
    text: "Your e-mail address, name, date of birth, avatar and moods are erased, and every device is signed out.",
  },
  {
    icon: Eraser,
    title: "So does all that you added",
    text: "Everything you wrote, recorded or uploaded is erased. Nobody can bring it back.",
  },
];

const UNPAIRING_CONSEQUENCE = {
  icon: Unlink,
  title: "You are unpaired",
  text: "Your partner has 30 days to export what they added themselves. Then the rest is deleted too.",
};

export default function DeleteAccountScreen() {
  const { couple } = useMe();
  const { deleteAccount, isPending, error } = useDeleteAccount();
  return (
    <Screen
      back
      title="Delete account"
      footer={
        <DangerFooter
          label="Delete my account"
          error={error}
          loading={isPending}
          onPress={deleteAccount}
        />
      }
    >
      {couple && <ExportOffer />}
      <FactList
        title="What happens"
        facts={couple ? [...CONSEQUENCES, UNPAIRING_CONSEQUENCE] : CONSEQUENCES}
      />
    </Screen>
  );
}
