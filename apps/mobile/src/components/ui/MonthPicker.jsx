import { useRef, useState } from "react";
import { ScrollView, View } from "react-native";
import { Text } from "#components/ui/Text";
import { Touchable } from "#components/ui/Touchable";
import { useTw } from "#hooks/useTw";
import { formatMonth, formatShortMonthName } from "#utils/format";
import { isPeriodInRange, listMonths, listYears } from "#utils/months";

const COLUMN_COUNT = 4;
const ROW_HEIGHT = 48;
const ROWS_ABOVE_SELECTION = 2.5;

function PeriodButton({ text, selected, className, ...props }) {
  return (
    <Touchable
      className={[
        "items-center justify-center rounded-field",
        selected && "bg-soft",
        className,
      ]}
      {...props}
    >
      <Text
        variant="strong"
        maxFontSizeMultiplier={1.4}
        className={selected && "text-accent"}
      >
        {text}
      </Text>
    </Touchable>
  );
}

function YearGrid({ years, selectedYear, onSelect }) {
  const tw = useTw();
  const scrollView = useRef(null);

  function scrollToSelection() {
    const rowIndex = Math.floor(years.indexOf(selectedYear) / COLUMN_COUNT);
    const y = Math.max(0, rowIndex - ROWS_ABOVE_SELECTION) * ROW_HEIGHT;
    scrollView.current?.scrollTo({ y, animated: false });
  }

  return (
    <ScrollView
      ref={scrollView}
      nestedScrollEnabled
      onContentSizeChange={scrollToSelection}
      style={tw("h-72 border-b border-t border-line")}
      contentContainerStyle={tw("flex-row flex-wrap")}
    >
      {years.map((year) => (
        <PeriodButton
          key={year}
          text={year}
          selected={year === selectedYear}
          onPress={() => onSelect(year)}
          style={{ height: ROW_HEIGHT, width: `${100 / COLUMN_COUNT}%` }}
        />
      ))}
    </ScrollView>
  );
}

/** Asks for a year, then a month, and passes YYYY-MM to `onSelect`. */
export function MonthPicker({ month, min, max, onSelect }) {
  const tw = useTw();
  const [year, setYear] = useState(null);

  if (!year) {
    return (
      <YearGrid
        years={listYears(month, min, max)}
        selectedYear={month.slice(0, 4)}
        onSelect={setYear}
      />
    );
  }
  return (
    <View style={tw("min-h-72 flex-row flex-wrap")}>
      <Text variant="label" className="w-full py-2 text-center">
        Which month of {year}?
      </Text>
      {listMonths(year).map((option) => (
        <PeriodButton
          key={option}
          text={formatShortMonthName(option)}
          aria-label={formatMonth(option)}
          selected={option === month}
          disabled={!isPeriodInRange(option, min, max)}
          onPress={() => onSelect(option)}
          className="h-16 w-1/3"
        />
      ))}
    </View>
  );
}
