import { DAY_MS } from '@satlight/core/time';
import { bisectLeft, extent } from 'd3-array';
import { scaleLinear } from 'd3-scale';

import { seededNormal } from './random.js';

/** The broken line through `[x, y]` points, level beyond both ends. */
export const lineThrough = (points) =>
  points.length === 1
    ? () => points[0][1]
    : scaleLinear(
        points.map(([x]) => x),
        points.map(([, y]) => y),
      ).clamp(true);

export const datedPoints = (byDate) =>
  Object.entries(byDate)
    .map(([date, value]) => [Date.parse(date), value])
    .sort(([a], [b]) => a - b);

/** Daily noise that drifts back to zero, in calm and stormy spells as a market has. */
function createNoise({ name, start, volatilityOn, persistence }) {
  const normal = seededNormal(name);
  const values = [0];
  let storm = 0;

  return (day) => {
    const index = (day - start) / DAY_MS;
    while (values.length <= index) {
      storm = 0.9 * storm + 0.17 * normal();
      const step = volatilityOn(start + values.length * DAY_MS) * Math.exp(storm) * normal();
      values.push(persistence * values.at(-1) + step);
    }
    return values[index];
  };
}

function reflectInto([low, high], value) {
  const span = high - low;
  return high - Math.abs((Math.abs(value - low) % (2 * span)) - span);
}

/**
 * A seeded walk that passes exactly through each `[day, value]` landmark and wanders on around the
 * last. Between two of its `turns`, the landmarks that are highs and lows, it passes neither.
 */
export function createWalk({ name, landmarks, turns = [], volatilityOn, persistence = 0.96 }) {
  const noiseOn = createNoise({ name, start: landmarks[0][0], volatilityOn, persistence });
  const trendOn = lineThrough(
    landmarks.map(([day, value]) => [day, Math.log(value) - noiseOn(day)]),
  );
  const turnDays = turns.map(([day]) => day);

  return (day) => {
    const level = trendOn(day) + noiseOn(day);
    const next = bisectLeft(turnDays, day);
    if (next === 0 || next === turns.length) return Math.exp(level);
    const bounds = extent([turns[next - 1], turns[next]], ([, value]) => Math.log(value));
    return Math.exp(reflectInto(bounds, level));
  };
}
