import { View } from "react-native";
import { IconTile } from "#components/ui/IconTile";
import { RowGroup } from "#components/ui/RowGroup";
import { Text } from "#components/ui/Text";
import { useTw } from "#hooks/useTw";

/** Lists `facts`, each `{icon, title, text}`, on one card. */
export function FactList({ facts, ...groupProps }) {
  const tw = useTw();
  return (
    <RowGroup {...groupProps}>
      {facts.map(({ icon, title, text }) => (
        <View key={title} style={tw("flex-row gap-3 py-1")}>
          <IconTile icon={icon} />
          <View style={tw("flex-1 gap-0.5")}>
            <Text variant="strong">{title}</Text>
            <Text variant="caption">{text}</Text>
          </View>
        </View>
      ))}
    </RowGroup>
  );
}
