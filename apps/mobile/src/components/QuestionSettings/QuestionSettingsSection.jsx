import EyeOff from "lucide-react-native/icons/eye-off";
import Flag from "lucide-react-native/icons/flag";
import { MoodOptInRow } from "#components/QuestionSettings/MoodOptInRow";
import { RouteRow } from "#components/ui/RouteRow";
import { RowGroup } from "#components/ui/RowGroup";

export function QuestionSettingsSection() {
  return (
    <RowGroup title="Questions">
      <RouteRow
        route="AvoidedTopics"
        icon={EyeOff}
        title="Topics to avoid"
        subtitle="Only you see your list"
      />
      <RouteRow
        route="Flags"
        icon={Flag}
        title="My flags"
        subtitle="Questions you’ve set aside"
      />
      <MoodOptInRow />
    </RowGroup>
  );
}
