import { hash } from 'node:crypto';
import { z } from 'zod';

import { parseYaml } from '../content/files.js';

export const idSchema = z
  .string()
  .regex(/^[a-z0-9-]+$/, 'must be small letters, digits and dashes');

const text = z.string().trim().min(1);

const quizSchema = z
  .array(
    z.strictObject({
      id: idSchema,
      question: text,
      right: text,
      wrong: z.array(text).length(3),
      explanation: text,
      topic: idSchema,
    }),
  )
  .min(1)
  .max(5);

/** Editors write the right option first. Its place in the record must say nothing. */
function mixOptions({ right, wrong, ...question }) {
  const rank = (option) => hash('sha1', question.id + option);
  const options = [right, ...wrong].sort((a, b) => rank(a).localeCompare(rank(b)));
  return { ...question, options, answer: options.indexOf(right) };
}

export const readQuiz = (file, yaml) => parseYaml(file, yaml, quizSchema).map(mixOptions);
