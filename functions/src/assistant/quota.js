import { tz } from '@date-fns/tz';
import { FREE_REPEATS } from '@satlight/core/schemas/assistant';
import { addDays } from 'date-fns/addDays';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { startOfDay } from 'date-fns/startOfDay';
import { hash } from 'node:crypto';

import { changeDocument } from '../changeDocument.js';
import { now } from '../clock.js';
import { db } from '../firebase.js';

const SENDS_PER_CHARGE = 1 + FREE_REPEATS;
const SHORTEST_DAY_MS = 23 * millisecondsInHour;

const usageRef = (id) => db().collection('assistantUsage').doc(id);

export const deleteUsage = (uid) => usageRef(uid).delete();

/** Charges are derived from the sends, so a refund stays right when repeats overlap. */
const chargesOf = (questions) =>
  Object.values(questions).reduce((sum, sends) => sum + Math.ceil(sends / SENDS_PER_CHARGE), 0);

/** Repeats that were paid for yesterday, as negative sends, which cost nothing to use up. */
const unusedRepeats = (questions = {}) =>
  Object.fromEntries(
    Object.entries(questions)
      .filter(([, sends]) => sends % SENDS_PER_CHARGE > 0)
      .map(([key, sends]) => [key, (sends % SENDS_PER_CHARGE) - SENDS_PER_CHARGE]),
  );

function currentDay(saved, timeZone) {
  const nowMs = now();
  const lastResetMs = saved?.resetAt.toMillis() ?? 0;
  if (nowMs < lastResetMs) return { resetAt: new Date(lastResetMs), questions: saved.questions };

  const midnightIn = (zone) => startOfDay(addDays(nowMs, 1, { in: tz(zone) })).getTime();
  // A phone can name a zone that this server has not heard of, which is no reason to refuse it.
  const midnight = midnightIn(timeZone) || midnightIn('UTC');
  // Otherwise naming a zone where midnight is an hour away would bring a new day every hour.
  const resetAt = new Date(Math.max(midnight, lastResetMs + SHORTEST_DAY_MS));
  return { resetAt, questions: unusedRepeats(saved?.questions) };
}

/**
 * Takes one of the caller's daily messages for a question. Resolves to
 * `{ granted, remaining, resetAt, refund }`; `refund()` gives a granted message back.
 */
export async function takeMessage(caller, question, timeZone) {
  const sharesReceipt = caller.tier === 'premium' && caller.receiptId;
  const ref = usageRef(sharesReceipt ? `receipt-${caller.receiptId}` : caller.uid);
  const limit = caller.limits.messagesPerDay;
  // Only a digest is saved: the server keeps no question.
  const key = hash('sha256', JSON.stringify([caller.uid, question.id, question.text]));

  const { granted, questions, resetAt } = await changeDocument(ref, (saved) => {
    const day = currentDay(saved, timeZone);
    const after = { ...day.questions, [key]: (day.questions[key] ?? 0) + 1 };
    if (chargesOf(after) > Math.max(limit, chargesOf(day.questions))) {
      return { result: { ...day, granted: false } };
    }
    const expireAt = new Date(day.resetAt.getTime() + millisecondsInDay);
    const write = { resetAt: day.resetAt, questions: after, expireAt };
    return { write, result: { ...write, granted: true } };
  });

  const refund = () =>
    changeDocument(ref, (saved) => {
      if (!granted || saved?.resetAt.toMillis() !== resetAt.getTime()) return {};
      const { [key]: sends, ...others } = saved.questions;
      return { write: { questions: sends === 1 ? others : { ...others, [key]: sends - 1 } } };
    });

  const remaining = Math.max(0, limit - chargesOf(questions));
  return { granted, remaining, resetAt: resetAt.toISOString(), refund };
}
