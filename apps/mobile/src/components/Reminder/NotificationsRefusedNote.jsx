import { View } from "react-native";
import { Button } from "#components/ui/Button";
import { Text } from "#components/ui/Text";
import { useServices } from "#hooks/useServices";
import { useTw } from "#hooks/useTw";

export function NotificationsRefusedNote() {
  const tw = useTw();
  const { openSettings } = useServices();
  return (
    <View style={tw("gap-3")}>
      <Text role="alert" variant="caption">
        Notifications are off for Twomorrow, so reminders and “thinking of you”
        can’t reach you while the app is closed. You can allow them in your
        phone’s settings.
      </Text>
      <Button
        small
        variant="soft"
        label="Open Settings"
        onPress={() => openSettings()}
      />
    </View>
  );
}
