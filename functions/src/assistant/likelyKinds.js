import { oncePerKey } from '../cache/derive.js';
import { figureContent } from './figures/index.js';
import { KINDS } from './kinds/index.js';
import { lineOf, phraseSet } from './language/cues.js';
import { isNumber, termsOfStems, wordsOf } from './language/words.js';
import { trainClassifier } from './search/classifier.js';
import { topicsNamedIn } from './search/topicIndex.js';
import { allTopics } from '../content/topics.js';

/** Phrase sets count as features, so what is learnt of one "stranger" holds for them all. */
const SETS = [
  ...['me', 'now', 'past', 'future', 'will', 'explanation', 'yesOrNo', 'onSubject'],
  ...[
    'rise',
    'fall',
    'invest',
    'opinion',
    'savings',
    'windfall',
    'eitherOr',
    'asksOpenly',
    'today',
  ],
  ...['stranger', 'official', 'urges', 'channel', 'secret', 'suspicion'],
];

/** The topics' questions far outnumber the other kinds' examples, so each counts for less. */
const TOPIC_WEIGHT = 0.3;

function featuresOf(line) {
  const stems = (line.match(/\S+/g) ?? []).map((word) => (isNumber(word) ? '0' : word));
  const pairs = stems.map((word, at) => `${stems[at - 1] ?? '^'} ${word}`);
  const sets = SETS.filter((name) => phraseSet(name).test(line)).map((name) => `<${name}>`);
  const terms = termsOfStems(stems);
  const ideas = terms.map((term) => `=${term}`);
  const categories = topicsNamedIn(terms).map(({ category }) => `#${category}`);
  return [...new Set(['', ...stems, ...pairs, ...sets, ...categories, ...ideas])];
}

const labelled = (label, texts, weight = 1) =>
  texts.map((text) => ({
    label,
    features: featuresOf(lineOf(wordsOf(text))),
    weight,
  }));

/** After its first, a scam topic's questions are descriptions of that scam. */
const examplesOfTopic = ({ scam, asks: [first, ...others], answers }) =>
  scam
    ? [...labelled('topic', [first], TOPIC_WEIGHT), ...labelled('scam', others)]
    : labelled('topic', [first, ...others, ...answers.flatMap(({ asks }) => asks)], TOPIC_WEIGHT);

export const kindClassifier = oncePerKey(() =>
  trainClassifier([
    ...[...new Set(KINDS.map(({ content }) => content))].flatMap((content) =>
      labelled(content.name, content.file().examples),
    ),
    ...Object.entries(figureContent().figures).flatMap(([id, { examples }]) =>
      labelled(id, examples),
    ),
    ...[...allTopics().values()].flatMap(examplesOfTopic),
  ]),
);

/**
 * How likely a question is to be of each kind, or to ask for each figure, judging by the examples
 * in the content. This catches the wordings that no cue foresaw.
 */
export const likelyKinds = ({ line }) => kindClassifier()(featuresOf(line));
