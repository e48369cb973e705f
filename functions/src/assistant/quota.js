import { tz } from '@date-fns/tz';
import { FREE_REPEATS } from '@satlight/core/schemas/assistant';
import { addDays } from 'date-fns/addDays';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { startOfDay } from 'date-fns/startOfDay';

import { changeForAccount, keyedDigest, usageRef } from '../accounts/documents.js';
import { changeDocument } from '../changeDocument.js';
import { now } from '../clock.js';

const SENDS_PER_CHARGE = 1 + FREE_REPEATS;
const SHORTEST_DAY_MS = 23 * millisecondsInHour;
const LOST_ANSWERS_A_DAY = 3;
const KEPT_OFFERS = 30;

/** Charges are derived from the sends, so a refund stays right when repeats overlap. */
const chargesOf = (questions) =>
  Object.values(questions).reduce(
    (sum, sends) => sum + Math.ceil(Math.max(0, sends) / SENDS_PER_CHARGE),
    0,
  );

/** Repeats that were paid for yesterday, as negative sends, which cost nothing to use up. */
const unusedRepeats = (questions = {}) =>
  Object.fromEntries(
    Object.entries(questions)
      .filter(([, sends]) => sends % SENDS_PER_CHARGE > 0)
      .map(([key, sends]) => [key, (sends % SENDS_PER_CHARGE) - SENDS_PER_CHARGE]),
  );

/** `offers` are digests of the questions that come free, and `sent` leads from a message's id to its question. */
const NEW_DAY = { offers: [], sent: {}, lostAnswers: 0 };

function currentDay(saved, timeZone) {
  const nowMs = now();
  const lastResetMs = saved?.resetAt.toMillis() ?? 0;
  if (nowMs < lastResetMs) return { ...NEW_DAY, ...saved, resetAt: new Date(lastResetMs) };

  const midnightIn = (zone) => startOfDay(addDays(nowMs, 1, { in: tz(zone) })).getTime();
  // A phone can name a zone that this server has not heard of, which is no reason to refuse it.
  const midnight = midnightIn(timeZone) || midnightIn('UTC');
  // Otherwise naming a zone where midnight is an hour away would bring a new day every hour.
  const resetAt = new Date(Math.max(midnight, lastResetMs + SHORTEST_DAY_MS));
  const expireAt = new Date(resetAt.getTime() + millisecondsInDay);
  return { ...NEW_DAY, resetAt, expireAt, questions: unusedRepeats(saved?.questions) };
}

/** Gives back a message's last send. Doing so twice changes nothing. */
function withRefund(day, messageKey) {
  const { [messageKey]: key, ...sent } = day.sent;
  return key
    ? { ...day, sent, questions: { ...day.questions, [key]: day.questions[key] - 1 } }
    : day;
}

/** A function cannot see its caller hang up, so it takes the phone's word, a few times a day. */
const withLostAnswer = (day, messageKey) =>
  day.sent[messageKey] && day.lostAnswers < LOST_ANSWERS_A_DAY
    ? { ...withRefund(day, messageKey), lostAnswers: day.lostAnswers + 1 }
    : day;

/**
 * Takes one of the caller's daily messages for a request's question, unless it comes free. Resolves
 * to `{ granted, mayOffer, isFinal, remaining, resetAt, refund }`. `mayOffer` says that the choices now
 * come free, and `isFinal` that losing this answer brings no refund. `refund()` gives a granted
 * message back, and resolves to how many then remain.
 */
export async function takeMessage(
  { uid, tier, receiptId, limits },
  { messages, context, lost },
  { isFree, choices = [], asksForAmount, givesAmount },
) {
  const ref = usageRef(tier === 'premium' && receiptId ? `receipt-${receiptId}` : uid);
  const remainingIn = ({ questions }) => Math.max(0, limits.messagesPerDay - chargesOf(questions));
  // Only digests are saved: the server keeps no question.
  const keyOf = (...parts) => keyedDigest(uid, ...parts).slice(0, 24);
  const { id, text } = messages.at(-1);
  const [messageKey, choiceKey, amountKey] = [
    keyOf('message', id),
    keyOf('choice', text),
    keyOf('amount'),
  ];

  const {
    granted,
    day,
    offered = [],
  } = await changeForAccount(uid, ref, (saved) => {
    const before = lost
      .map((one) => keyOf('message', one))
      .reduce(withLostAnswer, currentDay(saved, context.timeZone));
    if (isFree)
      return { write: lost.length > 0 && before, result: { granted: false, day: before } };
    const isChoice = before.offers.includes(choiceKey);
    const isOffered = isChoice || (givesAmount && before.offers.includes(amountKey));
    const own = isChoice ? choiceKey : keyOf('question', id, text);
    const sends = (before.questions[own] ?? (isOffered ? -SENDS_PER_CHARGE : 0)) + 1;
    // A free answer offers no further choices, or one message would buy them without end.
    const offered = sends > 0 ? choices : [];
    const offers = new Set([
      ...before.offers.filter((offer) => offer !== amountKey),
      ...offered.map((choice) => keyOf('choice', choice)),
      ...(asksForAmount ? [amountKey] : []),
    ]);
    const after = {
      ...before,
      questions: { ...before.questions, [own]: sends },
      sent: { ...before.sent, [messageKey]: own },
      offers: [...offers].slice(-KEPT_OFFERS),
    };
    return chargesOf(after.questions) > Math.max(limits.messagesPerDay, chargesOf(before.questions))
      ? { result: { granted: false, day: before } }
      : { write: after, result: { granted: true, day: after, offered } };
  });

  const giveBack = (saved) => {
    if (saved?.resetAt.toMillis() !== day.resetAt.getTime()) return { result: remainingIn(day) };
    const write = withRefund(saved, messageKey);
    return { write, result: remainingIn(write) };
  };

  return {
    granted,
    mayOffer: offered.length > 0,
    isFinal: day.lostAnswers >= LOST_ANSWERS_A_DAY,
    remaining: remainingIn(day),
    resetAt: day.resetAt.toISOString(),
    refund: async () => (granted ? changeDocument(ref, giveBack) : remainingIn(day)),
  };
}
