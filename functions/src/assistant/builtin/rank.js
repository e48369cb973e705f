// The second stage: weights that were fitted on held-out messages turn the signs into chances.
import { chancesOf, trained } from '../trained.js';
import { candidatesFor } from './candidates.js';

/** A missed scam costs more than a needless warning, so these chances are enough to go first. */
const ENOUGH = { scam: 0.2, decline: 0.3 };

const total = (readings) => readings.reduce((sum, { chance }) => sum + chance, 0);
const logit = (chance) => Math.log((chance + 1e-3) / (1.001 - chance));

export function optionOf(signs) {
  const values = Object.values(signs).map(Number);
  return { vector: { rows: values.map((_, at) => at), values }, columns: [0] };
}

/** Candidates with their `chance`, likeliest first, unless a warning or a refusal is likely enough. */
export function inOrder(candidates, weights) {
  const chances = chancesOf(
    weights,
    candidates.map(({ signs }) => optionOf(signs)),
  );
  const readings = candidates
    .map((candidate, at) => ({ ...candidate, chance: chances[at] }))
    .sort((a, b) => b.chance - a.chance);
  const ofKind = (kind) => readings.filter((reading) => reading.kind === kind);
  const kind = Object.keys(ENOUGH).find((one) => total(ofKind(one)) >= ENOUGH[one]);
  return [...new Set([ofKind(kind)[0], ...readings].filter(Boolean))];
}

/** That the first reading is right, and that it is not, as two options. */
export function verdictsOn(readings) {
  const [{ chance, kind, topicId, signs }] = readings;
  // A neighbour in the same topic, or a warning of another scam, often serves as well.
  const kin = readings.filter((other, at) =>
    kind ? other.kind === kind : at === 0 || (topicId && other.topicId === topicId),
  );
  const { nearestExample, profile, covered, coveredByGroup, family } = signs;
  const odds = [logit(chance), logit(total(kin))];
  return [[1, ...odds, nearestExample, profile, covered, coveredByGroup, family], []].map(optionOf);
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
