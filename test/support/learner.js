import { momentAt } from '../../src/domain/learn/activity.js';
import { answerQuiz, leaveQuestion, openQuiz } from '../../src/domain/learn/progress.js';

/** Progress after a quiz in which the first `right` answers are right. It stops after `answered`. */
export function takeQuiz(progress, lesson, { right = 5, answered = 5, at = Date.now() } = {}) {
  const event = { lesson, now: momentAt(new Date(at).getTime()) };
  const answer = (state, questionId, index) =>
    leaveQuestion(
      answerQuiz(state, { ...event, questionId, choice: 0, right: index < right }),
      event,
    );

  const opened = openQuiz(progress, { ...event, seed: 0.5 });
  return opened.lessons[lesson.id].attempt.drawn.slice(0, answered).reduce(answer, opened);
}
