import ChevronRight from "lucide-react-native/icons/chevron-right";
import { View } from "react-native";
import { Icon } from "#components/ui/Icon";
import { IconTile } from "#components/ui/IconTile";
import { Spinner } from "#components/ui/Spinner";
import { Text } from "#components/ui/Text";
import { Touchable } from "#components/ui/Touchable";
import { useTw } from "#hooks/useTw";

export function ListRow({
  title,
  titleLineCount,
  subtitle,
  icon,
  leading,
  trailing,
  value,
  danger,
  loading,
  className,
  ...props
}) {
  const tw = useTw();
  const Body = props.onPress ? Touchable : View;
  const hasChevron = props.onPress && !trailing && !loading;
  return (
    <View style={tw("flex-row items-center gap-3", className)}>
      <Body
        disabled={loading}
        style={tw("min-h-11 flex-1 flex-row items-center gap-3")}
        {...props}
      >
        {icon ? <IconTile icon={icon} danger={danger} /> : leading}
        <View style={tw("flex-1")}>
          <Text
            variant="strong"
            numberOfLines={titleLineCount}
            className={danger && "text-error"}
          >
            {title}
          </Text>
          {Boolean(subtitle) && <Text variant="caption">{subtitle}</Text>}
        </View>
        {Boolean(value) && (
          <Text variant="caption" className="max-w-[40%] text-right font-bold">
            {value}
          </Text>
        )}
        {loading && <Spinner />}
        {hasChevron && <Icon icon={ChevronRight} color="muted" />}
      </Body>
      {trailing}
    </View>
  );
}
