import MiniSearch from 'minisearch';

const MOST_RESULTS = 40;
const EXACT_TITLE_BOOST = 10;

const OPTIONS = {
  fields: ['title', 'names', 'text'],
  searchOptions: {
    boost: { title: 4, names: 2 },
    prefix: (_word, index, words) => index === words.length - 1,
    fuzzy: (word) => word.length > 4 && 0.2,
  },
};

const tokenize = MiniSearch.getDefault('tokenize');

/** Keeps each word only in its best field, or a term with many aliases would beat a closer title. */
function withoutRepeats(entry) {
  const seen = new Set();
  const unseen = (text) =>
    tokenize(text.toLowerCase()).filter((word) => !seen.has(word) && seen.add(word));
  return Object.fromEntries(OPTIONS.fields.map((field) => [field, unseen(entry[field]).join(' ')]));
}

/** Returns `search(query)`, whose results are `{ lesson }` or `{ term }`, the best first. */
export function createSearch(lessons, terms) {
  const namesOf = new Map(terms.map(({ id, title, aliases }) => [id, [title, ...aliases]]));
  const entries = [
    ...lessons.map((lesson) => ({
      result: { lesson },
      title: lesson.title,
      names: lesson.topics.flatMap((id) => namesOf.get(id) ?? id).join(' '),
      text: [lesson.summary, ...lesson.keywords].join(' '),
    })),
    ...terms.map((term) => ({
      result: { term },
      title: term.title,
      names: term.aliases.join(' '),
      text: term.definition,
    })),
  ];
  const index = new MiniSearch(OPTIONS);
  index.addAll(entries.map((entry, id) => ({ ...withoutRepeats(entry), id })));

  return (query) => {
    const boostDocument = (id) =>
      entries[id].title.toLowerCase() === query.toLowerCase() ? EXACT_TITLE_BOOST : 1;
    const withEveryWord = index.search(query, { combineWith: 'AND', boostDocument });
    const hits = withEveryWord.length > 0 ? withEveryWord : index.search(query);
    return hits.slice(0, MOST_RESULTS).map(({ id }) => entries[id].result);
  };
}
