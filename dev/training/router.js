import { group } from 'd3-array';

import { candidatesFor, rowsOf } from '../../functions/src/assistant/builtin/candidates.js';
import { inOrder, optionOf, verdictsOn } from '../../functions/src/assistant/builtin/rank.js';
import { stemsOf, termsOf } from '../../functions/src/assistant/words.js';
import { allTopics } from '../../functions/src/content/topics.js';
import { fitClassifier, fitWeights } from './fit.js';
import { indexOf, tabulate } from './profiles.js';

/** A topic's answers, situations and figures share a profile, as do the refusals of advice. */
const groupOf = ({ skill, topicId, kind, key }) =>
  kind === 'decline'
    ? key.split('-')[0]
    : (['topic', 'situation', 'figure'].includes(skill) && topicId) || key;

/** The sort of answer, which the shape of a question tells better than its subject does. */
function familyOf({ skill, args, kind, key }) {
  if (kind) return kind === 'scam' ? kind : key.split('-')[0];
  if (skill === 'topic' && args.answer === undefined) return 'overview';
  return skill === 'again' ? key : skill;
}

/** What the first stage looks a message up in. */
export function buildRouter(labels, examples, vocabulary, read) {
  const termsIn = (text) => termsOf(stemsOf(text, vocabulary), vocabulary);
  const written = labels.flatMap((label) =>
    label.texts.map((text) => ({ label, features: termsIn(text) })),
  );
  const asked = examples.map(({ label, message }) => ({ label, features: message.features }));
  const all = [...written, ...asked];
  const { ids, rarity } = tabulate(all);
  for (const text of all) text.rows = rowsOf(text.features, ids);
  const [ownOf, askedOf] = [all, asked].map((texts) => group(texts, ({ label }) => label));
  const groups = group(all, ({ label }) => groupOf(label));
  const groupNames = [...groups.keys()];
  const sets = [...labels.map((label) => ownOf.get(label)), ...groups.values()];
  const singles = labels.flatMap((label) => askedOf.get(label) ?? []).map((text) => [text]);

  function classifierOf(nameOf, size) {
    const named = examples.map((one) => ({ vector: one.message.form, name: nameOf(one) }));
    return fitClassifier(named, { size, passes: 2, rate: 1 });
  }
  const families = classifierOf(({ label }) => familyOf(label), 2 ** 20);
  const leans = ({ key, after }) => (after || key === 'again:changed' ? 'leans' : 'stands');
  const subjectOf = (title) => read(title).features.filter((feature) => !/[$^]/.test(feature));

  let seen = 0;
  return {
    ids,
    rarity,
    families,
    leaning: classifierOf(leans, 2 ** 18),
    profiles: indexOf(sets, rarity, 0.7),
    examples: indexOf(singles, rarity, 1),
    subjects: new Map([...allTopics()].map(([id, { title }]) => [id, subjectOf(title)])),
    labels: labels.map(({ asks, texts, ...label }, at) => ({
      ...label,
      at,
      question: asks[0],
      family: families.classes.indexOf(familyOf(label)),
      group: labels.length + groupNames.indexOf(groupOf(label)),
      examples: [seen, (seen += askedOf.get(labels[at])?.length ?? 0)],
    })),
  };
}

/** The candidates for each held-out message, which no profile or classifier has seen. */
export function tryOut(heldOut, router, read) {
  return heldOut.map(({ message, after, right }) => {
    const label = router.labels.find(({ key }) => key === after);
    const previous = label && { ...label, subject: label.topicId };
    return { right, ...candidatesFor(read(message), previous, router) };
  });
}

/** Fits how much each sign counts, and then how sure to be of the reading that comes first. */
export function fitSecondStage(tried) {
  const settings = { size: 64, passes: 8, rate: 0.5 };
  const choices = tried.map(({ candidates, right }) => ({
    options: candidates.map(({ signs }) => optionOf(signs)),
    right: candidates.flatMap(({ key }, at) => (right.includes(key) ? at : [])),
  }));
  const answerable = choices.filter(({ right }) => right.length > 0);
  const signs = fitWeights(answerable, settings);
  const verdicts = tried.map(({ candidates, right }) => {
    const readings = inOrder(candidates, signs);
    return { options: verdictsOn(readings), right: [right.includes(readings[0].key) ? 0 : 1] };
  });
  return { signs, verdicts: fitWeights(verdicts, { ...settings, passes: 30, rate: 0.2 }) };
}
