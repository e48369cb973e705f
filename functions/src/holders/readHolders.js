import { balanceSchema, holderOutlineSchema } from '@satlight/core/schemas/holders';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import { ContentError, readYaml } from '../content/files.js';
import { logoExists } from './logos.js';

const ID = /^[a-z0-9-]+$/;

const oldestFirst = (balances) =>
  balances.every(({ date }, index) => index === 0 || balances[index - 1].date < date);

const holderFile = holderOutlineSchema
  .pick({
    kind: true,
    name: true,
    aliases: true,
    ticker: true,
    region: true,
    sector: true,
    origin: true,
    note: true,
  })
  .extend({
    logo: z
      .string()
      .regex(/^[\w-]+$/, { abort: true })
      .optional(),
    balances: z
      .array(balanceSchema.strict())
      .min(1)
      .refine(oldestFirst, 'must run oldest first, one a day at most'),
  })
  .strict()
  .refine(({ kind, logo }) => !logo || logoExists(kind, logo), {
    path: ['logo'],
    error: 'must be a country’s code in flag-icons or a company’s slug in simple-icons',
  });

/** Only a trade dates a change. Any other new balance came about on some day before it was seen. */
function lastChangeDateOf(balances) {
  const change = balances.findLast(({ btc }, index) => btc !== balances[index - 1]?.btc);
  return change.traded && change.basis !== 'estimate' ? change.date : null;
}

const sourceName = (source) =>
  /^https?:\/\//.test(source) ? new URL(source).hostname.replace(/^www\./, '') : source;

function readHolder(file) {
  const id = path.basename(file, '.yaml');
  if (!ID.test(id)) throw new ContentError(file, 'its name must be like some-name.yaml');
  const { balances, ...holder } = readYaml(file, holderFile);
  const history = balances.map((balance) => ({ ...balance, source: sourceName(balance.source) }));
  const { date, btc, basis, source } = history.at(-1);

  return {
    ...holder,
    id,
    logoUrl: holder.logo ? `holders/${id}/logo` : null,
    btc,
    basis,
    source,
    asOf: date,
    lastChangeDate: lastChangeDateOf(history),
    trackedSince: history[0].date,
    hasHistory: history.length > 1,
    unchanged: history.every((balance) => balance.btc === btc),
    history,
  };
}

/** Every holder, largest first. Throws a ContentError that names the first faulty file. */
export function readHolders(contentDir) {
  const dir = path.join(contentDir, 'holders');
  return readdirSync(dir)
    .filter((name) => !name.startsWith('.'))
    .map((name) => readHolder(path.join(dir, name)))
    .sort((a, b) => b.btc - a.btc);
}
