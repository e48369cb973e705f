import { shuffler, sum } from 'd3-array';
import { randomLcg } from 'd3-random';

import { chancesOf, optionsFor } from '../../functions/src/assistant/trained.js';

/** An error this small teaches nothing, and skipping it makes training several times faster. */
const LEAST_ERROR = 2e-3;

/**
 * Fits `size` weights, a power of two, by AdaGrad, so that `chancesOf` favours the `right` ones among
 * each case's `options`. The same cases always give the same weights.
 */
export function fitWeights(cases, { size, passes, rate, damping = 0.01 }) {
  const [weights, squares] = [new Float32Array(size), new Float32Array(size).fill(damping)];
  const shuffle = shuffler(randomLcg(0.21));

  function learn({ vector: { rows, values }, columns }, error, step) {
    for (const column of columns)
      for (let at = 0; at < rows.length; at++) {
        const cell = (rows[at] + column) & (size - 1);
        const slope = error * values[at];
        weights[cell] -= (step * slope) / Math.sqrt((squares[cell] += slope * slope));
      }
  }

  for (let pass = 0; pass < passes; pass++) {
    for (const { options, right } of shuffle(cases)) {
      const chances = chancesOf(weights, options);
      const ofRight = sum(right, (at) => chances[at]);
      chances.forEach((chance, at) => {
        const error = right.includes(at) ? chance - chance / ofRight : chance;
        if (Math.abs(error) > LEAST_ERROR) learn(options[at], error, rate * (1 - pass / passes));
      });
    }
  }
  return weights;
}

/** A classifier for examples that each have a `vector` and the `name` of their class. */
export function fitClassifier(examples, settings) {
  const classes = [...new Set(examples.map(({ name }) => name))];
  const cases = examples.map(({ vector, name }) => ({
    // Kept for every example, these would be millions of objects.
    get options() {
      return optionsFor(classes, vector);
    },
    right: [classes.indexOf(name)],
  }));
  return { classes, weights: fitWeights(cases, settings) };
}
