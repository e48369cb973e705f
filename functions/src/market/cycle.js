import { cycleOf } from '@satlight/core/cycle';
import { CYCLE_FIGURES, FREE_CYCLE_HISTORY } from '@satlight/core/cycleWording';
import { toDailySeries } from '@satlight/core/series';
import { HOUR_MS } from '@satlight/core/time';

import { defineFeed, required } from '../cache/defineFeed.js';
import { derive, oncePerKey } from '../cache/derive.js';
import { toClose } from '../feeds/candles.js';
import { bitstamp } from '../feeds/sources/bitstamp.js';
import { bitview } from '../feeds/sources/bitview.js';
import { notFound } from '../http/errors.js';
import { readClosedDays } from './candles.js';
import { refreshSeries } from './dailyHistory.js';
import { getPastHalvings } from './halvings.js';

// A chart needs no more, and the reply is a third of the size.
const DRAWN_DIGITS = 6;

const readRealised = defineFeed({
  key: 'realised-price',
  periodMs: 6 * HOUR_MS,
  refresh: (ask, last) =>
    refreshSeries(ask, last, { sources: [bitview], method: 'realisedPrices' }),
});

let lastDays = [];

/** Candles are renewed every minute, but closed days seldom change, and nor need the work on them. */
function unlessChanged(days) {
  const isSame = days.length === lastDays.length && days.every(({ c }, at) => c === lastDays[at].c);
  if (!isSame) lastDays = days;
  return lastDays;
}

const workOut = derive((days, halvings, realised) =>
  cycleOf(toDailySeries(days.map(toClose)), halvings, realised),
);

// The last value is also a headline, and rounding it twice could make the two differ.
const rounded = ({ start, values }) => ({
  start,
  values: values.map((value, at) =>
    at === values.length - 1 ? value : Number(value.toPrecision(DRAWN_DIGITS)),
  ),
});

const toCycle = derive(({ value: days, ...stamp }, halvings, realised) => {
  // A fall-back's history is too short to hold the high, or any earlier cycle.
  if (days[0]?.source !== bitstamp.name) return null;
  const { value: realisedPrices, ...realisedFeed } = realised ?? {};
  const { readings, histories } = workOut(unlessChanged(days), halvings, realisedPrices);
  return {
    readings: { ...readings, realisedFeed: realised && realisedFeed, ...stamp },
    historyOf: oncePerKey((id, locked) => {
      const history = histories[id];
      return {
        id,
        locked,
        ...(!locked && { ...history, series: history.series?.map(rounded) }),
        ...stamp,
      };
    }),
  };
});

async function readCycle() {
  const parts = await Promise.all([readClosedDays(), getPastHalvings(), readRealised()]);
  return required(toCycle(...parts), 'the whole price history');
}

export const getCycle = async () => (await readCycle()).readings;

/** One figure's history, or a locked record if a tier's `limits` do not include it. */
export async function getCycleHistory(id, limits) {
  if (!Object.hasOwn(CYCLE_FIGURES, id)) throw notFound('figure');
  return (await readCycle()).historyOf(id, id !== FREE_CYCLE_HISTORY && !limits.cycleHistory);
}
