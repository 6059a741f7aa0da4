import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { View } from "react-native";
import { Icon } from "#components/ui/Icon";
import { IconButton } from "#components/ui/IconButton";
import { Text } from "#components/ui/Text";
import { Touchable } from "#components/ui/Touchable";
import { useTw } from "#hooks/useTw";
import { formatMonth } from "#utils/format";
import { addMonths, isPeriodInRange } from "#utils/months";

export function MonthHeader({
  month,
  min,
  max,
  isExpanded,
  onToggle,
  onMonthChange,
}) {
  const tw = useTw();

  function getStepProps(monthCount) {
    const targetMonth = addMonths(month, monthCount);
    return {
      disabled: !isPeriodInRange(targetMonth, min, max),
      onPress: () => onMonthChange(targetMonth),
    };
  }

  return (
    <View style={tw("flex-row items-center gap-1")}>
      <Touchable
        aria-label={`${formatMonth(month)}, choose year and month`}
        aria-expanded={isExpanded}
        onPress={onToggle}
        className="flex-1 flex-row items-center gap-1 pl-1"
      >
        <Text variant="subheading" className="shrink">
          {formatMonth(month)}
        </Text>
        <Icon icon={ChevronDown} color="accent" size={18} />
      </Touchable>
      <IconButton
        icon={ChevronLeft}
        variant="plain"
        color="accent"
        label="Previous month"
        {...getStepProps(-1)}
      />
      <IconButton
        icon={ChevronRight}
        variant="plain"
        color="accent"
        label="Next month"
        {...getStepProps(1)}
      />
    </View>
  );
}
