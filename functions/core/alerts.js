import { rsi as rsiSeries } from './indicators.js';
import { bandOf } from './sentiment.js';

const CROSSES = { above: 'rises above', below: 'falls below' };
const MOVES = { up: 'rises', down: 'falls', either: 'moves' };
const RESTS = { 1: 'an hour', 24: 'a day', 168: 'a week' };

// A trigger includes its level, so these two step past it: an equalled high is not a new one.
const CENT = 0.01;
const LEAST_FEE_STEP = 0.001;

const decimalsOf = (number) => Math.min(2, `${number}`.split('.')[1]?.length ?? 0);
const plain = (number, format) => format.number(number, { maxDecimals: 2 });
const money = (amount, currency, format) =>
  format.money(amount, currency, { decimals: Number.isInteger(amount) ? 0 : 2 });

/** For each kind: the `trigger` that it waits for, and its words before and after it fires. */
const KINDS = {
  price: {
    trigger: ({ direction, price, currency }) => ({
      figure: `price${currency}`,
      [direction]: price,
    }),
    line: ({ direction, price, currency }, format) =>
      `Bitcoin ${CROSSES[direction]} ${money(price, currency, format)}`,
    news: ({ direction, price, currency }, value, format) => ({
      title: `Bitcoin went ${direction} ${money(price, currency, format)}`,
      body: `It was at ${format.money(value, currency)}`,
    }),
  },
  move: {
    trigger: ({ direction, percent }) => ({
      figure: 'change',
      ...(direction !== 'down' && { above: percent }),
      ...(direction !== 'up' && { below: -percent }),
    }),
    line: ({ direction, percent }, format) =>
      `Bitcoin ${MOVES[direction]} ${format.percent(percent, { decimals: decimalsOf(percent) })} in 24 hours`,
    news: ({ percent }, value, format) => ({
      title: `Bitcoin ${value > 0 ? 'rose' : 'fell'} ${format.percent(Math.abs(value))} in 24 hours`,
      body: `Your alert was for ${format.percent(percent, { decimals: decimalsOf(percent) })}`,
    }),
  },
  fee: {
    trigger: ({ satVb }) => ({ figure: 'fee', below: satVb - LEAST_FEE_STEP }),
    line: ({ satVb }, format) => `Fees fall under ${plain(satVb, format)} sat/vB`,
    news: ({ satVb }, value, format) => ({
      title: `Fees fell under ${plain(satVb, format)} sat/vB`,
      body: `The going rate was ${plain(value, format)} sat/vB`,
    }),
  },
  sentiment: {
    trigger: ({ band }) => ({ figure: 'sentiment', band }),
    line: ({ band }) => `Sentiment turns ${band}`,
    news: ({ band }, value, format) => ({
      title: `Sentiment is ${band}`,
      body: `It scored ${format.number(value)} out of 100`,
    }),
  },
  rsi: {
    trigger: ({ direction, rsi }) => ({ figure: 'rsi', [direction]: rsi }),
    line: ({ direction, rsi }, format) => `Daily RSI ${CROSSES[direction]} ${plain(rsi, format)}`,
    news: ({ direction, rsi }, value, format) => ({
      title: `Daily RSI went ${direction} ${plain(rsi, format)}`,
      body: `It read ${format.number(value, { decimals: 1 })}`,
    }),
  },
  high: {
    // The server notes the high to beat when it starts to watch.
    trigger: ({ highUsd }) => ({ figure: 'priceUSD', above: highUsd + CENT }),
    line: () => 'Bitcoin sets a new all-time high',
    news: (_alert, value, format) => ({
      title: 'Bitcoin set a new all-time high',
      body: `It was at ${format.money(value, 'USD')}`,
    }),
  },
};

/** `{ figure, above?, below?, band? }`: the figure to watch, and the values of it that fire. */
export const triggerOf = (alert) => KINDS[alert.kind].trigger(alert);

/** Whether this value of its figure fires the alert. A missing one never does. */
export function isMet(alert, value) {
  if (!Number.isFinite(value)) return false;
  const { above, below, band } = triggerOf(alert);
  return band ? band === bandOf(value) : value >= above || value <= below;
}

/** The RSI of a `candles` reply whose open candle closes at the live price, as on the chart. */
export const liveRsi = ({ warmUp, items }, priceUsd) =>
  rsiSeries([...warmUp, ...items.slice(0, -1).map(({ c }) => c), priceUsd], 14).at(-1);

/** "Bitcoin falls below $62,000". `format` comes from `createFormat`. */
export const describeAlert = (alert, format) => KINDS[alert.kind].line(alert, format);

export function describeRepeat({ restHours }) {
  if (!restHours) return 'Once';
  return `At most once ${RESTS[restHours] ?? `in ${restHours} hours`}`;
}

/** An inbox entry as `{ title, body }`. */
export const describeFiring = ({ alert, value }, format) =>
  KINDS[alert.kind].news(alert, value, format);
