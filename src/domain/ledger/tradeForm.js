import { HISTORY_START } from '@satlight/core/candles';
import { MONEY_DECIMALS } from '@satlight/core/exact';
import { SATS_PER_BTC } from '@satlight/core/money';
import { parseTyped, toTyped } from '@satlight/core/numbers';
import Big from 'big.js';
import { z } from 'zod';

import {
  FIRST_DAY,
  hasPrice,
  isTrade,
  MAX_MONEY,
  MAX_NAME_LENGTH,
  MAX_SATS,
  moneyOf,
  transactionSchema,
  UNSAID,
} from './transaction.js';

/** The fields that each type has, beyond its amount, date, time, place and note. */
export const FIELDS_OF = {
  buy: ['price', 'fee', 'dcaPlanId'],
  sell: ['price', 'fee'],
  receive: ['reason', 'price'],
  spend: ['price', 'networkFee'],
  swapIn: ['coin', 'price', 'fee'],
  swapOut: ['coin', 'price', 'fee'],
  give: ['price', 'networkFee'],
  lose: ['price'],
  transfer: ['toPlace', 'networkFee'],
  fee: [],
};

const BLANK_FIELDS = {
  price: '',
  fee: '',
  networkFee: '',
  reason: null,
  coin: '',
  toPlace: null,
  dcaPlanId: null,
};

const SATS_IN = { BTC: SATS_PER_BTC, sats: 1 };

/** A zod transform from a reader that gives either the value or what is wrong with the text. */
const readWith = (read) => (input, context) => {
  const result = read(input);
  if (typeof result !== 'string') return result;
  context.addIssue(result);
  return z.NEVER;
};

function readSats({ text, unit }, mark) {
  if (text.trim() === '') return 'Enter an amount.';
  const sats = parseTyped(text, mark, { grouping: unit === 'sats' })?.times(SATS_IN[unit]);
  if (!sats) return `Enter a number, such as ${amountText(2_500_000, unit, mark)}.`;
  if (sats.lte(0)) return 'The amount must be more than 0.';
  if (sats.gt(MAX_SATS)) return 'That is more than the 21 million BTC there will ever be.';
  if (!sats.round().eq(sats))
    return unit === 'BTC' ? 'Use at most 8 decimal places.' : 'Sats are whole numbers.';
  return sats.toNumber();
}

function readMoney(text, name, mark) {
  if (text.trim() === '') return `Enter the ${name}.`;
  const amount = parseTyped(text, mark);
  if (!amount) return 'Enter a number.';
  if (amount.lt(0)) return `The ${name} can’t be below 0.`;
  return amount.gt(MAX_MONEY)
    ? `That ${name} is too large.`
    : amount.abs().round(MONEY_DECIMALS).toNumber();
}

export const amountText = (sats, unit, mark) => toTyped(Big(sats).div(SATS_IN[unit]), mark);

/** The same amount in the other unit. Text that is not yet an amount is kept as typed. */
export function switchUnit(amount, unit, mark) {
  const sats = readSats(amount, mark);
  return { unit, text: typeof sats === 'number' ? amountText(sats, unit, mark) : amount.text };
}

const readFee = (text, mark) => readMoney(text.trim() || '0', 'fee', mark);

const readNetworkFee = (text, mark) =>
  /^[\s0]*$/.test(text) ? 0 : readSats({ text, unit: 'sats' }, mark);

/** What the typed transaction comes to after its fee, or null while a figure cannot be read. */
export function typedTotal({ type, amount, price, fee }, mark) {
  const figures = {
    sats: readSats(amount, mark),
    price: readMoney(price, 'price', mark),
    fee: FIELDS_OF[type].includes('fee') ? readFee(fee, mark) : 0,
  };
  return Object.values(figures).every(Number.isFinite) ? moneyOf({ type, ...figures }) : null;
}

export const dayField = z.iso
  .date('Choose a date.')
  .refine((date) => date >= FIRST_DAY, 'Bitcoin began in January 2009.');

export const BLANK_TRADE_FORM = {
  ...BLANK_FIELDS,
  type: 'buy',
  amount: { unit: 'BTC', text: '' },
  time: null,
  place: null,
  note: '',
};

export function tradeFormValues(transaction, mark) {
  const { id, refs, half, pair, sats, price, fee, feeSats, label, ...asStored } = transaction;
  const received = transaction.type === 'receive';
  return {
    ...asStored,
    amount: { unit: 'BTC', text: amountText(sats, 'BTC', mark) },
    price: price === null ? '' : toTyped(price, mark),
    fee: fee === 0 ? '' : toTyped(fee, mark),
    networkFee: feeSats === 0 ? '' : String(feeSats),
    reason: received ? label : null,
    coin: (!received && label) || '',
  };
}

/** Only a trade needs a price typed. Anything else is worth the close of its day, if that had one. */
export const takesClose = ({ type, date }, original) =>
  date >= HISTORY_START && (!isTrade({ type }) || original?.price === null);

/**
 * Turns the form's fields into a transaction's. `mark` is the locale's decimal mark. A field that
 * the type does not show is blank, or as the `original` had it if that was of the same type.
 */
export function tradeFormSchema({
  mark,
  original,
  latestDay,
  tooLate = 'The date can’t be in the future.',
}) {
  function withoutHidden(values) {
    const shown = FIELDS_OF[values.type];
    const kept = original?.type === values.type ? tradeFormValues(original, mark) : BLANK_FIELDS;
    const hidden = Object.keys(BLANK_FIELDS).filter((field) => !shown.includes(field));
    const fields = { ...values, ...Object.fromEntries(hidden.map((key) => [key, kept[key]])) };
    const mayLackPrice = !hasPrice(values) || takesClose(values, original);
    return { ...fields, price: mayLackPrice && fields.price.trim() === '' ? null : fields.price };
  }

  const fields = transactionSchema
    .pick({ type: true, currency: true, time: true, place: true, toPlace: true, dcaPlanId: true })
    .extend({
      amount: z.any().transform(readWith((amount) => readSats(amount, mark))),
      price: z
        .string()
        .transform(readWith((text) => readMoney(text, 'price', mark)))
        .nullable(),
      fee: z.string().transform(readWith((text) => readFee(text, mark))),
      networkFee: z.string().transform(readWith((text) => readNetworkFee(text, mark))),
      reason: z.string().nullable(),
      coin: z.string().trim().max(MAX_NAME_LENGTH, 'Enter its short name, such as ETH.'),
      date: dayField.refine((date) => date <= latestDay, tooLate),
      note: z.string().trim(),
    })
    // A file can move coins between two accounts of one place.
    .refine(
      ({ type, place, toPlace }) =>
        type !== 'transfer' ||
        place !== toPlace ||
        (original?.type === 'transfer' && original.place === original.toPlace),
      { path: ['toPlace'], message: 'Choose where the bitcoin went.' },
    );

  return z.preprocess(withoutHidden, fields).transform((typed) => {
    const { amount: sats, networkFee: feeSats, reason, coin, ...rest } = typed;
    const edited = {
      ...UNSAID,
      ...original,
      ...rest,
      sats,
      feeSats,
      label: reason || coin || null,
    };
    // The user's own reading of an imported move stands, whatever later files say.
    const changed = (...fields) => fields.some((field) => edited[field] !== original?.[field]);
    if (changed('type', 'label', 'place', 'toPlace')) return { ...edited, half: null, pair: null };
    return changed('sats', 'feeSats', 'date', 'time') ? { ...edited, pair: null } : edited;
  });
}
