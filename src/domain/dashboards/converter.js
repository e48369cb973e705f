import { btcToSats, MAX_SUPPLY_BTC, satsToBtc } from '@satlight/core/money';
import { satsBought } from '@satlight/core/sums';
import { z } from 'zod';

const UNITS = {
  money: { decimals: 2, most: 999_999_999_999, toSats: satsBought },
  sats: { decimals: 0, most: btcToSats(MAX_SUPPLY_BTC), toSats: Math.round },
  btc: { decimals: 8, most: MAX_SUPPLY_BTC, toSats: btcToSats },
};

/** The amount is kept as it was `typed`, so that "0.0" can go on to "0.05". It starts as null. */
export const entrySchema = z.object({
  unit: z.enum(Object.keys(UNITS)).catch('money'),
  typed: z
    .string()
    .regex(/^\d{1,16}(\.\d{0,8})?$/)
    .nullable()
    .catch(null),
});

/** A key is a digit, "." or "delete". One that the unit has no room for changes nothing. */
export function afterKey({ unit, typed }, key) {
  const { decimals, most } = UNITS[unit];
  if (key === 'delete') return typed.slice(0, -1) || '0';
  if (key === '.') return decimals === 0 || typed.includes('.') ? typed : `${typed}.`;

  const next = typed === '0' ? key : typed + key;
  const [, fraction = ''] = next.split('.');
  return fraction.length <= decimals && Number(next) <= most ? next : typed;
}

/** An entry as `sats` and as `money`, in the currency of the price. */
export function convert({ unit, typed }, price) {
  const sats = UNITS[unit].toSats(Number(typed), price);
  return { sats, money: unit === 'money' ? Number(typed) : satsToBtc(sats) * price };
}

/** Round sums near $1, $10, $100 and $1,000 in a currency of `rate` to the dollar. */
export function roundSums(rate) {
  const zeros = Math.max(0, Math.round(Math.log10(rate)));
  return [0, 1, 2, 3].map((more) => 10 ** (zeros + more));
}
