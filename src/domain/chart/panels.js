import { clamp } from '../clamp.js';

/** Stacks the price and the named indicator panels in `height`, each as `{ top, bottom }`. */
export function stackPanels(height, names) {
  const each = Math.round(clamp(height * 0.22, 48, 140));
  const priceHeight = height - each * names.length;
  const below = names.map((name, place) => {
    const top = priceHeight + place * each;
    return [name, { top, bottom: top + each }];
  });
  return { price: { top: 0, bottom: priceHeight }, ...Object.fromEntries(below) };
}
