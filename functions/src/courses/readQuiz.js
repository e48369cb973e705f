import { hash } from 'node:crypto';
import { z } from 'zod';

import { parseYaml } from '../content/files.js';

export const idSchema = z
  .string()
  .regex(/^[a-z0-9-]+$/, 'must be small letters, digits and dashes');

const text = z.string().trim().min(1);

// Wrong options are a plain list, or a map from each to why it is wrong.
const wrongSchema = z.preprocess(
  (wrong) =>
    Array.isArray(wrong) ? wrong.map((option) => [option, null]) : Object.entries(wrong ?? {}),
  z.array(z.tuple([text, text.nullable()])).length(3),
);

const quizSchema = z
  .array(
    z.strictObject({
      id: idSchema,
      question: text,
      right: text,
      wrong: wrongSchema,
      explanation: text,
      topic: idSchema,
    }),
  )
  .min(1);

/** Editors write the right option first. Its place in the record must say nothing. */
function mixOptions({ right, wrong, ...question }) {
  const rank = ([option]) => hash('sha1', question.id + option);
  const mixed = [[right, null], ...wrong].sort((a, b) => rank(a).localeCompare(rank(b)));
  const options = mixed.map(([option]) => option);
  return {
    ...question,
    options,
    answer: options.indexOf(right),
    whys: mixed.map(([, why]) => why),
  };
}

export const readQuiz = (file, yaml) => parseYaml(file, yaml, quizSchema).map(mixOptions);
