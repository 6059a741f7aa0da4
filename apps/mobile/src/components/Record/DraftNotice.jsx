import PenLine from "lucide-react-native/icons/pen-line";
import { Card } from "#components/ui/Card";
import { Chip } from "#components/ui/Chip";
import { Icon } from "#components/ui/Icon";
import { Text } from "#components/ui/Text";

export function DraftNotice({ onRestart }) {
  return (
    <Card className="flex-row items-center gap-2 rounded-field py-0 pl-3 pr-2">
      <Icon icon={PenLine} color="accent" size={16} />
      <Text variant="caption" className="flex-1 py-2">
        Just as you left it.
      </Text>
      <Chip label="Start over" className="self-center" onPress={onRestart} />
    </Card>
  );
}
