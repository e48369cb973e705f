// The first stage of ranking: the few answers that a message resembles, and the signs of how much.
import { classify, trained } from '../trained.js';

const SHORTLIST = 20;
const GROUP_SHARE = 0.7;
/** Follow-ups are this much commoner within a thread than among the examples. */
const LEANING = 8;
const BARE_WORDS = 5;
/** The rarity of a word that no example has. */
const UNKNOWN = 2.8;

export const rowsOf = (features, ids) =>
  [...new Set(features)].map((feature) => ids.get(feature)).filter((row) => row >= 0);

/** For each profile of an index, the sum of `valueOf(row)` times its weight, if it has `weights`. */
function lookUp({ starts, columns, weights, count }, rows, valueOf) {
  const sums = new Float32Array(count);
  for (const row of rows) {
    const value = valueOf(row);
    for (let cell = starts[row], end = starts[row + 1]; cell < end; cell++)
      sums[columns[cell]] += weights ? value * weights[cell] : value;
  }
  return sums;
}

/** The cosine of some features with each profile. */
export function likeness(features, index, { ids, rarity }) {
  const rows = rowsOf(features, ids);
  const length = Math.hypot(...rows.map((row) => rarity[row]));
  return lookUp(index, rows, (row) => rarity[row] / length);
}

/** The share of some terms that each profile holds, in which the rare ones count most. */
function coverage(terms, index, { ids, rarity }) {
  const weightOf = (row) => (rarity[row] ?? UNKNOWN) ** 4;
  const whole = [...new Set(terms)].reduce((sum, term) => sum + weightOf(ids.get(term)), 0);
  return lookUp({ ...index, weights: null }, rowsOf(terms, ids), (row) => weightOf(row) / whole);
}

/** A written answer is followed up within its topic, and a sum or a figure also with a change. */
const staysWith = (previous, { key, topicId }) =>
  key === 'again:changed'
    ? !['topic', 'situation', 'reply'].includes(previous.skill)
    : Boolean(topicId) && (topicId === previous.subject || topicId === previous.topicId);

/**
 * The `candidates` for a message, each a label with its `signs`. `leans` is the chance that the
 * message makes sense only after the `previous` reading, as "is it safe?" does.
 */
export function candidatesFor(message, previous, router = trained().router) {
  const { labels, profiles, examples, subjects } = router;
  const { leans: odds = 0, stands = 1 } = previous ? classify(router.leaning, message.form) : {};
  const leans = odds / (odds + stands / LEANING);
  const families = classify(router.families, message.form);
  const fits = router.families.classes.map((name) => Math.log(families[name] + 1e-3));
  const like = likeness(message.features, profiles, router);
  const pulled = likeness(subjects.get(previous?.subject) ?? [], profiles, router);
  const pull = ({ at, group }) => leans * (pulled[at] + GROUP_SHARE * pulled[group]);
  const stays = (label) => Boolean(previous) && staysWith(previous, label);

  // Words that no example has are the best sign of another subject.
  const unknown = message.terms.filter((term) => !router.ids.has(term)).length;
  const strange = ({ key }) =>
    key === 'reply:off-topic' ? unknown / (message.terms.length + 1) : 0;

  // "I don't get it" is understood even with nothing before it.
  const isBare = message.stems.length <= BARE_WORDS;
  const rough = new Float32Array(labels.length);
  for (const label of labels) {
    const { at, group, family, skill, key } = label;
    const inThread = previous
      ? 0.4 * pull(label) + 0.1 * leans * stays(label)
      : -(skill === 'again' && !(isBare && key === 'again:simpler'));
    rough[at] =
      like[at] + GROUP_SHARE * like[group] + 0.015 * fits[family] + strange(label) + inThread;
  }
  const least = rough.toSorted().at(-SHORTLIST);

  const near = likeness(message.features, examples, router);
  const covered = coverage(message.terms, profiles, router);
  const length = Math.log(message.stems.length / 10 + 0.1);
  // The factors only bring the signs to about one size, which helps the fitting.
  function signsOf(label) {
    const { at, group, family, skill, args } = label;
    const [first = 0, second = 0, third = 0] = near
      .slice(...label.examples)
      .sort()
      .reverse();
    return {
      profile: 10 * like[at],
      groupProfile: 10 * like[group],
      nearestExample: 4 * first,
      nearestThree: 2 * (first + second + third),
      isAnExample: first > 0.95,
      covered: 2 * covered[at],
      family: fits[family] / 3,
      familyOfAmounts: message.amounts.length && fits[family] / 3,
      isOverview: skill === 'topic' && args.answer === undefined,
      leansAndNear: 2 * leans * (first + second + third) * (skill !== 'again'),
      strange: 8 * strange(label),
      pull: 5 * pull(label),
      stays: stays(label),
      profileIfLong: 10 * like[at] * length,
      nearIfLong: 2 * (first + second + third) * length,
    };
  }
  const shortlist = labels.filter(({ at }) => rough[at] >= least).slice(0, SHORTLIST);
  return { leans, candidates: shortlist.map((label) => ({ ...label, signs: signsOf(label) })) };
}
