import { z } from 'zod';

import { assistantContent, levelledText } from '../language/content.js';
import { cuesSchema } from '../language/cues.js';
import { bullets, paragraphs, WORD_LIMITS } from '../../content/prose.js';

const MAX_HISTORY_CHARACTERS = 12_000;

export const modelContent = assistantContent('model', {
  role: z.string(),
  rules: z.array(z.string()),
  levels: levelledText,
  forbidden: z.array(z.strictObject({ instead: z.string(), cues: cuesSchema, unless: cuesSchema })),
});

/**
 * The newest messages that fit the cap, as turns that alternate and open with the user's. Some chat
 * templates refuse anything else, and a failed answer leaves two questions in a row.
 */
function turnsOf(messages) {
  const turns = [];
  let left = MAX_HISTORY_CHARACTERS;
  for (const { role, text } of messages.filter((message) => message.text.trim()).toReversed()) {
    const isSameSpeaker = turns[0]?.role === role;
    const content = isSameSpeaker ? `${text}\n\n` : text;
    left -= content.length;
    if (left < 0) break;
    if (isSameSpeaker) turns[0].content = content + turns[0].content;
    else turns.unshift({ role, content });
  }
  return turns[0].role === 'user' ? turns : turns.slice(1);
}

/** One system message, then the thread. `sections` maps headings to the data under them. */
export function promptFor({ level, messages }, sections) {
  const { role, rules, levels } = modelContent();
  const system = paragraphs(
    role,
    bullets(rules),
    `The user's level is ${level}. ${levels[level]} Write at most ${WORD_LIMITS[level]} words.`,
    ...Object.entries(sections).map(([heading, text]) => text && `## ${heading}\n\n${text}`),
  );
  return [{ role: 'system', content: system }, ...turnsOf(messages)];
}
