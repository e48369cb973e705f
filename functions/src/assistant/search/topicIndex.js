import MiniSearch from 'minisearch';

import { oncePerKey } from '../../cache/derive.js';
import { phraseReplacer } from '../language/phraseReplacer.js';
import { isEverydayStem } from '../language/spelling.js';
import {
  isNumber,
  isQuestionTerm,
  isYear,
  phrasingOf,
  termsOf,
  wordsOf,
} from '../language/words.js';
import { plainText } from '../../content/prose.js';
import { allTopics, namesOf } from '../../content/topics.js';
import { weighBy } from './weights.js';

const FIELD_BOOSTS = { names: 2, asks: 1.5, says: 1, text: 1 };
const RARE_NAME_WEIGHT = 3.3;
const QUESTION_TERM_WEIGHT = 1.2;
/** A word such as "birthday" is rare in the topics, and yet says little about a question. */
const EVERYDAY_TERM_WEIGHT = 2.6;
/** An amount is usually the user's own example, which a topic holds only by chance. */
const AMOUNT_WEIGHT = 1.5;

function indexAnswer(answer) {
  const phrasings = answer.asks.map((ask) => phrasingOf(wordsOf(ask)));
  const asks = phrasings.map(({ terms }) => terms);
  const said = termsOf(plainText(answer.say.intermediate));
  const wordings = phrasings.map(({ wording }) => wording);
  return { answer, asks, wordings, said, terms: new Set([...asks.flat(), ...said]) };
}

function entryFor(topic) {
  const general = indexAnswer({
    asks: [...topic.asks, ...namesOf(topic)],
    say: { intermediate: topic.definition },
  });
  const specific = topic.answers.map(indexAnswer);
  const all = (part) => [general, ...specific].flatMap((answer) => answer[part]);
  const names = namesOf(topic).map(termsOf);
  const fields = {
    names: names.flat(),
    asks: all('asks').flat(),
    says: all('said'),
    text: termsOf(plainText(Object.values(topic.passages).join(' '))),
  };
  const terms = new Set(Object.values(fields).flat());
  return {
    topic,
    names,
    general,
    specific,
    fields,
    terms,
    asks: all('asks'),
    wordings: all('wordings'),
  };
}

/** The topics' search index. `byTerm` and `byWording` compare questions with the topics' own. */
export const topicIndex = oncePerKey(() => {
  const entries = [...allTopics().values()].map(entryFor);
  const search = new MiniSearch({
    fields: Object.keys(FIELD_BOOSTS),
    // Terms arrive ready-made, as arrays that MiniSearch joins with commas.
    tokenize: (terms) => terms.split(','),
    searchOptions: { boost: FIELD_BOOSTS },
  });
  const nameTerms = new Set(entries.flatMap(({ fields }) => fields.names));
  search.addAll(entries.map(({ topic, fields }) => ({ id: topic.id, ...fields })));

  return {
    search,
    entries: new Map(entries.map((entry) => [entry.topic.id, entry])),
    listing: new Map(
      entries.flatMap((entry) => entry.wordings.map((wording) => [wording.join(), entry])),
    ),
    findNames: phraseReplacer(
      entries.flatMap(({ topic, names }) => names.map((name) => [name.join(' '), [topic]])),
    ),
    byTerm: weighBy(
      entries.map(({ terms }) => terms),
      (term, weight) => {
        if (isQuestionTerm(term)) return QUESTION_TERM_WEIGHT;
        if (isNumber(term) && !isYear(term) && !nameTerms.has(term)) return AMOUNT_WEIGHT;
        return nameTerms.has(term) || !isEverydayStem(term)
          ? weight
          : Math.min(weight, EVERYDAY_TERM_WEIGHT);
      },
    ),
    byWording: weighBy(entries.map(({ wordings }) => new Set(wordings.flat()))),
  };
});

/** A term such as "psbt" or "vaneck", which few topics use and everyday English does not. */
export function isRareName(term) {
  const { knows, weightOf } = topicIndex().byTerm;
  return (
    knows(term) && weightOf(term) >= RARE_NAME_WEIGHT && !isEverydayStem(term) && !isNumber(term)
  );
}

export const entryOf = (topicId) => topicIndex().entries.get(topicId);

/** The topics whose title or other names the terms hold, apart from Bitcoin itself. */
export const topicsNamedIn = (terms) => [
  ...new Set(
    topicIndex()
      .findNames(terms)
      .filter(({ id }) => id && id !== 'bitcoin'),
  ),
];

/** The topics that share terms with a question, as `{ entry, relevance }`, best first. */
export const searchTopics = (terms) =>
  topicIndex()
    .search.search(terms.join())
    // MiniSearch multiplies by the number of terms matched, so common words outvote a rare one.
    .map(({ id, score, queryTerms }) => ({
      entry: entryOf(id),
      relevance: score / queryTerms.length,
    }))
    .sort((a, b) => b.relevance - a.relevance);
