import { valueOn } from '@satlight/core/series';
import { BUYS_A_YEAR, regularBuying, satsBought } from '@satlight/core/sums';
import { shiftDate } from '@satlight/core/time';

import { pastPoints } from '../ledger/history.js';
import { replay } from '../ledger/replay.js';

export const OUTLOOK_YEARS = [1, 3, 5];

/** The money put in and the sats gathered if the price stayed where it is. */
export function project(dailyUsd, years, priceUsd) {
  const { putIn, sats } = regularBuying({ amount: dailyUsd, every: 'day', years, price: priceUsd });
  return { putInUsd: putIn, sats };
}

/** The position that buying at each past close would have built. Null if the closes start too late. */
export function lookBack(dailyUsd, years, closes, today) {
  const dayCount = BUYS_A_YEAR.day * years;
  if (shiftDate(today, -dayCount) < closes.start) return null;

  const buys = Array.from({ length: dayCount }, (_, index) => {
    const date = shiftDate(today, index - dayCount);
    const price = valueOn(closes, date);
    return { type: 'buy', date, sats: satsBought(dailyUsd, price), price, fee: 0, currency: 'USD' };
  });
  const rateOf = () => 1;
  const position = replay(buys, 'USD', rateOf);
  return {
    putInUsd: dailyUsd * dayCount,
    position,
    points: pastPoints(position, { closes, rateOf, today, dayCount }),
  };
}
