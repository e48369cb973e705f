import { lessonsOf } from '@satlight/core/lessons';
import { sort } from 'd3-array';
import { useMemo } from 'react';

import { createSearch } from '@/domain/learn/search';

import { useGlossary } from '../useGlossary';
import { useCourses } from './useCourses';

/** The lessons and terms that match, out of whichever have loaded. With no query, every term. */
export function useSearch(query) {
  const courses = useCourses();
  const glossary = useGlossary();
  const [outlines, terms] = [courses.data?.items, glossary.data?.items];
  const search = useMemo(
    () => createSearch(lessonsOf(outlines ?? []), terms ?? []),
    [outlines, terms],
  );

  const results = query
    ? search(query)
    : sort(terms ?? [], ({ title }) => title.toLowerCase()).map((term) => ({ term }));
  return { courses, glossary, results };
}
