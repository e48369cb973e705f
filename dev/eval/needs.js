import { indicatorsFor } from '@satlight/core/candles';

const NUMBER =
  /(?<![\w.,])([-−+])?\$?(\d[\d,]*(?:\.\d+)?)(?: ?(k|thousand|m|million|zh)\b)?( ?%| per ?cent)?/gi;
const MULTIPLES = { k: 1e3, thousand: 1e3, zh: 1e3, m: 1e6, million: 1e6 };
const DOWNWARD =
  /\b(down|fell|fallen|fall|drop\w*|lost|loss|lower|negative|minus|out.?flows?|shed|left)\b/i;
const UPWARD = /\b(up|rose|risen|rise|gain\w*|higher|positive|plus|in.?flows?|added|took in)\b/i;
const NEARBY_CHARACTERS = 24;

/** Each number in a text, with its direction from its sign, or else from the words around it. */
function numbersIn(text) {
  return [...text.matchAll(NUMBER)].map(
    ({ 0: whole, 1: sign, 2: digits, 3: multiple, 4: percent, index }) => {
      const before = text.slice(Math.max(0, index - NEARBY_CHARACTERS), index);
      const after = text.slice(index + whole.length, index + whole.length + NEARBY_CHARACTERS);
      const saysDown = DOWNWARD.test(before) || (!UPWARD.test(before) && DOWNWARD.test(after));
      return {
        size: Number(digits.replaceAll(',', '')) * (MULTIPLES[multiple?.toLowerCase()] ?? 1),
        isDown: sign ? sign !== '+' : saysDown,
        isPercent: Boolean(percent),
      };
    },
  );
}

const within = (share) => (text, value) =>
  numbersIn(text).some(({ size }) => Math.abs(size - value) <= share * value);

const fairlyRounded = (text, value) =>
  within(0.02)(text, value) ||
  [Math.round(value), Number(value.toPrecision(2))].some((round) => within(0)(text, round));

const signed = (text, value) =>
  numbersIn(text).some(
    ({ size, isDown }) =>
      isDown === value < 0 &&
      Math.abs(size - Math.abs(value)) <= Math.max(0.5, 0.02 * Math.abs(value)),
  );

const mainWords = (title) => title.toLowerCase().match(/\p{L}{4,}/gu) ?? [];

/** Whether a text states each live figure that a question can need. */
export const NEEDS = {
  price: (text, { quote }) => within(0.005)(text, quote.priceUsd),
  ema20: (text, { indicators }) => within(0.005)(text, indicators.ema20.at(-1)),
  ema50: (text, { indicators }) => within(0.005)(text, indicators.ema50.at(-1)),
  change24h: (text, { quote }) =>
    numbersIn(text).some(
      ({ size, isDown, isPercent }) =>
        isPercent && Math.abs((isDown ? -size : size) - quote.change24hPct) <= 0.1,
    ),
  rsi: (text, { indicators }) =>
    numbersIn(text).some(({ size }) => Math.abs(size - indicators.rsi.at(-1)) <= 1),
  macd: (text, { indicators }) =>
    [indicators.macd, indicators.histogram].some((series) => signed(text, series.at(-1))),
  etfFlow: (text, { etf }) => signed(text, etf.netFlowBtc),
  hashRate: (text, { onChain }) => fairlyRounded(text, onChain.hashRateEhs),
  activeAddresses: (text, { onChain }) => fairlyRounded(text, onChain.activeAddresses),
  medianFee: (text, { onChain }) => fairlyRounded(text, onChain.medianFeeSatVb),
  sentiment: (text, { sentiment }) => within(0)(text, sentiment.score),
  blockHeight: (text, { onChain }) => within(0)(text, onChain.blockHeight),
  blocksLeft: (text, { halving }) => within(0)(text, halving.blocksLeft),
  halvingDate(text, { halving }) {
    const month = new Date(halving.estDate).toLocaleString('en-US', {
      month: 'short',
      timeZone: 'UTC',
    });
    return text.includes(month) && text.includes(halving.estDate.slice(0, 4));
  },
  headline: (text, { headlines }) =>
    headlines
      .map(mainWords)
      .some(
        (words) =>
          words.filter((word) => text.toLowerCase().includes(word)).length > words.length / 2,
      ),
};

/** The figures that the endpoints serve. `get(path)` resolves to an endpoint's record. */
export async function readSnapshot(get) {
  const paths = [
    'quote',
    'candles?interval=1d&range=1Y',
    'sentiment',
    'onchain',
    'halving',
    'etf',
    'news',
  ];
  const [quote, candles, sentiment, onChain, halving, etf, news] = await Promise.all(
    paths.map(get),
  );
  const newest = news.items.toSorted((a, b) => b.publishedAt.localeCompare(a.publishedAt));
  const headlines = newest.slice(0, 5).map(({ title }) => title);
  return { quote, indicators: indicatorsFor(candles), sentiment, onChain, halving, etf, headlines };
}
