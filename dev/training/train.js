import { amountsOf } from '@satlight/core/sumCards';
import path from 'node:path';
import { z } from 'zod';

import { plainly } from '../../functions/src/assistant/builtin/amounts.js';
import { readMessage, roleOptions } from '../../functions/src/assistant/builtin/message.js';
import { findSkill } from '../../functions/src/assistant/skills/index.js';
import { sentenceVector, tokensOf } from '../../functions/src/assistant/words.js';
import {
  CONTENT_DIR,
  ContentError,
  readText,
  readYaml,
} from '../../functions/src/content/files.js';
import { sentencesOf } from '../../functions/src/content/prose.js';
import { filesUnder, MARKED, readExamples } from './examples.js';
import { fitClassifier, fitWeights } from './fit.js';
import { allLabels } from './labels.js';
import { buildRouter, fitSecondStage, tryOut } from './router.js';
import { compileVocabulary } from './vocabulary.js';

/** A word in this share of the requests for news says nothing about which news. */
const NEWS_WORD_SHARE = 0.008;

/** Satlight's own sentences teach the output check what is fine: the short ones, those with these words, and a share of the rest. */
const NEAR_TO_ADVICE = /\b(buy|sell|hold|will|should|price)\b/i;

const inContent = (...parts) => path.join(CONTENT_DIR, ...parts);
const unmarked = (text) => text.replace(MARKED, '$1');

/** Each amount of an example as a choice among its skill's roles, of which `{text:role}` marks the right one. */
function rolesIn({ text, message, label, file }, read) {
  const skill = findSkill(label.skill);
  if (!skill?.inputs) return [];
  const roles = ['none', ...amountsOf(skill.inputs).keys()];
  const marks = [...text.matchAll(MARKED)].map(({ 1: written, 2: role, index }) => {
    if (!roles.includes(role))
      throw new ContentError(file, `${label.skill} takes no amount called ${role}`);
    const start = read(unmarked(text.slice(0, index))).text.length;
    return { role, start, end: start + plainly(written).length };
  });
  return message.amounts.map((amount) => {
    const mark = marks.find(({ start, end }) => start < amount.end && amount.start < end);
    return {
      options: roleOptions(skill, amount, roles),
      right: [roles.indexOf(mark?.role ?? 'none')],
    };
  });
}

function fitSentences(labels, vocabulary) {
  const written = labels
    .flatMap(({ texts }) => texts)
    .flatMap(sentencesOf)
    .filter((text, at) => NEAR_TO_ADVICE.test(text) || text.length < 40 || at % 4 === 0);
  // With nothing to go on, a sentence is fine.
  const fine = [...written, ...Array(300).fill('')].map((text) => ({ key: 'fine', text }));
  const sentences = [...fine, ...readExamples(inContent('assistant', 'sentences.txt'))];
  return fitClassifier(
    sentences.map(({ key, text }) => ({ name: key, vector: sentenceVector(text, vocabulary) })),
    { size: 2 ** 20, passes: 6, rate: 1, damping: 0.002 },
  );
}

function newsWordsIn(examples, { ideas, names }) {
  const requests = examples
    .filter(({ key }) => key === 'news')
    .map(({ message }) => new Set(message.stems));
  const isGeneral = (stem) =>
    !names.topics.get(stem) &&
    requests.filter((stems) => stems.has(stem)).length > NEWS_WORD_SHARE * requests.length + 1;
  const fillers = [...ideas].flatMap(([phrase, idea]) => (idea?.length === 0 ? phrase : []));
  return new Set([
    'bitcoin',
    ...fillers,
    ...requests.flatMap((stems) => [...stems]).filter(isGeneral),
  ]);
}

export const readHeldOut = () =>
  readText(inContent('assistant', 'held-out.jsonl'))
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));

/** All that the server loads. A fault in the content is thrown as a ContentError. */
export function train() {
  const labels = allLabels();
  const byKey = new Map(labels.map((label) => [label.key, label]));
  const listed = [
    ...labels.flatMap(({ key, asks }) => asks.map((text) => ({ key, text }))),
    ...filesUnder(inContent('examples')).flatMap(readExamples),
  ];
  const vocabulary = compileVocabulary(
    labels.flatMap(({ asks, texts }) => [...asks.slice(0, 1), ...texts]),
    listed.map(({ text }) => unmarked(text)),
  );
  const read = (text) => readMessage(text, { vocabulary });
  const examples = listed.map((example) => {
    const unknown = [example.key, example.after].find((key) => key && !byKey.has(key));
    if (unknown) throw new ContentError(example.file, `there is no answer called “${unknown}”`);
    return { ...example, label: byKey.get(example.key), message: read(unmarked(example.text)) };
  });

  const router = buildRouter(labels, examples, vocabulary, read);
  const rules = readYaml(
    inContent('assistant', 'scam-rules.yaml'),
    z.record(z.enum([...byKey.keys()]), z.string().optional()),
  );
  return {
    router,
    weights: fitSecondStage(tryOut(readHeldOut(), router, read)),
    questions: new Map(
      router.labels.flatMap((label) =>
        label.question ? [[tokensOf(label.question).join(' '), label]] : [],
      ),
    ),
    roles: fitWeights(
      examples.flatMap((example) => rolesIn(example, read)),
      { size: 2 ** 19, passes: 5, rate: 2, damping: 0.1 },
    ),
    sentences: fitSentences(labels, vocabulary),
    scamRules: router.labels.flatMap((label) =>
      rules[label.key] ? { label, pattern: new RegExp(rules[label.key]) } : [],
    ),
    vocabulary: { ...vocabulary, newsWords: newsWordsIn(examples, vocabulary) },
  };
}
