import { View } from "react-native";
import { IconButton } from "#components/ui/IconButton";
import { Spinner } from "#components/ui/Spinner";
import { Text } from "#components/ui/Text";
import { useTw } from "#hooks/useTw";

function BarButton({ loading, ...props }) {
  const tw = useTw();
  if (loading) return <Spinner color="white" style={tw("w-11")} />;
  return <IconButton variant="overlay" className="bg-white/15" {...props} />;
}

/** `text` between two optional buttons; `left` and `right` are their props. */
export function ViewerBar({ text, left, right, ...textProps }) {
  const tw = useTw();
  return (
    <View style={tw("min-h-17 flex-row items-center gap-3 px-4 py-3")}>
      {left && <BarButton {...left} />}
      <Text
        numberOfLines={2}
        className="flex-1 text-center font-bold text-white"
        {...textProps}
      >
        {text}
      </Text>
      {right && <BarButton {...right} />}
    </View>
  );
}
