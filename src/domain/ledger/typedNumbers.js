import Big from 'big.js';

import { provenMark, readNumber } from '../csv/numbers.js';

/** East Asian keyboards type full-width forms; Arabic and Persian ones have their own digits. */
const toLatin = (text) =>
  text
    .normalize('NFKC')
    .replace(/[٠-٩۰-۹]/g, (digit) => digit.charCodeAt(0) % 16)
    .replace('٫', '.');

/**
 * The exact number typed, or undefined. Either decimal mark is taken, since some keypads offer
 * only one; the locale's decides `1,234`. With `grouping` off, that is never a thousand and more.
 */
export function parseTyped(typed, localeMark, { grouping = true } = {}) {
  const text = toLatin(typed);
  if (/[^\d\s.,'’$€£¥-]/.test(text)) return undefined;
  const mark = provenMark(text) ?? localeMark;
  if (!grouping && text.includes(mark === '.' ? ',' : '.')) return undefined;
  return readNumber(text, mark);
}

/** A number as a field shows it: every digit, no exponent and no grouping. */
export const toTyped = (number, localeMark) => Big(number).toFixed().replace('.', localeMark);
