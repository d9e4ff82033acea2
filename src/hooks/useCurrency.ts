import { useLocales } from 'expo-localization';
import { useMemo } from 'react';

import { createMoneyFormatter, type MoneyFormatter } from '@/core/money';

const DEFAULT_CURRENCY_CODE = 'USD';

interface Currency {
  /** ISO 4217 */
  currencyCode: string;
  formatMoney: MoneyFormatter;
}

/** Returns the currency of the device's region. Stored values carry no currency of their own. */
export function useCurrency(): Currency {
  const [locale] = useLocales();
  const currencyCode = locale.currencyCode ?? DEFAULT_CURRENCY_CODE;
  return useMemo(
    () => ({ currencyCode, formatMoney: createMoneyFormatter(locale.languageTag, currencyCode) }),
    [locale.languageTag, currencyCode],
  );
}
