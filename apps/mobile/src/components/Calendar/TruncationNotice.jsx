import { useNavigation } from "@react-navigation/native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { ListRow } from "#components/ui/ListRow";
import { RowGroup } from "#components/ui/RowGroup";

export function TruncationNotice() {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        icon={CircleAlert}
        title="Too many events to show"
        subtitle="Remove imports to make room."
        onPress={() => navigation.navigate("CalendarFiles")}
      />
    </RowGroup>
  );
}
