import { proseOf } from '@satlight/core/lessons';
import { greatest } from 'd3-array';
import MiniSearch from 'minisearch';

import { plainText } from '../reading/plainText.js';

const MOST_RESULTS = 40;
const EXACT_TITLE_BOOST = 10;
const SENTENCE = /[^\s•].*?(?:[.!?](?= [A-Z])|$)/gm;

const OPTIONS = {
  fields: ['title', 'names', 'summary', 'text'],
  searchOptions: {
    boost: { title: 4, names: 2, text: 0.25 },
    prefix: (_word, index, words) => index === words.length - 1,
    fuzzy: (word) => word.length > 4 && 0.2,
  },
};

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

/** The sentence that best shows why a lesson was found, unless its title and summary do. */
function excerptOf({ title, summary, text }, words) {
  const countIn = (piece) => new Set(wordsIn(piece).filter((word) => words.includes(word))).size;
  const best = greatest(text?.match(SENTENCE) ?? [], countIn);
  return best && countIn(best) > countIn(`${title} ${summary}`) ? best : undefined;
}

/**
 * Returns `search(query)`, whose results are `{ lesson, excerpt }` or `{ term }`, the best first.
 * A lesson that is only an outline is found by its title, summary and topics.
 */
export function createSearch(lessons, terms) {
  const namesOf = new Map(terms.map(({ id, title, aliases }) => [id, [title, ...aliases]]));
  const entries = [
    ...lessons.map((lesson) => ({
      result: { lesson },
      title: lesson.title,
      names: lesson.topics.flatMap((id) => namesOf.get(id) ?? id).join(' '),
      summary: lesson.summary,
      text: lesson.body && plainText(proseOf(lesson)),
    })),
    ...terms.map((term) => ({
      result: { term },
      title: term.title,
      names: term.aliases.join(' '),
      summary: term.definition,
    })),
  ];
  const index = new MiniSearch(OPTIONS);
  index.addAll(entries.map((entry, id) => ({ ...withoutRepeats(entry), id })));

  return (query) => {
    const boostDocument = (id) =>
      entries[id].title.toLowerCase() === query.toLowerCase() ? EXACT_TITLE_BOOST : 1;
    const withEveryWord = index.search(query, { combineWith: 'AND', boostDocument });
    const hits = withEveryWord.length > 0 ? withEveryWord : index.search(query);
    return hits.slice(0, MOST_RESULTS).map(({ id, terms: words }) => ({
      ...entries[id].result,
      excerpt: excerptOf(entries[id], words),
    }));
  };
}
