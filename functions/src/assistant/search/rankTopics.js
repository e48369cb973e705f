import { isQuestionTerm } from '../language/words.js';
import { closeness, coverage } from './similarity.js';
import { entryOf, searchTopics } from './topicIndex.js';

const SHORTLIST = 15;

/** What each sign counts for. They were fitted by leaving the topics' own questions out in turn. */
const WEIGHTS = { relevance: 1, closeness: 1, focus: 0.6, coverage: 0.4, naming: 0.6 };
const SAME_TOPIC_BONUS = 0.25;

const holdsRun = (terms, run) => run.length > 0 && `,${terms},`.includes(`,${run},`);

export const subjectOf = (terms) => terms.filter((term) => !isQuestionTerm(term));

function scorerFor(terms) {
  const found = searchTopics(terms);
  const subject = subjectOf(terms);

  function scoreOf(entry) {
    const relevance = found.find((result) => result.entry === entry)?.relevance;
    const names = entry.names.filter((name) => holdsRun(terms, name)).flat();
    const answers = [entry.general, ...entry.specific];
    const signs = {
      relevance: relevance ? relevance / found[0].relevance : 0,
      closeness: closeness(terms, [...entry.names, ...answers.flatMap(({ asks }) => asks)]),
      focus: Math.max(
        ...answers.map((one) => coverage(subject, new Set([...one.terms, ...names]))),
      ),
      coverage: coverage(subject, entry.terms),
      naming: coverage(subject, new Set(names)),
    };
    const score = Object.keys(WEIGHTS).reduce((sum, sign) => sum + WEIGHTS[sign] * signs[sign], 0);
    return { topic: entry.topic, score, ...signs };
  }

  return { shortlist: found.slice(0, SHORTLIST).map(({ entry }) => entry), scoreOf };
}

const bestFirst = (matches) => matches.sort((a, b) => b.score - a.score);

/**
 * The topics that may answer a question, best first, with five signs from 0 to 1:
 * - `relevance`: MiniSearch's score, against the best topic's;
 * - `closeness`: how like the question the nearest of the topic's own questions is;
 * - `focus`, `coverage`, `naming`: how much of the question one of its answers, all of its text,
 *   and its names account for.
 */
export function rankTopics(terms) {
  const { shortlist, scoreOf } = scorerFor(terms);
  return bestFirst(shortlist.map(scoreOf));
}

/** Ranks a follow-up both as it stands and with the name of the thread's topic in place of "it". */
export function rankInThread(terms, topicId) {
  const current = entryOf(topicId);
  const alone = scorerFor(terms);
  const filledIn = scorerFor([...terms, ...current.names[0]]);
  const shortlist = new Set([current, ...alone.shortlist, ...filledIn.shortlist]);

  return bestFirst(
    [...shortlist].map((entry) => {
      const [match, filled] = [alone.scoreOf(entry), filledIn.scoreOf(entry)];
      const bonus = entry === current ? SAME_TOPIC_BONUS : 0;
      return { ...match, score: (match.score + filled.score) / 2 + bonus };
    }),
  );
}
