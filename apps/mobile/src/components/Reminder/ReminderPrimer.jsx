import Bell from "lucide-react-native/icons/bell";
import { View } from "react-native";
import { NotificationsRefusedNote } from "#components/Reminder/NotificationsRefusedNote";
import { Button } from "#components/ui/Button";
import { Card } from "#components/ui/Card";
import { ListRow } from "#components/ui/ListRow";
import { useDeviceSetting } from "#hooks/useDeviceSetting";
import {
  DEFAULT_REMINDER_TIME,
  useEnableNotifications,
} from "#hooks/useEnableNotifications";
import { useMe } from "#hooks/useMe";
import { useReminderSchedule } from "#hooks/useReminderSchedule";
import { useToday } from "#hooks/useToday";
import { useTw } from "#hooks/useTw";
import { showToast } from "#utils/toasts";

/** Explains the reminder before the system asks, once per phone and only after the user has answered. */
export function ReminderPrimer() {
  const tw = useTw();
  const me = useMe();
  const { data: today } = useToday();
  const isPermitted = useReminderSchedule();
  const enableNotifications = useEnableNotifications();
  const [isDismissed, setIsDismissed] = useDeviceSetting(
    "isReminderPrimerDismissed",
    false,
  );
  const reminderTime = me.reminderTime ?? DEFAULT_REMINDER_TIME;
  const isRefused = enableNotifications.data === false && !isPermitted;

  function handlePermission(granted) {
    if (!granted) return;
    setIsDismissed(true);
    showToast(`We’ll remind you at ${reminderTime}.`);
  }

  const hasReminder = Boolean(me.reminderTime) && isPermitted;
  if (isDismissed || hasReminder || !today?.myAnswer) return null;
  return (
    <Card>
      <ListRow
        icon={Bell}
        title="A gentle reminder?"
        subtitle={`One a day at ${reminderTime}, or any time you choose in Settings. It never shows your words.`}
      />
      {isRefused && <NotificationsRefusedNote />}
      <View style={tw("flex-row gap-3")}>
        <Button
          small
          variant="ghost"
          label="Not now"
          className="flex-1"
          onPress={() => setIsDismissed(true)}
        />
        {!isRefused && (
          <Button
            small
            variant="soft"
            label="Remind me"
            className="flex-1"
            loading={enableNotifications.isPending}
            onPress={() =>
              enableNotifications.mutate(
                { reminderTime },
                { onSuccess: handlePermission },
              )
            }
          />
        )}
      </View>
    </Card>
  );
}
