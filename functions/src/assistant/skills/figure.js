import { INTERVALS } from '@satlight/core/candles';
import { inputsSchema } from '@satlight/core/sumCards';
import { z } from 'zod';

import { paragraphs, paragraphsOf } from '../../content/prose.js';
import { sayIfMissing } from '../marketView.js';
import { atEachLevel, sparkline, worded } from '../wording.js';
import { MARKET_FIGURES } from './marketFigures.js';
import { NETWORK_FIGURES } from './networkFigures.js';

const FIGURES = { ...MARKET_FIGURES, ...NETWORK_FIGURES };

export const FIGURE_IDS = Object.keys(FIGURES);

const GROUPS = {
  overview: ['price', 'sentiment', 'etfFlow'],
  technicals: ['rsi', 'macd', 'ema'],
  network: ['hashRate', 'activeAddresses', 'medianFee'],
};

async function readFigure(id, market, options) {
  const { series, chart, ...facts } = await FIGURES[id](market, options);
  const result = worded(`figure.${id}`, facts, market);
  const card = { ...result.figures[0], kind: id, series: sparkline(series), chart };
  return { ...result, figures: card.value ? [card] : [] };
}

/** Several figures side by side, each with its reading and without its explanation. */
export async function readFigures(ids, market, options = {}) {
  const read = await Promise.all(
    ids.map((id) => readFigure(id, market, options).catch(sayIfMissing)),
  );
  return {
    say: atEachLevel((level) =>
      paragraphs(...new Set(read.map(({ say }) => paragraphsOf(say[level])[0]))),
    ),
    figures: read.flatMap(({ figures = [] }) => figures),
  };
}

const inputs = { length: { unit: 'count', label: 'Length of an EMA or SMA' } };

export const figure = {
  name: 'figure',
  description: 'The latest reading of a market or network figure.',
  inputs,
  args: inputsSchema(inputs).extend({
    id: z.enum([...FIGURE_IDS, ...Object.keys(GROUPS)]),
    also: z.array(z.enum(FIGURE_IDS)).max(3).default([]).describe('Other figures to give with it'),
    interval: z.enum(INTERVALS).optional(),
  }),
  async run({ id, also, ...options }, market) {
    const ids = [...new Set([...(GROUPS[id] ?? [id]), ...also])];
    if (ids.length === 1) return readFigure(id, market, options);
    const { say, figures } = await readFigures(ids, market, options);
    return { say, figures, closing: worded(`figure.${GROUPS[id] ? id : 'overview'}`).say };
  },
};
