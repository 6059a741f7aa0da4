import { useNavigation } from "@react-navigation/native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { ListRow } from "#components/ui/ListRow";
import { RowGroup } from "#components/ui/RowGroup";
import { useMemoryWrites } from "#hooks/useMemory";
import { formatCount } from "#utils/format";

/** A failed write leaves the overlay, and this screen covers the tab bar's PendingWritesBanner. */
export function FailedWritesNotice({ memoryId }) {
  const navigation = useNavigation();
  const failedWrites = useMemoryWrites(memoryId).filter(
    ({ status }) => status === "failed",
  );
  if (failedWrites.length === 0) return null;
  return (
    <RowGroup>
      <ListRow
        danger
        icon={CircleAlert}
        title={`${formatCount(failedWrites.length, "thing")} couldn’t be sent`}
        subtitle="Still safe on this phone."
        onPress={() => navigation.navigate("PendingWrites")}
      />
    </RowGroup>
  );
}
