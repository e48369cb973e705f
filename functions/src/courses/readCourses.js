import { LEVELS } from '@satlight/core/levels';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import { ContentError, readMarkdown } from '../content/files.js';
import { readLesson } from './readLesson.js';
import { idSchema } from './readQuiz.js';

const courseFileSchema = z.strictObject({
  title: z.string().min(1),
  level: z.enum(LEVELS),
  order: z.number(),
  icon: z.string(),
  lessons: z.array(idSchema).min(1),
});

export const courseFiles = (contentDir) =>
  readdirSync(path.join(contentDir, 'courses'), { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(({ parentPath, name }) => path.join(parentPath, name, 'course.md'));

/** A course.md, with the paths of the lessons that it lists. */
export function readCourseFile(file) {
  if (!existsSync(file)) throw new ContentError(file, 'every course folder needs this file');
  const { body: summary, lessons, ...fields } = readMarkdown(file, courseFileSchema);
  const dir = path.dirname(file);
  const lessonFiles = lessons.map((id) => path.join(dir, `${id}.md`));
  const missing = lessonFiles.find((lessonFile) => !existsSync(lessonFile));
  if (missing) throw new ContentError(file, `the lesson ${path.basename(missing)} is missing`);
  const premium = fields.level === 'advanced';
  return { id: path.basename(dir), ...fields, summary, premium, lessonFiles };
}

export const readCourses = (contentDir, readOne = readLesson) =>
  courseFiles(contentDir)
    .map(readCourseFile)
    .sort((a, b) => LEVELS.indexOf(a.level) - LEVELS.indexOf(b.level) || a.order - b.order)
    .map(({ order, lessonFiles, ...course }) => ({
      ...course,
      lessons: lessonFiles.map(readOne),
    }));
