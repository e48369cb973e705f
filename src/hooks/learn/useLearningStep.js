import { useCallback } from 'react';
import { useDispatch } from 'react-redux';

import { momentAt } from '@/domain/learn/activity';
import { saveNow } from '@/store/saving';

/** Returns `step(action, lesson, details)`, which records a step as taken now and saves it at once. */
export function useLearningStep() {
  const dispatch = useDispatch();

  return useCallback(
    (action, { id, courseId, questionIds }, details) => {
      const lesson = { id, courseId, questionIds };
      dispatch(action({ lesson, now: momentAt(Date.now()), ...details }));
      dispatch(saveNow());
    },
    [dispatch],
  );
}
