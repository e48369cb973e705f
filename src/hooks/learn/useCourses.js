import { courseSchema, coursesSchema } from '@satlight/core/schemas/courses';
import { useQueries } from '@tanstack/react-query';

import { useGlossary } from '../useGlossary';
import { resourceQuery, useResource } from '../useResource';
import { useTier } from '../useTier';

export const useCourses = () => useResource('courses', { schema: coursesSchema });

/** A free course is saved under no tier, so it still opens offline after a purchase or a lapse. */
const courseRequest = (id, { premium, tier, enabled }) => [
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

const combineCourses = (queries) => ({
  courses: queries.flatMap(({ data }) => data ?? []),
  loading: queries.some(({ isPending }) => isPending),
  failure: queries.find(({ data, error }) => error && !data),
});

/** Of the courses with these outlines, those that have loaded. `failure` is a query that did not. */
export function useWholeCourses(outlines) {
  const { tier } = useTier();
  return useQueries({
    queries: outlines.map(({ id, premium }) =>
      resourceQuery(...courseRequest(id, { premium, tier })),
    ),
    combine: combineCourses,
  });
}
