const ROUNDS = 8;
const LEARNING_RATE = 0.45;
const USUAL_FEATURES = 14;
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

  // Training is most of the assistant's start-up, hence the plain loops over one reused array.
  const scores = new Float64Array(labels.length);
  function probabilities(rows) {
    scores.fill(0);
    for (const row of rows) for (let at = 0; at < scores.length; at++) scores[at] += row[at];
    // Otherwise a long question would look certain only for having many words.
    const damping = Math.min(1, USUAL_FEATURES / rows.length);
    let total = 0;
    for (let at = 0; at < scores.length; at++) total += scores[at] = Math.exp(scores[at] * damping);
    for (let at = 0; at < scores.length; at++) scores[at] /= total;
    return scores;
  }

  const lessons = examples.map(({ label, features, weight }) => ({
    right: labels.indexOf(label),
    rows: rowsOf(features),
    weight,
  }));
  const steps = ROUNDS * lessons.length;
  for (let step = 0; step < steps; step++) {
    const { right, rows, weight } = lessons[(step * STRIDE) % lessons.length];
    const rate = LEARNING_RATE * weight * (1 - step / steps);
    const guess = probabilities(rows);
    for (let at = 0; at < guess.length; at++) {
      const error = Number(at === right) - guess[at];
      if (Math.abs(error) > NEGLIGIBLE_ERROR) for (const row of rows) row[at] += rate * error;
    }
  }

  return (features) => {
    const result = probabilities(rowsOf(features));
    return Object.fromEntries(labels.map((label, at) => [label, result[at]]));
  };
}
