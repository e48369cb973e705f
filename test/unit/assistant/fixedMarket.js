import { nextHalving, PAST_HALVINGS } from '@satlight/core/halving';
import { INTERVAL_MS, selectRange } from '@satlight/core/candles';
import { cycleOf } from '@satlight/core/cycle';
import { judgeFee } from '@satlight/core/fees';
import { assistantRequestSchema } from '@satlight/core/schemas/assistant';
import { toDailySeries } from '@satlight/core/series';
import { utcDate } from '@satlight/core/time';

import { ensureTrained } from '../../../dev/commands/train.js';
import { answerBuiltIn, readRequest, settingOf } from '../../../functions/src/assistant/engines.js';
import { snapshotOf } from '../../../functions/src/assistant/marketView.js';
import { plainText } from '../../../functions/src/content/prose.js';

await ensureTrained();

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

export const dead = () => Promise.reject(new Error('The feed is down.'));

const READERS = {
  getCycle: dead,
  getFees: dead,
  getQuote: () => QUOTE,
  getCandles: (interval, range) => ({
    ...selectRange(candles(interval), interval, range),
    interval,
    at,
  }),
  getAsset: (id) => (ASSETS[id] ? { id, ...ASSETS[id], at } : dead()),
  getHalving: () => ({ ...nextHalving(990_000, NOW_MS), past: PAST_HALVINGS, at }),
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

/** These two feeds are down unless a test passes them as `readers`. */
export const getCycle = () => ({ ...cycleOf(ASSETS.bitcoin, PAST_HALVINGS).readings, at });
export const feesAt = (goingRate, pastRates) => ({
  getFees: () => ({ goingRate, month: pastRates && judgeFee(goingRate, pastRates), at }),
});

export const ALL_DEAD = Object.fromEntries(Object.keys(READERS).map((name) => [name, dead]));

/** A thread's request as the server checks and reads it, on a market that never moves. */
export async function readThread(
  messages,
  { level = 'intermediate', readers, simpler, now = at, ...context } = {},
) {
  const request = assistantRequestSchema.parse(
    JSON.parse(JSON.stringify({ level, messages, context, simpler })),
  );
  const setting = settingOf(request, snapshotOf({ ...READERS, ...readers }), Date.parse(now));
  return [request, await readRequest(request, setting), setting];
}

/** The built-in engine's answer to a question, or to the last of a list. `about` goes with the first. */
export async function answerTo(questions, { about, ...options } = {}) {
  const messages = [];
  let answer;
  for (const text of [questions].flat()) {
    messages.push({ id: 'q', role: 'user', text });
    const thread = await readThread(messages, { ...options, about: answer ? undefined : about });
    let markdown = '';
    const done = await answerBuiltIn(...thread, (piece) => (markdown += piece));
    answer = {
      ...done,
      key: thread[1].reading.key,
      kind: thread[1].reading.kind,
      markdown,
      text: plainText(markdown),
    };
    messages.push({ id: 'a', role: 'assistant', text: markdown, reading: done.reading });
  }
  return answer;
}
