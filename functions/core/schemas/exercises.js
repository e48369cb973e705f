import { z } from 'zod';

import { diagramSchema, some, text } from './figures.js';

const MOST_STOPS = 200;

const exercise = (kind, shape) =>
  z.strictObject({
    kind: z.literal(kind),
    id: z.string().regex(/^[a-z0-9-]{1,24}$/, 'must be up to 24 small letters, digits and dashes'),
    prompt: text(240),
    explanation: text(320),
    ...shape,
  });

const allDiffer = (items) => new Set(items).size === items.length;
const REPEATED = 'it has the same text twice';

/** The values that an estimate's slider stops at. On a log scale they run 1, 2, 5, 10, 20… */
export function stopsOf({ min, max, step }) {
  const tidy = (value) => Number(value.toPrecision(12));
  const valueAt = (index) =>
    step === 'log'
      ? [1, 2, 5][index % 3] * 10 ** (Math.floor(Math.log10(min)) + Math.floor(index / 3))
      : min + index * step;
  return Array.from({ length: MOST_STOPS + 1 }, (_, index) => tidy(valueAt(index))).filter(
    (value) => value >= min && value <= max,
  );
}

export const isWithin = ([low, high], value) => value >= low && value <= high;

const estimate = exercise('estimate', {
  min: z.number(),
  max: z.number(),
  step: z.union([z.number().positive(), z.literal('log')]),
  answer: z.number(),
  close: z.tuple([z.number(), z.number()]),
  prefix: text(3).optional(),
  suffix: text(12).optional(),
})
  .refine(
    (scale) => stopsOf(scale).length >= 5 && stopsOf(scale).at(-1) === scale.max,
    `it must go from min to max in 4 to ${MOST_STOPS} whole steps`,
  )
  .refine(({ close, answer }) => isWithin(close, answer), 'close must hold the answer')
  .refine((scale) => {
    const stops = stopsOf(scale);
    const close = stops.filter((stop) => isWithin(scale.close, stop));
    return close.length > 0 && close.length <= stops.length / 3 && close[0] !== stops[0];
  }, 'close must hold a stop of the slider, but not the first, nor over a third of them');

export const pointCount = ({ candles, series }) => (candles ?? series?.[0].values ?? []).length;

const chart = exercise('chart', {
  diagram: diagramSchema.refine(pointCount, 'must be a line or candles'),
  right: z.tuple([z.int().nonnegative(), z.int()]),
  hint: text(160),
}).refine(
  ({ diagram, right: [first, last] }) => first <= last && last < pointCount(diagram),
  'right must be the first and last right point, counted from 0',
);

const scene = z
  .strictObject({
    text: text(280),
    choices: z.record(text(80), z.string()).optional(),
    end: z.enum(['good', 'bad']).optional(),
  })
  .refine(
    ({ choices, end }) => (end ? !choices : [2, 3].includes(Object.keys(choices ?? {}).length)),
    'a scene has two or three choices, or else an end',
  );

const leadsTo = ({ choices = {} }) => Object.values(choices);

const story = exercise('story', { scenes: z.record(z.string().regex(/^[a-z][a-z0-9-]*$/), scene) })
  .refine(({ scenes }) => {
    const ids = Object.keys(scenes);
    return ids.every((id, at) => leadsTo(scenes[id]).every((next) => ids.indexOf(next) > at));
  }, 'every choice must lead to a later scene')
  .refine(({ scenes }) => {
    const reached = new Set(Object.values(scenes).flatMap(leadsTo));
    return reached.size === Object.keys(scenes).length - 1;
  }, 'a choice must lead to every scene but the first')
  .refine(
    ({ scenes }) => new Set(Object.values(scenes).flatMap(({ end }) => end ?? [])).size === 2,
    'a story needs a good end and a bad one',
  );

/** Something to do in a lesson. The app shuffles whatever is written in its right order. */
export const exerciseSchema = z.discriminatedUnion('kind', [
  exercise('predict', {
    right: text(80),
    wrong: some(1, 3, text(80)),
    diagram: diagramSchema.optional(),
  }).refine(({ right, wrong }) => allDiffer([right, ...wrong]), REPEATED),
  exercise('order', { steps: some(3, 6, text(80)).refine(allDiffer, REPEATED) }),
  exercise('sort', {
    groups: some(2, 3, text(20)).refine(allDiffer, REPEATED),
    items: some(4, 7, z.strictObject({ text: text(90), group: z.string(), why: text(140) })),
  }).refine(
    ({ groups, items }) =>
      items.every(({ group }) => groups.includes(group)) &&
      groups.every((name) => items.some(({ group }) => group === name)),
    'every item needs one of the groups, and every group an item',
  ),
  exercise('match', {
    pairs: some(3, 5, z.strictObject({ left: text(24), right: text(70) })).refine(
      (pairs) => allDiffer(pairs.flatMap(Object.values)),
      REPEATED,
    ),
  }),
  estimate,
  chart,
  exercise('flags', {
    sender: text(40),
    parts: some(4, 7, z.strictObject({ text: text(140), flag: text(140).optional() })).refine(
      (parts) => parts.some(({ flag }) => flag) && parts.some(({ flag }) => !flag),
      'it needs both flagged and harmless parts',
    ),
  }),
  story,
]);

export const EXERCISE_KINDS = exerciseSchema.options.map(({ shape }) => shape.kind.value);
