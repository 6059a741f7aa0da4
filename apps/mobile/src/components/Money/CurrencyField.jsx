import { findCurrency } from "@twomorrow/rules";
import Coins from "lucide-react-native/icons/coins";
import { CurrencyList } from "#components/Money/CurrencyList";
import { PickerField } from "#components/ui/PickerField";

export function CurrencyField({ value, onChange, error }) {
  return (
    <PickerField
      label="Currency"
      text={findCurrency(value).name}
      icon={Coins}
      error={error}
      onChange={onChange}
    >
      {(selectCode) => (
        <CurrencyList selectedCode={value} onSelect={selectCode} />
      )}
    </PickerField>
  );
}
