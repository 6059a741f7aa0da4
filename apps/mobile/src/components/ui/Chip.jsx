import { View } from "react-native";
import { Icon } from "#components/ui/Icon";
import { Text } from "#components/ui/Text";
import { Touchable } from "#components/ui/Touchable";
import { useTw } from "#hooks/useTw";

const VARIANTS = {
  soft: { background: "bg-soft", color: "accent" },
  overlay: { background: "bg-scrim", color: "white" },
};

function Pill({ label, icon, variant = "soft", className }) {
  const tw = useTw();
  const { background, color } = VARIANTS[variant];
  return (
    <View
      style={tw(
        "max-w-full flex-row items-center gap-1.5 self-start rounded-full px-2.5 py-1.5",
        background,
        className,
      )}
    >
      {icon && <Icon icon={icon} color={color} size={14} />}
      <Text className={["shrink font-bold text-label", `text-${color}`]}>
        {label}
      </Text>
    </View>
  );
}

/** A small pill. With `onPress` it sits inside a full-size touch target. */
export function Chip({ label, icon, variant, className, ...props }) {
  const pillProps = { label, icon, variant };
  if (!props.onPress) return <Pill {...pillProps} className={className} />;
  return (
    <Touchable
      className={["max-w-full justify-center self-start", className]}
      {...props}
    >
      <Pill {...pillProps} />
    </Touchable>
  );
}
