import { isLocked, lessonsOf, lessonsTeaching } from '@satlight/core/lessons';
import { courseOutlineSchema } from '@satlight/core/schemas/courses';
import { isoTime } from '@satlight/core/time';

import { oncePerKey } from '../cache/derive.js';
import { now } from '../clock.js';
import { CONTENT_DIR } from '../content/files.js';
import { readCourses } from './readCourses.js';
import { readLessonHead } from './readLesson.js';

// Titles, summaries and topics alone, so that a new instance can link to a lesson without delay.
const heads = oncePerKey(() => {
  const courses = readCourses(CONTENT_DIR, readLessonHead);
  return { courses, lessons: lessonsOf(courses) };
});

const catalog = oncePerKey(() => {
  const whole = readCourses(CONTENT_DIR);
  // The schema keeps only the fields that it names, so a new one is private until it is listed.
  const outlines = whole.map((course) => courseOutlineSchema.parse(course));
  return {
    list: { items: outlines, at: isoTime(now()) },
    open: whole.map((course) => ({ ...course, locked: false })),
    locked: outlines.map((outline) => ({ ...outline, locked: true })),
  };
});

const withId = (records, id) => records.find((record) => record.id === id);

export const listCourses = () => catalog().list;

export const findCourseOutline = (id) => withId(heads().courses, id);

export const findLessonOutline = (courseId, lessonId) =>
  heads().lessons.find((lesson) => lesson.courseId === courseId && lesson.id === lessonId);

export const lessonsForTopic = (topicId) => lessonsTeaching(heads().lessons, topicId);

/** The only way to a lesson's text, pictures, exercises and questions. `limits` are those of the caller's tier. */
export function courseFor(id, limits) {
  const outline = findCourseOutline(id);
  return outline && withId(isLocked(outline, limits) ? catalog().locked : catalog().open, id);
}
