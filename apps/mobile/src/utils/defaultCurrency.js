import { findCurrency } from "@twomorrow/rules";
import { getLocales } from "expo-localization";

const FALLBACK_CURRENCY = "EUR";

/** The currency of the phone's region. A locale without a region has none. */
export function getDefaultCurrency() {
  const [{ currencyCode }] = getLocales();
  return findCurrency(currencyCode)?.code ?? FALLBACK_CURRENCY;
}
