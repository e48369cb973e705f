// Everyday arithmetic that the plan, the lessons' calculators and the assistant must agree on.
import { btcToSats } from './money.js';

export const BUYS_A_YEAR = { day: 365, week: 52, fortnight: 26, month: 12 };

export const satsBought = (money, price) => btcToSats(money / price);

/** The money put in and the sats gathered if the price, where one is known, stayed still. */
export function regularBuying({ amount, every, years, price }) {
  const buys = Math.round(BUYS_A_YEAR[every] * years);
  const putIn = amount * buys;
  return { buys, putIn, sats: price ? satsBought(putIn, price) : null };
}

export const afterMove = (amount, movePct) => amount * (1 + movePct / 100);

export const riseToRecover = (fallPct) => (100 * fallPct) / (100 - fallPct);

/** What an amount becomes at a steady yearly rate. */
export const compounded = (amount, yearlyPct, years) => amount * (1 + yearlyPct / 100) ** years;

/** The steady yearly rate, in percent, that leads from one amount to another. */
export const yearlyRate = (from, to, years) => ((to / from) ** (1 / years) - 1) * 100;

/** What is left of an amount after a yearly fee, with the price held still. */
export const keptAfterFees = (amount, feePct, years) => compounded(amount, -feePct, years);
