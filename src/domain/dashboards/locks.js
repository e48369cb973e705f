// Locks are worked out from the tier's limits and never saved, so a renewal lifts them all.
// Each function gives the name of the limit that is in the way, or null.

export const dashboardLock = (place, limits) => (place < limits.dashboards ? null : 'dashboards');

/** `needs` is the entry of the tiers table that a premium type of widget depends on. */
export function widgetLock({ needs }, place, limits) {
  if (needs && !limits[needs]) return needs;
  return place < limits.widgetsPerDashboard ? null : 'widgetsPerDashboard';
}

/** The chosen dashboard, or the first while that one is locked. */
export const shownDashboard = ({ items, chosenId }, limits) =>
  items.find(({ id }, place) => id === chosenId && !dashboardLock(place, limits)) ?? items[0];

/**
 * Each widget with what drawing it needs: its `type`, `place`, `lock` and checked `config`. Only
 * the first that can be a feature card gets `mayFeature`.
 */
export function cellsOf(widgets, typeOf, limits) {
  const cells = widgets.map((widget, place) => {
    const type = typeOf(widget);
    const config = type.configSchema?.parse(widget.config);
    return { widget, type, place, config, lock: widgetLock(type, place, limits) };
  });
  const featured = cells.find(
    ({ widget, type, lock }) => !lock && type.featureSizes?.includes(widget.size),
  );
  return cells.map((cell) => ({ ...cell, mayFeature: cell === featured }));
}
