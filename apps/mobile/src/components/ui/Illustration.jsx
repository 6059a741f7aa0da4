import Heart from "lucide-react-native/icons/heart";
import Sparkle from "lucide-react-native/icons/sparkle";
import { View } from "react-native";
import { Gradient } from "#components/ui/Gradient";
import { Icon } from "#components/ui/Icon";
import { useTw } from "#hooks/useTw";

/** Two tilted cards with `icon` on the front one. */
export function Illustration({ icon }) {
  const tw = useTw();
  return (
    <View
      aria-hidden
      style={tw("h-36 w-44 items-center justify-center self-center")}
    >
      <View
        style={tw("absolute left-1 top-3 h-28 w-28 rounded-full bg-pink/15")}
      />
      <View
        style={tw("absolute bottom-1 right-1 h-28 w-28 rounded-full bg-sky/20")}
      />
      <View
        style={tw(
          "absolute left-9 top-6 h-22 w-19 -rotate-12 rounded-button border border-line bg-surface shadow-card",
        )}
      />
      <Gradient className="ml-5 mt-2 h-22 w-19 rotate-6 items-center justify-center rounded-button">
        <Icon icon={icon} color="on-brand" size={36} />
      </Gradient>
      <View style={tw("absolute right-4 top-2")}>
        <Icon icon={Sparkle} color="gold" size={22} fill />
      </View>
      <View style={tw("absolute bottom-3 left-4 -rotate-12")}>
        <Icon icon={Heart} color="pink" size={16} fill />
      </View>
    </View>
  );
}
