import * as Clipboard from "expo-clipboard";
import Copy from "lucide-react-native/icons/copy";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Share from "lucide-react-native/icons/share";
import { View } from "react-native";
import { Button } from "#components/ui/Button";
import { Card } from "#components/ui/Card";
import { Text } from "#components/ui/Text";
import { useServices } from "#hooks/useServices";
import { useTw } from "#hooks/useTw";
import { confirmAction } from "#utils/confirm";
import { createInviteMessage } from "#utils/inviteLink";
import { showToast } from "#utils/toasts";

export function InviteActions({ code, disabled, onRenew }) {
  const tw = useTw();
  const { sharing } = useServices();

  async function copyCode() {
    await Clipboard.setStringAsync(code);
    showToast("Code copied.");
  }

  async function confirmRenewal() {
    const isConfirmed = await confirmAction({
      title: "Get a new code?",
      message: `${code} will stop working, and so will its link.`,
      confirmLabel: "Get a new code",
    });
    if (isConfirmed) onRenew();
  }

  const secondaryProps = {
    variant: "soft",
    small: true,
    disabled,
    className: "flex-1 px-2",
  };
  return (
    <Card>
      <Button
        label="Share invite"
        icon={Share}
        disabled={disabled}
        onPress={() => sharing.shareText(createInviteMessage(code))}
      />
      <View style={tw("flex-row gap-3")}>
        <Button
          label="Copy code"
          icon={Copy}
          onPress={copyCode}
          {...secondaryProps}
        />
        <Button
          label="New code"
          icon={RefreshCw}
          onPress={confirmRenewal}
          {...secondaryProps}
        />
      </View>
      <Text variant="caption" className="text-center">
        As soon as your partner joins, you’ll both get your first question.
      </Text>
    </Card>
  );
}
