// Each series is as long as its input, with NaN before its first value.

const MACD_FAST = 12;
const MACD_SLOW = 26;
const MACD_SIGNAL = 9;

/** Copying the closes is the quickest way to an array of floats: a typed one costs fresh memory. */
const blankSeries = (closes) => closes.slice();

/** An EMA after its `count`th value. For the first `period` values, it is their plain average. */
function nextEma(average, value, count, period) {
  const weight = count > period ? 2 / (period + 1) : 1 / count;
  return value * weight + average * (1 - weight);
}

export function ema(closes, period) {
  const { length } = closes;
  const series = blankSeries(closes);
  let average = 0;
  for (let i = 0; i < length; i++) {
    average = nextEma(average, closes[i], i + 1, period);
    series[i] = average;
  }
  return series.fill(NaN, 0, period - 1);
}

/** Relative strength index with Wilder's smoothing. A price that has not moved reads 50. */
export function rsi(closes, period) {
  const { length } = closes;
  const { abs } = Math;
  const series = blankSeries(closes);
  const keep = (period - 1) / period;
  // 50 + 50 × (gains − losses) ÷ (gains + losses) is the usual 100 − 100 ÷ (1 + RS). Sums stand in
  // for the averages, since the period cancels out.
  let net = 0;
  let moves = 0;
  for (let i = 1; i < length; i++) {
    const change = closes[i] - closes[i - 1];
    const carried = i > period ? keep : 1;
    net = net * carried + change;
    moves = moves * carried + abs(change);
    series[i] = moves === 0 ? 50 : 50 + 50 * (net / moves);
  }
  return series.fill(NaN, 0, period);
}

/** The three averages move in one pass, which takes half the time of three calls to `ema`. */
export function macd(closes) {
  const { length } = closes;
  const line = blankSeries(closes);
  const signals = blankSeries(closes);
  const histogram = blankSeries(closes);
  const lineStart = MACD_SLOW - 1;
  const signalStart = lineStart + MACD_SIGNAL - 1;

  let fast = 0;
  let slow = 0;
  let signal = 0;
  for (let i = 0; i < length; i++) {
    const count = i + 1;
    fast = nextEma(fast, closes[i], count, MACD_FAST);
    slow = nextEma(slow, closes[i], count, MACD_SLOW);
    if (i < lineStart) continue;
    const gap = fast - slow;
    signal = nextEma(signal, gap, count - lineStart, MACD_SIGNAL);
    line[i] = gap;
    signals[i] = signal;
    histogram[i] = gap - signal;
  }
  return {
    macd: line.fill(NaN, 0, lineStart),
    signal: signals.fill(NaN, 0, signalStart),
    histogram: histogram.fill(NaN, 0, signalStart),
  };
}
