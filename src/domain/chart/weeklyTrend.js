import { RANGE_DAYS } from '@satlight/core/candles';
import { percentChange } from '@satlight/core/quote';
import { lastDateOf, trailingMeans } from '@satlight/core/series';
import { shiftDate } from '@satlight/core/time';

const WEEK_DAYS = 7;

/**
 * A range of a daily series, or null if it holds no more than a week. Daily on-chain figures swing
 * by a tenth on chance alone, so the trend and the change use a week's average.
 */
export function weeklyTrend(history, range) {
  const days = Math.min(RANGE_DAYS[range], history.values.length - WEEK_DAYS);
  if (days < 1) return null;

  const averages = trailingMeans(history.values, WEEK_DAYS).slice(-days - 1);
  const end = lastDateOf(history);
  return {
    start: shiftDate(end, -days),
    end,
    daily: history.values.slice(-days - 1),
    averages,
    change: percentChange(averages[0], averages.at(-1)),
  };
}
