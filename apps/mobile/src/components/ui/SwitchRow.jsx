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
      trailing={
        <Switch
          aria-label={title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          hitSlop={12}
          thumbColor={colors.white}
          activeThumbColor={colors.white}
          trackColor={{ false: colors.outline, true: colors.brand }}
        />
      }
    />
  );
}
