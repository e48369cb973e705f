import { z } from 'zod';

import { INTERVALS, RANGES } from '../candles.js';
import { PAST_HALVINGS } from '../halving.js';
import { LEVELS } from '../levels.js';

export const NEWS_TAGS = ['ETF', 'Legislation', 'Institutional', 'Markets', 'Mining', 'Technology'];
export const EVENT_KINDS = [
  'halving',
  'protocol',
  'market',
  'policy',
  'institution',
  'etf',
  'failure',
];

const time = z.iso.datetime();
const date = z.iso.date();
const positive = z.number().positive();
const score = z.number().min(0).max(100);

/** When the server fetched the data, and whether it has since failed to renew it. */
const stamp = { at: time, refreshFailed: z.boolean().optional() };
const listOf = (item) => z.object({ items: z.array(item), ...stamp });

/** One value for each calendar day from `start`. See ../series.js. */
const dailySeries = z.object({ start: date, values: z.array(z.number()).min(1) });

export const quoteSchema = z.object({
  priceUsd: positive,
  change24hPct: z.number(),
  sources: z.array(z.string()).min(1),
  ...stamp,
});

/** The last candle is still open. `warmUp` holds the closes before the first. */
export const candlesSchema = listOf(
  z.object({ t: z.int(), o: positive, h: positive, l: positive, c: positive, v: z.number() }),
).extend({ interval: z.enum(INTERVALS), range: z.enum(RANGES), warmUp: z.array(positive) });

/** `date` is the day scored, the last completed one. A part's `value` is its raw measure. */
export const sentimentSchema = z.object({
  score: score.int(),
  band: z.string(),
  date,
  components: z.array(
    z.object({ id: z.string(), label: z.string(), weight: positive, value: z.number(), score }),
  ),
  history: z.array(z.object({ date, score: score.int() })),
  ...stamp,
});

/**
 * The parts come from different sources. One that was never fetched is null, as is its entry in
 * `times`. `at` is the newest of those times, and `failedParts` names those not renewed.
 */
export const onChainSchema = z.object({
  hashRateEhs: positive.nullable(),
  activeAddresses: positive.nullable(),
  medianFeeSatVb: z.number().nonnegative().nullable(),
  blockHeight: z.int().nullable(),
  hashRateHistory: dailySeries.nullable(),
  activeAddressHistory: dailySeries.nullable(),
  times: z.object({
    hashRateEhs: time.nullable(),
    activeAddresses: time.nullable(),
    medianFeeSatVb: time.nullable(),
    blockHeight: time.nullable(),
  }),
  failedParts: z.array(z.string()).default([]),
  ...stamp,
});

/** `past` holds every halving so far, oldest first. */
export const halvingSchema = z.object({
  nextHeight: z.int(),
  estDate: time,
  blockHeight: z.int(),
  blocksLeft: z.int(),
  progress: z.number().min(0).max(1),
  past: z.array(z.object({ height: z.int(), at: time })).default(PAST_HALVINGS),
  ...stamp,
});

/**
 * `flows` are trading days, oldest first. `estimated` means that the BTC figures were worked out
 * from dollars. A fund's `btc` is as of `fundsDate`, and its `netFlowBtc` is for `date`.
 */
export const etfSchema = z.object({
  date,
  netFlowBtc: z.number(),
  netFlowUsd: z.number().nullable(),
  totalBtc: positive,
  estimated: z.boolean(),
  credit: z.string(),
  flows: z.array(z.object({ date, netFlowBtc: z.number(), netFlowUsd: z.number().nullable() })),
  funds: z.array(
    z.object({
      ticker: z.string(),
      issuer: z.string(),
      feePct: z.number(),
      btc: z.number(),
      netFlowBtc: z.number().nullable(),
    }),
  ),
  fundsDate: date,
  fundsCredit: z.string(),
  ...stamp,
});

/** Oldest first. `time` is the exact moment, where it is known. */
export const eventsSchema = listOf(
  z.object({
    id: z.string(),
    date,
    time: time.nullable(),
    label: z.string(),
    kind: z.enum(EVENT_KINDS),
    story: z.string(),
  }),
);

export const storySchema = z.object({
  id: z.string(),
  title: z.string().min(1),
  source: z.string().min(1),
  url: z.url({ protocol: /^https?$/ }),
  publishedAt: time,
  tags: z.array(z.enum(NEWS_TAGS)),
  pinned: z.boolean(),
});

/** Pinned stories, then the newest first. `nextCursor` asks for the next page, if there is one. */
export const newsSchema = listOf(storySchema).extend({ nextCursor: z.string().nullable() });

const term = z.object({
  id: z.string(),
  title: z.string(),
  background: z.record(z.enum(LEVELS), z.string()),
});

/** One event. `also` holds the other outlets' stories, and `terms` the topics in its headline. */
export const storyCardSchema = storySchema.extend({
  also: z.array(storySchema),
  terms: z.array(term),
});

export const storyCardsSchema = newsSchema.extend({ items: z.array(storyCardSchema) });

/** Units of each currency for one dollar. `olderDates` dates those kept from an earlier day. */
export const ratesSchema = z.object({
  date,
  rates: z.record(z.string(), positive),
  olderDates: z.record(z.string(), date).optional(),
  ...stamp,
});

export const rateHistorySchema = dailySeries.extend({ currency: z.string(), ...stamp });

const assetOutline = z.object({ id: z.string(), name: z.string(), unit: z.string() });

export const assetsSchema = listOf(assetOutline);

/** Daily closes. A closed day repeats the close before it. `standIn` names a token in its place. */
export const assetSchema = assetOutline.extend({
  ...dailySeries.shape,
  source: z.string(),
  standIn: z.string().optional(),
  ...stamp,
});

export const statusSchema = z.object({
  feeds: z.enum(['live', 'demo']),
  engine: z.enum(['builtin', 'model']),
  sources: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      credit: z.string(),
      lastSuccess: time.nullable(),
    }),
  ),
  ...stamp,
});

const datedReturn = z.object({ date, returnPct: z.number() });
/** `earlier` holds the return, after as many `days`, of each earlier run that lasted so long. */
const runSoFar = datedReturn.extend({ days: z.int(), earlier: z.array(datedReturn) });
const monthlyReturn = z.object({ month: z.string(), returnPct: z.number() });
const holdingResult = z.object({
  days: z.int(),
  periods: z.int(),
  profitPct: score,
  worstPct: z.number(),
  medianPct: z.number(),
});

/**
 * The figures of `date`, the last closed day, from the closes `since`. `places` has each figure's
 * place in its history; that of `average200w` is of the price over the average.
 */
export const cycleSchema = z.object({
  date,
  since: date,
  closeUsd: positive,
  highUsd: positive,
  drawdownPct: z.number().max(0),
  mayerMultiple: positive.nullable(),
  average200w: positive.nullable(),
  realisedPrice: positive.nullable(),
  mvrv: positive.nullable(),
  places: z.record(
    z.string(),
    z.object({ since: date, low: z.number(), high: z.number(), percentile: score }),
  ),
  sinceHalving: runSoFar.nullable(),
  sincePeak: runSoFar,
  thisMonth: monthlyReturn.extend({ earlierMonths: z.int(), risenMonths: z.int() }).nullable(),
  heldAYear: holdingResult.nullable(),
  realisedFeed: z.object(stamp).nullable(),
  ...stamp,
});

/** One figure's history, as `series`, `months` or `periods`. A `locked` one has none of them. */
export const cycleHistorySchema = z.object({
  id: z.string(),
  locked: z.boolean(),
  series: z.array(dailySeries).optional(),
  months: z.array(monthlyReturn).optional(),
  periods: z.array(holdingResult).optional(),
  ...stamp,
});

const feeRate = z.number().nonnegative();
const feePart = (shape) => z.object({ ...shape, ...stamp }).nullable();

/**
 * Rates are in sat/vB, and `goingRate` is the half-hour tier's. The last of the projected blocks
 * holds all the rest of the queue, so its `blocks` may be over 1. A part never fetched is null.
 */
export const feesSchema = z.object({
  goingRate: positive,
  tiers: z.object({ fastest: positive, halfHour: positive, hour: positive, economy: positive }),
  blocks: feePart({
    items: z
      .array(z.object({ medianRate: feeRate, payments: z.int(), fullPct: score, blocks: z.int() }))
      .min(1),
  }),
  month: feePart({
    verdict: z.enum(['cheap', 'usual', 'dear']),
    usualRate: feeRate,
    dearerPct: score,
    cheaperPct: score,
    daily: dailySeries,
  }),
  difficulty: feePart({
    changePct: z.number(),
    progressPct: score,
    blocksLeft: z.int(),
    estDate: time,
  }),
  ...stamp,
});
