import { scaleLinear, scaleLog } from 'd3-scale';

export const valueScale = (domain, { log } = {}) =>
  (log ? scaleLog() : scaleLinear()).domain(domain);

/** About `count` round values. A log scale offers far more than it is asked for, so thin them. */
export function valueTicks(scale, count = 4) {
  // A narrow log scale has no round values of its own between 100 and 200.
  const [low, high] = scale.domain();
  const { ticks: ticksNear } = high < 5 * low ? valueScale([low, high]) : scale;
  // Round steps are far apart, so the nearest one may leave only a line or two.
  const ticks = ticksNear(ticksNear(count).length < 3 ? count + 2 : count);
  if (ticks.length <= count + 2) return ticks;
  const position = scale.copy().range([0, count + 1]);
  const powers = ticks.filter((tick) => Number.isInteger(Math.log10(tick)));
  return (powers.length >= 3 ? powers : ticks).reduce(
    (kept, tick) =>
      kept.length === 0 || position(tick) - position(kept.at(-1)) >= 1 ? [...kept, tick] : kept,
    [],
  );
}
