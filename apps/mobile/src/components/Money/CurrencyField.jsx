import { findCurrency } from "@twomorrow/rules";
import Coins from "lucide-react-native/icons/coins";
import { useState } from "react";
import { CurrencyList } from "#components/Money/CurrencyList";
import { Dialog } from "#components/ui/Dialog";
import { Field } from "#components/ui/Field";
import { FieldButton } from "#components/ui/FieldButton";

export function CurrencyField({ label = "Currency", value, onChange, error }) {
  const [isOpen, setIsOpen] = useState(false);

  function selectCurrency(code) {
    setIsOpen(false);
    onChange(code);
  }

  return (
    <Field label={label} error={error}>
      <FieldButton
        label={label}
        text={findCurrency(value).name}
        icon={Coins}
        invalid={Boolean(error)}
        onPress={() => setIsOpen(true)}
      />
      <Dialog visible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <CurrencyList selectedCode={value} onSelect={selectCurrency} />
      </Dialog>
    </Field>
  );
}
