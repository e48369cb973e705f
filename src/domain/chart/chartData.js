import { indicatorsFor } from '@satlight/core/candles';
import { followQuote } from '@satlight/core/liveCandles';
import { rateOn } from '@satlight/core/money';
import { utcDate } from '@satlight/core/time';

/** The rate of each candle's own date, or null if any of them is unknown. */
export function candleRates(candles, history, currency) {
  if (!history) return null;
  const rates = candles.map(({ t }) => rateOn(history, currency, utcDate(t)));
  return rates.includes(null) ? null : rates;
}

/**
 * What the chart draws for a candles reply. With no `pastRates` it stays in dollars.
 *
 * Indicators are computed in dollars and then converted like the candle that they belong to. So RSI
 * is the same in every currency, and the newest values are those that the assistant quotes.
 */
export function chartData(reply, quote, { currency, rate, pastRates }) {
  const live = followQuote(reply, quote);
  const { items, interval, range } = live;
  const indicators = indicatorsFor(live);
  if (!pastRates) return { interval, range, currency: 'USD', candles: items, indicators };

  const liveIndex = live === reply ? -1 : items.length - 1;
  const convert = (usd, index) => usd * (index === liveIndex ? rate : pastRates[index]);
  const { rsi, ...inDollars } = indicators;
  const converted = Object.entries(inDollars).map(([name, series]) => [name, series.map(convert)]);

  return {
    interval,
    range,
    currency,
    candles: items.map(({ t, o, h, l, c, v }, at) => ({
      t,
      o: convert(o, at),
      h: convert(h, at),
      l: convert(l, at),
      c: convert(c, at),
      v,
    })),
    indicators: { rsi, ...Object.fromEntries(converted) },
  };
}
