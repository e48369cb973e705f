import { proseOf, questionsOf } from '@satlight/core/lessons';

import { plainText } from '../../functions/src/content/prose.js';
import { CONTENT_DIR } from '../../functions/src/content/files.js';
import { readCourses } from '../../functions/src/courses/readCourses.js';
import { lessonsIn } from './learnPage.js';

// Shorter pieces are plain statements of fact, which a free topic may make in the same words.
const SHORTEST_TELLING = 60;

export const wholeLessons = readCourses(CONTENT_DIR, () => null).flatMap(({ id }) => lessonsIn(id));

const pieces = wholeLessons
  .filter(({ premium }) => premium)
  .flatMap((lesson) => [
    plainText(proseOf(lesson)),
    ...[...lesson.figures.flatMap(Object.values), ...questionsOf(lesson)].flatMap(
      ({ caption, prompt, question, explanation, whys = [] }) => [
        caption,
        prompt,
        question,
        explanation,
        ...whys,
      ],
    ),
  ])
  .filter(Boolean)
  .flatMap((text) => text.split(/\. |\n/))
  .filter(({ length }) => length >= SHORTEST_TELLING);

/** The sentences of premium lessons, captions, exercises and questions that some text gives away. */
export const premiumTextIn = (text) => pieces.filter((piece) => text.includes(piece));
