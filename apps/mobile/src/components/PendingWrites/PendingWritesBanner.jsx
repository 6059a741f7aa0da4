import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import { Icon } from "#components/ui/Icon";
import { Text } from "#components/ui/Text";
import { Touchable } from "#components/ui/Touchable";
import { useIsOnline } from "#hooks/useIsOnline";
import { useUnsentWrites } from "#hooks/usePendingWrites";
import { formatCount } from "#utils/format";

const FAILURE_STYLE = {
  icon: CircleAlert,
  color: "error",
  background: "bg-error-soft",
};
const UPLOAD_STYLE = {
  icon: CloudUpload,
  color: "accent",
  background: "bg-soft",
};

function summarizeWrites(writes, isOnline) {
  const failedCount = writes.filter(({ status }) => status === "failed").length;
  if (failedCount > 0) {
    return {
      ...FAILURE_STYLE,
      text: `${formatCount(failedCount, "thing")} couldn’t be sent`,
    };
  }
  const uploadCount = writes.filter(({ file }) => file).length;
  if (uploadCount === 0) return null;
  const state = isOnline ? "on the way" : "waiting for network";
  return {
    ...UPLOAD_STYLE,
    text: `${formatCount(uploadCount, "upload")} ${state}`,
  };
}

export function PendingWritesBanner() {
  const navigation = useNavigation();
  const summary = summarizeWrites(useUnsentWrites(), useIsOnline());
  if (!summary) return null;
  const { icon, color, background, text } = summary;
  return (
    <Touchable
      onPress={() => navigation.navigate("PendingWrites")}
      className={[
        "flex-row items-center gap-2 border-t border-line px-4 py-2",
        background,
      ]}
    >
      <Icon icon={icon} color={color} size={18} />
      <Text className={["flex-1 font-bold text-caption", `text-${color}`]}>
        {text}
      </Text>
      <Icon icon={ChevronRight} color={color} size={18} />
    </Touchable>
  );
}
