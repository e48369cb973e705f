import { useMutation } from '@tanstack/react-query';
import { useStore } from 'react-redux';

import { questionOf } from '@/domain/assistant/thread';
import { saveReport } from '@/services/reports';
import { answerReported, selectMessages, selectReportCount } from '@/store/slices/chat';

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
