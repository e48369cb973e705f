import { daysBetween } from '@satlight/core/time';

import { dayOf, momentAt } from '@/domain/learn/activity';
import { countOf, format } from '@/utils/format';

export const wholePercent = (value) => format.percent(value, { decimals: 0 });

/** What a button that leads into a lesson says. */
export function verbFor({ status, questionNumber }) {
  if (questionNumber || status === 'started') return 'Resume';
  return status === 'retry' ? 'Retry' : 'Start';
}

/** What remains of a lesson. */
export function remainderOf({ status, questionNumber, questionIds, minutes, minutesLeft }) {
  if (questionNumber) return `question ${questionNumber} of ${questionIds.length}`;
  if (status === 'retry') return 'quiz to retry';
  return status === 'started' ? `${minutesLeft} min left` : `${minutes} min`;
}

function dayInWords(time, today) {
  const day = dayOf(momentAt(Date.parse(time)));
  const age = daysBetween(day, today);
  const style = age > 0 && age < 7 ? 'weekday' : 'full';
  return ['today', 'yesterday'][age] ?? format.date(day, style);
}

export function statusLine(lesson, today) {
  const { status, record } = lesson;
  if (status === 'new') return remainderOf(lesson);
  if (status !== 'passed')
    return `${status === 'retry' ? 'Read' : 'In progress'} · ${remainderOf(lesson)}`;
  const passed = `Passed ${dayInWords(record.completedAt, today)}`;
  return record.attempts > 1 ? `${passed} · ${countOf(record.attempts, 'try', 'tries')}` : passed;
}
