import { least } from 'd3-array';

import { clamp } from '../clamp.js';

const SHORTEST_PANEL = 48;
const SHORTEST_PRICE = 100;

/** The least height in which the price and the named panels can be read. */
export const leastHeight = (names) => SHORTEST_PRICE + names.length * SHORTEST_PANEL;

/** Stacks the price and the named indicator panels in `height`, each as `{ top, bottom }`. */
export function stackPanels(height, names) {
  const each = Math.round(clamp(height * 0.2, SHORTEST_PANEL, 140));
  const priceHeight = height - each * names.length;
  const below = names.map((name, place) => {
    const top = priceHeight + place * each;
    return [name, { top, bottom: top + each }];
  });
  return { price: { top: 0, bottom: priceHeight }, ...Object.fromEntries(below) };
}

/** Moves each of some `heights` as little as keeps it a `gap` from those before it. */
export function spreadOut(heights, gap) {
  const taken = [];
  for (const height of heights.map(Math.round)) {
    const choices = [height, ...taken.flatMap((other) => [other - gap, other + gap])];
    const free = choices.filter((spot) => taken.every((other) => Math.abs(spot - other) >= gap));
    taken.push(least(free, (spot) => Math.abs(spot - height)));
  }
  return taken;
}
