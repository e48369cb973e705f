import { lightFormat } from 'date-fns/lightFormat';
import { getCalendars } from 'expo-localization';

import { isDelivered, questionOf, threadUpTo } from '@/domain/assistant/thread';
import { withOneMore, withRemaining } from '@/domain/assistant/usage';
import { newId } from '@/utils/newId';

import { liveText } from './liveText';
import { receiveAnswer } from './receiveAnswer';
import {
  answerBegan,
  answerEnded,
  questionAsked,
  questionWithdrawn,
  selectMessages,
  selectUsage,
  usageChanged,
} from './slices/chat';
import { selectSettings } from './slices/settings';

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
    messages: threadUpTo(messages, question),
    context: {
      currency: selectSettings(state).currency,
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
    dispatch(answerBegan(blank));
    const outcome = await receiveAnswer(blank, requestFor(getState(), blank));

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
