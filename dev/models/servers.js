const data = (body) => `data: ${JSON.stringify(body)}\n\n`;

export const frame = (delta, finishReason = null, extra) =>
  data({ choices: [{ index: 0, delta, finish_reason: finishReason }], ...extra });

export const DONE = 'data: [DONE]\n\n';
const STOP = frame({}, 'stop');
const USAGE = data({ choices: [], usage: { prompt_tokens: 90, completion_tokens: 9 } });
const ERROR = data({ error: { code: 500, message: 'out of memory', type: 'server_error' } });
const THOUGHT = 'Private reasoning.';

const opening = (content) => frame({ role: 'assistant', content });
const text = (pieces, extra) => pieces.map((content) => frame({ content }, null, extra));

/** The frames of a reply that calls a tool. */
export const calling = (name, args) => [
  frame({
    tool_calls: [{ index: 0, id: name, function: { name, arguments: JSON.stringify(args) } }],
  }),
  frame({}, 'tool_calls'),
  DONE,
];

/**
 * How each kind of server streams: the frames of a good answer in the given pieces, and the frames
 * that end one that fails after its 200.
 */
export const SERVERS = {
  'llama.cpp': {
    answer: (pieces) => [
      ':\n\n',
      opening(null),
      frame({ reasoning_content: THOUGHT }),
      ...text(pieces),
      STOP,
      USAGE,
      DONE,
    ],
    failure: [ERROR],
  },
  Ollama: {
    answer: (pieces) => [frame({ content: '', reasoning: THOUGHT }), ...text(pieces), STOP, DONE],
    failure: [frame({ content: '' })],
  },
  vLLM: {
    answer: (pieces) => [
      opening(''),
      frame({ reasoning: THOUGHT }),
      ...text(pieces),
      STOP,
      USAGE,
      DONE,
    ],
    failure: [ERROR, DONE],
  },
  OpenAI: {
    answer: (pieces) => [
      frame({ role: 'assistant', content: '', refusal: null }),
      ...text(pieces, { usage: null, obfuscation: 'x7Q' }),
      STOP,
      DONE,
    ],
    failure: [ERROR],
  },
  OpenRouter: {
    answer: (pieces) => [
      ': OPENROUTER PROCESSING\n\n',
      frame({ reasoning: THOUGHT, reasoning_details: [{ text: THOUGHT }] }),
      ...text(pieces),
      STOP,
      DONE,
    ],
    failure: [
      frame({ content: '' }, 'error', { error: { code: 'server_error', message: 'gone' } }),
    ],
  },
  // How these last two fail is not documented, so their streams simply stop.
  Anthropic: {
    answer: (pieces) => [opening(), ...text(pieces), STOP, DONE],
    failure: [],
  },
  Gemini: {
    answer: (pieces) =>
      [...text(['<tho', `ught>${THOUGHT}</`, 'thought>', ...pieces]), STOP, DONE].map((one) =>
        one.replaceAll('\n', '\r\n'),
      ),
    failure: [DONE],
  },
};
