import { lightFormat } from 'date-fns/lightFormat';
import { getCalendars, getLocales } from 'expo-localization';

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

import { liveText } from './liveText';

const EMPTY = { code: 'empty_answer', message: 'The answer came back empty.' };

let stream;

export const stopAnswer = () => stream?.stop();

/**
 * Streams one answer into `liveText`, stopping any other. Resolves to the finished `answer`, the
 * messages `remaining` if the server said, and the lost answers that it has now `settled`.
 */
async function receiveAnswer(blank, request) {
  let opening;
  const ended = (fields) => ({
    answer: { ...blank, ...opening, text: liveText.read(blank.id).trim(), ...fields },
    settled: opening ? request.lost : [],
  });

  stopAnswer();
  stream = streamAnswer(request, ({ type, ...line }) => {
    if (type === 'start') opening = line;
    if (type === 'text') liveText.append(blank.id, line.text);
  });

  try {
    const done = await stream.ending;
    if (!done) return ended({ status: 'stopped' });
    if (!ended().answer.text) throw new RequestError(EMPTY);
    const { type, resetAt, remaining, ...extras } = done;
    return { ...ended({ ...extras, status: 'done' }), remaining };
  } catch ({ code, message }) {
    return {
      ...ended({ status: 'failed', problem: message }),
      ...(code === 'daily_limit' && { overLimit: true, remaining: 0 }),
    };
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

/** The server's count wins. It sends none with a stopped answer, so the phone counts that one. */
function usageAfter(state, { answer, remaining }, limit) {
  const today = lightFormat(Date.now(), 'yyyy-MM-dd');
  if (remaining !== undefined) return withRemaining(remaining, today, limit);
  const paidBefore = selectMessages(state).some(
    (earlier) => earlier.questionId === answer.questionId && isDelivered(earlier),
  );
  const usage = selectUsage(state);
  return isDelivered(answer) && !paidBefore ? withOneMore(usage, today) : usage;
}

/**
 * Answers a question of the thread at `level`, in place of the answer `id` if one is given.
 * Resolves to whether the day's `limit` refused it; a refused `isNew` question leaves the thread.
 */
export const answerQuestion =
  ({ limit, isNew, ...fields }) =>
  async (dispatch, getState) => {
    const blank = newMessage({ ...fields, role: 'assistant', status: 'streaming' });
    const request = requestFor(getState(), blank);
    dispatch(answerBegan(blank));
    const outcome = await receiveAnswer(blank, request);

    // The user may have deleted their data meanwhile.
    if (questionOf(selectMessages(getState()), blank)) {
      dispatch(usageChanged(usageAfter(getState(), outcome, limit)));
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
