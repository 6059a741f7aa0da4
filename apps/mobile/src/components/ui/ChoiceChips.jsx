import Check from "lucide-react-native/icons/check";
import { View } from "react-native";
import { Field } from "#components/ui/Field";
import { Icon } from "#components/ui/Icon";
import { Text } from "#components/ui/Text";
import { Touchable } from "#components/ui/Touchable";
import { useServices } from "#hooks/useServices";
import { useTw } from "#hooks/useTw";

function Choice({ label, icon, checked, multiple, ...props }) {
  const color = checked ? "on-brand" : "accent";
  const shownIcon = multiple && checked ? Check : icon;
  return (
    <Touchable
      role={multiple ? "checkbox" : "radio"}
      aria-checked={checked}
      className={[
        "min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-full px-4 py-1",
        checked ? "bg-brand" : "bg-soft",
        // The tick replaces padding, so that no chip moves under the thumb.
        multiple && !icon && (checked ? "px-[10px]" : "px-[21px]"),
      ]}
      {...props}
    >
      {shownIcon && <Icon icon={shownIcon} color={color} size={16} />}
      <Text className={["shrink font-bold text-caption", `text-${color}`]}>
        {label}
      </Text>
    </Touchable>
  );
}

function toggleValue(values, value) {
  return values.includes(value)
    ? values.filter((other) => other !== value)
    : [...values, value];
}

/** Radio chips; with `multiple`, checkbox chips whose `value` is an array. */
export function ChoiceChips({
  options,
  value,
  onChange,
  multiple,
  disabled,
  ...fieldProps
}) {
  const tw = useTw();
  const { haptics } = useServices();

  function selectOption(option) {
    haptics.playSelection();
    onChange(multiple ? toggleValue(value, option.value) : option.value);
  }

  return (
    <Field {...fieldProps}>
      <View
        role={multiple ? "group" : "radiogroup"}
        aria-label={fieldProps.label}
        style={tw("flex-row flex-wrap gap-2")}
      >
        {options.map((option) => {
          const checked = multiple
            ? value.includes(option.value)
            : value === option.value;
          return (
            <Choice
              key={String(option.value)}
              multiple={multiple}
              label={option.label}
              icon={option.icon}
              checked={checked}
              disabled={disabled}
              onPress={() => selectOption(option)}
            />
          );
        })}
      </View>
    </Field>
  );
}
