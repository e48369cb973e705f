import { z } from 'zod';

import { LEVELS } from '../levels.js';
import { lessonFigureSchema } from './figures.js';

/** What anyone may know of a lesson. */
const lessonOutlineSchema = z.object({
  id: z.string(),
  title: z.string(),
  summary: z.string(),
  topics: z.array(z.string()),
  minutes: z.int().positive(),
  questionIds: z.array(z.string()).min(1),
});

/** `answer` indexes `options`. `topic` is what "Ask why" opens. */
const questionSchema = z.object({
  id: z.string(),
  question: z.string(),
  options: z.array(z.string()),
  answer: z.int(),
  explanation: z.string(),
  topic: z.string(),
});

/** `body` is Markdown, in which `![](figure:0)` on a line of its own places `figures[0]`. */
const lessonSchema = lessonOutlineSchema.extend({
  body: z.string(),
  // An app that is older than a kind of figure leaves it out, and still shows the lesson.
  figures: z.array(lessonFigureSchema.catch({})),
  quiz: z.array(questionSchema).min(1),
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
