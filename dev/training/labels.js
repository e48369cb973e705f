import path from 'node:path';
import { z } from 'zod';

import { CONTENT_DIR, readYaml } from '../../functions/src/content/files.js';
import { plainText, sentencesOf } from '../../functions/src/content/prose.js';
import { allTopics, namesOf, replies, situations } from '../../functions/src/content/topics.js';
import { WORDING_FILES, wordingsOf } from '../../functions/src/content/wordings.js';
import { commaList } from '../../functions/src/settings.js';

const AGAIN = ['simpler', 'deeper', 'changed', 'wrong'];

const plain = (texts) => Object.values(texts).filter(Boolean).map(plainText);

/** The plainest ways to ask about any topic or term, which editors then need not list. */
const FRAMES = readYaml(
  path.join(CONTENT_DIR, 'assistant', 'frames.yaml'),
  z.record(z.string(), commaList),
);
const framed = (kind, names) =>
  FRAMES[kind].flatMap((frame) => names.map((name) => frame.replace('…', name)));

/** The term that a question such as "What is a nonce?" asks about, as a list of one or none. */
const termsIn = (question) =>
  question
    .toLowerCase()
    .match(/^what (?:is|are) (?:an? |the )?(\S+(?: \S+){0,2})\?$/)
    ?.slice(1) ?? [];

function topicLabels(topic) {
  const { id, asks, answers, passages, definition, simpler } = topic;
  const shared = {
    skill: 'topic',
    topicId: id,
    kind: topic.scam || topic.category === 'scams' ? 'scam' : undefined,
  };
  const terms = answers.flatMap((one) => termsIn(one.asks[0]));
  const names = namesOf(topic).filter((name) => !terms.includes(name.toLowerCase()));
  return [
    {
      ...shared,
      key: `topic:${id}`,
      args: { id },
      asks: [...asks, ...framed('names', names), ...framed('title', [topic.title])],
      texts: plain({ ...passages, definition, simpler }).flatMap(sentencesOf),
    },
    ...answers.map((one, answer) => ({
      ...shared,
      key: `topic:${id} | ${one.asks[0]}`,
      args: { id, answer },
      asks: [...one.asks, ...framed('terms', termsIn(one.asks[0]))],
      texts: plain(one.say),
    })),
  ];
}

const writtenLabel =
  (skill) =>
  ({ id, question, topic, scam, declines, passages, simpler }) => ({
    key: `${skill}:${id}`,
    skill,
    args: { id },
    topicId: topic,
    kind: (scam && 'scam') || (declines && 'decline') || undefined,
    asks: [question],
    texts: skill === 'situation' ? plain({ ...passages, simpler }) : [],
  });

const skillLabel = (skill, id, question, topicId) => ({
  key: id ? `${skill}:${id}` : skill,
  skill,
  args: id ? { id } : {},
  topicId,
  asks: [question],
  texts: [],
});

/** A wording's `question` stands for its skill or its figure, and its `questions` for its skill's ids. */
const skillLabels = (file) =>
  Object.entries(wordingsOf(file)).flatMap(([name, { question, questions, topic }]) => {
    if (!question) return Object.entries(questions).map(([id, text]) => skillLabel(name, id, text));
    return file === 'figure'
      ? skillLabel(file, name, question, topic)
      : skillLabel(name, undefined, question, topic);
  });

/** All that the router can choose: each with the `asks` and the `texts` that it learns from besides the examples. */
export const allLabels = () => [
  ...[...allTopics().values()].flatMap(topicLabels),
  ...[...situations.all().values()].map(writtenLabel('situation')),
  ...[...replies.all().values()].map(writtenLabel('reply')),
  ...WORDING_FILES.flatMap(skillLabels),
  ...AGAIN.map((id) => ({
    key: `again:${id}`,
    skill: 'again',
    args: { id },
    asks: [],
    texts: [id],
  })),
];
