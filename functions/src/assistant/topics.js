import { LEVELS } from '@satlight/core/levels';
import { TOPIC_CATEGORIES } from '@satlight/core/schemas/assistant';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import { CONTENT_DIR, ContentError, readMarkdown } from '../content/files.js';
import { oncePerKey } from '../cache/derive.js';

const text = z.coerce.string().trim().min(1);
const asks = z.array(text).min(1);

const topicSchema = z.strictObject({
  title: z.string().min(1),
  category: z.enum(Object.keys(TOPIC_CATEGORIES)),
  definition: z.string().min(1),
  aliases: z.array(text).default([]),
  asks,
  answers: z.array(z.strictObject({ asks, say: z.string().min(1) })).default([]),
  related: z.array(z.string()).min(1),
  figure: z.string().optional(),
  scam: z.boolean().default(false),
});

const LEVEL_SECTIONS = /^## Beginner\n(.+)\n## Intermediate\n(.+)\n## Advanced\n(.+)$/s;

export function readTopic(file) {
  const { body, ...fields } = readMarkdown(file, topicSchema);
  const sections = body.match(LEVEL_SECTIONS)?.slice(1);
  if (!sections?.every((section) => section.trim())) {
    throw new ContentError(file, 'it needs ## Beginner, ## Intermediate and ## Advanced, in order');
  }
  const passages = Object.fromEntries(LEVELS.map((level, at) => [level, sections[at].trim()]));
  return { id: path.basename(file, '.md'), ...fields, passages };
}

export function topicFiles(contentDir) {
  const dir = path.join(contentDir, 'topics');
  return readdirSync(dir)
    .filter((name) => name.endsWith('.md'))
    .map((name) => path.join(dir, name));
}

/** Every topic, by id. */
export const allTopics = oncePerKey(
  () =>
    new Map(
      topicFiles(CONTENT_DIR)
        .map(readTopic)
        .map((topic) => [topic.id, topic]),
    ),
);

export const findTopic = (id) => allTopics().get(id);

export const namesOf = ({ title, aliases }) => [title, ...aliases];

export const asksOf = (topic) => [topic, ...topic.answers].flatMap((entry) => entry.asks);

/** Everything that a topic states, as opposed to what it is asked. */
export const statementsOf = ({ definition, answers, passages }) => [
  ...answers.map(({ say }) => say),
  ...Object.values(passages),
  definition,
];

export const textsOf = (topic) => [namesOf, asksOf, statementsOf].flatMap((list) => list(topic));
