import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { nextInCourse, nextLesson } from '@/domain/learn/nextLesson';
import { dueQuestions } from '@/domain/learn/review';
import { courseStanding, standingOf } from '@/domain/learn/standing';
import { lessonsReset, selectProgress } from '@/store/slices/progress';

import { useToday } from '../useClock';
import { useSettings } from '../useSettings';
import { useTier } from '../useTier';
import { useCourse, useCourses } from './useCourses';

/** The courses as a resource whose data is the learner's standing, `next` lesson and `due` questions. */
export function useStanding() {
  const courses = useCourses();
  const progress = useSelector(selectProgress);
  const { limits } = useTier();
  const { level } = useSettings();
  const today = useToday();
  const outlines = courses.data?.items;

  const data = useMemo(() => {
    if (!outlines) return undefined;
    const standing = standingOf(outlines, progress, limits);
    return {
      ...standing,
      next: nextLesson(standing, progress.lastLessonId, level),
      due: dueQuestions(standing.openLessons, today),
    };
  }, [outlines, progress, limits, level, today]);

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
    reset: () => dispatch(lessonsReset({ lessonIds: outline.lessons.map(({ id }) => id) })),
  };
}
