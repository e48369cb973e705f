import { z } from 'zod';

export const LIVE_KINDS = [
  'price',
  'sats-calculator',
  'fee-calculator',
  'median-fee',
  'block-height',
  'halving-countdown',
  'supply-curve',
  'candles',
  'ema',
  'rsi',
  'macd',
  'sentiment',
  'drawdown',
  'etf-flows',
  'hash-rate',
  'active-addresses',
  'dca-look-back',
  'fund-fee-calculator',
  'loss-calculator',
  'mining-calculator',
  'gain-calculator',
  'hash-calculator',
  'channel-balance',
  'price-history',
  'bear-markets',
  'cycle-peaks',
  'hash-rate-noise',
  'hash-rate-year',
  'addresses-and-price',
  'fee-share',
  'mvrv',
];

export const SANDBOX_KINDS = [
  'tamper-chain',
  'mine-block',
  'build-payment',
  'practice-send',
  'order-book',
  'mystery-year',
];

// The limits on lengths and counts are what fits on a phone 320 wide.
export const text = (longest) => z.string().min(1).max(longest);
export const some = (least, most, item) => z.array(item).min(least).max(most);
const caption = z.string().min(1);
const figure = (kind, shape) => z.strictObject({ kind: z.literal(kind), caption, ...shape });

const measure = (value) => z.strictObject({ label: text(24), value, text: text(16) });
const coins = some(1, 3, z.strictObject({ label: text(24), text: text(16) }));

const plot = {
  prefix: text(3).optional(),
  suffix: text(3).optional(),
  guides: some(0, 3, z.strictObject({ value: z.number(), label: text(16) })).default([]),
  notes: some(0, 3, z.strictObject({ at: z.int().nonnegative(), label: text(16) })).default([]),
};
const STRAY_NOTE = 'a note is past the last point';

const line = figure('line', {
  ...plot,
  labels: some(2, 5, text(16)),
  series: some(1, 3, z.strictObject({ name: text(24), values: some(4, 40, z.number()) })),
  log: z.boolean().default(false),
})
  .refine(
    ({ series }) => new Set(series.map(({ values }) => values.length)).size === 1,
    'every series needs the same number of values',
  )
  .refine(({ notes, series }) => notes.every(({ at }) => at < series[0]?.values.length), STRAY_NOTE)
  .refine(
    ({ log, series }) => !log || series.every(({ values }) => Math.min(...values) > 0),
    'a log scale needs values above zero',
  );

const candle = z
  .tuple([z.number(), z.number(), z.number(), z.number()])
  .refine(
    (prices) => prices[1] === Math.max(...prices) && prices[2] === Math.min(...prices),
    'must be [open, high, low, close]',
  );

export const diagramSchema = z.discriminatedUnion('kind', [
  figure('flow', {
    steps: some(
      2,
      5,
      z.strictObject({ icon: z.string(), label: text(18), note: text(60).optional() }),
    ),
  }),
  figure('timeline', { events: some(3, 7, z.strictObject({ when: text(30), label: text(70) })) }),
  figure('comparison', {
    columns: z.tuple([text(16), text(16)]),
    rows: some(2, 6, z.strictObject({ label: text(40), values: z.tuple([text(40), text(40)]) })),
  }),
  figure('bars', { bars: some(2, 8, measure(z.number())) }),
  figure('split', { parts: some(2, 4, measure(z.number().positive())) }),
  line,
  figure('candles', { ...plot, candles: some(1, 24, candle) }).refine(
    ({ notes, candles }) => notes.every(({ at }) => at < candles.length),
    STRAY_NOTE,
  ),
  figure('transaction', { inputs: coins, outputs: coins }),
]);

export const liveSchema = z.strictObject({ kind: z.enum(LIVE_KINDS), caption });

export const sandboxSchema = z.strictObject({ kind: z.enum(SANDBOX_KINDS), caption });

/** A picture file travels inside its lesson, as a data URI. */
export const pictureSchema = z.object({ uri: z.string().startsWith('data:image/'), caption });
