import Heart from "lucide-react-native/icons/heart";
import { IconButton } from "#components/ui/IconButton";
import { useSendNudge } from "#hooks/useSendNudge";

export function NudgeButton() {
  const { mutate: sendNudge, isPending } = useSendNudge();
  return (
    <IconButton
      icon={Heart}
      label="Send “thinking of you”"
      color={isPending ? "magenta" : "ink"}
      fill={isPending}
      disabled={isPending}
      onPress={() => sendNudge()}
    />
  );
}
