import { lineOf, phraseSet } from './cues.js';
import { wordsOf } from './words.js';

const MOST_PARTS = 3;
const MOST_CLAUSES = 4;
const CLAUSE_END = /(?<=[?.!,;:])\s+/;
const JOINT = /(?<=[?.!,;])\s+|\s+(?=(?:and|n|&|also|plus)\s)/i;

const asks = (text) => phraseSet('opensAQuestion').test(lineOf(wordsOf(text)));

/** The clauses of a message, last first, since chatter tends to come before the question. */
export const clausesOf = (text) => text.split(CLAUSE_END).slice(-MOST_CLAUSES).reverse();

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
