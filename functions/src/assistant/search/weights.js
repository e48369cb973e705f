/** Weighs features by how few of the given sets hold them, and compares lists of them by weight. */
export function weighBy(sets, adjust = (_feature, weight) => weight) {
  const counts = new Map();
  for (const set of sets)
    for (const feature of set) counts.set(feature, (counts.get(feature) ?? 0) + 1);

  const weightFor = (feature, count) => adjust(feature, Math.log(1 + sets.length / (count + 2)));
  const weights = new Map(
    [...counts].map(([feature, count]) => [feature, weightFor(feature, count)]),
  );
  const weightOf = (feature) => weights.get(feature) ?? weightFor(feature, 0);
  const total = (features) => features.reduce((sum, feature) => sum + weightOf(feature), 0);

  return {
    weightOf,
    knows: (feature) => weights.has(feature),

    /** The share of the features that a set holds, from 0 to 1. */
    coverage: (features, set) =>
      total(features.filter((one) => set.has(one))) / total(features) || 0,

    /** How alike the features are to the nearest of some lists: 1 when they are the same. */
    closeness(features, lists) {
      const [own, size] = [new Set(features), total(features)];
      return lists.reduce((best, list) => {
        const shared = total(list.filter((one) => own.has(one)));
        return shared ? Math.max(best, shared / Math.sqrt(size * total(list))) : best;
      }, 0);
    },
  };
}
