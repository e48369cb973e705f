import { z } from 'zod';

import { USUAL_GOAL } from './activity.js';
import { MASTERY_STATES } from './mastery.js';
import { PATHS } from './paths.js';

const day = z.iso.date();
const count = z.int().nonnegative();
const score = count.max(100).nullable();

const attempt = z.object({
  seed: z.number(),
  drawn: z.array(z.string()).optional(),
  at: count.optional(),
  before: z.object({ best: score, mastery: z.enum(MASTERY_STATES) }).optional(),
  answers: z.array(z.object({ questionId: z.string(), choice: count, right: z.boolean() })),
  showing: z.string().nullable(),
  score,
});

const card = z.object({
  stability: z.number(),
  difficulty: z.number(),
  seen: day,
  due: day,
  missed: z.boolean(),
  choice: count.optional(),
});

const record = z.object({
  courseId: z.string(),
  position: z.number().min(0).max(1),
  opened: z.boolean().default(true),
  readOn: day.nullable().default(null),
  exercisesDone: z.array(z.string()).default([]),
  attempt: attempt.nullable(),
  attempts: count,
  quizScore: score,
  completedAt: z.iso.datetime().nullable(),
  passedOnAttempt: count.nullable(),
  testedOut: z.boolean().default(false),
  cards: z.record(z.string(), card),
});

export const progressSchema = z.object({
  lessons: z.record(z.string(), record),
  lastLessonId: z.string().nullable(),
  levelOffered: z.string().nullable(),
  goal: z.int().positive().default(USUAL_GOAL),
  reminderTime: z.iso.time({ precision: -1 }).nullable().default(null),
  pathId: z.enum(Object.keys(PATHS)).nullable().default(null),
  tasksDone: z.array(z.string()).default([]),
  testScores: z.record(z.string(), count.max(100)).default({}),
  activity: z.object({
    days: z.record(day, count),
    last: z
      .object({
        at: z.int().min(0).max(Date.parse('9999')),
        offset: z.number().min(-1440).max(1440),
      })
      .nullable(),
  }),
});
