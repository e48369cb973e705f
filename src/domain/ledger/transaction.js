import { totalOf } from '@satlight/core/exact';
import { MAX_SUPPLY_BTC, SATS_PER_BTC } from '@satlight/core/money';
import { z } from 'zod';

export const MAX_TRANSACTIONS = 15_000;
export const MAX_NAME_LENGTH = 30;
export const MAX_REFS = 4;
export const MAX_SATS = MAX_SUPPLY_BTC * SATS_PER_BTC;
export const MAX_MONEY = 1e12;

/** The day of the first block. */
export const FIRST_DAY = '2009-01-03';

/** Whether each type brings coins in, takes them out, or only moves them. */
const DIRECTIONS = {
  buy: 1,
  receive: 1,
  swapIn: 1,
  transfer: 0,
  sell: -1,
  spend: -1,
  swapOut: -1,
  give: -1,
  lose: -1,
  fee: -1,
};

/** The labels that make received coins income. The other is 'gift'. */
export const INCOME_LABELS = ['reward', 'mining', 'pay'];

export const flowOf = ({ type }) => DIRECTIONS[type];
export const isTrade = ({ type }) => type === 'buy' || type === 'sell';
export const isSwap = ({ type }) => type === 'swapIn' || type === 'swapOut';
export const isGivenOrLost = ({ type }) => type === 'give' || type === 'lose';

/** A transfer or a lone network fee changes no money, so it needs no price. */
export const hasPrice = ({ type }) => type !== 'transfer' && type !== 'fee';

/** What a transaction adds to the coins held. */
export const satsChange = (transaction) =>
  flowOf(transaction) * transaction.sats - transaction.feeSats;

/** In money, whatever comes in counts as a buy and whatever goes out as a sell. */
export const asTrade = ({ type, sats, price, fee }) => ({
  type: DIRECTIONS[type] > 0 ? 'buy' : 'sell',
  sats,
  price,
  fee,
});

/** What a transaction cost, brought in or was worth, in its own currency. Null with no price. */
export const moneyOf = (transaction) =>
  transaction.price === null ? null : totalOf(asTrade(transaction));

const money = z.number().min(0).max(MAX_MONEY);
const timeOfDay = z.iso.time({ precision: 0 }).nullable();
export const nameSchema = z.string().min(1).max(MAX_NAME_LENGTH);

export const transactionSchema = z.object({
  id: z.string().min(1),
  type: z.enum(Object.keys(DIRECTIONS)),
  date: z.iso.date(),
  sats: z.int().positive().max(MAX_SATS),
  // For one BTC, in `currency` like the fee. Null stands for that day's close.
  price: money.nullable(),
  fee: money,
  currency: z.string().regex(/^[A-Z]{3}$/),
  dcaPlanId: z.string().nullable(),
  note: z.string(),
  time: timeOfDay,
  // Where the coins arrive or leave from. A transfer has a `toPlace` too.
  place: nameSchema.nullable(),
  // Fingerprints of the imported rows that it stands for.
  refs: z.array(z.string().min(1).max(12)).max(MAX_REFS),
  // Why coins were received, or the other coin of a swap.
  label: nameSchema.nullable(),
  toPlace: nameSchema.nullable(),
  // A network fee, which leaves on top of `sats`.
  feeSats: z.int().min(0).max(MAX_SATS),
  // A file showed only this half of a move, so a later import may read it another way.
  half: z.enum(['deposit', 'withdrawal']).nullable(),
  // What it takes to part two halves that were matched: the withdrawal's own `sats` and `feeSats`,
  // then the deposit's `date` and `time`.
  pair: z.tuple([z.int().positive(), z.int().min(0), z.iso.date(), timeOfDay]).nullable(),
});

/** What a plain buy leaves unsaid. */
export const UNSAID = {
  dcaPlanId: null,
  note: '',
  time: null,
  place: null,
  refs: [],
  label: null,
  toPlace: null,
  feeSats: 0,
  half: null,
  pair: null,
};

// The order of a stored transaction's cells. New fields go last.
const FIELDS = Object.keys(transactionSchema.shape);
const ALWAYS_STORED = FIELDS.indexOf('time');

const isSaid = (value) => (Array.isArray(value) ? value.length > 0 : Boolean(value));

/** An array with no empty tail takes a third of an object's room. */
export function packTransaction(transaction) {
  const cells = FIELDS.map((field) => transaction[field]);
  return cells.slice(0, Math.max(ALWAYS_STORED, cells.findLastIndex(isSaid) + 1));
}

export const packedTransactionSchema = z
  .array(z.unknown())
  .transform((cells) => {
    const transaction = {};
    FIELDS.forEach(
      (field, at) => (transaction[field] = at < cells.length ? cells[at] : UNSAID[field]),
    );
    return transaction;
  })
  .pipe(transactionSchema);
