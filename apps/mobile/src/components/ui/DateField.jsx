import { getEarlierDate, getLaterDate } from "@twomorrow/rules";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import { useState } from "react";
import { Dialog } from "#components/ui/Dialog";
import { Field } from "#components/ui/Field";
import { FieldButton } from "#components/ui/FieldButton";
import { MonthCalendar } from "#components/ui/MonthCalendar";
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
  const [isOpen, setIsOpen] = useState(false);
  const { label, error } = fieldProps;

  function selectDate(date) {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <Field {...fieldProps}>
      <FieldButton
        label={label}
        text={value && formatDate(value)}
        placeholder={placeholder}
        icon={CalendarDays}
        invalid={Boolean(error)}
        onPress={() => setIsOpen(true)}
        onClear={clearable ? () => onChange(null) : undefined}
      />
      <Dialog visible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <DatePicker
          value={value}
          initialDate={initialDate}
          min={min}
          max={max}
          startWithYear={startWithYear && !value}
          onSelect={selectDate}
        />
      </Dialog>
    </Field>
  );
}
