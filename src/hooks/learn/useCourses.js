import { courseSchema, coursesSchema } from '@satlight/core/schemas/courses';
import { useQueries } from '@tanstack/react-query';

import { useGlossary } from '../useGlossary';
import { resourceQuery, useResource } from '../useResource';
import { useTier } from '../useTier';

const UNREACHABLE = new Error('Check your connection and try again.');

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

// A query with no data goes back to pending at each retry, but it has been fetched and has failed.
function combineCourses(queries) {
  const lacking = queries.filter(({ data }) => !data);
  const wait = lacking.some(({ isFetched }) => !isFetched) ? 'loading' : 'failed';
  return {
    data: queries.flatMap(({ data }) => data ?? []),
    status: lacking.length > 0 ? wait : 'fresh',
    error: UNREACHABLE,
    refresh: () => lacking.forEach(({ refetch }) => refetch()),
  };
}

/** The courses with these outlines, as one resource. Its data is always those that have loaded. */
export function useWholeCourses(outlines) {
  const { tier } = useTier();
  return useQueries({
    queries: outlines.map(({ id, premium }) =>
      resourceQuery(...courseRequest(id, { premium, tier })),
    ),
    combine: combineCourses,
  });
}
