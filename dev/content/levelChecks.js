import { LEVELS } from '@satlight/core/levels';
import { fleschKincaid } from 'flesch-kincaid';
import path from 'node:path';
import { syllable } from 'syllable';
import { z } from 'zod';

import { CONTENT_DIR, readYaml } from '../../functions/src/content/files.js';
import { countWords, LINK, plainText, sentencesOf } from '../../functions/src/content/prose.js';

const HIGHEST_GRADE = 8;
const MOST_SHARED_SENTENCES = 0.3;
const MOST_SHARED_WORD_PAIRS = 0.6;
/** A shorter sentence, such as "No." or "It is a scam.", may rightly open every level. */
const TELLING_SENTENCE_WORDS = 6;
const ANALOGY = /\b(think of|imagine|is like an?)\b/i;

const terms = z.array(z.string().regex(/^[\w %/-]+$/));
const jargonSchema = z.strictObject({ explained: z.record(z.string(), terms), unexplained: terms });

export const JARGON_FILE = path.join(CONTENT_DIR, 'jargon.yaml');

let jargon;

/** Each term with the topics that explain it, longest first, so "hash rate" is not read as "hash". */
export function readJargon() {
  if (jargon) return jargon;
  const { explained, unexplained } = readYaml(JARGON_FILE, jargonSchema);
  jargon = [...new Set([...Object.values(explained).flat(), ...unexplained])]
    .sort((a, b) => b.length - a.length)
    .map((term) => ({
      term,
      topics: Object.keys(explained).filter((id) => explained[id].includes(term)),
      pattern: new RegExp(`\\b${term}(?:e?s)?\\b`, /[A-Z]/.test(term) ? 'g' : 'gi'),
    }));
  return jargon;
}

/** The terms that a text uses and neither links nor is about. One link serves the whole text. */
export function unexplainedTerms(markdown, { id, title = '' } = {}) {
  const links = [...markdown.matchAll(LINK)].filter(([, , href]) => href.startsWith('topic:'));
  const named = [title, ...links.map(([, label]) => label)].join('\n');
  let unread = markdown.replace(LINK, (link, label, href) =>
    href.startsWith('topic:') ? '\n' : label,
  );
  return readJargon().filter(({ topics, pattern }) => {
    const isUsed = unread.match(pattern);
    unread = unread.replace(pattern, '\n');
    return isUsed && !topics.includes(id) && !named.match(pattern);
  });
}

export const readingGrade = (markdown) =>
  fleschKincaid({
    sentence: sentencesOf(markdown.replace(/^(?:-|\d+\.) /gm, '\n')).length,
    word: countWords(markdown),
    syllable: syllable(plainText(markdown)),
  });

/** Why a beginner could not read a text. `topic` is the `{ id, title }` that it is about, if any. */
export function beginnerFaults(markdown, topic) {
  const grade = readingGrade(markdown);
  return [
    grade > HIGHEST_GRADE && `reads at grade ${grade.toFixed(1)}; the most is ${HIGHEST_GRADE}`,
    ...unexplainedTerms(markdown, topic).map(
      ({ term, topics: [id] }) =>
        `leaves “${term}” unexplained; use plainer words${id ? ` or link topic:${id}` : ''}`,
    ),
  ].filter(Boolean);
}

const tellingSentences = (text) =>
  sentencesOf(text).filter((sentence) => countWords(sentence) >= TELLING_SENTENCE_WORDS);

function wordPairs(text) {
  const words = text.toLowerCase().match(/[\p{L}\d]+/gu) ?? [];
  return words.slice(1).map((word, at) => `${words[at]} ${word}`);
}

/** Shares are of the shorter text, so that adding to a copy does not hide it. */
export function readAlike(...texts) {
  const sharedOf = (piecesOf) => {
    const [ours, theirs] = texts.map((text) => new Set(piecesOf(plainText(text))));
    return [...ours].filter((piece) => theirs.has(piece)).length / Math.min(ours.size, theirs.size);
  };
  return (
    sharedOf(tellingSentences) > MOST_SHARED_SENTENCES ||
    sharedOf(wordPairs) > MOST_SHARED_WORD_PAIRS
  );
}

/** The faults in `{ beginner, intermediate, advanced }` texts. `wordLimits` is by level too. */
export function levelFaults(texts, { wordLimits = {}, topic } = {}) {
  return [
    ...beginnerFaults(texts.beginner, topic).map((fault) => `beginner ${fault}`),
    ANALOGY.test(texts.advanced) && 'advanced uses a beginner’s analogy',
    ...LEVELS.flatMap((level, at) => [
      countWords(texts[level]) > wordLimits[level] &&
        `${level} has over ${wordLimits[level]} words`,
      ...LEVELS.slice(at + 1).map(
        (other) => readAlike(texts[level], texts[other]) && `${level} and ${other} read alike`,
      ),
    ]),
  ].filter(Boolean);
}
