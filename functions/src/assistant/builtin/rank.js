// The second stage: weights that were fitted on held-out messages turn the signs into chances.
import { chancesOf, trained } from '../trained.js';
import { candidatesFor } from './candidates.js';

/** A missed scam costs more than a needless warning, so these chances are enough to go first. */
const ENOUGH = { scam: 0.12, decline: 0.3 };

const total = (readings) => readings.reduce((sum, { chance }) => sum + chance, 0);

export function optionOf(signs) {
  const values = Object.values(signs).map(Number);
  return { vector: { rows: values.map((_, at) => at), values }, columns: [0] };
}

/** Candidates with their `chance`, likeliest first, unless a warning or a refusal is likely enough. */
export function inOrder(candidates, weights) {
  const options = candidates.map(({ signs }) => optionOf(signs));
  const chances = chancesOf(weights, options);
  const readings = candidates
    .map((candidate, at) => ({ ...candidate, chance: chances[at] }))
    .sort((a, b) => b.chance - a.chance);
  const ofKind = (kind) => readings.filter((reading) => reading.kind === kind);
  const kind = Object.keys(ENOUGH).find((one) => total(ofKind(one)) >= ENOUGH[one]);
  return [...new Set([ofKind(kind)[0], ...readings].filter(Boolean))];
}

/** That the first reading is right, and that it is not, as two options. */
export function verdictsOn([{ chance, signs }]) {
  const logit = Math.log((chance + 1e-3) / (1.001 - chance));
  return [[1, logit, signs.profile, signs.covered, signs.family], []].map(optionOf);
}

/** A message's `readings` in order. The first has `sureness`, the chance that it is right. */
export function rank(message, previous) {
  const { weights, scamRules } = trained();
  const { leans, candidates } = candidatesFor(message, previous);
  const readings = inOrder(candidates, weights.signs);
  [readings[0].sureness] = chancesOf(weights.verdicts, verdictsOn(readings));

  const rule = scamRules.find(({ pattern }) => pattern.test(message.text));
  if (rule && readings[0].kind !== 'scam') readings.unshift({ ...rule.label });
  if (rule) readings[0].sureness = 1;
  return { leans, readings };
}
