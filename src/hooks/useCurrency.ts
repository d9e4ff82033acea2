import { useLocales } from 'expo-localization';

import { createMoneyFormatter, type MoneyFormatter } from '@/core/money';

const DEFAULT_CURRENCY_CODE = 'USD';

interface Currency {
  /** ISO 4217 */
  currencyCode: string;
  formatMoney: MoneyFormatter;
}

/** List rows use the hook too, and creating an `Intl.NumberFormat` for each is slow. */
const currenciesByLocale = new Map<string, Currency>();

function getCurrency(languageTag: string, currencyCode: string): Currency {
  const key = `${languageTag} ${currencyCode}`;
  const currency = currenciesByLocale.get(key) ?? {
    currencyCode,
    formatMoney: createMoneyFormatter(languageTag, currencyCode),
  };
  currenciesByLocale.set(key, currency);
  return currency;
}

/** Returns the currency of the device's region. Stored values carry no currency of their own. */
export function useCurrency(): Currency {
  const [{ languageTag, currencyCode }] = useLocales();
  return getCurrency(languageTag, currencyCode ?? DEFAULT_CURRENCY_CODE);
}
