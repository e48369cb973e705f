import { code as findCurrency } from 'currency-codes';
import { getLocales } from 'expo-localization';

import { MAX_TRANSACTIONS } from '@/domain/ledger/transaction';

import { format } from './format';

export const DECIMAL_MARK = getLocales()[0].decimalSeparator === ',' ? ',' : '.';

const WHOLE_FROM = 1_000_000;

/** Money to the cent, as a statement shows it, until the figure is too long for cents to matter. */
export function exactMoney(amount, currency, options) {
  const decimals = Math.abs(amount) < WHOLE_FROM ? findCurrency(currency)?.digits : 0;
  return format.money(amount, currency, { decimals, ...options });
}

export const wholeDollars = (usd) => format.money(usd, 'USD', { decimals: 0 });

export const gainPercent = (percent) => format.percent(percent, { decimals: 2, signed: true });

/** Why the ledger refused a change. `editedId` is the transaction that the user has open. */
export function refusalText({ kind, id, date, held, sold }, editedId) {
  if (kind === 'tooMany')
    return `Satlight keeps up to ${format.number(MAX_TRANSACTIONS)} transactions. Delete or combine some first.`;
  if (kind === 'tooLarge')
    return 'That would pass the 1.9 MB that Satlight can store. Delete some transactions or shorten their notes.';
  return id === editedId
    ? `You held ${format.btc(held)} on ${format.date(date)}, so you can’t sell ${format.btc(sold, { unit: false })}.`
    : `That would leave ${format.btc(held)} on ${format.date(date)}, when you sold ${format.btc(sold)}. Change that sell first.`;
}
