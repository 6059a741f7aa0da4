import { Pressable } from "react-native";
import { useTw } from "#hooks/useTw";

const PRESSED_STYLE = { opacity: 0.7, transform: [{ scale: 0.98 }] };

export function Touchable({ className, style, disabled, ...props }) {
  const tw = useTw();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        tw("min-h-11", disabled && "opacity-45", className),
        style,
        pressed && PRESSED_STYLE,
      ]}
      {...props}
    />
  );
}
