import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { deserialize } from 'node:v8';

/** Written by `npm run train`, which the launcher, the tests and a deploy all run first. */
export const TRAINED_FILE = fileURLToPath(new URL('../../assistant.trained', import.meta.url));

let loaded;

/** The classifiers and word lists that were learned from the content. */
export const trained = () => (loaded ??= deserialize(readFileSync(TRAINED_FILE)));

/** FNV-1a. A feature's weights lie at its hash, so no list of features has to be loaded. */
export function hashOf(text) {
  let hash = 0x811c9dc5;
  for (let at = 0; at < text.length; at++) hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193);
  return hash >>> 2;
}

/** Features as a vector of length 1. Under `fewest` it stays shorter, as a word or two proves little. */
export function vectorOf(features, fewest = 0) {
  const rows = [...new Set(features.map(hashOf))];
  return { rows, values: rows.map(() => 1 / Math.sqrt(Math.max(fewest, rows.length))) };
}

/**
 * The probability of each option under a linear model. An option has a `vector`, and the `columns`
 * of weights that score it. Options that share a column share what it has learned.
 */
export function chancesOf(weights, options) {
  const last = weights.length - 1;
  const scores = options.map(({ vector: { rows, values }, columns }) => {
    let score = 0;
    for (const column of columns)
      for (let at = 0; at < rows.length; at++)
        score += weights[(rows[at] + column) & last] * values[at];
    return score;
  });
  const highest = Math.max(...scores);
  const odds = scores.map((score) => Math.exp(score - highest));
  const total = odds.reduce((sum, one) => sum + one);
  return odds.map((one) => one / total);
}

export const optionsFor = (classes, vector) => classes.map((_, at) => ({ vector, columns: [at] }));

/** The probability of each of a classifier's classes, by its name. */
export function classify({ weights, classes }, vector) {
  const chances = chancesOf(weights, optionsFor(classes, vector));
  return Object.fromEntries(classes.map((name, at) => [name, chances[at]]));
}
