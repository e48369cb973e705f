import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { deserialize } from 'node:v8';

/** Written by `npm run train`, which the launcher, the tests and a deploy all run first. */
export const TRAINED_FILE = fileURLToPath(new URL('../../assistant.trained', import.meta.url));

let loaded;

/** The classifiers and word lists that were learned from the content. */
export const trained = () => (loaded ??= deserialize(readFileSync(TRAINED_FILE)));

/**
 * Some features' rows as a vector of length 1, in which rare ones count for more. One that is under
 * the `shortest` length stays short, so that a word or two cannot count as strong evidence.
 */
export function unitVector({ rarity, shortest }, rows) {
  const length = Math.max(
    shortest,
    Math.sqrt(rows.reduce((sum, row) => sum + rarity[row] ** 2, 0)),
  );
  return { rows, values: rows.map((row) => rarity[row] / length) };
}

/**
 * A linear classifier's score for each of its labels. A feature has weights only for the labels
 * that it was seen with, and for their groups, through which a topic's answers share what they know.
 */
export function scoresOf(
  { starts, columns, weights, groups, columnCount },
  { rows, values },
  sums = new Float32Array(columnCount),
) {
  for (let at = 0; at < rows.length; at++) {
    const value = values[at];
    for (let cell = starts[rows[at]], end = value && starts[rows[at] + 1]; cell < end; cell++)
      sums[columns[cell]] += weights[cell] * value;
  }
  for (let label = 0; label < groups.length; label++) sums[label] += sums[groups[label]];
  return sums.subarray(0, groups.length);
}

export function classify(classifier, features) {
  const rows = [...new Set(features.map((feature) => classifier.ids.get(feature)))];
  return scoresOf(
    classifier,
    unitVector(
      classifier,
      rows.filter((row) => row !== undefined),
    ),
  );
}

/** Turns scores into probabilities, in place. */
export function softmax(scores) {
  let highest = -Infinity;
  let total = 0;
  for (let at = 0; at < scores.length; at++) if (scores[at] > highest) highest = scores[at];
  for (let at = 0; at < scores.length; at++) total += scores[at] = Math.exp(scores[at] - highest);
  for (let at = 0; at < scores.length; at++) scores[at] /= total;
  return scores;
}

/** The probability of each label, by its name. */
export function chancesOf(classifier, features) {
  const chances = softmax(classify(classifier, features));
  return Object.fromEntries(classifier.labels.map((label, at) => [label, chances[at]]));
}
