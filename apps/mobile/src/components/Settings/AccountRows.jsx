import LogOut from "lucide-react-native/icons/log-out";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import UserRoundX from "lucide-react-native/icons/user-round-x";
import { ListRow } from "#components/ui/ListRow";
import { RouteRow } from "#components/ui/RouteRow";
import { useConfirmedSignOut } from "#hooks/useConfirmedSignOut";

export function PrivacyRow() {
  return (
    <RouteRow
      route="Privacy"
      icon={ShieldCheck}
      title="Privacy"
      subtitle="What we keep, and who can see it"
    />
  );
}

export function SignOutRow() {
  return (
    <ListRow icon={LogOut} title="Sign out" onPress={useConfirmedSignOut()} />
  );
}

export function DeleteAccountRow() {
  return (
    <RouteRow
      route="DeleteAccount"
      icon={UserRoundX}
      title="Delete account"
      danger
    />
  );
}
