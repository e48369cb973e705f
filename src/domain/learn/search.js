import { blocksOf, lessonsTeaching, proseOf } from '@satlight/core/lessons';
import { greatest, sort } from 'd3-array';
import { lexer } from 'marked';
import MiniSearch from 'minisearch';

import { plainText } from '../reading/markdownText.js';

const MOST_RESULTS = 40;
const EXACT_TITLE_BOOST = 10;
const SENTENCE = /[^\s•].*?(?:[.!?](?= [A-Z])|$)/gm;

const QUESTIONS = [
  /^(?:what|how) (?:do|does) (.+?)(?: mean| work| do)?$/,
  /^(?:what|who)(?: is| are| was| were| s|s) (.+)/,
  /^(?:define|explain|meaning of|definition of|tell me about) (.+)/,
  /^(.+) (?:meaning|definition|explained)$/,
];

const OPTIONS = {
  fields: ['title', 'names', 'summary', 'text'],
  searchOptions: {
    boost: { title: 4, names: 2, text: 0.25 },
    prefix: (_word, index, words) => index === words.length - 1,
  },
};

const fuzzy = (word) => word.length > 4 && 0.2;
// Each is tried only if the one before finds nothing, so "mining" does not bring up "mixing".
const TRIES = [{ combineWith: 'AND' }, { combineWith: 'AND', fuzzy }, { fuzzy }];

const tokenize = MiniSearch.getDefault('tokenize');
const wordsIn = (text) => tokenize(text.toLowerCase());

/** Keeps each word only in its best field, or a term with many aliases would beat a closer title. */
function withoutRepeats({ title, names, summary, text }) {
  const seen = new Set();
  const unseen = (field) =>
    wordsIn(field)
      .filter((word) => !seen.has(word) && seen.add(word))
      .join(' ');
  return { title: unseen(title), names: unseen(names), summary: unseen(summary), text };
}

const phraseOf = (text) => wordsIn(text).join(' ').trim();

/** "The miners" and "miner" are the same name. */
const nameKey = (text) => phraseOf(text).replace(/^(an?|the) |s$/g, '');

/** The sentence that best shows why a lesson was found, unless its title and summary do. */
function excerptOf({ title, summary, text }, words) {
  const countIn = (piece) => new Set(wordsIn(piece).filter((word) => words.includes(word))).size;
  const best = greatest(text?.match(SENTENCE) ?? [], countIn);
  return best && countIn(best) > countIn(`${title} ${summary}`) ? best : undefined;
}

/** An excerpt as it is written in a lesson's address, where no character may need escaping. */
export const passageKey = (excerpt) => excerpt.match(/[a-z0-9]+/gi)?.join('-') ?? '';

/** A lesson's blocks, in which the paragraph that holds such a key stands alone and is `found`. */
export function blocksAround(lesson, key) {
  return blocksOf(lesson).flatMap((block) => {
    const paragraphs = key && block.text ? lexer(block.text).map(({ raw }) => raw) : [];
    const at = paragraphs.findIndex((paragraph) => passageKey(plainText(paragraph)).includes(key));
    if (at < 0) return block;
    return [
      { text: paragraphs.slice(0, at).join('').trim() },
      { text: paragraphs[at], found: true },
      {
        text: paragraphs
          .slice(at + 1)
          .join('')
          .trim(),
      },
    ];
  });
}

/**
 * Returns `search(query, wholeLessons)`, whose results are `{ lesson, excerpt }` or `{ term }`, the
 * best first. A lesson's text is indexed when it is first passed in. Until then the lesson is found
 * by its title, summary and topics.
 */
export function createSearch(lessons, terms) {
  const namesOf = new Map(terms.map(({ id, title, aliases }) => [id, [title, ...aliases]]));
  // Later entries win, so a title beats another term's alias.
  const termsByName = new Map([
    ...terms.flatMap((term) => [...term.aliases, term.id].map((name) => [nameKey(name), term])),
    ...terms.map((term) => [nameKey(term.title), term]),
  ]);
  const entries = [
    ...lessons.map((lesson) => ({
      result: { lesson },
      title: lesson.title,
      names: lesson.topics.flatMap((id) => namesOf.get(id) ?? id).join(' '),
      summary: lesson.summary,
    })),
    ...terms.map((term) => ({
      result: { term },
      title: term.title,
      names: term.aliases.join(' '),
      summary: term.definition,
    })),
  ];
  const documentAt = (id) => ({ ...withoutRepeats(entries[id]), id });
  const index = new MiniSearch(OPTIONS);
  index.addAll(entries.map((_, id) => documentAt(id)));
  const textless = new Map(lessons.map((lesson, id) => [lesson.id, id]));

  function addText(lesson) {
    const id = textless.get(lesson.id);
    if (!lesson.body || !textless.delete(lesson.id)) return;
    index.remove(documentAt(id));
    entries[id].text = plainText(proseOf(lesson));
    index.add(documentAt(id));
  }

  function find(words, query) {
    const boostDocument = (id) =>
      entries[id].title.toLowerCase() === query.toLowerCase() ? EXACT_TITLE_BOOST : 1;
    const hits = TRIES.reduce(
      (found, options) =>
        found.length > 0 ? found : index.search(words, { ...options, boostDocument }),
      [],
    );
    return hits.slice(0, MOST_RESULTS).map(({ id, terms: matched }) => ({
      ...entries[id].result,
      excerpt: excerptOf(entries[id], matched),
    }));
  }

  return (query, wholeLessons = []) => {
    wholeLessons.forEach(addText);
    // "What is mining?" asks for a definition, and only its subject says which.
    const subject = QUESTIONS.map((form) => form.exec(phraseOf(query))?.[1]).find(Boolean);
    const results = find(subject?.replace(/^(an?|the) /, '') ?? query, query);
    const term =
      termsByName.get(nameKey(query)) ??
      (subject && (termsByName.get(nameKey(subject)) ?? results.find((hit) => hit.term)?.term));
    if (!term) return results;
    const [teacher] = subject ? lessonsTeaching(lessons, term.id) : [];
    const others = results.filter((hit) => hit.term !== term);
    return [{ term }, ...sort(others, ({ lesson }) => !teacher || lesson !== teacher)];
  };
}
