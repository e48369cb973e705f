import { randomLcg, randomNormal } from 'd3-random';
import { createHash } from 'node:crypto';

/** A source of standard normal numbers that is the same for the same key, in every run. */
export function seededNormal(...key) {
  const seed = createHash('sha256').update(key.join()).digest().readUInt32BE() / 2 ** 32;
  return randomNormal.source(randomLcg(seed))();
}
