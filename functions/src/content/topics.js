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

const situationSchema = z.strictObject({
  question: wording,
  topic: wording.optional(),
  scam: z.boolean().default(false),
  declines: z.boolean().default(false),
  simpler: wording.optional(),
});

const LEVEL_SECTIONS = /^## Beginner\n(.+)\n## Intermediate\n(.+)\n## Advanced\n(.+)$/s;

const idOf = (file) => path.basename(file, '.md');

/** A folder of answers, each a file with front matter and a passage for every level. */
function shelf(folder, schema) {
  function read(file) {
    const { body, ...fields } = readMarkdown(file, schema);
    const sections = body.match(LEVEL_SECTIONS)?.slice(1);
    if (!sections?.every((section) => section.trim())) {
      throw new ContentError(
        file,
        'it needs ## Beginner, ## Intermediate and ## Advanced, in order',
      );
    }
    return { id: idOf(file), ...fields, passages: byLevel((at) => sections[at].trim()) };
  }

  const files = (contentDir) =>
    readdirSync(path.join(contentDir, folder))
      .filter((name) => name.endsWith('.md'))
      .map((name) => path.join(contentDir, folder, name));

  let listed;
  const entries = () =>
    (listed ??= new Map(files(CONTENT_DIR).map((file) => [idOf(file), { file }])));

  /** Reads only that file. The id may be a user's: it is looked up, never made into a path. */
  function find(id) {
    const entry = entries().get(id);
    return entry && (entry.answer ??= read(entry.file));
  }

  return {
    read,
    files,
    find,
    all: () => new Map([...entries().keys()].map((id) => [id, find(id)])),
  };
}

export const {
  read: readTopic,
  files: topicFiles,
  find: findTopic,
  all: allTopics,
} = shelf('topics', topicSchema);

/** Practical answers, which say what is going on and what to do. */
export const situations = shelf('situations', situationSchema);

/** Set replies, such as a greeting or the refusal to forecast. */
export const replies = shelf('replies', situationSchema);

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
