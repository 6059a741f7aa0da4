import { getEarlierDate, getLaterDate } from "@twomorrow/rules";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import { useState } from "react";
import { MonthCalendar } from "#components/ui/MonthCalendar";
import { PickerField } from "#components/ui/PickerField";
import { useIsNarrow } from "#hooks/useIsNarrow";
import { useLocalDate } from "#hooks/useNow";
import { formatDate } from "#utils/format";

function DatePicker({ value, initialDate, min, max, ...props }) {
  const today = useLocalDate();
  const [month, setMonth] = useState(() => {
    const date = value || initialDate || today;
    return getLaterDate(min || "", getEarlierDate(max || date, date)).slice(
      0,
      7,
    );
  });
  return (
    <MonthCalendar
      // The height of six weeks, so that the arrows stay in place between months.
      className="min-h-90"
      month={month}
      onMonthChange={setMonth}
      selected={value}
      today={today}
      min={min}
      max={max}
      {...props}
    />
  );
}

export function DateField({
  value,
  onChange,
  min,
  max,
  initialDate,
  startWithYear,
  clearable,
  placeholder = "Choose a date",
  ...fieldProps
}) {
  // Seven 44-point days need all but the last few points of a narrow screen.
  const isNarrow = useIsNarrow();
  return (
    <PickerField
      text={value && formatDate(value)}
      placeholder={placeholder}
      icon={CalendarDays}
      onChange={onChange}
      onClear={clearable ? () => onChange(null) : undefined}
      dialogClassName={isNarrow && "px-1"}
      {...fieldProps}
    >
      {(selectDate) => (
        <DatePicker
          value={value}
          initialDate={initialDate}
          min={min}
          max={max}
          startWithYear={startWithYear && !value}
          gridClassName={isNarrow && "-mx-4"}
          onSelect={selectDate}
        />
      )}
    </PickerField>
  );
}
