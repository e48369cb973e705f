import { useState, useSyncExternalStore } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { cardCorrected, selectMessages, threadReplaced } from '@/store/slices/chat';
import { stopAnswer } from '@/workflows/conversation';
import { liveText } from '@/workflows/liveText';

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
