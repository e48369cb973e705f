import { LEVELS } from '@satlight/core/levels';
import { glossarySchema } from '@satlight/core/schemas/assistant';
import { DAY_MS } from '@satlight/core/time';
import { useQueries } from '@tanstack/react-query';

import { resourceQuery, useResource } from './useResource';
import { useSettings } from './useSettings';

const glossaryAt = (level, options) => [
  `glossary?level=${level}`,
  { schema: glossarySchema, freshMs: DAY_MS, ...options },
];

/** Every topic, with its passage at the user's `level`, or at a saved one until that has loaded. */
export function useGlossary() {
  const { level } = useSettings();
  const own = useResource(...glossaryAt(level));
  const others = own.data ? [] : LEVELS.filter((other) => other !== level);
  const saved = useQueries({
    queries: others.map((other) => resourceQuery(...glossaryAt(other, { enabled: false }))),
  });

  const at = saved.findIndex(({ data }) => data);
  if (at < 0) return { ...own, level };
  const { data } = saved[at];
  return { ...own, data, level: others[at], status: 'saved', asOf: Date.parse(data.at) };
}
