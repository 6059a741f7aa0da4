import Check from "lucide-react-native/icons/check";
import { View } from "react-native";
import { Icon } from "#components/ui/Icon";
import { Touchable } from "#components/ui/Touchable";
import { useServices } from "#hooks/useServices";
import { useTw } from "#hooks/useTw";

export function Checkbox({ label, value, onChange, disabled, className }) {
  const tw = useTw();
  const { haptics } = useServices();

  function handlePress() {
    haptics.playSelection();
    onChange(!value);
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={handlePress}
      className={["h-11 w-11 items-center justify-center", className]}
    >
      <View
        style={tw(
          "h-7 w-7 items-center justify-center rounded-full border-2 border-outline",
          value && "border-brand bg-brand",
        )}
      >
        {value && (
          <Icon icon={Check} color="on-brand" size={16} strokeWidth={3.5} />
        )}
      </View>
    </Touchable>
  );
}
