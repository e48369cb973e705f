import { group } from 'd3-array';

import { candidatesFor, rowsOf } from '../../functions/src/assistant/builtin/candidates.js';
import { inOrder, optionOf, verdictsOn } from '../../functions/src/assistant/builtin/rank.js';
import { stemsOf, termsOf } from '../../functions/src/assistant/words.js';
import { allTopics } from '../../functions/src/content/topics.js';
import { fitClassifier, fitWeights } from './fit.js';
import { indexOf, tabulate } from './profiles.js';

/** How far a profile of many examples is scaled down. */
const EVENNESS = 0.7;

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
  const written = labels.flatMap((label) =>
    label.texts.map((text) => ({
      label,
      features: termsOf(stemsOf(text, vocabulary), vocabulary),
    })),
  );
  const asked = examples.map(({ label, message }) => ({ label, features: message.features }));
  const { ids, rarity } = tabulate([...written, ...asked]);
  for (const text of [...written, ...asked]) text.rows = rowsOf(text.features, ids);

  const rowsBy = (texts, keyOf) =>
    new Map(
      [...group(texts, ({ label }) => keyOf(label))].map(([key, some]) => [
        key,
        some.map(({ rows }) => rows),
      ]),
    );
  const [ownOf, askedOf] = [[...written, ...asked], asked].map((texts) =>
    rowsBy(texts, (label) => label),
  );
  const groups = rowsBy([...written, ...asked], groupOf);
  const groupNames = [...groups.keys()];

  const classifierOf = (nameOf, size) =>
    fitClassifier(
      examples.map((one) => ({ vector: one.message.form, name: nameOf(one) })),
      { size, passes: 2, rate: 1 },
    );

  const families = classifierOf(({ label }) => familyOf(label), 2 ** 20);

  let seen = 0;
  return {
    ids,
    rarity,
    labels: labels.map((label, at) => {
      const { asks, texts, ...kept } = label;
      return {
        ...kept,
        at,
        question: asks[0],
        family: families.classes.indexOf(familyOf(label)),
        group: labels.length + groupNames.indexOf(groupOf(label)),
        examples: [seen, (seen += askedOf.get(label)?.length ?? 0)],
      };
    }),
    profiles: indexOf(
      [...labels.map((label) => ownOf.get(label)), ...groups.values()],
      rarity,
      EVENNESS,
    ),
    examples: indexOf(
      labels.flatMap((label) => askedOf.get(label) ?? []).map((rows) => [rows]),
      rarity,
      1,
    ),
    subjects: new Map(
      [...allTopics().values()].map(({ id, title }) => [
        id,
        read(title).features.filter((feature) => !/[$^]/.test(feature)),
      ]),
    ),
    families,
    leaning: classifierOf(
      ({ key, after }) => (after || key === 'again:changed' ? 'leans' : 'stands'),
      2 ** 18,
    ),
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
  const signs = fitWeights(
    choices.filter(({ right }) => right.length > 0),
    settings,
  );
  const verdicts = tried.map(({ candidates, right }) => {
    const readings = inOrder(candidates, signs);
    return { options: verdictsOn(readings), right: [right.includes(readings[0].key) ? 0 : 1] };
  });
  return { signs, verdicts: fitWeights(verdicts, { ...settings, passes: 30, rate: 0.2 }) };
}
