import { OVERLAY_MIN_CANDLES, WARM_UP_CANDLES } from '@satlight/core/candles';
import { parseTyped } from '@satlight/core/numbers';

// An overlay is saved as its name. An average's name says what it is: `sma100` is the simple mean
// of 100 candles, `ema50d` the EMA of 50 daily closes, and `sma200w` the mean of 200 weeks of them.

/** The overlays that have a chip under the chart. */
export const CHIP_OVERLAYS = ['ema20', 'ema50', 'rsi', 'macd', 'events'];
export const MOST_OWN_AVERAGES = 4;

const TITLES = { rsi: 'RSI', macd: 'MACD', events: 'Events', bands: 'Bollinger bands' };
const UNITS = {
  d: { word: 'day', days: 1, longest: 3650 },
  w: { word: 'week', days: 7, longest: 520 },
};

/** An average's `kind` and `length`, and its length in `days` unless it counts candles. */
export function averageOf(name) {
  const [, kind, digits, unit] = /^(sma|ema)([1-9]\d*)([dw]?)$/.exec(name) ?? [];
  const length = Number(digits);
  return kind && { kind, length, unit, days: unit ? length * UNITS[unit].days : undefined };
}

/** The averages among some overlays that the user added. */
export const ownAverages = (names) =>
  names.filter((name) => averageOf(name) && !CHIP_OVERLAYS.includes(name));

export function overlayTitle(name) {
  const { kind, length, unit } = averageOf(name) ?? {};
  if (!kind) return TITLES[name];
  if (!unit) return `${kind.toUpperCase()} ${length}`;
  return `${length}-${UNITS[unit].word}${kind === 'ema' ? ' EMA' : ''}`;
}

/** The name of the average whose length was typed, as `{ value }`, or else an `{ error }`. */
export function readAverage({ kind, unit }, text, decimalMark) {
  // An EMA needs about four times its length in earlier closes to read the same in every range.
  const longest = UNITS[unit]?.longest ?? (kind === 'ema' ? WARM_UP_CANDLES / 4 : WARM_UP_CANDLES);
  const length = parseTyped(text, decimalMark)?.toNumber();
  if (Number.isInteger(length) && length >= 2 && length <= longest) {
    return { value: `${kind}${length}${unit}` };
  }
  const hint = !unit && length > longest ? ' For a longer average, count in days or weeks.' : '';
  return { error: `Enter a whole number from 2 to ${longest}.${hint}` };
}

/** How many candles a range must hold for an overlay to show. */
export function candlesNeeded(name) {
  const average = averageOf(name);
  return OVERLAY_MIN_CANDLES[name] ?? (average && !average.days ? average.length : 0);
}
