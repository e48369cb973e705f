import { nextHalving } from '@satlight/core/halving';
import { INTERVAL_MS, selectRange } from '@satlight/core/candles';
import { toDailySeries } from '@satlight/core/series';
import { utcDate } from '@satlight/core/time';

import { compose } from '../../../functions/src/assistant/compose.js';
import { extrasFor } from '../../../functions/src/assistant/extras.js';
import { gather } from '../../../functions/src/assistant/gather.js';
import { snapshotOf } from '../../../functions/src/assistant/marketView.js';
import { plainText } from '../../../functions/src/content/prose.js';

const at = '2027-03-01T00:00:00.000Z';
const NOW_MS = Date.parse(at);

/** $10,000 until 2023, then $40,000, and $50,000 for the last 20 days. */
function closeAt(timeMs) {
  if (timeMs < Date.parse('2024-01-01')) return 10_000;
  return timeMs < Date.parse('2027-02-10') ? 40_000 : 50_000;
}

function candles(interval) {
  return Array.from({ length: 3000 }, (_, index) => {
    const t = NOW_MS - (2999 - index) * INTERVAL_MS[interval];
    const c = closeAt(t);
    return { t, o: c, h: utcDate(t) === '2021-11-10' ? 80_000 : c, l: c, c, v: 100 };
  });
}

const series = (points) =>
  toDailySeries(Object.entries(points).map(([date, value]) => ({ date, value })));

const ASSETS = {
  bitcoin: {
    name: 'Bitcoin',
    ...toDailySeries(candles('1d').map(({ t, c }) => ({ date: utcDate(t), value: c }))),
  },
  gold: {
    name: 'Gold',
    unit: 'USD per troy ounce',
    ...series({ '2020-01-01': 2000, '2027-02-26': 3000 }),
  },
};

export const QUOTE = { priceUsd: 50_000, change24hPct: -2.34, sources: ['Kraken', 'Gemini'], at };

export const storyTitled = (title) => ({
  id: 's1',
  title,
  source: 'The Daily Sat',
  url: 'https://news.example/1',
  publishedAt: '2027-02-28T22:00:00.000Z',
  tags: [],
});

const READERS = {
  getQuote: () => QUOTE,
  getCandles: (interval, range) => ({
    ...selectRange(candles(interval), interval, range),
    interval,
    at,
  }),
  getAsset: (id) => ({ id, ...ASSETS[id], at }),
  getHalving: () => ({ ...nextHalving(990_000, NOW_MS), at }),
  getOnChain: () => ({
    hashRateEhs: 1012.4,
    activeAddresses: 612_345,
    medianFeeSatVb: 3,
    times: { hashRateEhs: at, activeAddresses: at, medianFeeSatVb: at },
  }),
  getSentiment: () => ({
    score: 85,
    band: 'Blastoff',
    date: '2027-02-28',
    components: [{ label: 'Trend', weight: 1, score: 85 }],
    history: [],
    at,
  }),
  getEtf: () => ({
    date: '2027-02-26',
    netFlowBtc: -900,
    netFlowUsd: -45e6,
    totalBtc: 1_260_000,
    flows: [{ netFlowBtc: -900 }],
    funds: [{ ticker: 'IBIT', issuer: 'BlackRock', feePct: 0.25, btc: 700_000 }],
    fundsDate: '2027-02-26',
    at,
  }),
  getHeadlines: () => [storyTitled('Miners move north')],
  getStory: () => storyTitled('Miners move north'),
  getEvents: () => ({
    items: [{ id: 'ftx', date: '2022-11-11', label: 'FTX fails', story: 'It files.' }],
  }),
  getRates: () => ({ rates: { EUR: 0.9 }, at }),
  getRateHistory: (currency) => ({ currency, ...series({ '2015-01-01': 0.8, '2027-01-01': 0.9 }) }),
};

export const dead = () => Promise.reject(new Error('The feed is down.'));
export const ALL_DEAD = Object.fromEntries(Object.keys(READERS).map((name) => [name, dead]));

/** The built-in engine's answer to a question, or to the last of a list, on a market that never moves. */
export async function answerTo(questions, { level = 'intermediate', readers, ...context } = {}) {
  const messages = [questions].flat().map((text) => ({ role: 'user', text }));
  const request = { level, messages, context: { currency: 'USD', ...context } };
  const gathered = await gather(request, snapshotOf({ ...READERS, ...readers }), NOW_MS);
  const markdown = compose(gathered.drafts, [...gathered.market.caveats], level);
  return {
    gathered,
    markdown,
    text: plainText(markdown),
    kinds: gathered.readings.map(({ kind }) => kind.content.name),
    ...extrasFor(gathered, []),
  };
}
