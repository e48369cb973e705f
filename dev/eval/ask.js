import { streamLineSchema } from '@satlight/core/schemas/assistant';
import { randomUUID } from 'node:crypto';

export const newMessage = (text, role = 'user') => ({ id: randomUUID(), role, text });

/**
 * Sends a thread, or one question's text, to `POST assistant`. Resolves to the reply's `status`,
 * `lines` and joined `text`, its `done` line, and the `error` of a refusal or a failure.
 */
export async function ask(
  backend,
  { token },
  thread,
  { level = 'beginner', headers, ...fields } = {},
) {
  const messages = typeof thread === 'string' ? [newMessage(thread)] : thread;
  const reply = await backend.request('POST', 'assistant', {
    token,
    headers,
    body: { level, messages, ...fields },
  });
  if (reply.status !== 200) return { status: reply.status, error: reply.body.error };

  const lines = reply.text
    .trim()
    .split('\n')
    .map((line) => streamLineSchema.parse(JSON.parse(line)));
  return {
    status: reply.status,
    lines,
    text: lines.map(({ text = '' }) => text).join(''),
    done: lines.find(({ type }) => type === 'done'),
    error: lines.find(({ type }) => type === 'error'),
  };
}
