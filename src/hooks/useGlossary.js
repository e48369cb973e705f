import { glossarySchema } from '@satlight/core/schemas/assistant';
import { DAY_MS } from '@satlight/core/time';

import { useResource } from './useResource';
import { useSettings } from './useSettings';

/** Every topic, with its passage at the user's level. */
export function useGlossary() {
  const { level } = useSettings();
  return useResource(`glossary?level=${level}`, { schema: glossarySchema, freshMs: DAY_MS });
}
