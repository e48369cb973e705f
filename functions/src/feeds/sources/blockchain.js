import { z } from 'zod';

import { nonNegative, readJson, unixDate } from '../parse.js';

const TERAHASHES_PER_EXAHASH = 1e6;

const chartSchema = z.object({
  status: z.literal('ok'),
  values: z
    .array(z.object({ x: unixDate, y: nonNegative }))
    // A day that reads 0 was not counted.
    .transform((days) => days.filter(({ y }) => y > 0))
    .refine((days) => days.length > 0),
});

async function chart(get, name, unit = 1) {
  const query = { timespan: '380days', format: 'json', sampled: false };
  const { values } = readJson(await get(`/charts/${name}`, query), chartSchema);
  return values.map(({ x, y }) => ({ date: x, value: y / unit }));
}

export const blockchain = {
  id: 'blockchain',
  name: 'Blockchain.com',
  credit: 'Active addresses and hash rate from Blockchain.com',
  origin: 'https://api.blockchain.info',
  gapMs: 10_000,
  addresses: (get) => chart(get, 'n-unique-addresses'),
  hashRate: async (get) => ({ points: await chart(get, 'hash-rate', TERAHASHES_PER_EXAHASH) }),
};
