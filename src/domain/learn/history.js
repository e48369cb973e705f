import { subsidyAt } from '@satlight/core/halving';
import { satsToBtc } from '@satlight/core/money';
import { percentChange } from '@satlight/core/quote';
import { daysBetween, shiftDate } from '@satlight/core/time';
import { maxIndex, mean, range } from 'd3-array';

// What lessons work out from the app's own feeds.

const DEEP_FALL_PCT = -50;
const PEAK_WITHIN_DAYS = 730;
const BLOCK_VBYTES = 1_000_000;
// A series that starts in mid-fall has not seen that fall's real peak.
const SETTLED_AFTER_DAYS = 90;

/** Each fall of over half from a record close to the lowest before the next record. */
export function deepFalls({ start, values }) {
  const spells = [{ peak: 0, low: 0 }];
  values.forEach((close, day) => {
    const spell = spells.at(-1);
    if (close > values[spell.peak]) spells.push({ peak: day, low: day });
    else if (close < values[spell.low]) spell.low = day;
  });
  return spells
    .filter(({ peak }) => peak >= SETTLED_AFTER_DAYS)
    .map((spell) => ({ spell, fallPct: percentChange(values[spell.peak], values[spell.low]) }))
    .filter(({ fallPct }) => fallPct < DEEP_FALL_PCT)
    .map(({ spell, fallPct }) => ({
      from: shiftDate(start, spell.peak),
      to: shiftDate(start, spell.low),
      fallPct,
      recovered: spell !== spells.at(-1),
    }));
}

/** The highest close in the two years after a date, and the days that it took, if the series has them. */
export function peakAfter({ start, values }, date) {
  const first = daysBetween(start, date);
  if (first < 0 || first >= values.length) return undefined;
  const days = maxIndex(values.slice(first, first + PEAK_WITHIN_DAYS));
  return { close: values[first + days], days };
}

/** The mean of each whole `span` of days, the last of which ends with the series. */
export const meansOfEach = (values, span) =>
  range(values.length % span, values.length, span).map((day) =>
    mean(values.slice(day, day + span)),
  );

/** Fees as a percentage of a full block's reward, if all of it paid one rate. */
export function feeSharePct(satsPerVbyte, height) {
  const fees = satsToBtc(satsPerVbyte * BLOCK_VBYTES);
  return (100 * fees) / (fees + subsidyAt(height));
}
