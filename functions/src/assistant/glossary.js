import { isoTime } from '@satlight/core/time';

import { oncePerKey } from '../cache/derive.js';
import { now } from '../clock.js';
import { lessonsForTopic } from '../courses/catalog.js';
import { lessonLink } from './extras.js';
import { allTopics } from '../content/topics.js';

function entryFor({ asks, answers, figure, passages, ...outline }, level) {
  const [lesson] = lessonsForTopic(outline.id);
  return {
    ...outline,
    lesson: lesson ? lessonLink(lesson) : null,
    question: asks[0],
    passage: passages[level],
  };
}

export const glossaryAt = oncePerKey((level) => ({
  items: [...allTopics().values()]
    .map((topic) => entryFor(topic, level))
    .sort((a, b) => a.title.localeCompare(b.title, 'en')),
  at: isoTime(now()),
}));
