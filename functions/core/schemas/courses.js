import { z } from 'zod';

import { LEVELS } from '../levels.js';
import { exerciseSchema } from './exercises.js';
import { diagramSchema, liveSchema, pictureSchema, sandboxSchema } from './figures.js';

/** What anyone may know of a lesson. `questionIds` are those of its `quiz`. */
const lessonOutlineSchema = z.object({
  id: z.string(),
  title: z.string(),
  summary: z.string(),
  topics: z.array(z.string()),
  minutes: z.int().positive(),
  questionIds: z.array(z.string()).min(1),
  bankIds: z.array(z.string()).default([]),
});

/** `answer` indexes `options`, and `whys` says what is wrong with each of the others. */
const questionSchema = z.object({
  id: z.string(),
  question: z.string(),
  options: z.array(z.string()),
  answer: z.int(),
  explanation: z.string(),
  whys: z.array(z.string().nullable()).default([]),
  topic: z.string(),
});

/** What a lesson shows between its paragraphs. */
const lessonFigureSchema = z.union([
  z.object({ diagram: diagramSchema }),
  z.object({ exercise: exerciseSchema }),
  z.object({ live: liveSchema }),
  z.object({ sandbox: sandboxSchema }),
  z.object({ picture: pictureSchema }),
]);

/** `body` is Markdown, in which `![](figure:0)` on a line of its own places `figures[0]`. */
const lessonSchema = lessonOutlineSchema.extend({
  body: z.string(),
  // An app that is older than a kind of figure leaves it out, and still shows the lesson.
  figures: z.array(lessonFigureSchema.catch({})),
  exercises: z.array(z.string()).default([]),
  quiz: z.array(questionSchema).min(1),
  bank: z.array(questionSchema).default([]),
});

export const courseOutlineSchema = z.object({
  id: z.string(),
  level: z.enum(LEVELS),
  title: z.string(),
  summary: z.string(),
  icon: z.string(),
  premium: z.boolean(),
  lessons: z.array(lessonOutlineSchema).min(1),
});

export const coursesSchema = z.object({
  items: z.array(courseOutlineSchema),
  at: z.iso.datetime(),
});

export const courseSchema = z.discriminatedUnion('locked', [
  courseOutlineSchema.extend({ locked: z.literal(true) }),
  courseOutlineSchema.extend({ locked: z.literal(false), lessons: z.array(lessonSchema).min(1) }),
]);
