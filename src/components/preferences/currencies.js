import currencyOfRegion from 'country-to-currency';
import { code as findCurrency } from 'currency-codes';
import { getLocales } from 'expo-localization';

import { format } from '@/utils/format';

export const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP'];

// ISO 4217 also lists metals and units of account, which nobody prices things in.
const NOT_MONEY = ['XAG', 'XAU', 'XDR', 'XPD', 'XPT'];

export const isCurrency = (code) =>
  Boolean(code && findCurrency(code)) && !NOT_MONEY.includes(code);

export const currencyName = (code) => findCurrency(code).currency;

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
