import { createOpenAICompatible } from '@ai-sdk/openai-compatible';
import { APICallError, extractReasoningMiddleware, wrapLanguageModel } from 'ai';

const LONGEST_RETRY_SECONDS = 10;

/** What each address has turned out to refuse, so that it is not sent again. */
const refusals = new Map();

function withoutRefused({ max_tokens: cap, tools, tool_choice: _choice, model, ...body }, refused) {
  // Ollama reads only `max_tokens`, and OpenAI's reasoning models refuse it.
  const capName = refused.has('max_completion_tokens') ? 'max_completion_tokens' : 'max_tokens';
  return {
    ...body,
    model: model || undefined,
    [capName]: cap,
    tools: refused.has('tool') ? undefined : tools,
  };
}

/** Asks again when a server names what it cannot take, and stops the retries that cannot help. */
const adapting = (refused) => ({
  specificationVersion: 'v3',
  wrapStream: async function ask({ doStream }) {
    const known = new Set(refused);
    try {
      return await doStream();
    } catch (error) {
      if (!APICallError.isInstance(error)) throw error;
      const { responseBody: body = '', responseHeaders: headers = {} } = error;
      const named = ['max_completion_tokens', 'tool'].find(
        (word) => !known.has(word) && body.toLowerCase().includes(word),
      );
      if (named) return refused.add(named) && ask({ doStream });
      const isLongWait =
        !headers['retry-after-ms'] && headers['retry-after'] > LONGEST_RETRY_SECONDS;
      if (isLongWait || body.includes('insufficient_quota')) error.isRetryable = false;
      throw error;
    }
  },
});

/** The operator's model. `onActivity` hears of every byte, since reasoning and comments count too. */
export function connect({ MODEL_URL, MODEL_NAME = '', MODEL_API_KEY }, onActivity) {
  if (!refusals.has(MODEL_URL)) refusals.set(MODEL_URL, new Set());
  const refused = refusals.get(MODEL_URL);

  const provider = createOpenAICompatible({
    name: 'model',
    baseURL: MODEL_URL,
    apiKey: MODEL_API_KEY,
    transformRequestBody: (body) => withoutRefused(body, refused),
    async fetch(...request) {
      const response = await fetch(...request);
      const watch = new TransformStream({
        transform(bytes, stream) {
          onActivity();
          stream.enqueue(bytes);
        },
        // The parser would drop a last frame that lacks its blank line.
        flush: (stream) => stream.enqueue(Buffer.from('\n\n')),
      });
      return new Response(response.body?.pipeThrough(watch), response);
    },
  });
  const hidingReasoning = ['think', 'thought'].map((tagName) =>
    extractReasoningMiddleware({ tagName, separator: '' }),
  );
  return wrapLanguageModel({
    model: provider(MODEL_NAME),
    middleware: [...hidingReasoning, adapting(refused)],
  });
}
