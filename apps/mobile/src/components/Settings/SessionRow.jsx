import LogOut from "lucide-react-native/icons/log-out";
import Smartphone from "lucide-react-native/icons/smartphone";
import { IconButton } from "#components/ui/IconButton";
import { ListRow } from "#components/ui/ListRow";
import { useLocalDate } from "#hooks/useNow";
import { formatDayMonth } from "#utils/format";

export function SessionRow({ session, onRevoke }) {
  const today = useLocalDate();
  const deviceName = session.deviceName ?? "Unnamed device";
  if (session.current)
    return (
      <ListRow icon={Smartphone} title={deviceName} subtitle="This device" />
    );
  return (
    <ListRow
      icon={Smartphone}
      title={deviceName}
      subtitle={`Last used ${formatDayMonth(session.lastUsedAt, today)}`}
      trailing={
        <IconButton
          icon={LogOut}
          variant="soft"
          label={`Sign out ${deviceName}`}
          onPress={() => onRevoke(session.id, deviceName)}
        />
      }
    />
  );
}
