import * as logger from 'firebase-functions/logger';

import { now } from '../clock.js';
import { ApiError } from '../http/errors.js';
import * as marketReaders from '../market/index.js';
import { answerBuiltIn, answerWithModel, readRequest, settingOf } from './engines.js';
import { limitRate, takeModelCall } from './limits.js';
import { snapshotOf } from './marketView.js';
import { takeMessage } from './quota.js';
import { engineName, modelSettings } from './settings.js';
import { findSkill } from './skills/index.js';

const FAILED = {
  type: 'error',
  code: 'answer_failed',
  message: 'The answer could not be finished. It has not been counted, so try again.',
};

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

/** What the built-in engine offers free after this reading, and whether it supplies an amount asked for. */
const offersOf = ({ previous, reading }) => ({
  choices: reading.others?.map(({ question }) => question),
  asksForAmount: Boolean(reading.missing),
  givesAmount: reading.skill === previous?.skill,
});

/**
 * Answers a request through `send`, one line of the reply at a time. A refusal is thrown before
 * the first line. Whatever fails, the message is given back before the caller hears of it.
 */
export async function answer(request, from, send) {
  await limitRate(from);
  const setting = settingOf(request, snapshotOf(marketReaders), now());
  const quoted = setting.snapshot('quote');
  const read = await readRequest(request, setting);
  const isFree = !read.reading.isInDoubt && findSkill(read.reading.skill).isFree;
  const usage = await takeMessage(from.caller, request, {
    isFree,
    ...(engineName() === 'builtin' && offersOf(read)),
  });
  const sendText = (text) => send({ type: 'text', text });
  const writing = [request, { ...read, mayOffer: usage.mayOffer }, setting, sendText];
  // Help with a scam is given past a limit, and when a model fails, by the engine that costs nothing.
  const isAboutAScam = read.reading.kind === 'scam';

  let engine;
  try {
    const refusal = !isFree && (await limitReached(from, usage));
    if (refusal && !isAboutAScam) throw refusal;
    engine = refusal || isFree ? 'builtin' : engineName();

    const remaining = usage.isFinal ? usage.remaining : undefined;
    send({ type: 'start', dataAsOf: (await quoted)?.at ?? null, engine, remaining });
    const extras = await (engine === 'model'
      ? answerWithModel(modelSettings(), ...writing)
      : answerBuiltIn(...writing));
    send({ type: 'done', remaining: usage.remaining, resetAt: usage.resetAt, ...extras });
  } catch (error) {
    const remaining = await usage.refund();
    if (!engine) throw error;
    logger.warn('An answer failed', { engine, reason: error.stack });
    if (engine === 'builtin' || !isAboutAScam) return send({ ...FAILED, remaining });
    sendText('\n\n');
    const extras = await answerBuiltIn(...writing);
    send({ type: 'done', remaining, resetAt: usage.resetAt, engine: 'builtin', ...extras });
  }
}
