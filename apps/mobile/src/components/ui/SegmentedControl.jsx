import { useRef } from "react";
import { ScrollView, View } from "react-native";
import { Text } from "#components/ui/Text";
import { Touchable } from "#components/ui/Touchable";
import { useIsNarrow } from "#hooks/useIsNarrow";
import { useServices } from "#hooks/useServices";
import { useTw } from "#hooks/useTw";

// Leaves the previous segment partly visible after scrolling to the selected one.
const SCROLL_MARGIN = 96;

export function SegmentedControl({
  label,
  options,
  value,
  onChange,
  className,
}) {
  const tw = useTw();
  const { haptics } = useServices();
  const isCompact = useIsNarrow() && options.length > 3;
  const scrollView = useRef(null);
  const offsets = useRef(new Map());

  function selectOption(option) {
    const x = Math.max(
      0,
      (offsets.current.get(option.value) ?? 0) - SCROLL_MARGIN,
    );
    scrollView.current.scrollTo({ x });
    haptics.playSelection();
    onChange(option.value);
  }

  return (
    <View
      style={tw(
        "overflow-hidden rounded-button border border-line bg-card",
        className,
      )}
    >
      <ScrollView
        ref={scrollView}
        horizontal
        role="tablist"
        aria-label={label}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={tw("grow p-0.5")}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => selectOption(option)}
              onLayout={({ nativeEvent }) =>
                offsets.current.set(option.value, nativeEvent.layout.x)
              }
              className={[
                "min-w-11 grow items-center justify-center rounded-field px-2",
                isCompact && "px-1",
                isSelected && "bg-brand",
              ]}
            >
              <Text
                numberOfLines={1}
                className={[
                  "max-w-40 font-bold text-caption",
                  isCompact && "text-label",
                  isSelected ? "text-on-brand" : "text-muted",
                ]}
              >
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}
