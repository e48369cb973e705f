import { lineOf, phraseSet } from './cues.js';
import { wordsOf } from './words.js';

const MOST_PARTS = 3;
const JOINT = /(?<=[?.!,;])\s+|\s+(?=(?:and|n|&|also|plus)\s)/i;

const asks = (text) => phraseSet('opensAQuestion').test(lineOf(wordsOf(text)));

/** Splits "What is RSI, and is it high?" in two. A statement stays with the question beside it. */
export function partsOf(text) {
  const parts = [];
  for (const piece of text.split(JOINT)) {
    const last = parts.at(-1);
    if (!last || (asks(piece) && last.some(asks) && parts.length < MOST_PARTS)) parts.push([piece]);
    else last.push(piece);
  }
  return parts.map((pieces) => pieces.join(' '));
}
