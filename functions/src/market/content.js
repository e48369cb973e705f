import { PAST_HALVINGS } from '@satlight/core/halving';
import { EVENT_KINDS, NEWS_TAGS } from '@satlight/core/schemas/market';
import { isoTime, utcDate } from '@satlight/core/time';
import path from 'node:path';
import { z } from 'zod';

import { oncePerKey } from '../cache/derive.js';
import { CONTENT_DIR, readYaml } from '../content/files.js';
import { cleanLink } from '../feeds/newsFeed.js';

const text = z.string().trim().min(1);
const date = z.iso.date();
const time = z.iso.datetime({ offset: true }).transform(isoTime);
const link = z.string().transform(cleanLink).pipe(z.string('must be an http(s) link'));
const optionalList = (item) =>
  z
    .array(item)
    .nullish()
    .transform((items) => items ?? []);

/** A halving may give its `height` in place of its date and time. */
function dateHalving(event) {
  const at = PAST_HALVINGS.find(({ height }) => height === event?.height)?.at;
  if (!at) return event;
  const { height, ...rest } = event;
  return { ...rest, date: utcDate(at), time: at };
}

const eventSchema = z.strictObject({
  id: z.string().regex(/^[a-z0-9-]+$/),
  date,
  time: time.nullable().default(null),
  kind: z.enum(EVENT_KINDS),
  label: text,
  story: text,
});

const eventsFile = z
  .array(z.preprocess(dateHalving, eventSchema))
  .refine((events) => new Set(events.map(({ id }) => id)).size === events.length, 'an id repeats');

const newsFile = z.strictObject({
  add: optionalList(
    z.strictObject({
      title: text,
      source: text,
      url: link,
      publishedAt: time,
      tags: z.array(z.enum(NEWS_TAGS)).min(1),
    }),
  ),
  pin: optionalList(link),
  hide: optionalList(link),
});

const etfFile = z.strictObject({
  date,
  credit: text,
  funds: z
    .array(
      z.strictObject({
        ticker: text,
        issuer: text,
        feePct: z.number().nonnegative(),
        btc: z.number().positive(),
      }),
    )
    .min(1),
  netFlowBtc: z
    .record(date, z.number())
    .refine((flows) => Object.keys(flows).length > 0, 'needs a day'),
});

const reader = (file, schema) =>
  oncePerKey((dir = CONTENT_DIR) => readYaml(path.join(dir, file), schema));

// Each reads and checks its file once, and throws a ContentError that names any fault.
export const readEventsFile = reader('events.yaml', eventsFile);
export const readNewsFile = reader('news.yaml', newsFile);
export const readEtfFile = reader('etf.yaml', etfFile);
