import Big from 'big.js';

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

/** What stands beside the digits of `0.5 BTC` or `€20`. */
export const writtenUnit = (text) => partsOf(text)?.unit;

/** The decimal mark that a number proves, if any: `1,234` could be read either way. */
export function provenMark(text) {
  const digits = partsOf(text)?.digits ?? '';
  const marks = digits.replace(/\d/g, '');
  if (!marks || /^[1-9]\d{0,2}[.,]\d{3}$/.test(digits)) return undefined;
  const last = marks.at(-1);
  return marks.length > 1 && marks[0] === last ? otherMark(last) : last;
}

/**
 * The exact value with its sign, or undefined if it is not a number. `usualMark` decides a
 * number that proves no decimal mark itself; without one, such a number cannot be read.
 */
export function readNumber(text, usualMark) {
  const parts = partsOf(text);
  if (!parts || NOT_A_UNIT.test(parts.unit)) return undefined;
  const mark = /[.,]/.test(parts.digits) ? (provenMark(text) ?? usualMark) : '.';
  if (!GROUPED[mark]?.test(parts.digits)) return undefined;
  const digits = parts.digits.replaceAll(otherMark(mark), '').replace(',', '.');
  return Big(`${parts.negative ? '-' : ''}${digits}${parts.exponent}`);
}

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
