import {
  findCurrency,
  formatAmountInput,
  formatMoney,
  parseAmount,
} from "@twomorrow/rules";
import { Text } from "#components/ui/Text";
import { TextField } from "#components/ui/TextField";

function formatPreview(text, currency) {
  try {
    return formatMoney(parseAmount(text, currency), currency);
  } catch {
    // The form reports an invalid amount on submit, not while it is being typed.
    return undefined;
  }
}

// Three decimals need ".", which the decimal pad lacks in decimal-comma locales.
function getKeyboardType(currency) {
  return findCurrency(currency).fractionDigits === 3
    ? "numbers-and-punctuation"
    : "decimal-pad";
}

/** `value` is the typed text. The hint shows how it will be read in `currency`. */
export function AmountField({ currency, value, ...props }) {
  return (
    <TextField
      value={value}
      keyboardType={getKeyboardType(currency)}
      autoCorrect={false}
      placeholder={formatAmountInput(0, currency)}
      hint={formatPreview(value, currency)}
      trailing={
        <Text variant="caption" className="pr-3 font-bold">
          {currency}
        </Text>
      }
      {...props}
    />
  );
}
