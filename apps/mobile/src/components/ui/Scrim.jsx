import { Pressable, View } from "react-native";
import { useTw } from "#hooks/useTw";

/** Dims its parent, and closes on a tap outside its content. */
export function Scrim({ onClose, children, ...props }) {
  const tw = useTw();
  return (
    <View
      style={tw("absolute inset-0 bg-scrim")}
      onAccessibilityEscape={onClose}
      {...props}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onClose}
        style={tw("absolute -inset-1")}
      />
      {children}
    </View>
  );
}
