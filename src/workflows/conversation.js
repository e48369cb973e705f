import { lightFormat } from 'date-fns/lightFormat';
import { getCalendars, getLocales } from 'expo-localization';

import { secretsAmong } from '@/domain/assistant/secrets/findSecret';
import { isDelivered, questionOf, threadUpTo } from '@/domain/assistant/thread';
import { withOneMore, withRemaining } from '@/domain/assistant/usage';
import { streamAnswer } from '@/services/answerStream';
import { RequestError } from '@/services/requestError';
import {
  answerBegan,
  answerEnded,
  questionAsked,
  questionWithdrawn,
  selectLost,
  selectMessages,
  selectUsage,
  usageChanged,
} from '@/store/slices/chat';
import { selectSettings } from '@/store/slices/settings';
import { newId } from '@/utils/newId';

const texts = new Map();
const listeners = new Set();

/**
 * The text of an answer while it arrives. It stays out of the saved store, so that a chunk
 * redraws one bubble and writes nothing to the device.
 */
export const liveText = {
  read: (answerId) => texts.get(answerId) ?? '',

  append(answerId, text) {
    texts.set(answerId, liveText.read(answerId) + text);
    listeners.forEach((listener) => listener());
  },

  forget: (answerId) => texts.delete(answerId),

  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};

const EMPTY = { code: 'empty_answer', message: 'The answer came back empty.' };

let stream;

export const stopAnswer = () => stream?.stop();

/**
 * Streams one answer into `liveText`, stopping any other. `onCount` hears of the messages that remain
 * whenever the server says. Resolves to the finished `answer`, whether it was `counted` in that way,
 * and the lost answers that it has now `settled`.
 */
async function receiveAnswer(blank, request, onCount) {
  let opening;
  let counted = false;
  const ended = (fields) => ({
    answer: { ...blank, ...opening, text: liveText.read(blank.id).trim(), ...fields },
    settled: opening ? request.lost : [],
    counted,
  });

  function count(remaining) {
    counted = true;
    onCount(remaining);
  }

  stopAnswer();
  stream = streamAnswer(request, ({ type, remaining, ...line }) => {
    if (type === 'start') opening = line;
    if (type !== 'done' && remaining !== undefined) count(remaining);
    if (type === 'text') liveText.append(blank.id, line.text);
  });

  try {
    const done = await stream.ending;
    if (!done) return ended({ status: 'stopped' });
    if (!ended().answer.text) throw new RequestError(EMPTY);
    const { type, resetAt, remaining, ...extras } = done;
    count(remaining);
    return ended({ ...extras, status: 'done' });
  } catch ({ code, message }) {
    const overLimit = code === 'daily_limit';
    if (overLimit) count(0);
    return { ...ended({ status: 'failed', problem: message }), overLimit };
  }
}

const newMessage = (fields) => ({
  id: newId(),
  text: '',
  dataAsOf: null,
  createdAt: new Date().toISOString(),
  ...fields,
});

function requestFor(state, answer) {
  const messages = selectMessages(state);
  const question = questionOf(messages, answer);
  return {
    level: answer.level,
    simpler: answer.simpler,
    lost: selectLost(state),
    messages: threadUpTo(messages, question),
    context: {
      currency: selectSettings(state).currency,
      locale: getLocales()[0].languageTag,
      timeZone: getCalendars()[0].timeZone ?? undefined,
      about: question.about,
    },
  };
}

const today = () => lightFormat(Date.now(), 'yyyy-MM-dd');

/** The server's count wins. It sends none with most stopped answers, so the phone counts those. */
const isUncounted = (state, { answer, counted }) =>
  !counted &&
  isDelivered(answer) &&
  !selectMessages(state).some(
    (earlier) => earlier.questionId === answer.questionId && isDelivered(earlier),
  );

/**
 * Takes out of the saved thread the questions that hold a secret or, with the `draft`, complete one.
 * Returns their texts. The question `askedId` has passed the same check already.
 */
export const withdrawSecrets =
  ({ draft, askedId }) =>
  (dispatch, getState) => {
    // The app words the questions that are `about` a screen.
    const typed = selectMessages(getState()).filter(
      ({ id, role, about }) => role === 'user' && !about && id !== askedId,
    );
    const texts = secretsAmong(
      typed.map(({ text }) => text),
      draft,
    );
    for (const { id, text } of typed) if (texts.includes(text)) dispatch(questionWithdrawn(id));
    return texts;
  };

/**
 * Answers a question of the thread at `level`, in place of the answer `id` if one is given.
 * Resolves to whether the day's `limit` refused it; a refused `isNew` question leaves the thread.
 */
export const answerQuestion =
  ({ limit, isNew, ...fields }) =>
  async (dispatch, getState) => {
    const blank = newMessage({ ...fields, role: 'assistant', status: 'streaming' });
    // Release 1.0 let some secrets into the thread, which goes out again with every question.
    dispatch(withdrawSecrets({ askedId: blank.questionId }));
    const request = requestFor(getState(), blank);
    dispatch(answerBegan(blank));
    // The user may delete their data meanwhile.
    const isStillAsked = () => questionOf(selectMessages(getState()), blank);
    const outcome = await receiveAnswer(blank, request, (remaining) => {
      if (isStillAsked()) dispatch(usageChanged(withRemaining(remaining, today(), limit)));
    });

    if (isStillAsked()) {
      if (isUncounted(getState(), outcome))
        dispatch(usageChanged(withOneMore(selectUsage(getState()), today())));
      dispatch(
        outcome.overLimit && isNew ? questionWithdrawn(blank.questionId) : answerEnded(outcome),
      );
    }
    liveText.forget(blank.id);
    return { overLimit: Boolean(outcome.overLimit) };
  };

export const askQuestion =
  ({ text, about, limit }) =>
  (dispatch, getState) => {
    const { level } = selectSettings(getState());
    const question = newMessage({ role: 'user', text, about, level, sends: 0 });
    dispatch(questionAsked(question));
    return dispatch(answerQuestion({ questionId: question.id, level, limit, isNew: true }));
  };
