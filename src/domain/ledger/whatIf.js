import { perBtc, toAmount } from '@satlight/core/exact';
import { daysBetween, shiftDate } from '@satlight/core/time';

import { NOTHING_HELD } from './replay.js';

/**
 * For each day of a position, the `money` put in and then the `share` of the stake that left.
 * Taking out a share, and not the money of a sale, keeps a stake that grew less above zero.
 */
export function flowsOf({ days }) {
  return days.map(({ date, putIn, sats, satsOut }, index) => {
    const before = days[index - 1] ?? NOTHING_HELD;
    const left = satsOut - before.satsOut;
    return { date, money: toAmount(putIn - before.putIn), share: left && left / (left + sats) };
  });
}

/**
 * All of a position's money put into bitcoin on its first day, at the price paid then, and kept:
 * its `gains` on each day before today, and its `gainAt(price)`. Null if that day has no price.
 */
export function allAtOnce({ days }, priceOn, today) {
  const [{ date, putIn, sats, satsOut }] = days;
  const firstPrice = perBtc(putIn, sats + satsOut) || priceOn(date);
  if (!firstPrice) return null;
  const money = toAmount(days.at(-1).putIn);
  const gainAt = (price) => (price ? money * (price / firstPrice - 1) : null);
  const length = daysBetween(date, today);
  return {
    gainAt,
    gains: Array.from({ length }, (_, day) => gainAt(priceOn(shiftDate(date, day)))),
  };
}

/**
 * The gain that the flows would have made in another asset, for each day from the first to `today`.
 * Null if `priceOn(date)` has no price for one of those days.
 */
export function gainsIn(flows, priceOn, today) {
  const [{ date: firstDay }] = flows;
  const gains = [];
  let [units, cash, next] = [0, 0, 0];

  for (let day = 0, last = Math.max(daysBetween(firstDay, today), 0); day <= last; day++) {
    const date = shiftDate(firstDay, day);
    const price = priceOn(date);
    if (!price) return null;
    // An imported trade can be dated tomorrow, in the time zone of its file.
    for (; next < flows.length && (flows[next].date <= date || day === last); next++) {
      const { money, share } = flows[next];
      units += money / price;
      cash += units * share * price - money;
      units *= 1 - share;
    }
    gains.push(units * price + cash);
  }
  return gains;
}

export const putInBy = ({ days }, day) => toAmount(days.findLast(({ date }) => date <= day).putIn);
