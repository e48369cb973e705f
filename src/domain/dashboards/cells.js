import { widgetLock } from './locks.js';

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
