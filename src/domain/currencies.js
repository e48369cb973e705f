import { currencies } from 'countries-list/currencies';
import currencyCodes from 'currency-codes';

// ISO 4217 also lists metals and units of account, which nobody prices things in.
const NOT_MONEY = ['XAG', 'XAU', 'XDR', 'XPD', 'XPT'];

export const isCurrency = (code) =>
  Boolean(code && currencyCodes.code(code)) && !NOT_MONEY.includes(code);

/** The everyday name, "British Pound", where there is one. ISO's is "Pound Sterling". */
export const currencyName = (code) => currencies[code]?.name ?? currencyCodes.code(code).currency;

const SHORT_COUNTRIES = { AED: 'UAE', GBP: 'UK', USD: 'USA' };

const wordsOf = (text) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f.]/g, '')
    .toLowerCase()
    .split(/[\s(),-]+/)
    .filter(Boolean);

/** What a currency is found by, the most telling first: its code, its names and signs, its countries. */
function waysToFind(code) {
  const { currency, countries } = currencyCodes.code(code);
  const { name, native, symbol, symbolNative } = currencies[code] ?? {};
  const names = [code, currency, name, native, symbol, symbolNative, SHORT_COUNTRIES[code]];
  return [[code], names, [...names, ...countries]].map((texts) => wordsOf(texts.join(' ')));
}

/** The `codes` that fit every word typed, the best first. */
export function searchCurrencies(codes, text) {
  // An ending makes "dollars" of "dollar", and "American" of "America".
  const typed = wordsOf(text).map((word) => word.replace(/^(.{3,})s$|^(.{4,}a)n$/, '$1$2'));
  const fits = (words) => typed.every((start) => words.some((word) => word.startsWith(start)));
  return codes
    .map((code) => ({ code, rank: waysToFind(code).findIndex(fits) }))
    .filter(({ rank }) => rank >= 0)
    .sort((a, b) => a.rank - b.rank)
    .map(({ code }) => code);
}
