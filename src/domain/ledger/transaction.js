import { MAX_SUPPLY_BTC, SATS_PER_BTC } from '@satlight/core/money';
import { z } from 'zod';

export const MAX_TRANSACTIONS = 15_000;
export const MAX_NOTE_LENGTH = 200;
export const MAX_SATS = MAX_SUPPLY_BTC * SATS_PER_BTC;
export const MAX_MONEY = 1e12;

/** The day of the first block. */
export const FIRST_DAY = '2009-01-03';

const money = z.number().min(0).max(MAX_MONEY);

/** A buy or a sell as it was entered. `price` is for one BTC; it and `fee` are in `currency`. */
export const tradeSchema = z.object({
  type: z.enum(['buy', 'sell']),
  date: z.iso.date(),
  sats: z.int().positive().max(MAX_SATS),
  price: money,
  fee: money,
  currency: z.string().regex(/^[A-Z]{3}$/),
  dcaPlanId: z.string().nullable(),
  note: z.string().max(MAX_NOTE_LENGTH),
});

const transactionSchema = tradeSchema.extend({ id: z.string().min(1) });

/** As objects, 10,000 transactions would not fit the 2 MB row that Android can read back. */
export const packTransaction = ({
  id,
  type,
  date,
  sats,
  price,
  fee,
  currency,
  dcaPlanId,
  note,
}) => [id, type, date, sats, price, fee, currency, dcaPlanId, note];

export const packedTransactionSchema = z
  .array(z.unknown())
  .transform(([id, type, date, sats, price, fee, currency, dcaPlanId, note]) => {
    return { id, type, date, sats, price, fee, currency, dcaPlanId, note };
  })
  .pipe(transactionSchema);
