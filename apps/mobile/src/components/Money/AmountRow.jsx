import ChevronRight from "lucide-react-native/icons/chevron-right";
import { View } from "react-native";
import { AvatarBadge } from "#components/Avatar/AvatarBadge";
import { Icon } from "#components/ui/Icon";
import { Text } from "#components/ui/Text";
import { Touchable } from "#components/ui/Touchable";
import { useTw } from "#hooks/useTw";

/** One person's `amount`, which wraps below `title` when both are long. Read-only without `onPress`. */
export function AmountRow({
  avatar,
  title,
  subtitle,
  amount,
  amountClassName,
  onPress,
}) {
  const tw = useTw();
  const Container = onPress ? Touchable : View;
  return (
    <Container
      onPress={onPress}
      style={tw("min-h-11 flex-row items-center gap-2.5")}
    >
      <AvatarBadge avatar={avatar} />
      <View style={tw("flex-1 flex-row flex-wrap items-center gap-x-3")}>
        <View style={tw("min-w-28 flex-1")}>
          <Text variant="strong">{title}</Text>
          <Text variant="caption">{subtitle}</Text>
        </View>
        <Text className={["font-black", amountClassName]}>{amount}</Text>
      </View>
      {onPress && <Icon icon={ChevronRight} color="muted" size={18} />}
    </Container>
  );
}
