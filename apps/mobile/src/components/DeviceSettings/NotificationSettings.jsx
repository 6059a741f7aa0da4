import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import { NotificationsRefusedNote } from "#components/Reminder/NotificationsRefusedNote";
import { ListRow } from "#components/ui/ListRow";
import { RowGroup } from "#components/ui/RowGroup";
import { SwitchRow } from "#components/ui/SwitchRow";
import { TimeField } from "#components/ui/TimeField";
import {
  DEFAULT_REMINDER_TIME,
  useEnableNotifications,
} from "#hooks/useEnableNotifications";
import { useMe } from "#hooks/useMe";
import { useReminderSchedule } from "#hooks/useReminderSchedule";
import { useUpdateProfile } from "#hooks/useUpdateProfile";
import { showErrorToast } from "#utils/toasts";

export function NotificationSettings() {
  const { reminderTime } = useMe();
  const updateProfile = useUpdateProfile();
  const enableNotifications = useEnableNotifications();
  const isPermitted = useReminderSchedule() || enableNotifications.data;
  const wasAsked = enableNotifications.isSuccess;

  function saveReminderTime(time) {
    updateProfile.mutate({ reminderTime: time }, { onError: showErrorToast });
  }

  function toggleReminder(isOn) {
    if (isOn)
      enableNotifications.mutate({ reminderTime: DEFAULT_REMINDER_TIME });
    else saveReminderTime(null);
  }

  return (
    <RowGroup
      title="Notifications"
      note="Notifications never show a name, a question or an answer."
    >
      <SwitchRow
        icon={Bell}
        title="Daily reminder"
        value={Boolean(reminderTime)}
        disabled={enableNotifications.isPending || updateProfile.isPending}
        onChange={toggleReminder}
      />
      {reminderTime && (
        <TimeField
          label="Reminder time"
          value={reminderTime}
          onChange={saveReminderTime}
        />
      )}
      {!isPermitted && !wasAsked && (
        <ListRow
          icon={BellOff}
          title="Allow notifications"
          subtitle="For the reminder and “thinking of you”"
          onPress={() => enableNotifications.mutate()}
        />
      )}
      {!isPermitted && wasAsked && <NotificationsRefusedNote />}
    </RowGroup>
  );
}
