import { cumsum, mean } from 'd3-array';

/** A pair of words repeats what each of them says, so it counts for less. */
const PAIR_WEIGHT = 0.6;
/** How much a feature's further uses add. */
const REPEATS = 0.35;

/** Numbers the features of some texts, and says how rare each is. A pair of words must be seen twice. */
export function tabulate(texts) {
  const counts = new Map();
  for (const { features } of texts)
    for (const feature of new Set(features)) counts.set(feature, (counts.get(feature) ?? 0) + 1);
  const kept = [...counts].filter(([feature, count]) => count > 1 || !feature.includes(' '));
  return {
    ids: new Map(kept.map(([feature], row) => [feature, row])),
    rarity: Float32Array.from(
      kept,
      ([feature, count]) =>
        Math.sqrt(Math.log(1 + texts.length / count)) * (feature.includes(' ') ? PAIR_WEIGHT : 1),
    ),
  };
}

/**
 * Gives each set of texts the profile of its features, listed by feature. With some 1,800 labels of a
 * few dozen examples each, profiles find a stranger's answer more often than a fitted classifier does.
 * `evenness` is how far a profile of many texts is scaled down.
 */
export function indexOf(sets, rarity, evenness) {
  const starts = new Uint32Array(rarity.length + 1);
  const profiles = sets.map((texts) => {
    const uses = new Map();
    for (const { rows } of texts)
      for (const row of rows) uses.set(row, (uses.get(row) ?? 0) + 1 / Math.sqrt(rows.length));
    const rows = [...uses.keys()];
    for (const row of rows) starts[row + 1] += 1;
    const values = rows.map((row) => uses.get(row) ** REPEATS * rarity[row]);
    return { rows, values, length: Math.hypot(...values) };
  });
  starts.set(cumsum(starts));

  const usual = mean(profiles, ({ length }) => length) ** (1 - evenness);
  const columns = new (sets.length < 2 ** 16 ? Uint16Array : Uint32Array)(starts.at(-1));
  const weights = new Float32Array(starts.at(-1));
  const next = starts.slice();
  profiles.forEach(({ rows, values, length }, column) =>
    rows.forEach((row, at) => {
      columns[next[row]] = column;
      weights[next[row]++] = values[at] / (length ** evenness * usual);
    }),
  );
  return { count: sets.length, starts, columns, weights };
}
