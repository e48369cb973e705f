import MiniSearch from 'minisearch';

import { isQuestionTerm, termsOf } from '../language/words.js';
import { oncePerKey } from '../../cache/derive.js';
import { plainText } from '../prose.js';
import { allTopics, namesOf } from '../topics.js';

const FIELD_BOOSTS = { names: 2, asks: 2, says: 1, text: 1 };
const QUESTION_TERM_WEIGHT = 1.5;

function entryFor(topic) {
  const answers = [{ asks: topic.asks, say: topic.definition }, ...topic.answers].map((answer) => {
    const asks = answer.asks.map(termsOf);
    const said = termsOf(plainText(answer.say));
    return { answer, asks, said, terms: new Set([...asks.flat(), ...said]) };
  });
  const names = namesOf(topic).map(termsOf);
  const fields = {
    names: names.flat(),
    asks: answers.flatMap(({ asks }) => asks.flat()),
    says: answers.flatMap(({ said }) => said),
    text: termsOf(plainText(Object.values(topic.passages).join(' '))),
  };
  const [general, ...specific] = answers;
  return { topic, names, general, specific, fields, terms: new Set(Object.values(fields).flat()) };
}

const index = oncePerKey(() => {
  const entries = [...allTopics().values()].map(entryFor);
  const search = new MiniSearch({
    fields: Object.keys(FIELD_BOOSTS),
    // Terms arrive ready-made, as arrays that MiniSearch joins with commas.
    tokenize: (terms) => terms.split(','),
    searchOptions: { boost: FIELD_BOOSTS },
  });
  search.addAll(entries.map(({ fields }, id) => ({ id, ...fields })));

  const topicCounts = new Map();
  for (const term of entries.flatMap(({ terms }) => [...terms])) {
    topicCounts.set(term, (topicCounts.get(term) ?? 0) + 1);
  }
  return { entries, search, topicCounts };
});

/** The topics that share terms with a question, as `{ entry, relevance }`, best first. */
export function searchTopics(terms) {
  const { entries, search } = index();
  return (
    search
      .search(terms.join())
      // MiniSearch multiplies by the number of terms matched, which lets common words outvote a rare one.
      .map(({ id, score, queryTerms }) => ({
        entry: entries[id],
        relevance: score / queryTerms.length,
      }))
      .sort((a, b) => b.relevance - a.relevance)
  );
}

export const entryOf = (topicId) => index().entries.find(({ topic }) => topic.id === topicId);

export const isKnownTerm = (term) => index().topicCounts.has(term);

/** How much a term says about the subject: the fewer topics use it, the more. */
export function weightOf(term) {
  if (isQuestionTerm(term)) return QUESTION_TERM_WEIGHT;
  const { entries, topicCounts } = index();
  return Math.log(1 + entries.length / ((topicCounts.get(term) ?? 0) + 2));
}
