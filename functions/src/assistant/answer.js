import * as logger from 'firebase-functions/logger';

import { now } from '../clock.js';
import { ApiError } from '../http/errors.js';
import * as marketReaders from '../market/index.js';
import { compose } from './compose.js';
import { extrasFor } from './extras.js';
import { gather } from './gather.js';
import { snapshotOf } from './marketView.js';
import { engineName, modelSettings } from './model/settings.js';
import { takeModelCall } from './model/spendingCaps.js';
import { writeWithModel } from './model/writeWithModel.js';
import { takeMessage } from './quota.js';
import { findTopic } from '../content/topics.js';

const FAILED = {
  type: 'error',
  code: 'answer_failed',
  message: 'The answer could not be finished. It has not been counted, so try again.',
};

/** Each engine sends its text, and resolves to any further stories that it cited. */
const WRITERS = {
  model: (...args) => writeWithModel(modelSettings(), ...args),
  builtin({ level }, { drafts, market }, send) {
    const text = compose(drafts, [...market.caveats], level);
    for (const paragraph of text.split(/(?<=\n\n)/)) send(paragraph);
    return [];
  },
};

const isAboutAScam = ({ readings }) =>
  readings.some(({ topicId, doubt }) => !doubt && findTopic(topicId)?.category === 'scams');

async function limitReached({ caller, address }, usage) {
  if (!usage.granted) {
    const message = `You've used today's ${caller.limits.messagesPerDay} messages. They come back at midnight.`;
    return new ApiError(429, 'daily_limit', message);
  }
  const isCapped = engineName() === 'model' && caller.tier === 'free';
  if (isCapped && !(await takeModelCall(modelSettings(), address))) {
    return new ApiError(429, 'busy', 'The assistant is very busy today. Try again later.');
  }
}

/**
 * Answers a request through `send`, one line of the reply at a time. A refusal is thrown before
 * the first line. Whatever fails, the message is given back before the caller hears of it.
 */
export async function answer(request, from, send) {
  const snapshot = snapshotOf(marketReaders);
  const [usage, quote] = await Promise.all([
    takeMessage(from.caller, request.messages.at(-1), request.context.timeZone),
    snapshot('quote'),
  ]);

  let engine;
  try {
    // Past a limit, help with a scam is still given, by the engine that costs nothing.
    const refusal = await limitReached(from, usage);
    let gathered = refusal && (await gather(request, snapshot, now()));
    if (refusal && !isAboutAScam(gathered)) throw refusal;

    engine = refusal ? 'builtin' : engineName();
    send({ type: 'start', dataAsOf: quote?.at ?? null, engine });
    gathered ??= await gather(request, snapshot, now());
    const cited = await WRITERS[engine](request, gathered, (text) => send({ type: 'text', text }));
    const { remaining, resetAt } = usage;
    send({ type: 'done', remaining, resetAt, ...extrasFor(gathered, cited) });
  } catch (error) {
    await usage.refund();
    if (!engine) throw error;
    // A parser's message would quote the model's text, which can repeat the question.
    const reason = error instanceof SyntaxError ? 'unreadable frame' : error.stack;
    logger.warn('An answer failed', { engine, reason });
    send(FAILED);
  }
}
