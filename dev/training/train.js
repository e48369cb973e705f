import { amountsOf } from '@satlight/core/sumCards';
import path from 'node:path';
import { z } from 'zod';

import { plainly } from '../../functions/src/assistant/builtin/amounts.js';
import { readMessage, roleFeatures } from '../../functions/src/assistant/builtin/message.js';
import { findSkill } from '../../functions/src/assistant/skills/index.js';
import {
  sentenceFeatures,
  stemsOf,
  termsOf,
  tokensOf,
} from '../../functions/src/assistant/words.js';
import { CONTENT_DIR, ContentError, readYaml } from '../../functions/src/content/files.js';
import { sentencesOf } from '../../functions/src/content/prose.js';
import { allTopics } from '../../functions/src/content/topics.js';
import { fitClassifier, profileClassifier, tabulate } from './classifier.js';
import { filesUnder, MARKED, readExamples } from './examples.js';
import { allLabels } from './labels.js';
import { compileVocabulary } from './vocabulary.js';

const ROUTER = { repeats: 0.35, evenness: 0.7, groupShare: 0.7 };
/** A word in this share of the requests for news says nothing about which news. */
const NEWS_WORD_SHARE = 0.008;

/** Satlight's own sentences teach the output check what is fine: the short ones, those with these words, and a share of the rest. */
const NEAR_TO_ADVICE = /\b(buy|sell|hold|will|should|price)\b/i;

const SHORT_MESSAGE_WORDS = 7;

const inContent = (...parts) => path.join(CONTENT_DIR, ...parts);
const unmarked = (text) => text.replace(MARKED, '$1');

/** Each amount of an example with the role that its `{text:role}` gives it, or 'none'. */
function rolesIn({ text, message, label, file }, read) {
  const skill = findSkill(label.skill);
  const known = amountsOf(skill.inputs);
  const marks = [...text.matchAll(MARKED)].map(({ 1: written, 2: role, index }) => {
    if (!known.has(role))
      throw new ContentError(file, `${label.skill} takes no amount called ${role}`);
    const start = read(unmarked(text.slice(0, index))).text.length;
    return { role, start, end: start + plainly(written).length };
  });
  return message.amounts.map((amount) => ({
    features: roleFeatures(skill, amount),
    key: marks.find(({ start, end }) => start < amount.end && amount.start < end)?.role ?? 'none',
  }));
}

function fitRoles(examples, read) {
  const withInputs = examples.filter(({ label }) => findSkill(label.skill)?.inputs);
  const kindOf = (role) => role.split('.')[0];
  return fitClassifier(tabulate(withInputs.flatMap((example) => rolesIn(example, read))), {
    passes: 5,
    rate: 2,
    hidden: 0.3,
    damping: 0.1,
    groupOf: kindOf,
  });
}

function fitSentences(labels, vocabulary) {
  const written = labels
    .flatMap(({ texts }) => texts)
    .flatMap(sentencesOf)
    .filter((text, at) => NEAR_TO_ADVICE.test(text) || text.length < 40 || at % 4 === 0)
    .map((text) => ({ key: 'fine', text }));
  // With nothing to go on, a sentence is fine.
  const blanks = Array(300).fill({ key: 'fine', text: '' });
  const sentences = [
    ...blanks,
    ...readExamples(inContent('assistant', 'sentences.txt')),
    ...written,
  ];
  return fitClassifier(
    tabulate(
      sentences.map(({ key, text }) => ({ key, features: sentenceFeatures(text, vocabulary) })),
      { shortest: 5 },
    ),
    { passes: 8, rate: 2 },
  );
}

function newsWordsIn(examples, { ideas }, { topics }) {
  const requests = examples
    .filter(({ key }) => key === 'news')
    .map(({ message }) => new Set(message.stems));
  const isGeneral = (stem) =>
    !topics.get(stem) &&
    requests.filter((stems) => stems.has(stem)).length > NEWS_WORD_SHARE * requests.length + 1;
  const fillers = [...ideas].flatMap(([phrase, idea]) => (idea?.length === 0 ? phrase : []));
  return new Set([
    'bitcoin',
    ...fillers,
    ...requests.flatMap((stems) => [...stems]).filter(isGeneral),
  ]);
}

/** Reads the content into what the classifiers learn from. A fault in it is thrown as a ContentError. */
function readMaterial() {
  const labels = allLabels();
  const byKey = new Map(labels.map((label) => [label.key, label]));
  const listed = filesUnder(inContent('examples')).flatMap(readExamples);
  const writtenTexts = labels.flatMap(({ asks, texts }) => [...asks.slice(0, 1), ...texts]);
  const { vocabulary, names } = compileVocabulary(writtenTexts, [
    ...listed.map(({ text }) => unmarked(text)),
    ...labels.flatMap(({ asks }) => asks),
  ]);
  const read = (text) => readMessage(text, { vocabulary });

  const examples = [
    ...labels.flatMap(({ key, asks }) => asks.map((text) => ({ key, text }))),
    ...listed,
  ].map((example) => {
    const unknown = [example.key, example.after].find((key) => key && !byKey.has(key));
    if (unknown) throw new ContentError(example.file, `there is no answer called “${unknown}”`);
    return { ...example, label: byKey.get(example.key), message: read(unmarked(example.text)) };
  });
  const routed = [
    ...labels.flatMap(({ key, texts }) =>
      texts.map((text) => ({ key, features: termsOf(stemsOf(text, vocabulary), vocabulary) })),
    ),
    ...examples.map(({ key, label, after, message }) => ({
      key,
      label,
      after,
      features: message.features,
    })),
  ];
  return { labels, byKey, vocabulary, names, read, examples, routed };
}

const groupOf = ({ skill, topicId, kind, key }) =>
  kind === 'decline'
    ? key.split('-')[0]
    : (['topic', 'situation', 'figure'].includes(skill) && topicId) || key;

/** All that the server loads in place of reading and learning from the content itself. */
export function train() {
  const { labels, byKey, vocabulary, names, read, examples, routed } = readMaterial();
  const table = tabulate(routed, { rareness: 0.5 });
  const router = profileClassifier(table, { ...ROUTER, groupOf: (key) => groupOf(byKey.get(key)) });
  const kept = new Map(
    labels.map(({ asks, texts, ...label }) => [label.key, { ...label, question: asks[0] }]),
  );
  const rules = readYaml(
    inContent('assistant', 'scam-rules.yaml'),
    z.record(z.enum([...byKey.keys()]), z.string().optional()),
  );

  return {
    router,
    labels: router.labels.map((key) => kept.get(key)),
    questions: new Map(
      [...kept.values()]
        .filter(({ question }) => question)
        .map((label) => [tokensOf(label.question).join(' '), label]),
    ),
    // A few words give the classifier little to go on, so a short example decides its own message.
    phrases: new Map(
      examples
        .filter(({ after, message }) => !after && message.stems.length <= SHORT_MESSAGE_WORDS)
        .map(({ key, message }) => [message.stems.join(' '), router.labels.indexOf(key)]),
    ),
    subjects: new Map(
      [...allTopics().values()].map(({ id, title }) => [
        id,
        read(title).features.filter((feature) => !/[$^]/.test(feature)),
      ]),
    ),
    kinds: fitClassifier(table, {
      passes: 4,
      rate: 1,
      hidden: 0.3,
      labelOf: ({ label }) => label && (label.kind ?? 'plain'),
    }),
    leaning: fitClassifier(table, {
      passes: 2,
      rate: 1,
      labelOf: ({ label, after }) =>
        label && (after || label.key === 'again:changed' ? 'leans' : 'stands'),
    }),
    roles: fitRoles(examples, read),
    sentences: fitSentences(labels, vocabulary),
    scamRules: Object.entries(rules).flatMap(([key, source]) =>
      source ? { label: kept.get(key), pattern: new RegExp(source) } : [],
    ),
    names,
    vocabulary: { ...vocabulary, newsWords: newsWordsIn(examples, vocabulary, names) },
  };
}
