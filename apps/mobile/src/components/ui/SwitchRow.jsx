import { Switch } from "react-native";
import { ListRow } from "#components/ui/ListRow";
import { useThemeColors } from "#hooks/useThemeColors";

export function SwitchRow({
  title,
  subtitle,
  icon,
  value,
  onChange,
  disabled,
}) {
  const colors = useThemeColors();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      icon={icon}
      // The whole row is the touch target; assistive technology gets only the switch.
      onPress={disabled ? undefined : () => onChange(!value)}
      accessible={false}
      role={undefined}
      tabIndex={-1}
      trailing={
        <Switch
          // On a phone, Switch ignores aria-label.
          accessibilityLabel={title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          thumbColor={colors.white}
          activeThumbColor={colors.white}
          trackColor={{ false: colors.outline, true: colors.brand }}
        />
      }
    />
  );
}
