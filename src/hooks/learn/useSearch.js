import { isLocked, lessonsOf } from '@satlight/core/lessons';
import { sort } from 'd3-array';
import { useMemo, useState } from 'react';

import { createSearch } from '@/domain/learn/search';

import { useGlossary } from '../useGlossary';
import { useTier } from '../useTier';
import { useCourses, useWholeCourses } from './useCourses';

const NONE = [];

/**
 * The lessons and terms that match, out of whichever have loaded. With no query, every term.
 * `texts` are the courses that the user may read, which are fetched and indexed at the first query.
 */
export function useSearch(query) {
  const courses = useCourses();
  const glossary = useGlossary();
  const { limits } = useTier();
  const [outlines, terms] = [courses.data?.items ?? NONE, glossary.data?.items ?? NONE];
  const [searched, setSearched] = useState(false);
  if (query && !searched) setSearched(true);

  const texts = useWholeCourses(outlines.filter((course) => searched && !isLocked(course, limits)));
  const search = useMemo(
    () => searched && createSearch(lessonsOf(outlines), terms),
    [searched, outlines, terms],
  );

  const results = useMemo(
    () =>
      query && search
        ? search(query, lessonsOf(texts.data))
        : sort(terms, ({ title }) => title.toLowerCase()).map((term) => ({ term })),
    [search, texts.data, terms, query],
  );
  return { courses, glossary, texts, results };
}
