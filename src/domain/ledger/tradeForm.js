import { totalOf, MONEY_DECIMALS } from '@satlight/core/exact';
import { parseTyped, toTyped } from '@satlight/core/numbers';
import { SATS_PER_BTC } from '@satlight/core/money';
import Big from 'big.js';
import { z } from 'zod';

import { FIRST_DAY, MAX_MONEY, MAX_NOTE_LENGTH, MAX_SATS, tradeSchema } from './transaction.js';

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

/** What the typed trade comes to after its fee, or null while a figure cannot be read. */
export function typedTotal({ type, amount, price, fee }, mark) {
  const figures = {
    sats: readSats(amount, mark),
    price: readMoney(price, 'price', mark),
    fee: readMoney(fee.trim() || '0', 'fee', mark),
  };
  return Object.values(figures).every(Number.isFinite) ? totalOf({ type, ...figures }) : null;
}

export const dayField = z.iso
  .date('Choose a date.')
  .refine((date) => date >= FIRST_DAY, 'Bitcoin began in January 2009.');

/** Turns the form's fields into a trade. `mark` is the locale's decimal mark. */
export const tradeFormSchema = ({
  mark,
  latestDay,
  tooLate = 'The date can’t be in the future.',
}) =>
  tradeSchema
    .omit({ sats: true })
    .extend({
      amount: z.any().transform(readWith((amount) => readSats(amount, mark))),
      price: z.string().transform(readWith((text) => readMoney(text, 'price', mark))),
      fee: z.string().transform(readWith((text) => readMoney(text.trim() || '0', 'fee', mark))),
      date: dayField.refine((date) => date <= latestDay, tooLate),
      note: z
        .string()
        .trim()
        .max(MAX_NOTE_LENGTH, `Keep the note to ${MAX_NOTE_LENGTH} characters.`),
    })
    .transform(({ amount, ...trade }) => ({
      ...trade,
      sats: amount,
      dcaPlanId: trade.type === 'buy' ? trade.dcaPlanId : null,
    }));

export const BLANK_TRADE_FORM = {
  type: 'buy',
  amount: { unit: 'BTC', text: '' },
  price: '',
  fee: '',
  note: '',
};

export const tradeFormValues = (
  { type, date, sats, price, fee, currency, dcaPlanId, note },
  mark,
) => ({
  type,
  date,
  amount: { unit: 'BTC', text: amountText(sats, 'BTC', mark) },
  price: toTyped(price, mark),
  fee: fee === 0 ? '' : toTyped(fee, mark),
  currency,
  dcaPlanId,
  note,
});
