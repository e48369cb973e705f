import { distance } from 'fastest-levenshtein';

import { hashOf, trained, vectorOf } from '../trained.js';
import { featuresOf, stemsOf, termsOf } from '../words.js';
import { amountsIn, plainly } from './amounts.js';

/** Some characters grow many times longer when they are made plain. */
const MOST_CHARACTERS = 900;
const MOST_MENDED = 4;
const TWO_SLIPS_FROM = 8;

const sortedLetters = (word) => [...word].sort().join('');

/** The commonest known word that is a slip away. Two swapped letters are one slip. */
function mend(typed, { spellings }) {
  const allowed = typed.length < TWO_SLIPS_FROM ? 1 : 2;
  const isNear = (word) => {
    const edits = Math.abs(word.length - typed.length) > allowed ? Infinity : distance(typed, word);
    return edits <= allowed || (edits === 2 && sortedLetters(typed) === sortedLetters(word));
  };
  return spellings.get(typed[0])?.find(isNear) ?? typed;
}

function withSpellingMended(text, vocabulary) {
  let left = MOST_MENDED;
  return text.replace(/\b[a-z]{4,20}\b(?!['’])/g, (word) =>
    vocabulary.known.has(word) || left-- <= 0 ? word : mend(word, vocabulary),
  );
}

const isYear = (value) => Number.isInteger(value) && value >= 2009 && value < 2050;
const sortOf = ({ unit, count, isRecord }) =>
  isRecord ? '#record' : `#${unit ?? (isYear(count) ? 'year' : 'number')}`;

/** What a classifier sees of each amount: its sort and size, and the words and amounts around it. */
function withSurroundings(amounts, text, vocabulary) {
  const between = (from, to) => stemsOf(text.slice(Math.max(0, from), to), vocabulary);
  const gaps = [...amounts, { start: text.length }].map(({ start }, at) =>
    between(amounts[at - 1]?.end ?? 0, start).filter((word) => !vocabulary.currencyStems.has(word)),
  );
  const shapes = amounts.map(
    (amount) =>
      `${sortOf(amount)}${Math.floor(Math.log10(amount.unit === 'money' ? amount.grouped : amount.count))}`,
  );

  let opening;
  return amounts.map((amount, at) => {
    const before = gaps
      .slice(0, at + 1)
      .flatMap((gap, step) => (step < at ? [...gap, sortOf(amounts[step])] : gap))
      .reverse();
    const after = [
      ...gaps[at + 1],
      amounts[at + 1] && sortOf(amounts[at + 1]),
      ...(gaps[at + 2] ?? []),
    ];
    const [deed, ...beside] = [before, gaps[at], gaps[at + 1].slice(0, 2)].map((words) =>
      words.map((word) => vocabulary.deeds.get(word)).find(Boolean),
    );
    const [sort, shape] = [sortOf(amount), shapes[at]];
    // Each amount of "at 10k, 12k and 9k" is what the first is.
    const isListed = at > 0 && gaps[at].every((word) => ['and', 'then'].includes(word));
    if (!isListed) opening = before[0];
    const near = [
      `list:${opening}`,
      `<${before[0]}`,
      `<${before[1]} ${before[0]}`,
      `>${after[0]}`,
      `>${after[0]} ${after[1]}`,
      `did:${deed}`,
      `did:${deed}:${beside}`,
    ];
    const features = [
      sort,
      shape,
      `${at} of ${amounts.length}`,
      `${shapes[at - 1]} ${shape}`,
      `${shape} ${shapes[at + 1]}`,
      `${shape} did ${deed}`,
      `did ${deed} <${before[0]}`,
      // After "sold for 21k", what was paid is a total too, and after "sold at 70k" a price.
      `did ${deed} after ${gaps[at - 1]?.at(-1)}`,
      ...near,
      ...near.map((feature) => `${sort} ${feature}`),
      ...gaps[at].slice(-5).flatMap((word) => [`«${word}`, `${sort} «${word}`]),
      ...gaps[at + 1].slice(0, 3).map((word) => `»${word}`),
    ];
    return {
      ...amount,
      followsADeed: Boolean(beside[0]),
      features,
      outline: [
        sort,
        shape,
        `${before[0]} ${sort}`,
        `${sort} ${after[0]}`,
        `${amounts[at - 1] && sortOf(amounts[at - 1])} … ${sort}`,
      ],
    };
  });
}

/** Reads a message, once: its `stems`, its `amounts`, and the `features` that it is ranked by. */
export function readMessage(typed, { mark, vocabulary = trained().vocabulary } = {}) {
  const text = plainly(withSpellingMended(plainly(typed).slice(0, MOST_CHARACTERS), vocabulary));
  const stems = stemsOf(text, vocabulary);
  const found = amountsIn(text, vocabulary.currencies, mark);
  const amounts = found.length > 0 ? withSurroundings(found, text, vocabulary) : [];
  const features = [
    `${Math.min(stems.length, 12)} words`,
    ...featuresOf(stems, vocabulary),
    ...amounts.flatMap(({ outline }) => outline),
  ];
  const terms = termsOf(stems, vocabulary);
  return { text, stems, terms, amounts, features, form: vectorOf(features) };
}

/**
 * An amount's possible roles in a skill, as options for the classifier. What one skill's examples
 * teach, such as that "at" comes before a price, also serves the others.
 */
export function roleOptions({ inputs }, { features }, roles) {
  const family = Object.keys(inputs).join('').slice(0, 24);
  const vector = vectorOf([family, ...features, ...features.map((one) => `${family} ${one}`)]);
  return roles.map((role) => ({
    vector,
    columns: [...new Set([role, ...role.split('.')])].map(hashOf),
  }));
}
