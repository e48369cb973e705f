import { subjectOf } from '../language/words.js';
import { entryOf, isRareName, searchTopics, topicIndex } from './topicIndex.js';

const SHORTLIST = 15;
/** What the thread's topic gains when one of its answers accounts for all of a follow-up. */
const STAYING = 2;

/** What each sign counts for. Most were fitted on topics' questions held out of the index. */
const WEIGHTS = {
  relevance: 3.5,
  closeness: 1.5,
  wording: 4.5,
  focus: 1.2,
  coverage: 3.3,
  naming: 1,
  jargon: 1.2,
};

const holdsRun = (terms, run) => run.length > 0 && `,${terms},`.includes(`,${run},`);

function scorerFor({ terms, wording }) {
  const { byTerm, byWording, listing } = topicIndex();
  const found = searchTopics(terms);
  const subject = subjectOf(terms);

  function scoreOf(entry) {
    const relevance = found.find((result) => result.entry === entry)?.relevance;
    const names = entry.names.filter((name) => holdsRun(terms, name)).flat();
    const focusOn = (answer) =>
      byTerm.coverage(subject, { has: (term) => answer.terms.has(term) || names.includes(term) });
    const signs = {
      relevance: relevance ? relevance / found[0].relevance : 0,
      closeness: byTerm.closeness(terms, entry.asks),
      wording: byWording.closeness(wording, entry.wordings),
      focus: Math.max(...[entry.general, ...entry.specific].map(focusOn)),
      coverage: byTerm.coverage(subject, entry.terms),
      naming: byTerm.coverage(subject, new Set(names)),
      jargon: Number(names.some(isRareName)),
    };
    const score = Object.keys(WEIGHTS).reduce((sum, sign) => sum + WEIGHTS[sign] * signs[sign], 0);
    return { topic: entry.topic, score, ...signs };
  }

  // A search ranks by rare terms, so it can pass over a question that is made of common ones.
  const alwaysTried = [
    listing.get(wording.join()),
    terms.includes('bitcoin') && entryOf('bitcoin'),
  ];
  const shortlist = new Set([
    ...found.slice(0, SHORTLIST).map(({ entry }) => entry),
    ...alwaysTried.filter(Boolean),
  ]);
  return { shortlist: [...shortlist], scoreOf };
}

function kinship(a, b) {
  if (a === b) return 1;
  return a.related.includes(b.id) || b.related.includes(a.id) ? 0.7 : 0;
}

export const isWordForWord = (match) => match?.wording > 0.999;

const bestFirst = (matches) =>
  matches.sort((a, b) => isWordForWord(b) - isWordForWord(a) || b.score - a.score);

/**
 * The topics that may answer a phrasing, best first, each with seven signs from 0 to 1:
 * - `relevance`: MiniSearch's score, against the best topic's;
 * - `closeness`, `wording`: how like it the nearest of the topic's own questions is, in its terms
 *   and word for word;
 * - `focus`, `coverage`, `naming`: how much of it is accounted for by one of the topic's answers,
 *   by all of its text, and by its names;
 * - `jargon`: whether it calls the topic by a rare name, such as "PSBT".
 */
export function rankTopics(phrasing) {
  const { shortlist, scoreOf } = scorerFor(phrasing);
  return bestFirst(shortlist.map(scoreOf));
}

/**
 * Ranks a follow-up both as it stands and with the name of the thread's topic in place of "it".
 * `pull` is added to that topic's score, and part of it to those of related topics.
 */
export function rankInThread({ terms, wording }, topicId, pull) {
  const current = entryOf(topicId);
  const alone = scorerFor({ terms, wording });
  const filledIn = scorerFor({ terms: [...new Set([...terms, ...current.names[0]])], wording });
  const shortlist = new Set([current, ...alone.shortlist, ...filledIn.shortlist]);

  return [...shortlist]
    .map((entry) => {
      const [match, filled] = [alone.scoreOf(entry), filledIn.scoreOf(entry)];
      const stay = entry === current ? STAYING * match.focus : 0;
      const score =
        (match.score + filled.score) / 2 + pull * kinship(entry.topic, current.topic) + stay;
      return {
        ...match,
        score,
        isKin: kinship(entry.topic, current.topic) > 0,
        closeness: Math.max(match.closeness, filled.closeness * match.focus),
      };
    })
    .sort((a, b) => b.score - a.score);
}
