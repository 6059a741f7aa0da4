import { View } from "react-native";
import { Icon } from "#components/ui/Icon";
import { Text } from "#components/ui/Text";
import { Touchable } from "#components/ui/Touchable";
import { useServices } from "#hooks/useServices";
import { useTw } from "#hooks/useTw";

function IconChoice({ option, isChecked, onPress }) {
  const color = isChecked ? "on-brand" : "accent";
  return (
    <Touchable
      role="radio"
      aria-checked={isChecked}
      className={[
        "flex-1 items-center gap-1 rounded-button py-2.5",
        isChecked ? "bg-brand" : "bg-soft",
      ]}
      onPress={onPress}
    >
      <Icon icon={option.icon} fill={option.fill} color={color} size={24} />
      <Text
        numberOfLines={1}
        adjustsFontSizeToFit
        className={["font-bold text-label", `text-${color}`]}
      >
        {option.label}
      </Text>
    </Touchable>
  );
}

/** One row of radio tiles for `options`, each `{value, label, icon, fill?}`. */
export function IconChoices({ label, options, value, onSelect }) {
  const tw = useTw();
  const { haptics } = useServices();

  function selectOption(option) {
    haptics.playSelection();
    onSelect(option.value);
  }

  return (
    <View role="radiogroup" aria-label={label} style={tw("flex-row gap-1.5")}>
      {options.map((option) => (
        <IconChoice
          key={option.value}
          option={option}
          isChecked={option.value === value}
          onPress={() => selectOption(option)}
        />
      ))}
    </View>
  );
}
