import { z } from 'zod';

import { assistantContent, levelledText } from '../language/content.js';
import { cuesSchema, says } from '../language/cues.js';
import { doubtAbout, isATopicsOwn } from '../search/doubt.js';

const conditions = { cues: cuesSchema, unless: cuesSchema };

const SHAPE = {
  ...conditions,
  // As `unless`, but it also sees the topic that "it" stands for in a follow-up.
  unlessAbout: cuesSchema,
  // Weaker cues, which count only when the question is no sum and asks for no figure.
  hints: cuesSchema,
  // The weakest, which count only when no topic is a sure answer either.
  whenUnsure: cuesSchema,
  // Without a cue, the kind still fits when its examples make it at least this likely.
  likelyFrom: z.number().min(0).max(1).optional(),
  phrases: z.record(z.string(), cuesSchema).default({}),
  wording: z.record(z.string(), levelledText).default({}),
  cases: z
    .array(
      z.strictObject({
        ...conditions,
        topic: z.string().optional(),
        figure: z.string().optional(),
        say: levelledText.optional(),
      }),
    )
    .default([]),
  followUps: z.array(z.string()).default([]),
  spareFollowUps: z.array(z.string()).default([]),
  examples: z.array(z.string()).default([]),
};

const SUSPECTED_FROM = 0.15;
const FAINT_FROM = 0.03;

/** Whether a question is like enough to a kind's examples, given how well a topic would answer it. */
function resembles(question, name) {
  const { topic, ...others } = question.likely;
  const doubt = doubtAbout(question);
  if (doubt === 'offTopic' && !says(question, 'moneyTalk')) return false;
  if (doubt) return others[name] >= Math.max(FAINT_FROM, ...Object.values(others));
  const isPlainlyATopic =
    isATopicsOwn(question) || question.referent || question.matches[0].naming > 0.5;
  return others[name] >= SUSPECTED_FROM && !isPlainlyATopic;
}

/** The cues and wording of one kind of question, from content/assistant/kinds/<name>.yaml. */
export function kindContent(name) {
  const file = assistantContent(`kinds/${name}`, SHAPE);
  const rulesOut = ({ line, referent = '' }) =>
    file().unless.test(line) || file().unlessAbout.test(line + referent);

  return {
    name,
    file,
    rulesOut,
    fits: (question) =>
      (question.likely[name] >= file().likelyFrom || file().cues.test(question.line)) &&
      !rulesOut(question),
    isSuspected: (question) =>
      (file().hints.test(question.line) ||
        resembles(question, name) ||
        (file().whenUnsure.test(question.line) && doubtAbout(question))) &&
      !rulesOut(question),
    phrase: (phraseName) => file().phrases[phraseName],
    says: ({ line }, phraseName) => file().phrases[phraseName].test(line),
    caseFor: ({ line }) =>
      file().cases.find(({ cues, unless }) => cues.test(line) && !unless.test(line)),
    wording: (key, level) => file().wording[key][level],
  };
}
