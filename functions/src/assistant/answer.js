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
import { findTopic } from './topics.js';

const FAILED = {
  type: 'error',
  code: 'answer_failed',
  message: 'The answer could not be finished. It has not been counted, so try again.',
};

const isAboutAScam = ({ readings }) =>
  readings.some(({ topicId, doubt }) => !doubt && findTopic(topicId)?.category === 'scams');

/** Past a limit, help with a scam is still given, by the engine that costs nothing. */
async function chooseEngine({ caller, address }, usage, gathered) {
  const refusal = (code, message) => {
    if (isAboutAScam(gathered)) return 'builtin';
    throw new ApiError(429, code, message);
  };
  if (!usage.granted) {
    return refusal(
      'daily_limit',
      `You've used today's ${caller.limits.messagesPerDay} messages. They come back at midnight.`,
    );
  }
  const isCapped = engineName() === 'model' && caller.tier === 'free';
  if (isCapped && !(await takeModelCall(modelSettings(), address))) {
    return refusal('busy', 'The assistant is very busy today. Try again later.');
  }
  return engineName();
}

const WRITERS = {
  model: (...args) => writeWithModel(modelSettings(), ...args),
  builtin({ level }, { drafts, market }, send) {
    for (const paragraph of compose(drafts, [...market.caveats], level).split(/(?<=\n\n)/))
      send(paragraph);
    return [];
  },
};

/**
 * Answers a request through `send`, one line of the reply at a time. A refusal is thrown before
 * the first line. Whatever fails, the message is given back before the caller hears of it.
 */
export async function answer(request, from, send) {
  const [charge, gathering] = await Promise.allSettled([
    takeMessage(from.caller, request.messages.at(-1), request.context.timeZone),
    gather(request, snapshotOf(marketReaders), now()),
  ]);
  if (charge.status === 'rejected') throw charge.reason;
  const [usage, gathered] = [charge.value, gathering.value];

  let engine;
  try {
    if (gathering.status === 'rejected') throw gathering.reason;
    engine = await chooseEngine(from, usage, gathered);
    send({ type: 'start', dataAsOf: gathered.dataAsOf, engine });
    const cited = await WRITERS[engine](request, gathered, (text) => send({ type: 'text', text }));
    send({
      type: 'done',
      remaining: usage.remaining,
      resetAt: usage.resetAt,
      ...extrasFor(gathered, cited),
    });
  } catch (error) {
    await usage.refund();
    if (!engine) throw error;
    // A parser's message would quote the model's text, which can repeat the question.
    logger.warn('An answer failed', {
      engine,
      reason: error instanceof SyntaxError ? 'unreadable frame' : error.message,
    });
    send(FAILED);
  }
}
