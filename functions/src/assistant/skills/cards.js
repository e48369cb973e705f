// The skills whose answer is a card that the phone fills in, since what they need is private.
import { SENTIMENT_BANDS } from '@satlight/core/sentiment';
import { inputsSchema } from '@satlight/core/sumCards';
import { describeAlert } from '@satlight/core/alerts';
import { alertSchema } from '@satlight/core/schemas/alerts';
import { z } from 'zod';

import { format, worded } from '../wording.js';

const phoneCard = (name, description, { isFree = true, shape = {} } = {}) => ({
  name,
  description,
  isFree,
  args: z.object(shape),
  run: async ({ topics, course }) => ({
    ...worded(`app.${name}`),
    card: { skill: name, args: { topic: topics?.[0], course } },
  }),
});

export const cardSkills = [
  phoneCard('portfolio', "Shows the user's own coins and their profit or loss.", { isFree: false }),
  phoneCard('brief', 'Shows what changed since the user last looked.'),
  phoneCard('nextLesson', 'Shows which lesson the user should take next.'),
  phoneCard('mistakes', 'Shows the quiz questions that the user got wrong.'),
  phoneCard('quizMe', 'Shows a short quiz, on a topic or a course if one is given by its id.', {
    shape: {
      topics: z.array(z.string().max(80)).max(2).default([]),
      course: z.string().max(80).optional(),
    },
  }),
];

const inputs = {
  price: { unit: 'money', label: 'The price to watch for' },
  movePct: { unit: 'percent', label: 'The size of a move in 24 hours' },
  rate: { unit: 'feeRate', label: 'The fee rate to wait for' },
  rsi: { unit: 'count', label: 'The daily RSI to watch for' },
};
const NEEDED = { price: 'price', move: 'movePct', fees: 'rate' };

/** What the user leaves out follows from the market, or is the usual choice. They see it before it is set. */
const ALERTS = {
  price: async ({ price, direction }, market) => ({
    kind: 'price',
    price,
    currency: market.currency,
    direction: direction ?? (price > (await market.price()) ? 'above' : 'below'),
  }),
  move: ({ movePct, direction }) => ({
    kind: 'move',
    percent: movePct,
    direction: direction === 'below' ? 'down' : 'either',
  }),
  fees: ({ rate }) => ({ kind: 'fee', satVb: rate }),
  sentiment: ({ band = 'Ice Cold' }) => ({ kind: 'sentiment', band }),
  rsi: ({ rsi, direction = rsi < 50 ? 'below' : 'above' }) => ({
    kind: 'rsi',
    direction,
    rsi: rsi ?? (direction === 'below' ? 30 : 70),
  }),
  high: () => ({ kind: 'high' }),
};

export const alert = {
  name: 'alert',
  description:
    'Shows a card on which the user can confirm an alert. `high` is a new all-time high.',
  inputs,
  args: inputsSchema(inputs).extend({
    id: z.enum(Object.keys(ALERTS)),
    direction: z.enum(['above', 'below']).optional(),
    band: z.enum(SENTIMENT_BANDS.map(({ label }) => label)).optional(),
  }),
  missing: (args) => (args[NEEDED[args.id]] ? undefined : NEEDED[args.id]),
  async run(args, market) {
    const { data: proposed } = alertSchema.safeParse(await ALERTS[args.id](args, market));
    if (!proposed) return worded('sums.ask', { what: inputs[NEEDED[args.id] ?? 'rsi'].label });
    return {
      ...worded('app.alert', { when: describeAlert(proposed, format) }),
      card: { skill: 'alert', args: proposed },
    };
  },
};
