import { z } from 'zod';

import { assistantContent, levelledText } from '../language/content.js';
import { cuesSchema } from '../language/cues.js';
import { ema, sma } from './averages.js';
import { etfFlow, etfHoldings } from './etf.js';
import { macd, rsi } from './indicators.js';
import { activeAddresses, hashRate, medianFee } from './network.js';
import { allTimeHigh, marketCap, price } from './price.js';
import { blockHeight, halving, retarget, supply } from './schedule.js';
import { sentiment } from './sentiment.js';
import { range, volatility, volume } from './trading.js';

const SPARKLINE_POINTS = 60;

/**
 * Each live figure resolves to its sentences at the three levels, its `card`, and its `claims`:
 * the yes-or-no questions that it can settle. With a `measure` it can settle "Is it above 70?" too.
 */
const FIGURES = {
  price,
  marketCap,
  allTimeHigh,
  range,
  volume,
  volatility,
  rsi,
  macd,
  ema,
  sma,
  sentiment,
  hashRate,
  activeAddresses,
  medianFee,
  blockHeight,
  retarget,
  halving,
  supply,
  etfFlow,
  etfHoldings,
};

export const FIGURE_IDS = Object.keys(FIGURES);

const figureId = z.enum(FIGURE_IDS);

export const figureContent = assistantContent('figures', {
  figures: z.record(
    figureId,
    z.strictObject({
      topic: z.string(),
      names: cuesSchema,
      cues: cuesSchema,
      everydayName: z.boolean().default(false),
      statesThePrice: z.boolean().default(false),
      meaning: levelledText.optional(),
      examples: z.array(z.string()).default([]),
      followUps: z.array(z.string()).default([]),
    }),
  ),
  groups: z.array(
    z.strictObject({ names: cuesSchema, cues: cuesSchema, figures: z.array(figureId) }),
  ),
  claims: z.record(z.string(), cuesSchema),
});

/** A card whose series is thinned to a sparkline that still ends on the newest value. */
export function figureCard({ series = [], ...card }) {
  const values = series.filter(Number.isFinite);
  const step = Math.ceil(values.length / SPARKLINE_POINTS);
  const points = values.filter((_, at) => (values.length - 1 - at) % step === 0);
  return { ...card, series: points.map((value) => Number(value.toPrecision(6))) };
}

export async function readFigure(id, { market, level }, options = {}) {
  const {
    card,
    claims,
    measure,
    beginnerValue,
    [level]: text,
  } = await FIGURES[id](market, options);
  const value = (level === 'beginner' && beginnerValue) || card.value;
  return { text, claims, measure, card: figureCard({ ...card, kind: id, value }) };
}
