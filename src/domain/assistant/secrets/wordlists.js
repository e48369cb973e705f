import { wordlist as czech } from '@scure/bip39/wordlists/czech.js';
import { wordlist as english } from '@scure/bip39/wordlists/english.js';
import { wordlist as french } from '@scure/bip39/wordlists/french.js';
import { wordlist as italian } from '@scure/bip39/wordlists/italian.js';
import { wordlist as japanese } from '@scure/bip39/wordlists/japanese.js';
import { wordlist as korean } from '@scure/bip39/wordlists/korean.js';
import { wordlist as portuguese } from '@scure/bip39/wordlists/portuguese.js';
import { wordlist as simplifiedChinese } from '@scure/bip39/wordlists/simplified-chinese.js';
import { wordlist as spanish } from '@scure/bip39/wordlists/spanish.js';
import { wordlist as traditionalChinese } from '@scure/bip39/wordlists/traditional-chinese.js';
import { greatest } from 'd3-array';

// Four letters tell the English words apart, and metal backups hold no more.
const STEM_LENGTH = 4;
const OTHER_LANGUAGES = [
  czech,
  french,
  italian,
  japanese,
  korean,
  portuguese,
  simplifiedChinese,
  spanish,
  traditionalChinese,
];

/** Lower case, without accents or invisible characters. */
export const folded = (text) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\u200b-\u200d\u00ad]/g, '')
    .toLowerCase();

// Two words that are one typing slip apart share one of these.
const slipsOf = (word) => [
  word,
  ...[...word].map((_, at) => word.slice(0, at) + word.slice(at + 1)),
];

let index;
const words = () =>
  (index ??= {
    english: new Set(english),
    languages: [
      english.flatMap((word) => [word, word.slice(0, STEM_LENGTH)]),
      ...OTHER_LANGUAGES.map((list) => folded(list.join(' ')).split(' ')),
    ].map((list) => new Set(list)),
    slips: new Set(english.flatMap(slipsOf)),
  });

export const isEnglishWord = (word) => words().english.has(word);
export const isListed = (word) => words().languages.some((list) => list.has(word));

/** The most of these words that any one language lists, since no phrase mixes two. */
export const inOneLanguage = (some) =>
  greatest(
    words().languages.map((list) => some.filter((word) => list.has(word))),
    ({ length }) => length,
  );

/** Whether a word is one slip from a listed one. A plural is a sign of a sentence instead. */
export const isMistyped = (word) =>
  word.length > 2 &&
  !isEnglishWord(word.replace(/s$/, '')) &&
  slipsOf(word).some((slip) => words().slips.has(slip));
