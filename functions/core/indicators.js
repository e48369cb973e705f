// Each series is as long as its input, with NaN before its first value. Phones run this with no JIT
// compiler to inline a call, so the loops make as few as they can.

const MACD_FAST = 12;
const MACD_SLOW = 26;
const MACD_SIGNAL = 9;

/** Copying the closes is the quickest way to an array of floats: a typed one costs fresh memory. */
const blankSeries = (closes) => closes.slice();

/** How far an EMA moves towards its `count`th value. The first `period` make a plain average. */
const emaWeight = (count, period) => (count > period ? 2 / (period + 1) : 1 / count);

export function ema(closes, period) {
  const { length } = closes;
  const series = blankSeries(closes);
  let average = 0;
  let weight = 0;
  for (let i = 0; i < length; i++) {
    if (i <= period) weight = emaWeight(i + 1, period);
    average += (closes[i] - average) * weight;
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

/** The three averages move in one pass, which is quicker than three calls to `ema`. */
export function macd(closes) {
  const { length } = closes;
  const line = blankSeries(closes);
  const signals = blankSeries(closes);
  const histogram = blankSeries(closes);
  const lineStart = MACD_SLOW - 1;
  const signalStart = lineStart + MACD_SIGNAL - 1;
  const seededAt = signalStart + 1;

  let fast = 0;
  let slow = 0;
  let signal = 0;
  let fastWeight = 0;
  let slowWeight = 0;
  let signalWeight = 0;
  for (let i = 0; i < length; i++) {
    if (i <= seededAt) {
      fastWeight = emaWeight(i + 1, MACD_FAST);
      slowWeight = emaWeight(i + 1, MACD_SLOW);
      if (i >= lineStart) signalWeight = emaWeight(i + 1 - lineStart, MACD_SIGNAL);
    }
    const close = closes[i];
    fast += (close - fast) * fastWeight;
    slow += (close - slow) * slowWeight;
    const gap = fast - slow;
    signal += (gap - signal) * signalWeight;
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
