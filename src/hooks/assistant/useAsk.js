import { useDispatch } from 'react-redux';

import { answerQuestion, askQuestion } from '@/store/conversation';

import { useAllowance } from './useAllowance';

/** The ways to get an answer. Each resolves to `{ overLimit }` when the answer has ended. */
export function useAsk() {
  const dispatch = useDispatch();
  const { limit, explainLimit } = useAllowance();

  async function send(action, fields) {
    const result = await dispatch(action({ ...fields, limit }));
    if (result.overLimit) explainLimit();
    return result;
  }

  return {
    ask: (text, about) => send(askQuestion, { text, about }),
    retry: ({ id, questionId, level }) => send(answerQuestion, { id, questionId, level }),
    answerAt: ({ questionId }, level) => send(answerQuestion, { questionId, level }),
  };
}
