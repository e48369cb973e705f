import { z } from 'zod';

const day = z.iso.date();
const count = z.int().nonnegative();
const score = count.max(100).nullable();

const attempt = z.object({
  seed: z.number(),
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
});

const record = z.object({
  courseId: z.string(),
  position: z.number().min(0).max(1),
  attempt: attempt.nullable(),
  attempts: count,
  quizScore: score,
  completedAt: z.iso.datetime().nullable(),
  passedOnAttempt: count.nullable(),
  cards: z.record(z.string(), card),
});

export const progressSchema = z.object({
  lessons: z.record(z.string(), record),
  lastLessonId: z.string().nullable(),
  levelOffered: z.string().nullable(),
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
