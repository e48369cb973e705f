import { z } from 'zod';

import { assistantContent, levelledText } from '../language/content.js';
import { cuesSchema } from '../language/cues.js';

const conditions = { cues: cuesSchema, unless: cuesSchema };

const SHAPE = {
  ...conditions,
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

const fits = ({ cues, unless }, { line }) => cues.test(line) && !unless.test(line);

/** The cues and wording of one kind of question, from content/assistant/kinds/<name>.yaml. */
export function kindContent(name) {
  const file = assistantContent(`kinds/${name}`, SHAPE);
  return {
    name,
    file,
    fits: (question) => fits(file(), question),
    rulesOut: ({ line }) => file().unless.test(line),
    phrase: (phraseName) => file().phrases[phraseName],
    says: ({ line }, phraseName) => file().phrases[phraseName].test(line),
    caseFor: (question) => file().cases.find((one) => fits(one, question)),
    wording: (key, level) => file().wording[key][level],
  };
}
