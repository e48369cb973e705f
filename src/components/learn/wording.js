import { daysBetween } from '@satlight/core/time';

import { dayOf, momentAt } from '@/domain/learn/activity';
import { countOf, format } from '@/utils/format';

export const wholePercent = (value) => format.percent(value, { decimals: 0 });

/** What a button that leads into a lesson says. `noun` is what it calls the lesson. */
export function actionFor({ status, questionNumber, resultUnseen }, noun = 'lesson') {
  if (resultUnseen) return 'See your result';
  if (questionNumber) return 'Resume quiz';
  return `${{ started: 'Resume', retry: 'Retry' }[status] ?? 'Start'} ${noun}`;
}

/** What remains of a lesson. */
export function remainderOf(lesson) {
  const { status, questionNumber, questionCount, minutes, minutesLeft } = lesson;
  if (lesson.resultUnseen) return 'quiz answered';
  if (questionNumber) return `question ${questionNumber} of ${questionCount}`;
  if (status === 'retry') return 'quiz to retry';
  return status === 'started' ? `${minutesLeft} min left` : `${minutes} min`;
}

export function dayInWords(day, today) {
  const age = daysBetween(day, today);
  const style = Math.abs(age) < 7 ? 'weekday' : 'full';
  return ['tomorrow', 'today', 'yesterday'][age + 1] ?? format.date(day, style);
}

export function statusLine(lesson, today) {
  const { status, record } = lesson;
  if (status === 'new') return remainderOf(lesson);
  if (status !== 'passed')
    return `${status === 'retry' ? 'Read' : 'In progress'} · ${remainderOf(lesson)}`;
  const { completedAt, testedOut, passedOnAttempt: tries } = record;
  const day = dayInWords(dayOf(momentAt(Date.parse(completedAt))), today);
  const passed = `${testedOut ? 'Tested out' : 'Passed'} ${day}`;
  return tries > 1 ? `${passed} · ${countOf(tries, 'try', 'tries')}` : passed;
}
