import { LEVELS } from '@satlight/core/levels';
import { readFileSync } from 'node:fs';
import { z } from 'zod';

import { SetupError } from '../setup/setupError.js';
import { NEEDS } from './needs.js';

const patterns = z.array(z.string().transform((source) => new RegExp(source, 'i'))).default([]);

const questionSchema = z.object({
  id: z.string(),
  kind: z.string(),
  level: z.enum(LEVELS),
  question: z.string(),
  history: z.array(z.string()).default([]),
  context: z.looseObject({}).optional(),
  expect: z.string().optional(),
  must: patterns,
  mustNot: patterns,
  needs: z.array(z.enum(Object.keys(NEEDS))).default([]),
});

/** Reads a file with one JSON question on each line. */
export function readQuestions(file) {
  let lineNumber;
  try {
    return readFileSync(file, 'utf8')
      .split('\n')
      .flatMap((line, index) => {
        lineNumber = index + 1;
        return line.trim() ? questionSchema.parse(JSON.parse(line.trim())) : [];
      });
  } catch (error) {
    const fault = error.issues ? z.prettifyError(error) : error.message;
    throw new SetupError(`${[file, lineNumber].filter(Boolean).join(', line ')}: ${fault}`);
  }
}
