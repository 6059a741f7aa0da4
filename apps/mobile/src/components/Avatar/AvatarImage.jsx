import { View } from "react-native";
import { SvgXml } from "react-native-svg";
import { useTw } from "#hooks/useTw";

/** Draws the SVG string `xml`. Without a `label` it is decorative. */
export function AvatarImage({ xml, width, height, label, className }) {
  const tw = useTw();
  const accessibilityProps = label
    ? { accessible: true, role: "img", "aria-label": label }
    : { "aria-hidden": true };
  return (
    <View
      style={[tw("overflow-hidden", className), { width, height }]}
      {...accessibilityProps}
    >
      <SvgXml xml={xml} width="100%" height="100%" />
    </View>
  );
}
