import { useMutation } from '@tanstack/react-query';
import { useState, useSyncExternalStore } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';

import { questionOf } from '@/domain/assistant/thread';
import { saveReport } from '@/services/reports';
import {
  answerReported,
  cardCorrected,
  selectMessages,
  selectReportCount,
  threadReplaced,
} from '@/store/slices/chat';
import { liveText, stopAnswer } from '@/workflows/conversation';

/** The thread. After `startNew()`, `undoNew()` brings the old one back until a question is asked. */
export function useThread() {
  const dispatch = useDispatch();
  const messages = useSelector(selectMessages);
  const [previous, setPrevious] = useState(null);
  if (previous && messages.length > 0 && messages !== previous) setPrevious(null);

  function startNew() {
    setPrevious(messages);
    dispatch(threadReplaced([]));
  }

  return {
    messages,
    answering: messages.some(({ status }) => status === 'streaming'),
    stop: stopAnswer,
    startNew,
    undoNew: previous && (() => dispatch(threadReplaced(previous))),
  };
}

export const useLiveText = (answerId) =>
  useSyncExternalStore(liveText.subscribe, () => liveText.read(answerId));

export function useCorrectCard(answerId, index) {
  const dispatch = useDispatch();
  return (args) => dispatch(cardCorrected({ answerId, index, args }));
}

/** `send(reason)` saves an answer and its question on the server, for the operator to read. */
export function useReport(answer, onSent) {
  const { getState, dispatch } = useStore();
  const { mutate, isPending, isError } = useMutation({
    mutationFn(reason) {
      const question = questionOf(selectMessages(getState()), answer);
      return saveReport(selectReportCount(getState()), { question, answer, reason });
    },
    onSuccess() {
      dispatch(answerReported(answer.id));
      onSent();
    },
  });
  return { send: mutate, sending: isPending, failed: isError };
}
