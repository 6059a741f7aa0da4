import { Children } from "react";
import { View } from "react-native";
import { Card } from "#components/ui/Card";
import { Text } from "#components/ui/Text";
import { useTw } from "#hooks/useTw";

export function RowGroup({ title, note, className, children }) {
  const tw = useTw();
  return (
    <View style={tw("gap-2", className)}>
      {title && (
        <Text variant="label" role="heading" className="mt-2">
          {title}
        </Text>
      )}
      <Card className="gap-0 py-1">
        {Children.toArray(children).map((row, index) => (
          <View
            key={row.key}
            style={tw("py-2.5", index > 0 && "border-t border-line")}
          >
            {row}
          </View>
        ))}
      </Card>
      {note && (
        <Text variant="caption" className="px-1">
          {note}
        </Text>
      )}
    </View>
  );
}
