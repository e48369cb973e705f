import { setTimeout as pause } from 'node:timers/promises';

import { oncePerKey } from '../cache/derive.js';
import { listCourses } from '../courses/catalog.js';
import { kindClassifier } from './likelyKinds.js';
import { topicIndex } from './search/topicIndex.js';
import { allTopics } from '../content/topics.js';

/** A process's first question takes seconds to prepare for. The pauses let its pings go out. */
export const loadMaterial = oncePerKey(async () => {
  for (const load of [allTopics, topicIndex, kindClassifier, listCourses]) {
    await pause();
    load();
  }
  await pause();
});
