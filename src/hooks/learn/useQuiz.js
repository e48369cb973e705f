import { questionsOf } from '@satlight/core/lessons';

import { answerTo, askedIn, currentQuestion, optionOrders } from '@/domain/learn/quiz';
import { questionLeft, quizAnswered, quizOpened } from '@/store/slices/progress';

import { useLearningStep } from './useProgress';

function stageOf(attempt, index) {
  if (index >= 0) return 'question';
  return attempt && attempt.score !== null ? 'result' : 'unopened';
}

/** A lesson's latest attempt. Its `stage` is 'unopened', 'question' or 'result'. */
export function useQuiz(lesson) {
  const step = useLearningStep();
  const attempt = lesson.record?.attempt;
  const ids = attempt ? askedIn(attempt, lesson) : [];
  const questions = ids.map((id) => questionsOf(lesson).find((question) => question.id === id));
  const index = attempt ? currentQuestion(attempt, ids) : -1;

  return {
    stage: stageOf(attempt, index),
    questions,
    index,
    order: attempt && optionOrders(questions, attempt.seed)[index],
    answers: ids.map((id) => answerTo(attempt, id)),
    score: attempt?.score,
    open: () => step(quizOpened, { lesson, seed: Math.random() }),
    answer: (answer) => step(quizAnswered, { ...answer, lesson, questionId: ids[index] }),
    advance: () => step(questionLeft, { lesson }),
  };
}
