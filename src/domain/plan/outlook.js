import { regularBuying, satsBought } from '@satlight/core/sums';
import { shiftDate } from '@satlight/core/time';

import { pastPoints } from '../ledger/history.js';
import { closeOn } from '../ledger/rates.js';
import { replay } from '../ledger/replay.js';
import { UNSAID } from '../ledger/transaction.js';
import { buyDay } from './plan.js';

export const OUTLOOK_YEARS = [1, 3, 5];

/** The position that buying at past closes would have built. Null if a close or a rate is missing. */
export function lookBack({ amount, every, currency }, years, { closes, rateOf, today }) {
  const dayCount = 365 * years;
  const plan = { every, startDate: shiftDate(today, -dayCount) };
  const { buys: length, putIn } = regularBuying({ amount, every, years });

  const buys = Array.from({ length }, (_, number) => {
    const date = buyDay(plan, number);
    const price = closeOn(closes, date, currency, rateOf);
    const sats = satsBought(amount, price);
    return { type: 'buy', date, sats, price, fee: 0, currency, ...UNSAID };
  });
  if (buys.some(({ price }) => price === null)) return null;

  const position = replay(buys, currency, rateOf);
  return { putIn, position, points: pastPoints(position, { closes, rateOf, today, dayCount }) };
}
