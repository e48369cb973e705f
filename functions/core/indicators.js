import { trailingMeans } from './series.js';

// Each series is as long as its closes, with NaN before its first value. An indicator notes in
// `state` where it stopped. Given that state and only the next closes, it carries on from there.

const MACD_FAST = 12;
const MACD_SLOW = 26;
const MACD_SIGNAL = 9;
const BAND_PERIOD = 20;
const BAND_DEVIATIONS = 2;

/** Copying the closes is the quickest way to an array of floats: a typed one costs fresh memory. */
const blankSeries = (closes) => closes.slice();

const blankFirst = (series, count) => series.fill(NaN, 0, Math.max(0, count));

/** The shares of a new value and of the old average in an EMA. */
const emaWeights = (period) => [2 / (period + 1), 1 - 2 / (period + 1)];

/**
 * An EMA after its `count`th value. For the first `period` values, it is their plain average. The
 * long loops write the later step out, since a phone's interpreter pays dearly for each call.
 */
function nextEma(average, value, count, period) {
  const [weight, keep] = count > period ? emaWeights(period) : [1 / count, 1 - 1 / count];
  return value * weight + average * keep;
}

export function ema(closes, period, state = {}) {
  const { length } = closes;
  const series = blankSeries(closes);
  const [weight, keep] = emaWeights(period);
  const { seen = 0 } = state;
  let average = Number(state.average ?? 0);

  let i = 0;
  for (; i < length && seen + i < period; i++) {
    series[i] = average = nextEma(average, closes[i], seen + i + 1, period);
  }
  for (; i < length; i++) series[i] = average = closes[i] * weight + average * keep;

  Object.assign(state, { seen: seen + length, average });
  return blankFirst(series, period - 1 - seen);
}

export function sma(closes, period, state = {}) {
  const { recent = [] } = state;
  const all = recent.concat(closes);
  state.recent = all.slice(-period);
  return trailingMeans(all, period).slice(recent.length);
}

/** The mean of 20 closes, and two standard deviations of them above and below it. */
export function bollinger(closes, state = {}) {
  const { recent = [] } = state;
  const squares = recent.concat(closes).map((close) => close * close);
  const meanSquares = sma(squares, BAND_PERIOD).slice(recent.length);
  const bandMiddle = sma(closes, BAND_PERIOD, state);
  const edge = (deviations) =>
    bandMiddle.map(
      (mean, i) => mean + deviations * Math.sqrt(Math.max(0, meanSquares[i] - mean * mean)),
    );
  return { bandLow: edge(-BAND_DEVIATIONS), bandMiddle, bandHigh: edge(BAND_DEVIATIONS) };
}

/** Relative strength index with Wilder's smoothing. A price that has not moved reads 50. */
export function rsi(closes, period, state = {}) {
  const { length } = closes;
  const { abs } = Math;
  const series = blankSeries(closes);
  const keep = (period - 1) / period;
  const { seen = 0 } = state;
  const seeding = period - seen;
  // 50 + 50 × (gains − losses) ÷ (gains + losses) is the usual 100 − 100 ÷ (1 + RS). Sums stand in
  // for the averages, since the period cancels out.
  let net = Number(state.net ?? 0);
  let moves = Number(state.moves ?? 0);
  let previous = Number(seen > 0 ? state.previous : closes[0]);

  for (let i = 0; i < length; i++) {
    const close = closes[i];
    const change = close - previous;
    const carried = i > seeding ? keep : 1;
    previous = close;
    net = net * carried + change;
    moves = moves * carried + abs(change);
    series[i] = moves === 0 ? 50 : 50 + 50 * (net / moves);
  }

  Object.assign(state, { seen: seen + length, net, moves, previous });
  return blankFirst(series, seeding);
}

/** The three averages move in one pass, which takes half the time of three calls to `ema`. */
export function macd(closes, state = {}) {
  const { length } = closes;
  const line = blankSeries(closes);
  const signals = blankSeries(closes);
  const histogram = blankSeries(closes);
  const [fastWeight, fastKeep] = emaWeights(MACD_FAST);
  const [slowWeight, slowKeep] = emaWeights(MACD_SLOW);
  const [signalWeight, signalKeep] = emaWeights(MACD_SIGNAL);
  const { seen = 0 } = state;
  const lineStart = MACD_SLOW - 1 - seen;
  const signalStart = lineStart + MACD_SIGNAL - 1;
  let fast = Number(state.fast ?? 0);
  let slow = Number(state.slow ?? 0);
  let signal = Number(state.signal ?? 0);

  let i = 0;
  for (; i < length && i <= signalStart; i++) {
    fast = nextEma(fast, closes[i], seen + i + 1, MACD_FAST);
    slow = nextEma(slow, closes[i], seen + i + 1, MACD_SLOW);
    line[i] = fast - slow;
    if (i < lineStart) continue;
    signals[i] = signal = nextEma(signal, line[i], i - lineStart + 1, MACD_SIGNAL);
    histogram[i] = line[i] - signal;
  }
  for (; i < length; i++) {
    const close = closes[i];
    fast = close * fastWeight + fast * fastKeep;
    slow = close * slowWeight + slow * slowKeep;
    const gap = (line[i] = fast - slow);
    signals[i] = signal = gap * signalWeight + signal * signalKeep;
    histogram[i] = gap - signal;
  }

  Object.assign(state, { seen: seen + length, fast, slow, signal });
  return {
    macd: blankFirst(line, lineStart),
    signal: blankFirst(signals, signalStart),
    histogram: blankFirst(histogram, signalStart),
  };
}
