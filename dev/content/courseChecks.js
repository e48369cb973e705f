import { questionsOf } from '@satlight/core/lessons';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { topicFiles } from '../../functions/src/content/topics.js';
import { ContentError } from '../../functions/src/content/files.js';
import { courseFiles, readCourseFile } from '../../functions/src/courses/readCourses.js';
import { readLesson } from '../../functions/src/courses/readLesson.js';
import { idSchema } from '../../functions/src/courses/readQuiz.js';
import { shippedFaults } from './handsOnChecks.js';
import { iconFaults, lessonFaults } from './lessonChecks.js';
import { guessingFaults, repeatsIn } from './quizChecks.js';
import { readEach } from './readEach.js';

const idOf = (file) => path.basename(file, '.md');
const inFile = (file, faults) => faults.map((fault) => new ContentError(file, fault).message);

function courseFaults({ file, id, icon, lessonFiles }) {
  const listed = [file, ...lessonFiles].map((each) => path.basename(each));
  return [
    ...(idSchema.safeParse(id).error?.issues ?? []).map(
      ({ message }) => `its folder’s name ${message}`,
    ),
    ...iconFaults([icon]),
    ...readdirSync(path.dirname(file))
      .filter((name) => name.endsWith('.md') && !listed.includes(name))
      .map((name) => `its lessons leave out ${name}`),
  ];
}

/** Progress is saved under a lesson's id, so one that has been released must stay. */
function lostLessonFaults(lessonIds) {
  return readFileSync(new URL('releasedLessons.txt', import.meta.url), 'utf8')
    .match(/\S+/g)
    .filter((id) => !lessonIds.includes(id))
    .map(
      (id) => `the released lesson ${id}.md is gone, and its learners would lose their progress`,
    );
}

/**
 * Every fault in the courses, or in those with `ids`, each as "file: fault". Content that is
 * `shipped` must also reach Satlight's totals, and keep every lesson that was released.
 */
export function checkCourses(contentDir, { ids = [], shipped } = {}) {
  const courses = readEach(courseFiles(contentDir), (file) => ({ file, ...readCourseFile(file) }));
  const lessonFiles = courses.read.flatMap((course) => course.lessonFiles);
  const chosen = courses.read.filter(({ id }) => ids.length === 0 || ids.includes(id));
  const lessons = readEach(
    chosen.flatMap((course) => course.lessonFiles),
    (file) => ({ file, courseId: path.basename(path.dirname(file)), ...readLesson(file) }),
  );
  const lessonIds = lessonFiles.map(idOf);
  const repeatedIds = repeatsIn(lessonIds);
  const topicIds = topicFiles(contentDir).map(idOf);
  const links = new Set([
    ...topicIds.map((id) => `topic:${id}`),
    ...courses.read.flatMap((course) =>
      course.lessonFiles.map((file) => `lesson:${course.id}/${idOf(file)}`),
    ),
  ]);

  const faults = [
    ...courses.faults,
    ...ids
      .filter((id) => !chosen.some((course) => course.id === id))
      .map((id) => `${id}: no such course could be read`),
    ...chosen.flatMap((course) => inFile(course.file, courseFaults(course))),
    ...lessonFiles
      .filter((file) => repeatedIds.includes(idOf(file)))
      .flatMap((file) => inFile(file, [`the lesson id ${idOf(file)} is repeated`])),
    ...lessons.faults,
    ...lessons.read.flatMap((lesson) => inFile(lesson.file, lessonFaults(lesson, links))),
    ...inFile(path.join(contentDir, 'courses'), [
      ...guessingFaults(lessons.read.flatMap(questionsOf)),
      ...(shipped
        ? [...shippedFaults(lessons.read, topicIds), ...lostLessonFaults(lessonIds)]
        : []),
    ]),
  ];
  return [...new Set(faults)];
}
