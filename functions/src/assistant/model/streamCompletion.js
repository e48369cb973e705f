import { EventSourceParserStream } from 'eventsource-parser/stream';

import { hideReasoning } from './hideReasoning.js';
import { ModelError } from './modelError.js';
import { requestCompletion } from './requestCompletion.js';

const MAX_FRAME_CHARACTERS = 256 * 1024;
const GOOD_ENDINGS = ['stop', 'length'];

function eventsOf(response, onActivity) {
  const watch = new TransformStream({
    transform(text, controller) {
      onActivity();
      controller.enqueue(text);
    },
    // The parser would drop a last frame that lacks its blank line.
    flush: (controller) => controller.enqueue('\n\n'),
  });
  return response.body
    .pipeThrough(new TextDecoderStream())
    .pipeThrough(watch)
    .pipeThrough(new EventSourceParserStream({ maxBufferSize: MAX_FRAME_CHARACTERS }));
}

/** `[DONE]` neither proves success nor is needed for it: only the finish reason counts. */
async function* contentOf(events) {
  let ending;
  for await (const { data } of events) {
    if (data === '[DONE]') break;
    if (!data) continue;
    const frame = JSON.parse(data);
    if (frame.error) throw new ModelError(`error frame ${frame.error.code}`);
    const choice = frame.choices?.[0];
    if (typeof choice?.delta?.content === 'string') yield choice.delta.content;
    ending = choice?.finish_reason ?? ending;
  }
  if (!GOOD_ENDINGS.includes(ending)) throw new ModelError(`finish reason ${ending ?? 'missing'}`);
}

/** Yields a model's visible text as it arrives, and throws unless the model ends it properly. */
export async function* streamCompletion(settings, messages) {
  const upstream = new AbortController();
  const abortAfter = (seconds, reason) =>
    setTimeout(() => upstream.abort(new ModelError(reason)), seconds * 1000);
  const idle = abortAfter(settings.MODEL_IDLE_SECONDS, 'silent for too long');
  const deadline = abortAfter(settings.MODEL_DEADLINE_SECONDS, 'past the deadline');

  try {
    const response = await requestCompletion(settings, messages, upstream.signal);
    yield* hideReasoning(contentOf(eventsOf(response, () => idle.refresh())));
  } finally {
    clearTimeout(idle);
    clearTimeout(deadline);
    // Closing the connection is what stops the model from writing, and billing, any more.
    upstream.abort();
  }
}
