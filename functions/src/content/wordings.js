import { LEVELS } from '@satlight/core/levels';
import { SCREENS } from '@satlight/core/schemas/assistant';
import path from 'node:path';
import { z } from 'zod';

import { CONTENT_DIR, readYaml } from './files.js';

const text = z.string().min(1);

const wordingsSchema = z.record(
  z.string(),
  z.strictObject({
    question: text.optional(),
    questions: z.record(z.string(), text).default({}),
    topic: text.optional(),
    alone: z.boolean().default(false),
    card: z.strictObject({ label: text, value: text, screen: z.enum(SCREENS) }).optional(),
    followUps: z.array(text).default([]),
    ...Object.fromEntries(LEVELS.map((level) => [level, text])),
  }),
);

export const readWordings = (file) => readYaml(file, wordingsSchema);

export const WORDING_FILES = ['app', 'figure', 'history', 'news', 'sums'];

const loaded = {};

/** The templates that one file of content/wordings holds for the assistant's skills. */
export const wordingsOf = (name) =>
  (loaded[name] ??= readWordings(path.join(CONTENT_DIR, 'wordings', `${name}.yaml`)));
