// Each series is a Float64Array as long as its input, with NaN before its first value.

export const MACD_PERIODS = { fast: 12, slow: 26, signal: 9 };

/** Exponential moving average, seeded with the plain average of the first `period` values. */
export function ema(closes, period) {
  const { length } = closes;
  let start = 0;
  while (Number.isNaN(closes[start])) start++;
  const first = start + period - 1;
  const series = new Float64Array(length).fill(NaN, 0, first);
  if (first >= length) return series;

  let sum = 0;
  for (let i = start; i <= first; i++) sum += closes[i];
  let average = sum / period;
  series[first] = average;

  const weight = 2 / (period + 1);
  for (let i = first + 1; i < length; i++) {
    average = closes[i] * weight + average * (1 - weight);
    series[i] = average;
  }
  return series;
}

/** Relative strength index with Wilder's smoothing. A price that has not moved reads 50. */
export function rsi(closes, period) {
  const { length } = closes;
  const series = new Float64Array(length);
  const keep = (period - 1) / period;
  // 100 × gains ÷ (gains + losses) is the usual 100 − 100 ÷ (1 + RS). Sums stand in for the two
  // averages, since the period cancels out.
  let gains = 0;
  let moves = 0;
  for (let i = 1; i < length; i++) {
    const change = closes[i] - closes[i - 1];
    const move = Math.abs(change);
    const carried = i > period ? keep : 1;
    gains = gains * carried + (change + move) / 2;
    moves = moves * carried + move;
    series[i] = moves === 0 ? 50 : 100 * (gains / moves);
  }
  return series.fill(NaN, 0, period);
}

function subtract(left, right) {
  const series = new Float64Array(left.length);
  for (let i = 0; i < series.length; i++) series[i] = left[i] - right[i];
  return series;
}

export function macd(closes) {
  const line = subtract(ema(closes, MACD_PERIODS.fast), ema(closes, MACD_PERIODS.slow));
  const signal = ema(line, MACD_PERIODS.signal);
  return { macd: line, signal, histogram: subtract(line, signal) };
}
