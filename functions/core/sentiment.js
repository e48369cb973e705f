import { rsi } from './indicators.js';

/** How many completed daily candles a score needs. */
export const SENTIMENT_DAYS = 365;

export const SENTIMENT_BANDS = [
  { label: 'Ice Cold', upTo: 20 },
  { label: 'Cool', upTo: 40 },
  { label: 'Neutral', upTo: 60 },
  { label: 'Hot', upTo: 80 },
  { label: 'Blastoff', upTo: 100 },
];

export const bandOf = (score) =>
  SENTIMENT_BANDS.find(({ upTo }) => Math.round(score) <= upTo).label;

const sum = (values) => values.reduce((total, value) => total + value, 0);
const meanOfLast = (values, count) => sum(values.slice(-count)) / count;

function deviationOfLast(values, count) {
  const mean = meanOfLast(values, count);
  return Math.sqrt(sum(values.slice(-count).map((value) => (value - mean) ** 2)) / (count - 1));
}

/** A part scores 0 when its measure is at `cold` and 100 when it is at `hot`. */
const SENTIMENT_PARTS = [
  {
    id: 'trend',
    label: 'Trend',
    weight: 0.4,
    cold: -0.3,
    hot: 0.5,
    measure: ({ closes }) => closes.at(-1) / meanOfLast(closes, 90) - 1,
  },
  {
    id: 'rsi',
    label: 'Momentum',
    weight: 0.25,
    cold: 30,
    hot: 75,
    measure: ({ closes }) => rsi(closes, 14)[closes.length - 1],
  },
  {
    id: 'drawdown',
    label: 'Distance from the high',
    weight: 0.2,
    cold: -0.7,
    hot: 0,
    measure: ({ closes }) => closes.at(-1) / Math.max(...closes) - 1,
  },
  {
    id: 'volume',
    label: 'Volume',
    weight: 0.1,
    cold: -0.5,
    hot: 0.9,
    measure: ({ volumes }) => ratio(meanOfLast(volumes, 7), meanOfLast(volumes, 90)) - 1,
  },
  {
    id: 'volatility',
    label: 'Calm',
    weight: 0.05,
    cold: 1.35,
    hot: 0.55,
    measure: ({ returns }) => ratio(deviationOfLast(returns, 30), deviationOfLast(returns, 90)),
  },
];

/** A market with no trades or no moves at all is as it usually is. */
const ratio = (recent, usual) => (usual === 0 ? 1 : recent / usual);

/** The unrounded score and parts for the last of at least 365 completed daily candles. */
export function sentimentOf(dailyCandles) {
  const year = dailyCandles.slice(-SENTIMENT_DAYS);
  const closes = year.map(({ c }) => c);
  const volumes = year.map(({ v }) => v);
  const returns = closes.slice(1).map((close, day) => Math.log(close / closes[day]));

  const components = SENTIMENT_PARTS.map(({ id, label, weight, cold, hot, measure }) => {
    const value = measure({ closes, volumes, returns });
    const score = Math.min(100, Math.max(0, (100 * (value - cold)) / (hot - cold)));
    return { id, label, weight, value, score };
  });
  return { score: sum(components.map(({ score, weight }) => score * weight)), components };
}
