import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';

/** Far below the 2 MB that Android can read back, and short enough to compress between frames. */
export const PAGE_LENGTH = 100_000;

const SECOND_HALF_OF_PAIR = /[\uDC00-\uDFFF]/;

function evenPages(text) {
  const count = Math.ceil(text.length / PAGE_LENGTH);
  const cut = (index) => {
    const at = Math.round((text.length * index) / count);
    // Half an emoji cannot be written as UTF-8.
    return SECOND_HALF_OF_PAIR.test(text.charAt(at)) ? at + 1 : at;
  };
  return Array.from({ length: count }, (_, index) => text.slice(cut(index), cut(index + 1)));
}

/**
 * Cuts a text into pages, keeping the `earlier` pages that it still starts and ends with. One
 * edit to a long ledger then costs one page, in time and in free space.
 */
export function cutIntoPages(text, earlier) {
  let rest = text;
  let [first, last] = [0, earlier.length];
  while (first < last && rest.startsWith(earlier[first]))
    rest = rest.slice(earlier[first++].length);
  while (first < last && rest.endsWith(earlier[last - 1]))
    rest = rest.slice(0, -earlier[--last].length);
  return [...earlier.slice(0, first), ...evenPages(rest), ...earlier.slice(last)];
}

export const toBase64 = (bytes) => btoa(strFromU8(bytes, true));
export const fromBase64 = (text) => strToU8(atob(text), true);

/** Pages are compressed so that the old and the new copy of the longest ledger fit side by side. */
export const packPage = (text) => toBase64(deflateSync(strToU8(text), { level: 3 }));

export const unpackPage = (packed) => strFromU8(inflateSync(fromBase64(packed)));
