import { z } from 'zod';

import { MAX_SUPPLY_BTC } from '../money.js';

const REGIONS = [
  'North America',
  'Latin America and Caribbean',
  'Europe',
  'Middle East',
  'Africa',
  'Asia',
  'Oceania',
];

const SECTORS = [
  'Government',
  'Bitcoin treasury',
  'Mining',
  'Financial services',
  'Technology and industry',
  'Media and games',
  'Consumer',
];

const text = z.string().trim().min(1);
const date = z.iso.date();

/** What was held on a day. `traded` is there only where the source names a purchase or a sale. */
export const balanceSchema = z.object({
  date,
  btc: z.number().min(0).max(MAX_SUPPLY_BTC),
  traded: z.number().optional(),
  basis: z.enum(['reported', 'summed', 'observed', 'estimate']),
  source: text,
});

/** `btc`, `basis` and `source` are those of the balance on `asOf`. `logoUrl` is a server path. */
export const holderOutlineSchema = z.object({
  id: z.string(),
  kind: z.enum(['country', 'company']),
  name: text,
  aliases: z.array(text).default([]),
  ticker: text.nullable().default(null),
  region: z.enum(REGIONS),
  sector: z.enum(SECTORS),
  origin: text.nullable().default(null),
  note: text.nullable().default(null),
  logoUrl: z.string().nullable(),
  ...balanceSchema.pick({ btc: true, basis: true, source: true }).shape,
  asOf: date,
  lastChangeDate: date.nullable(),
  trackedSince: date,
  hasHistory: z.boolean(),
  unchanged: z.boolean().default(false),
});

/** Largest first. */
export const holdersSchema = z.object({
  items: z.array(holderOutlineSchema),
  at: z.iso.datetime(),
});

/** `history` runs oldest first. `locked` says that there is one, and that it was withheld. */
export const holderSchema = holderOutlineSchema.extend({
  locked: z.boolean(),
  history: z.array(balanceSchema).optional(),
});
