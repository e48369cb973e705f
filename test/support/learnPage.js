import { lessonsOf, questionsOf } from '@satlight/core/lessons';
import path from 'node:path';

import { oncePerKey } from '../../functions/src/cache/derive.js';
import { CONTENT_DIR } from '../../functions/src/content/files.js';
import { readCourseFile } from '../../functions/src/courses/readCourses.js';
import { readLesson } from '../../functions/src/courses/readLesson.js';
import { NO_PROGRESS } from '../../src/domain/learn/progress.js';
import { takeQuiz } from './learner.js';

/** One course's lessons. Reading every course takes seconds, which most tests need not spend. */
export const lessonsIn = oncePerKey((id) => {
  const course = readCourseFile(path.join(CONTENT_DIR, 'courses', id, 'course.md'));
  return lessonsOf([{ ...course, lessons: course.lessonFiles.map(readLesson) }]);
});

/** The saved state of a device on which these lessons' quizzes were taken. */
export const havingTaken = (lessons, options) => ({
  progress: lessons.reduce((state, lesson) => takeQuiz(state, lesson, options), NO_PROGRESS),
});

export const button = (page, name) => page.getByRole('button', { name });
export const press = (page, name) => button(page, name).click();
export const goBack = (page) => press(page, /^Back$/);

// The screens under the top one stay in the page, hidden.
export const see = (page, text) => page.getByText(text).filter({ visible: true }).first().waitFor();

export const seePercent = (page, name, percent) =>
  page
    .getByRole('progressbar', { name })
    .and(page.locator(`[aria-valuenow="${percent}"]`))
    .waitFor();

export const choose = (page, { options, answer }, right) =>
  page.getByRole('radio', { name: options.at(right ? answer : answer - 1), exact: true }).click();

/** Answers the first `right` questions rightly and the rest wrongly. */
export async function answerAll(page, questions, right = questions.length) {
  for (const [index, question] of questions.entries()) {
    await choose(page, question, index < right);
    await press(page, /Next question|See result/);
  }
}

/** The same for `count` questions that were drawn, which it returns. */
export async function answerDrawn(page, count, right = count) {
  const { wholeLessons } = await import('./lessons.js');
  const asked = [];
  while (asked.length < count) {
    await see(page, new RegExp(`^${asked.length + 1} of \\d+$`));
    const heading = await page.getByRole('heading').last().textContent();
    const question = wholeLessons.flatMap(questionsOf).find((each) => each.question === heading);
    await answerAll(page, [question], asked.push(question) <= right ? 1 : 0);
  }
  return asked;
}
