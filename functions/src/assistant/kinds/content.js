import { z } from 'zod';

import { assistantContent, levelledText } from '../language/content.js';
import { cuesSchema } from '../language/cues.js';
import { isClaimedByATopic } from '../search/doubt.js';

const OUTWEIGHS_A_TOPIC = 0.8;

const conditions = { cues: cuesSchema, unless: cuesSchema };

const SHAPE = {
  ...conditions,
  // As `unless`, but it also sees the topic that "it" stands for in a follow-up.
  unlessAbout: cuesSchema,
  // Weaker cues, which count only when the question is no sum and asks for no figure.
  hints: cuesSchema,
  // The weakest, which count only when no topic is a sure answer either.
  whenUnsure: cuesSchema,
  // A faint likeness to the examples counts only if the question also has one of these words.
  vocabulary: cuesSchema,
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

/** The cues and wording of one kind of question, from content/assistant/kinds/<name>.yaml. */
export function kindContent(name) {
  const file = assistantContent(`kinds/${name}`, SHAPE);
  const rulesOut = ({ line, referent = '' }) =>
    file().unless.test(line) || file().unlessAbout.test(line + referent);
  const isLikeItsExamples = (question) =>
    question.likely[name] >= file().likelyFrom &&
    (question.likely[name] >= OUTWEIGHS_A_TOPIC || !isClaimedByATopic(question));

  return {
    name,
    file,
    rulesOut,
    fits: (question) =>
      (isLikeItsExamples(question) || file().cues.test(question.line)) && !rulesOut(question),
    phrase: (phraseName) => file().phrases[phraseName],
    says: ({ line }, phraseName) => file().phrases[phraseName].test(line),
    casesFor: ({ line }) =>
      file().cases.filter(({ cues, unless }) => cues.test(line) && !unless.test(line)),
    wording: (key, level) => file().wording[key][level],
  };
}
