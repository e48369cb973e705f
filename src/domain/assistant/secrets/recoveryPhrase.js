import { validateMnemonic } from '@scure/bip39';
import { wordlist } from '@scure/bip39/wordlists/english.js';

import { folded, inOneLanguage, isEnglishWord, isListed, isMistyped } from './wordlists.js';

const PHRASE_WORDS = 12;
// A computer finds two missing words in minutes, so ten give the phrase away.
const TELLING_WORDS = 10;
const LEAST_EXACT = 7;
// Ordinary words are often one letter from a listed one, so a slip counts for less.
const MISTYPED_WEIGHT = 0.6;
const LONGEST_WORD = 8;
// Sentences seldom have this many listed words in a row.
const SHORTEST_PIECE = 4;
const HALF_A_PHRASE = 6;
// Any long text has a few such pieces, but far apart.
const LONGEST_ASIDE = 20;

const wordSet = (text) => new Set(text.split(' '));

// What people put between the words as they list them.
const FILLERS = wordSet(
  'and is word number no then next last half six first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth',
);

// Sentences are full of these, and a random phrase has hardly any.
const GRAMMAR = wordSet(
  'a about after again all also am an any are as at be because been before between but by can ' +
    'could did do does for from get had has have how i if in into it its just like me more much ' +
    'must my not now of off on one only or other our out over should so some still than that the ' +
    'their them then there they this to too until use very was we were what when where which who why ' +
    'while will with would you your',
);

// Listed words that are also common in talk about money. Chance seldom puts four in one phrase.
const EVERYDAY = wordSet(
  'account address ask cash change check coin cost day exchange fee first keep key know last make ' +
    'market move need never next number often online own payment people phone phrase price real ' +
    'risk say seed sell six someone tell time trade trust two want way word work',
);

const SEPARATORS = /(?:\d+(?:st|nd|rd|th)\b|[^a-z\u1100-\u11ff\u3040-\u9fff])+/;

const wordsOf = (text) => folded(text).split(SEPARATORS).filter(Boolean);
const withoutFillers = (words) => words.filter((word) => !FILLERS.has(word));
const isUnusual = (word) => !GRAMMAR.has(word) && !EVERYDAY.has(word);

const runsOf = (words) =>
  words.flatMap((_, start) =>
    [TELLING_WORDS, PHRASE_WORDS].map((length) => words.slice(start, start + length)),
  );

function looksLikePhrase(run) {
  if (run.filter(isListed).length < LEAST_EXACT) return false;
  const words = [...new Set(run)];
  const [grammar, everyday] = [GRAMMAR, EVERYDAY].map(
    (list) => words.filter((word) => list.has(word)).length,
  );
  if (grammar + everyday <= PHRASE_WORDS / 2 && validateMnemonic(run.join(' '), wordlist))
    return true;
  // Prose repeats its words, which chance hardly ever does twice.
  if (words.length < run.length - 1) return false;
  const exact = inOneLanguage(run);
  const allowed = exact.length === PHRASE_WORDS ? 4 : 2;
  if (exact.length < LEAST_EXACT || grammar > allowed || grammar + everyday > allowed + 1)
    return false;
  const mistyped = words.filter(
    (word) => !exact.includes(word) && !GRAMMAR.has(word) && isMistyped(word),
  );
  return exact.length + mistyped.length * MISTYPED_WEIGHT >= TELLING_WORDS;
}

/** The most listed words that follow one another in letters typed without spaces. */
function longestChain(letters) {
  const endingAt = new Array(letters.length + 1).fill(0);
  for (let end = 1; end <= letters.length; end++) {
    for (let start = Math.max(0, end - LONGEST_WORD); start < end; start++) {
      if (isEnglishWord(letters.slice(start, end))) {
        endingAt[end] = Math.max(endingAt[end], endingAt[start] + 1);
      }
    }
  }
  return Math.max(...endingAt);
}

/** The stretches of listed words, each joined to the next if little was said between them. */
function piecesIn(words) {
  const groups = [];
  let [start, lastEnd] = [0, -Infinity];
  for (let end = 0; end <= words.length; end++) {
    if (isEnglishWord(words[end])) continue;
    const piece = words.slice(start, end);
    if (piece.length >= SHORTEST_PIECE && piece.filter(isUnusual).length >= piece.length / 2) {
      if (start - lastEnd > LONGEST_ASIDE) groups.push([]);
      groups.at(-1).push(...piece);
      lastEnd = end;
    }
    start = end + 1;
  }
  return groups;
}

/** Whether a text has a stretch of listed words, or little besides them. */
export function couldBePartOfPhrase(text) {
  const words = wordsOf(text);
  const listed = withoutFillers(words);
  const telling = listed.filter((word) => isListed(word) && isUnusual(word));
  const isBare = words.every(isListed) || telling.length * 2 > listed.length;
  return isBare || [words, listed].flatMap(piecesIn).length > 0;
}

const hasSixInARow = (words, leastUnusual) =>
  words.some((_, start) => {
    const run = words.slice(start, start + HALF_A_PHRASE);
    const isListedRun = run.length === HALF_A_PHRASE && run.every(isEnglishWord);
    return isListedRun && new Set(run.filter(isUnusual)).size >= leastUnusual;
  });

/** Whether six listed words stand in a row with next to nothing of a sentence among them. */
export function hasHalfAPhrase(text) {
  const words = wordsOf(text);
  return (
    hasSixInARow(words, HALF_A_PHRASE - 1) || hasSixInARow(withoutFillers(words), HALF_A_PHRASE)
  );
}

/** Whether the text holds most of a BIP-39 phrase: numbered, in pieces, run together or mistyped. */
export function hasRecoveryPhrase(text) {
  const words = wordsOf(text);
  const listed = withoutFillers(words);
  return (
    [words, listed, ...piecesIn(words), ...piecesIn(listed)]
      .flatMap(runsOf)
      .some(looksLikePhrase) || words.some((letters) => longestChain(letters) >= TELLING_WORDS)
  );
}
