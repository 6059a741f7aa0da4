import { View } from "react-native";
import { Text } from "#components/ui/Text";
import { useTw } from "#hooks/useTw";

/** A centred title and message, for use on the brand gradient. */
export function BrandHeading({ title, message }) {
  const tw = useTw();
  return (
    <View style={tw("max-w-full gap-2")}>
      <Text
        variant="title"
        role="heading"
        className="text-center text-on-brand"
      >
        {title}
      </Text>
      {Boolean(message) && (
        <Text variant="strong" className="text-center text-on-brand">
          {message}
        </Text>
      )}
    </View>
  );
}
