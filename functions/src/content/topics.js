import { LEVELS } from '@satlight/core/levels';
import { TOPIC_CATEGORIES } from '@satlight/core/schemas/assistant';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import { CONTENT_DIR, ContentError, readMarkdown } from './files.js';

const text = z.coerce.string().trim().min(1);
const asks = z.array(text).min(1);
const wording = z.string().min(1);

const byLevel = (valueOf) => Object.fromEntries(LEVELS.map((level, at) => [level, valueOf(at)]));

/** One wording, as a bare date or number needs, stands for all three levels. */
const say = z.preprocess(
  (value) => (typeof value === 'string' ? byLevel(() => value) : value),
  z.strictObject(byLevel(() => wording)),
);

const topicSchema = z.strictObject({
  title: wording,
  category: z.enum(Object.keys(TOPIC_CATEGORIES)),
  definition: wording,
  simpler: wording.optional(),
  aliases: z.array(text).default([]),
  asks,
  answers: z.array(z.strictObject({ asks, say })).default([]),
  related: z.array(z.string()).min(1),
  figure: z.string().optional(),
  scam: z.boolean().default(false),
});

const LEVEL_SECTIONS = /^## Beginner\n(.+)\n## Intermediate\n(.+)\n## Advanced\n(.+)$/s;

const idOf = (file) => path.basename(file, '.md');

export function readTopic(file) {
  const { body, ...fields } = readMarkdown(file, topicSchema);
  const sections = body.match(LEVEL_SECTIONS)?.slice(1);
  if (!sections?.every((section) => section.trim())) {
    throw new ContentError(file, 'it needs ## Beginner, ## Intermediate and ## Advanced, in order');
  }
  const passages = byLevel((at) => sections[at].trim());
  return { id: idOf(file), ...fields, passages };
}

export function topicFiles(contentDir) {
  const dir = path.join(contentDir, 'topics');
  return readdirSync(dir)
    .filter((name) => name.endsWith('.md'))
    .map((name) => path.join(dir, name));
}

let shelf;

/** Each topic's file by its id, with the topic itself once it has been read. */
const entries = () =>
  (shelf ??= new Map(topicFiles(CONTENT_DIR).map((file) => [idOf(file), { file }])));

/** Reads only that topic's file. The id may be a user's: it is looked up, never made into a path. */
export function findTopic(id) {
  const entry = entries().get(id);
  return entry && (entry.topic ??= readTopic(entry.file));
}

/** Every topic, by id. */
export const allTopics = () => new Map([...entries().keys()].map((id) => [id, findTopic(id)]));

export const namesOf = ({ title, aliases }) => [title, ...aliases];

export const asksOf = (topic) => [topic, ...topic.answers].flatMap((entry) => entry.asks);

/** Everything that a topic states, as opposed to what it is asked. */
export const statementsOf = ({ definition, simpler, answers, passages }) =>
  [
    ...answers.flatMap(({ say }) => Object.values(say)),
    ...Object.values(passages),
    definition,
    simpler,
  ].filter(Boolean);

export const textsOf = (topic) => [namesOf, asksOf, statementsOf].flatMap((list) => list(topic));
