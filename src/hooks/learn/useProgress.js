import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { momentAt } from '@/domain/learn/activity';
import { saveNow } from '@/store/saving';
import {
  choiceMade,
  exerciseFinished,
  selectProgress,
  studied,
  taskFinished,
} from '@/store/slices/progress';

/** As much of a lesson as its progress needs. */
export const lessonKey = ({ id, courseId, questionIds, bankIds }) => ({
  id,
  courseId,
  questionIds,
  bankIds,
});

/** Returns `step(action, details)`, which records a step as taken now and saves it at once. */
export function useLearningStep() {
  const dispatch = useDispatch();

  return useCallback(
    (action, { lesson, ...details } = {}) => {
      const now = momentAt(Date.now());
      dispatch(action({ ...details, lesson: lesson && lessonKey(lesson), now }));
      dispatch(saveNow());
    },
    [dispatch],
  );
}

/** One of the learner's own choices, such as their `goal`, and a function that changes it. */
export function useChoice(name) {
  const dispatch = useDispatch();
  return [
    useSelector((state) => selectProgress(state)[name]),
    (value) => dispatch(choiceMade({ [name]: value })),
  ];
}

/** A new path also lifts the bookmark, so that its first lesson is the one offered. */
export function usePathChoice() {
  const dispatch = useDispatch();
  const [pathId] = useChoice('pathId');
  return { pathId, choose: (id) => dispatch(choiceMade({ pathId: id, lastLessonId: null })) };
}

export function useExercise(lesson, exerciseId) {
  const step = useLearningStep();
  return {
    done: useSelector((state) =>
      selectProgress(state).lessons[lesson.id]?.exercisesDone.includes(exerciseId),
    ),
    finish: () => step(exerciseFinished, { lesson, exerciseId }),
  };
}

/** The sandboxes and the visits that are `done`. Only a sandbox is also a step of study. */
export function useTasks() {
  const step = useLearningStep();
  const visit = (taskId) => step(taskFinished, { taskId });

  return {
    done: useSelector((state) => selectProgress(state).tasksDone),
    visit,
    finishSandbox(kind) {
      visit(kind);
      step(studied);
    },
  };
}
