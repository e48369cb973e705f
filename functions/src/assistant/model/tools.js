import { currencySchema } from '@satlight/core/schemas/assistant';
import { jsonSchema, tool, zodSchema } from 'ai';
import { z } from 'zod';

import { paragraphs } from '../../content/prose.js';
import { search } from '../builtin/understand.js';
import { fitToLevel } from '../builtin/write.js';
import { runSkill, SKILLS } from '../skills/index.js';

const NEAREST_ANSWERS = 4;

/** The first written answers among some readings, each under its question. */
export async function passagesIn(readings, { level, ...setting }) {
  const written = readings.filter(({ skill }) => ['topic', 'situation'].includes(skill));
  const passages = written.slice(0, NEAREST_ANSWERS).map(async (reading) => {
    const { say } = await runSkill(reading, setting);
    return `### ${reading.question} (topic:${reading.topicId})\n${say[level]}`;
  });
  return paragraphs(...(await Promise.all(passages)));
}

/** These would double the size of every request, and the arguments are checked against them anyway. */
const UNSAID = ['$schema', 'pattern', 'minimum', 'maximum', 'maxLength', 'maxItems'];

function briefSchema(schema) {
  const brief = JSON.stringify(z.toJSONSchema(schema, { io: 'input' }), (key, value) =>
    UNSAID.includes(key) ? undefined : value,
  );
  return jsonSchema(JSON.parse(brief), { validate: zodSchema(schema).validate });
}

const currency = currencySchema.optional().describe("If not the user's own");

const asTool = ({ name, description, args, isWritten }) =>
  tool({
    description,
    inputSchema: briefSchema(isWritten ? args : args.extend({ currency })),
    async execute({ currency: code, ...given }, { experimental_context: { setting, results } }) {
      const result = await runSkill({ skill: name, args: given, currency: code }, setting);
      results.push(result);
      return { answer: fitToLevel(result, setting.level), facts: result.facts };
    },
  });

/** Each call takes `{ setting, results }` as its context, and adds its result to `results`. */
export const TOOLS = {
  search: tool({
    description: "Finds passages in Satlight's own material.",
    inputSchema: briefSchema(z.object({ query: z.string().max(300) })),
    execute: ({ query }, { experimental_context: { setting } }) =>
      passagesIn(search(query), setting),
  }),
  ...Object.fromEntries(
    SKILLS.filter(({ description }) => description).map((skill) => [skill.name, asTool(skill)]),
  ),
};
