const ROUNDS = 12;
const LEARNING_RATE = 0.3;
const USUAL_FEATURES = 24;
// Each round hides a different third of the features, so that no example is learnt by one word.
const HIDE_EVERY = 3;
const NEGLIGIBLE_ERROR = 0.002;
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

/** Spreads neighbours far apart, since examples arrive grouped by label. */
const mixed = (items) =>
  items
    .map((item, at) => ({ item, place: (at * GOLDEN_RATIO) % 1 }))
    .sort((a, b) => a.place - b.place)
    .map(({ item }) => item);

/**
 * Logistic regression over `{ label, features, weight }` examples, whose first feature is the bias.
 * Returns a function from features to each label's probability. Nothing is random, so every server
 * learns the same.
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

  const lessons = mixed(examples).map(({ label, features, weight }) => ({
    right: labels.indexOf(label),
    rows: rowsOf(features),
    weight,
  }));
  const steps = ROUNDS * lessons.length;
  for (let step = 0; step < steps; step++) {
    const { right, rows: allRows, weight } = lessons[step % lessons.length];
    const turn = Math.floor(step / lessons.length) + (step % lessons.length);
    const rows = allRows.filter((_row, at) => at === 0 || (at + turn) % HIDE_EVERY !== 0);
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
