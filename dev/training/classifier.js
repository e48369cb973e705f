import { mean, shuffler } from 'd3-array';
import { randomLcg } from 'd3-random';

import { scoresOf, softmax, unitVector } from '../../functions/src/assistant/trained.js';

/** An error this small teaches nothing, and skipping it makes training several times faster. */
const LEAST_ERROR = 2e-3;
/** A pair of words repeats what each of them says, so it counts for less. */
const PAIR_WEIGHT = 0.6;

/**
 * Numbers the features of some examples, and gives each example as a vector of them. A pair of words
 * must be seen twice. `rareness` is how much more a rare feature counts.
 */
export function tabulate(examples, { rareness = 0, shortest = 0 } = {}) {
  const [numbers, counts] = [new Map(), []];
  const lists = examples.map(({ features }) => {
    const seen = new Set();
    for (const feature of features) {
      let number = numbers.get(feature);
      if (number === undefined) numbers.set(feature, (number = counts.push(0) - 1));
      seen.add(number);
    }
    for (const number of seen) counts[number] += 1;
    return [...seen];
  });

  const kept = [...numbers].filter(
    ([feature, number]) => counts[number] > 1 || !feature.includes(' '),
  );
  const rowOf = new Int32Array(counts.length).fill(-1);
  const ids = new Map(kept.map(([feature, number], row) => [feature, (rowOf[number] = row)]));
  const rarity = Float32Array.from(
    kept,
    ([feature, number]) =>
      Math.log(1 + examples.length / counts[number]) ** rareness *
      (feature.includes(' ') ? PAIR_WEIGHT : 1),
  );
  const vectors = lists.map((list) =>
    unitVector(
      { rarity, shortest },
      list.map((number) => rowOf[number]).filter((row) => row >= 0),
    ),
  );
  return { ids, rarity, shortest, examples, vectors };
}

/**
 * A classifier whose features have an empty weight for each label and group that they were seen
 * with. It learns from the examples for which `labelOf` gives a label.
 */
function layOut(
  { ids, rarity, shortest, examples, vectors },
  { labelOf = ({ key }) => key, groupOf = () => 'all' },
) {
  const labels = [...new Set(examples.map(labelOf))].filter(Boolean);
  const numbers = new Map(labels.map((label, at) => [label, at]));
  const groupNames = [...new Set(labels.map(groupOf))];
  const groups = Uint16Array.from(
    labels,
    (label) => labels.length + groupNames.indexOf(groupOf(label)),
  );
  const columnCount = labels.length + groupNames.length;
  const cases = vectors
    .map(({ rows, values }, at) => ({ rows, values, label: numbers.get(labelOf(examples[at])) }))
    .filter(({ label }) => label >= 0);

  const holders = Array.from(rarity, () => []);
  for (const one of cases) for (const row of one.rows) holders[row].push(one);
  const [starts, columns, lastRow] = [[0], [], new Int32Array(columnCount).fill(-1)];
  function add(column, row) {
    if (lastRow[column] !== row) columns.push(column);
    lastRow[column] = row;
  }
  holders.forEach((held, row) => {
    for (const { label } of held) {
      add(label, row);
      add(groups[label], row);
    }
    starts.push(columns.length);
  });

  const cells = {
    starts: new Uint32Array(starts),
    columns: new Uint16Array(columns),
    weights: new Float32Array(columns.length),
  };
  return {
    classifier: { ids, rarity, shortest, labels, groups, columnCount, ...cells },
    cases,
    holders,
  };
}

/** One AdaGrad step on one example. */
function learn(classifier, { rows, values }, label, step, squares, errors) {
  const { starts, columns, weights, groups } = classifier;
  softmax(scoresOf(classifier, { rows, values }, errors.fill(0)))[label] -= 1;
  errors.fill(0, groups.length);
  for (let at = 0; at < groups.length; at++) errors[groups[at]] += errors[at];

  for (let at = 0; at < rows.length; at++) {
    const value = values[at];
    for (let cell = starts[rows[at]], end = value && starts[rows[at] + 1]; cell < end; cell++) {
      const error = errors[columns[cell]];
      if (Math.abs(error) < LEAST_ERROR) continue;
      const slope = error * value;
      weights[cell] -= (step * slope) / Math.sqrt((squares[cell] += slope * slope));
    }
  }
}

/**
 * Fits a softmax classifier to a table of examples. Each pass hides some of an
 * example's features, so that no answer comes to hang on one word. The same examples always give
 * the same classifier.
 */
export function fitClassifier(
  table,
  { passes, rate = 1, hidden = 0.2, damping = 0.01, ...layout },
) {
  const { classifier, cases } = layOut(table, layout);
  const random = randomLcg(0.21);
  const squares = new Float32Array(classifier.weights.length).fill(damping);
  const errors = new Float32Array(classifier.columnCount);
  for (let pass = 0; pass < passes; pass++) {
    for (const one of shuffler(random)(cases)) {
      const values = one.values.map((value) => (random() < hidden ? 0 : value));
      learn(
        classifier,
        { rows: one.rows, values },
        one.label,
        rate * (1 - pass / (passes + 1)),
        squares,
        errors,
      );
    }
  }
  return classifier;
}

/**
 * Gives each label and each group the profile of its examples' features. With some 1,700 labels of
 * a few dozen examples each, this finds the answer to a stranger's message more often than a fitted
 * classifier does. `repeats` is how much a feature's further uses add, and `evenness` how far a
 * label with many examples is scaled down.
 */
export function profileClassifier(table, { repeats, evenness, groupShare, ...layout }) {
  const { classifier, holders } = layOut(table, layout);
  const { starts, columns, weights, groups, rarity, columnCount } = classifier;

  const [uses, squares] = [new Float32Array(columnCount), new Float32Array(columnCount)];
  holders.forEach((held, row) => {
    for (const { rows, label } of held) {
      uses[label] += 1 / Math.sqrt(rows.length);
      uses[groups[label]] += 1 / Math.sqrt(rows.length);
    }
    for (let cell = starts[row]; cell < starts[row + 1]; cell++) {
      weights[cell] = uses[columns[cell]] ** repeats * rarity[row];
      squares[columns[cell]] += weights[cell] ** 2;
    }
    for (const { label } of held) uses[label] = uses[groups[label]] = 0;
  });

  const lengths = squares.map(Math.sqrt);
  const [ofLabels, ofGroups] = [
    mean(lengths.subarray(0, groups.length)),
    mean(lengths.subarray(groups.length)),
  ];
  const scales = lengths.map((length, column) => {
    const [share, usual] = column < groups.length ? [1, ofLabels] : [groupShare, ofGroups];
    return share / (length ** evenness * usual ** (1 - evenness));
  });
  return { ...classifier, weights: weights.map((weight, cell) => weight * scales[columns[cell]]) };
}
