import { CURRENCIES, findCurrency } from "@twomorrow/rules";
import Check from "lucide-react-native/icons/check";
import { useState } from "react";
import { View } from "react-native";
import { Icon } from "#components/ui/Icon";
import { SearchField } from "#components/ui/SearchField";
import { Text } from "#components/ui/Text";
import { Touchable } from "#components/ui/Touchable";
import { getDefaultCurrency } from "#utils/defaultCurrency";

const COMMON_CODES = ["EUR", "USD", "GBP", "JPY", "CHF", "CAD", "AUD"];
const MAX_OPTION_COUNT = 7;

function listOptions(searchText, selectedCode) {
  const term = searchText.trim().toUpperCase();
  const codes = term
    ? [
        ...CURRENCIES.filter(({ code }) => code.startsWith(term)),
        ...CURRENCIES.filter(({ name }) => name.toUpperCase().includes(term)),
      ].map(({ code }) => code)
    : [selectedCode, getDefaultCurrency(), ...COMMON_CODES];
  return [...new Set(codes)].slice(0, MAX_OPTION_COUNT).map(findCurrency);
}

export function CurrencyList({ selectedCode, onSelect }) {
  const [searchText, setSearchText] = useState("");
  const options = listOptions(searchText, selectedCode);
  return (
    <>
      <SearchField
        label="Search all currencies"
        value={searchText}
        onChange={setSearchText}
      />
      {options.length === 0 ? (
        <Text variant="caption" className="py-3 text-center">
          Nothing matches. Try a name like “krona” or a code like SEK.
        </Text>
      ) : (
        <View role="radiogroup" aria-label="Currencies">
          {options.map(({ code, name }) => (
            <Touchable
              key={code}
              role="radio"
              aria-checked={code === selectedCode}
              onPress={() => onSelect(code)}
              className="flex-row items-center gap-3 px-1"
            >
              <Text className="min-w-11 font-black text-caption text-accent">
                {code}
              </Text>
              <Text className="flex-1">{name}</Text>
              {code === selectedCode && <Icon icon={Check} color="accent" />}
            </Touchable>
          ))}
        </View>
      )}
    </>
  );
}
