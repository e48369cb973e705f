import { sum } from 'd3-array';

// Measured in the app's heavy tabular type.
const DIGIT = 0.63;
const OTHERS = [
  [/[\s.,’]/, 0.32],
  [/[MW%₩\u3000-\uffef]/, 1],
  [/[A-Z€•]/, 0.72],
];

/** About how wide a figure is drawn, in multiples of its font size. */
export const figureWidth = (text) =>
  sum(text, (character) => OTHERS.find(([kind]) => kind.test(character))?.[1] ?? DIGIT);
