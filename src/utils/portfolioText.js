import { code as findCurrency } from 'currency-codes';

import { MAX_TRANSACTIONS } from '@/domain/ledger/transaction';

import { format } from './format';

const WHOLE_FROM = 1_000_000;

/** Money to the cent, as a statement shows it, until the figure is too long for cents to matter. */
export function exactMoney(amount, currency, options) {
  const decimals = Math.abs(amount) < WHOLE_FROM ? findCurrency(currency)?.digits : 0;
  return format.money(amount, currency, { decimals, ...options });
}

export const wholeMoney = (amount, currency, options) =>
  format.money(amount, currency, { decimals: 0, ...options });

export const wholeDollars = (usd) => wholeMoney(usd, 'USD');

export const gainPercent = (percent) => format.percent(percent, { decimals: 2, signed: true });

/** A time of day, given as HH:MM:SS, as the locale writes it. */
export const timeText = (time) => format.date(`2000-01-01T${time}Z`, 'time', { utc: true });

export const placeText = (name) => name ?? 'No place';

/** How each type of transaction is named and marked. `verb` is for a refusal. */
export const TYPES = {
  buy: { title: 'Buy', past: 'Bought', icon: 'arrow-down', tone: 'up' },
  sell: { title: 'Sell', past: 'Sold', verb: 'sell', icon: 'arrow-up', tone: 'down' },
  transfer: {
    title: 'Transfer',
    past: 'Moved',
    verb: 'move',
    icon: 'arrow-forward',
    tone: 'brand',
    detail: 'Between your own accounts and wallets',
  },
  receive: {
    title: 'Received',
    past: 'Received',
    icon: 'gift',
    tone: 'gold',
    detail: 'A reward, mining, pay or a gift',
  },
  spend: {
    title: 'Spent',
    past: 'Spent',
    verb: 'spend',
    icon: 'cart',
    tone: 'down',
    detail: 'Paid for something in bitcoin',
  },
  swapIn: {
    title: 'Swap in',
    past: 'Swapped in',
    icon: 'swap-horizontal',
    tone: 'up',
    detail: 'Another coin for bitcoin',
  },
  swapOut: {
    title: 'Swap out',
    past: 'Swapped out',
    verb: 'swap',
    icon: 'swap-horizontal',
    tone: 'down',
    detail: 'Bitcoin for another coin',
  },
  give: {
    title: 'Given',
    past: 'Gave',
    verb: 'give',
    icon: 'heart',
    tone: 'gold',
    detail: 'A gift or a donation',
  },
  lose: {
    title: 'Lost',
    past: 'Lost',
    verb: 'lose',
    icon: 'help-circle',
    tone: 'down',
    detail: 'Lost keys, or a theft',
  },
  fee: {
    title: 'Fee',
    past: 'Paid',
    verb: 'pay',
    icon: 'receipt',
    tone: 'brand',
    detail: 'A network fee with nothing sent',
  },
};

export const REASONS = { reward: 'Reward', mining: 'Mining', pay: 'Pay', gift: 'Gift' };

export const RHYTHMS = { day: 'Daily', week: 'Weekly', month: 'Monthly' };

/** Why the ledger refused a change. `editedId` is the transaction that the user has open. */
export function refusalText({ kind, id, type, date, held, taken }, editedId) {
  if (kind === 'tooMany')
    return `Satlight keeps up to ${format.number(MAX_TRANSACTIONS)} transactions. Delete or combine some first.`;
  if (kind === 'tooLarge')
    return 'That would pass the 4.5 MB that Satlight can store. Delete some transactions or shorten their notes.';
  const { verb, past } = TYPES[type];
  return id === editedId
    ? `You held ${format.btc(held)} on ${format.date(date)}, so you can’t ${verb} ${format.btc(taken, { unit: false })}.`
    : `That would leave ${format.btc(held)} on ${format.date(date)}, when you ${past.toLowerCase()} ${format.btc(taken)}. Change that first.`;
}
