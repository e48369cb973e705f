import currencyOfRegion from 'country-to-currency';
import { getLocales } from 'expo-localization';

import { isCurrency } from '@/domain/currencies';
import { format } from '@/utils/format';

export const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP'];

/** "€ EUR", or the code alone where the locale has no sign for it. */
export function currencyLabel(code) {
  const sign = format.money(0, code, { decimals: 0 }).replace(format.number(0), '').trim();
  return sign === code ? code : `${sign} ${code}`;
}

export function deviceCurrency() {
  const [{ currencyCode, regionCode }] = getLocales();
  // A browser gives a region but no currency.
  return [currencyCode, currencyOfRegion[regionCode], 'USD'].find(isCurrency);
}
