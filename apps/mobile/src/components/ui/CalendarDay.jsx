import { View } from "react-native";
import { Text } from "#components/ui/Text";
import { Touchable } from "#components/ui/Touchable";
import { useTw } from "#hooks/useTw";
import { formatDate } from "#utils/format";

export function CalendarDay({
  date,
  selected,
  isToday,
  label = formatDate(date),
  children,
  ...props
}) {
  const tw = useTw();
  return (
    <Touchable
      aria-label={selected ? `${label}, selected` : label}
      className={[
        "w-full max-w-11 items-center justify-center rounded-field",
        isToday && "bg-soft",
        selected && "bg-brand",
      ]}
      {...props}
    >
      <Text
        maxFontSizeMultiplier={1.4}
        className={[
          "font-bold",
          isToday && "text-accent",
          selected && "text-on-brand",
        ]}
      >
        {Number(date.slice(8))}
      </Text>
      {children && (
        <View style={tw("absolute bottom-1 flex-row gap-0.5")}>{children}</View>
      )}
    </Touchable>
  );
}
