import { useMemo } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import { nextInCourse, nextLesson } from '@/domain/learn/nextLesson';
import { pathStanding } from '@/domain/learn/paths';
import { dueQuestions } from '@/domain/learn/review';
import { courseStanding, standingOf } from '@/domain/learn/standing';
import { selectDashboards } from '@/store/slices/dashboards';
import { selectTransactions } from '@/store/slices/ledger';
import { selectPlans } from '@/store/slices/plans';
import { courseReset, selectProgress } from '@/store/slices/progress';
import { selectSettings } from '@/store/slices/settings';

import { useToday } from '../useClock';
import { useSettings } from '../useSettings';
import { useTier } from '../useTier';
import { useCourse, useCourses } from './useCourses';

// These tasks leave their own trace, so they are done when it is there, however it came about.
const TRACES = {
  record: (state) => selectTransactions(state).length > 0,
  plan: (state) => selectPlans(state).length > 0,
  backup: (state) => selectSettings(state).lastBackupAt,
  widget: (state) => selectDashboards(state).items.some(({ widgets }) => widgets.length > 0),
};

const selectTasksDone = (state) => [
  ...selectProgress(state).tasksDone,
  ...Object.keys(TRACES).filter((id) => TRACES[id](state)),
];

/** The courses as a resource whose data is the learner's standing, `path`, `next` lesson and `due` questions. */
export function useStanding() {
  const courses = useCourses();
  const progress = useSelector(selectProgress);
  const { limits } = useTier();
  const { level } = useSettings();
  const tasksDone = useSelector(selectTasksDone, shallowEqual);
  const today = useToday();
  const outlines = courses.data?.items;

  const data = useMemo(() => {
    if (!outlines) return undefined;
    const standing = standingOf(outlines, progress, limits);
    const { pathId, lastLessonId } = progress;
    const path = pathId ? pathStanding(pathId, standing, tasksDone) : undefined;
    return {
      ...standing,
      path,
      next: nextLesson(standing, { lastLessonId, level, path }),
      due: dueQuestions(standing.openLessons, today),
    };
  }, [outlines, progress, limits, level, tasksDone, today]);

  return { ...courses, data };
}

/** One course as a resource, with the learner's `standing` in it as soon as its outline is known. */
export function useCourseStanding(courseId) {
  const dispatch = useDispatch();
  const { outline, ...resource } = useCourse(courseId);
  const progress = useSelector(selectProgress);
  const { limits } = useTier();
  const standing = outline && courseStanding(outline, progress, limits);

  return {
    ...resource,
    standing: standing && { ...standing, next: nextInCourse(standing, progress.lastLessonId) },
    reset: () =>
      dispatch(courseReset({ courseId, lessonIds: outline.lessons.map(({ id }) => id) })),
  };
}
