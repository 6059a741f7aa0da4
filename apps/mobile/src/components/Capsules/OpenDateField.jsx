import { getEarliestOpenDate } from "@twomorrow/rules";
import { addMonths } from "date-fns/addMonths";
import { parseISO } from "date-fns/parseISO";
import { ChoiceChips } from "#components/ui/ChoiceChips";
import { DateField } from "#components/ui/DateField";
import { useLocalDate } from "#hooks/useNow";
import { formatLocalDate } from "#utils/format";

function listSuggestions(today) {
  const getDateAfter = (monthCount) =>
    formatLocalDate(addMonths(parseISO(today), monthCount));
  return [
    { label: "Tomorrow", value: getEarliestOpenDate(today) },
    { label: "In a month", value: getDateAfter(1) },
    { label: "In a year", value: getDateAfter(12) },
  ];
}

export function OpenDateField({ label, value, onChange, error }) {
  const today = useLocalDate();
  return (
    <>
      <DateField
        label={label}
        value={value}
        onChange={onChange}
        error={error}
        min={getEarliestOpenDate(today)}
      />
      <ChoiceChips
        label="Suggested days"
        hideLabel
        options={listSuggestions(today)}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
