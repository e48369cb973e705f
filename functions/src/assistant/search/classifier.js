const ROUNDS = 8;
const LEARNING_RATE = 0.25;
const NEGLIGIBLE_ERROR = 0.002;
// Any prime that does not divide the number of examples visits them all, well mixed.
const STRIDE = 104_729;

/**
 * Logistic regression over `{ label, features, weight }` examples. Returns a function from features
 * to each label's probability. Nothing is random, so every server learns the same.
 */
export function trainClassifier(examples) {
  const labels = [...new Set(examples.map(({ label }) => label))];
  const weights = new Map();
  for (const { features } of examples) {
    for (const feature of features)
      if (!weights.has(feature)) weights.set(feature, new Float32Array(labels.length));
  }
  const rowsOf = (features) => features.map((feature) => weights.get(feature)).filter(Boolean);

  function probabilities(rows) {
    const scores = new Float64Array(labels.length);
    for (const row of rows) for (let at = 0; at < scores.length; at++) scores[at] += row[at];
    const highest = Math.max(...scores);
    const odds = scores.map((score) => Math.exp(score - highest));
    const total = odds.reduce((sum, one) => sum + one);
    return odds.map((one) => one / total);
  }

  const lessons = examples.map((example) => ({ ...example, rows: rowsOf(example.features) }));
  for (let step = 0; step < ROUNDS * lessons.length; step++) {
    const { label, rows, weight } = lessons[(step * STRIDE) % lessons.length];
    const rate = LEARNING_RATE * weight * (1 - step / (ROUNDS * lessons.length));
    probabilities(rows).forEach((probability, at) => {
      const error = Number(labels[at] === label) - probability;
      if (Math.abs(error) > NEGLIGIBLE_ERROR) for (const row of rows) row[at] += rate * error;
    });
  }

  return (features) => {
    const result = probabilities(rowsOf(features));
    return Object.fromEntries(labels.map((label, at) => [label, result[at]]));
  };
}
