import { MAX_ANSWER_CHARACTERS } from '@satlight/core/schemas/assistant';
import { stepCountIs, streamText } from 'ai';

import { connect } from './connection.js';
import { createOutputCheck } from './outputCheck.js';
import { briefingFor, turnsOf } from './prompt.js';
import { TOOLS } from './tools.js';

const MOST_REQUESTS = 4;
/** Leaves room for the notes that can follow a model's text. */
const LONGEST_TEXT = MAX_ANSWER_CHARACTERS - 2000;
const CUT_SHORT = '\n\n**This answer was cut short.** Ask me to go on for the rest.';

/** Servers quote the key or the question in their errors, so only the kind of one is passed on. */
function failureOf(error) {
  const { statusCode, name, code } = error?.lastError ?? error ?? {};
  return new Error(
    `The model failed: ${statusCode > 200 ? `HTTP ${statusCode}` : (name ?? `error frame ${code}`)}`,
  );
}

/** Yields a model's visible text, calling its tools on the way, and returns how it ended. */
export async function* streamModel(settings, prompt) {
  const upstream = new AbortController();
  const abortAfter = (seconds, name) => setTimeout(() => upstream.abort({ name }), seconds * 1000);
  const idle = abortAfter(settings.MODEL_IDLE_SECONDS, 'silent for too long');
  const deadline = abortAfter(settings.MODEL_DEADLINE_SECONDS, 'past the deadline');

  try {
    const { fullStream } = streamText({
      ...prompt,
      model: connect(settings, () => idle.refresh()),
      temperature: settings.MODEL_TEMPERATURE,
      maxOutputTokens: settings.MODEL_MAX_TOKENS,
      maxRetries: 1,
      stopWhen: stepCountIs(MOST_REQUESTS),
      prepareStep: ({ stepNumber }) =>
        stepNumber === MOST_REQUESTS - 1 ? { activeTools: [] } : {},
      abortSignal: upstream.signal,
      // It arrives in the stream as well, and would otherwise be logged whole.
      onError() {},
    });
    for await (const part of fullStream) {
      if (part.type === 'text-delta') yield part.text;
      if (part.type === 'finish-step' && part.finishReason === 'tool-calls') yield '\n\n';
      if (part.type === 'error') throw part.error;
      if (part.type === 'finish' && ['stop', 'length'].includes(part.finishReason))
        return part.finishReason;
    }
  } catch (error) {
    throw failureOf(upstream.signal.reason ?? error);
  } finally {
    clearTimeout(idle);
    clearTimeout(deadline);
    // Closing the connection is what stops the model from writing, and billing, any more.
    upstream.abort({ name: 'no good finish reason' });
  }
  throw failureOf(upstream.signal.reason);
}

/** Sends a model's checked answer, and resolves to its `text` and the `results` that it drew on. */
export async function writeWithModel(settings, request, thread, setting, send) {
  const { system, headlines } = await briefingFor(request, thread, setting);
  const results = [thread.shown].filter(Boolean);
  const stories = () => [...headlines, ...results.flatMap((result) => result.stories ?? [])];
  const check = createOutputCheck(stories);
  const stream = streamModel(settings, {
    system,
    messages: turnsOf(request.messages),
    tools: TOOLS,
    experimental_context: { setting, results },
  });

  let [text, written, step] = ['', 0];
  function pass(sentences) {
    const piece = text ? sentences.join('') : sentences.join('').trimStart();
    text += piece;
    if (piece) send(piece);
  }
  while (!(step = await stream.next()).done && (written += step.value.length) <= LONGEST_TEXT)
    pass(check.add(step.value));
  await stream.return();

  // Half a sentence can say the opposite of the whole, so it is not shown.
  const isWhole = step.done && step.value === 'stop';
  if (isWhole) pass(check.end());
  if (!text) throw failureOf({ name: 'no text' });
  if (!isWhole) pass([CUT_SHORT]);

  const cited = headlines.filter(({ id }) => text.includes(`(story:${id})`));
  return { text, results: [{ stories: cited }, ...results] };
}
