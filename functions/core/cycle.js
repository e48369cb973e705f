// Where the price stands against earlier cycles. Everything is worked out from `closes`, a daily
// series of closed days, and nothing reaches past its last day.
import { drawdowns } from './comparison.js';
import { median, percentChange } from './quote.js';
import { lastDateOf, trailingMeans, valueOn } from './series.js';
import { daysBetween, shiftDate, utcDate } from './time.js';

const YEAR_DAYS = 365;
const MAYER_DAYS = 200;
const LONG_AVERAGE_DAYS = 200 * 7;
// The realised price moves so slowly that one a few days old still serves.
const REALISED_LAG_DAYS = 7;

export const HOLDING_PERIODS = [
  { days: 1, name: '1 day' },
  { days: 7, name: '1 week' },
  { days: 30, name: '1 month' },
  { days: 182, name: '6 months' },
  { days: 365, name: '1 year' },
  { days: 730, name: '2 years' },
  { days: 1095, name: '3 years' },
  { days: 1461, name: '4 years' },
  { days: 1826, name: '5 years' },
];

const shareOf = (values, test) => (100 * values.filter(test).length) / values.length;

/** A daily series without the days, at either end, that have no value. Null if none has. */
function knownPart(start, values) {
  const first = values.findIndex(Number.isFinite);
  if (first < 0) return null;
  const known = values.slice(first, values.findLastIndex(Number.isFinite) + 1);
  return { start: shiftDate(start, first), values: known };
}

/** Where a series' last value stands in its history. `percentile` is the share of lower days. */
const placeOf = ({ start, values }) => ({
  since: start,
  low: Math.min(...values),
  high: Math.max(...values),
  percentile: shareOf(values, (value) => value < values.at(-1)),
});

/** The closes from one day up to another, each as a multiple of the first. */
const runOf = ({ start, values }, [first, end]) => ({
  start: shiftDate(start, first),
  values: values.slice(first, end).map((close) => close / values[first]),
});

function halvingRuns(closes, halvings) {
  const days = halvings
    .map(({ at }) => daysBetween(closes.start, utcDate(at)))
    .filter((day) => day >= 0 && day < closes.values.length)
    .sort((a, b) => a - b);
  return days.map((day, place) => runOf(closes, [day, days[place + 1]]));
}

/** A peak is a record close that stood for over a year, or stands now. Its run ends when it falls. */
function peakRuns(closes) {
  const records = [0];
  closes.values.forEach((close, day) => {
    if (close > closes.values[records.at(-1)]) records.push(day);
  });
  const spans = records.map((day, place) => [day, records[place + 1]]);
  // In its first year a history's records say more about where it starts than about the market.
  return spans
    .filter(([first, end]) => !end || (first > YEAR_DAYS && end - first > YEAR_DAYS))
    .map((span) => runOf(closes, span));
}

/** The newest run's return so far, beside the earlier runs' after as many days. */
function atSameDay(runs) {
  if (runs.length === 0) return null;
  const days = runs.at(-1).values.length - 1;
  const reached = runs
    .filter(({ values }) => values.length > days)
    .map(({ start, values }) => ({ date: start, returnPct: percentChange(1, values[days]) }));
  return { ...reached.at(-1), days, earlier: reached.slice(0, -1) };
}

/** Each calendar month's return, from the month before's last close. The last may be unfinished. */
function monthlyReturns({ start, values }) {
  const lastCloses = [
    ...new Map(values.map((close, day) => [shiftDate(start, day).slice(0, 7), close])),
  ];
  return lastCloses.slice(1).map(([month, close], before) => ({
    month,
    returnPct: percentChange(lastCloses[before][1], close),
  }));
}

/** For each length, how buying at every day's close and selling that much later turned out. */
const holdingResults = ({ values }) =>
  HOLDING_PERIODS.filter(({ days }) => days < values.length).map(({ days }) => {
    const returns = values.slice(days).map((close, day) => percentChange(values[day], close));
    return {
      days,
      periods: returns.length,
      profitPct: shareOf(returns, (percent) => percent > 0),
      worstPct: Math.min(...returns),
      medianPct: median(returns),
    };
  });

function monthReading(months) {
  if (months.length < 2) return null;
  const earlier = months.slice(0, -1);
  return {
    ...months.at(-1),
    earlierMonths: earlier.length,
    risenMonths: earlier.filter(({ returnPct }) => returnPct > 0).length,
  };
}

/**
 * `{ readings, histories }`: the last day's figures, and by id each figure's history. A figure
 * that needs more days than there are, or the `realised` prices, is null.
 */
export function cycleOf(closes, halvings, realised) {
  const { start, values } = closes;
  const date = lastDateOf(closes);
  const over = (bases) =>
    knownPart(
      start,
      values.map((close, day) => close / bases[day]),
    );
  const today = (series) => (series && lastDateOf(series) === date ? series.values.at(-1) : null);

  const longMeans = trailingMeans(values, LONG_AVERAGE_DAYS);
  const realisedUpTo = realised && shiftDate(lastDateOf(realised), REALISED_LAG_DAYS);
  const realisedPrices = values.map((_, day) => {
    const on = shiftDate(start, day);
    return (realised && on <= realisedUpTo && valueOn(realised, on)) || NaN;
  });
  const ratios = {
    drawdown: { start, values: drawdowns(values) },
    average200w: over(longMeans),
    mayer: over(trailingMeans(values, MAYER_DAYS)),
    mvrv: over(realisedPrices),
  };
  const besidePrice = (bases) => {
    const base = knownPart(start, bases);
    if (!base) return [];
    const first = daysBetween(start, base.start);
    return [{ start: base.start, values: values.slice(first, first + base.values.length) }, base];
  };

  const histories = {
    halvings: { series: halvingRuns(closes, halvings) },
    peaks: { series: peakRuns(closes) },
    drawdown: { series: [ratios.drawdown] },
    average200w: { series: besidePrice(longMeans) },
    mayer: { series: [ratios.mayer].filter(Boolean) },
    realised: { series: besidePrice(realisedPrices) },
    mvrv: { series: [ratios.mvrv].filter(Boolean) },
    months: { months: monthlyReturns(closes) },
    holding: { periods: holdingResults(closes) },
  };

  const { months } = histories.months;
  const places = Object.entries(ratios)
    .filter(([, series]) => today(series) !== null)
    .map(([id, series]) => [id, placeOf(series)]);
  const thisMonth = monthReading(months);
  const monthSeries = { start, values: months.map(({ returnPct }) => returnPct) };

  const readings = {
    date,
    since: start,
    closeUsd: values.at(-1),
    highUsd: Math.max(...values),
    drawdownPct: today(ratios.drawdown),
    mayerMultiple: today(ratios.mayer),
    average200w: longMeans.at(-1) || null,
    realisedPrice: realisedPrices.at(-1) || null,
    mvrv: today(ratios.mvrv),
    places: Object.fromEntries(thisMonth ? [...places, ['months', placeOf(monthSeries)]] : places),
    sinceHalving: atSameDay(histories.halvings.series),
    sincePeak: atSameDay(histories.peaks.series),
    thisMonth,
    heldAYear: histories.holding.periods.find(({ days }) => days === YEAR_DAYS) ?? null,
  };
  return { readings, histories };
}
