import { z } from 'zod';

import { SENTIMENT_BANDS } from '../sentiment.js';
import { deviceKeySchema } from './account.js';

const between = (least, most, what) => {
  const message = `Enter ${what}.`;
  return z.number(message).min(least, message).max(most, message);
};

const side = z.enum(['above', 'below']);

const kind = (name, shape) =>
  z.object({
    kind: z.literal(name),
    ...shape,
    // With no rest, an alert fires once.
    restHours: z.int().min(1).max(720).nullable().default(null),
  });

/** What a user asks to be told of. */
export const alertSchema = z.discriminatedUnion('kind', [
  kind('price', {
    direction: side,
    price: between(1, 1e15, 'the price of one bitcoin, in digits'),
    currency: z.string().regex(/^[A-Z]{3}$/, 'Give a three-letter code, such as USD.'),
  }),
  kind('move', {
    direction: z.enum(['up', 'down', 'either']).default('either'),
    percent: between(0.1, 100, 'a percentage from 0.1 to 100'),
  }),
  kind('fee', { satVb: between(0.2, 1000, 'a rate from 0.2 to 1,000 sat/vB') }),
  kind('sentiment', { band: z.enum(SENTIMENT_BANDS.map(({ label }) => label)) }),
  kind('rsi', { direction: side, rsi: between(1, 99, 'an RSI from 1 to 99') }),
  kind('high', {}),
]);

/** A caller that chooses the id can safely send an alert again, or change it. */
export const alertIdSchema = z.object({ id: z.uuid().optional() });

const savedAlertSchema = alertSchema.and(
  z.object({
    id: z.string(),
    createdAt: z.iso.datetime(),
    firedAt: z.iso.datetime().nullable(),
    status: z.enum(['watching', 'unchecked', 'resting', 'paused', 'done']),
  }),
);

export const alertsSchema = deviceKeySchema.partial().extend({
  items: z.array(savedAlertSchema),
  // Newest first. `value` is the figure that the alert fired on.
  inbox: z.array(
    z.object({ id: z.string(), alert: alertSchema, value: z.number(), firedAt: z.iso.datetime() }),
  ),
  sendsPush: z.boolean(),
  at: z.iso.datetime().optional(),
});
