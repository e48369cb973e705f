import { courseSchema, coursesSchema } from '@satlight/core/schemas/courses';

import { useGlossary } from '../useGlossary';
import { useResource } from '../useResource';
import { useTier } from '../useTier';

export const useCourses = () => useResource('courses', { schema: coursesSchema });

/** A free course is saved under no tier, so it still opens offline after a purchase or a lapse. */
export const courseRequest = (id, { premium, tier, enabled }) => [
  `courses/${id}`,
  { schema: courseSchema, tier: premium ? tier : undefined, enabled },
];

/**
 * A whole course, which is saved for offline use by being opened. `outline` is there as soon as
 * the list of courses is, and `missing` says that the list has no such course.
 */
export function useCourse(courseId) {
  const courses = useCourses();
  const { tier } = useTier();
  const outline = courses.data?.items.find(({ id }) => id === courseId);
  const course = useResource(
    ...courseRequest(courseId, { premium: outline?.premium, tier, enabled: Boolean(outline) }),
  );
  // Saved along with it, so that its terms and "Ask why" work offline too.
  useGlossary();

  if (!courses.data) return courses;
  return { ...course, outline: outline && (course.data ?? outline), missing: !outline };
}
