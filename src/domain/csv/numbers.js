import Big from 'big.js';

import { assetCode } from './assets.js';

const FILLER = /[\s'’]/g;
const MINUS = /[-−–(]/;
const SIGNS = /[-−–+()]/g;
const PARTS = /^([^\d.,]*)([\d.,]*\d[.,]?)(e[+-]?\d{1,2})?([^\d.,]*)$/i;

// Dropping the rest would make plain numbers of `60k`, `1.5%` and `#DIV/0!`.
const NOT_A_UNIT = /^(k|m|mm|b|bn|thousand|million|[mµμu]btc|bits?)$|[!"#%&*/:;<=>?@^_|~]/i;

const GROUPED = {
  '.': /^(\d*|[1-9]\d{0,2}(,\d{2,3})*,\d{3})(\.\d*)?$/,
  ',': /^(\d*|[1-9]\d{0,2}(\.\d{2,3})*\.\d{3})(,\d*)?$/,
};

const otherMark = (mark) => (mark === '.' ? ',' : '.');

function partsOf(text = '') {
  const [, before, digits, exponent = '', after] = PARTS.exec(text.replace(FILLER, '')) ?? [];
  if (!digits) return undefined;
  const unit = after.replace(SIGNS, '') || before.replace(SIGNS, '');
  return { digits, exponent, unit, negative: MINUS.test(before + after) };
}

/** Empty, or the lone dash that accounting formats show for nothing. */
export const isBlank = (text = '') => /^[\s$€£–—-]*$/.test(text);

export const isNonZero = (text = '') => /[1-9]/.test(text);

/** The asset that a cell such as `0.5 BTC` or `€20` names, or '' if it names none. */
export const unitOf = (text) => assetCode(partsOf(text)?.unit);

/** The decimal mark that a cell proves, if any: `1,234` could be read either way. */
export function provenMark(text) {
  const digits = partsOf(text)?.digits ?? '';
  const marks = digits.replace(/\d/g, '');
  if (!marks || /^[1-9]\d{0,2}[.,]\d{3}$/.test(digits)) return undefined;
  const last = marks.at(-1);
  return marks.length > 1 && marks[0] === last ? otherMark(last) : last;
}

/**
 * The cell's exact value with its sign, or undefined if it is not a number. `usualMark` decides a
 * cell that proves no decimal mark itself; without one, such a cell cannot be read.
 */
export function readNumber(text, usualMark) {
  const parts = partsOf(text);
  if (!parts || NOT_A_UNIT.test(parts.unit)) return undefined;
  const mark = /[.,]/.test(parts.digits) ? (provenMark(text) ?? usualMark) : '.';
  if (!GROUPED[mark]?.test(parts.digits)) return undefined;
  const digits = parts.digits.replaceAll(otherMark(mark), '').replace(',', '.');
  return Big(`${parts.negative ? '-' : ''}${digits}${parts.exponent}`);
}
