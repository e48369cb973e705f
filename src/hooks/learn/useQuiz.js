import { answerTo, currentQuestion, optionOrders } from '@/domain/learn/quiz';
import { questionLeft, quizAnswered, quizOpened } from '@/store/slices/progress';

import { useLearningStep } from './useLearningStep';

function stageOf(attempt, index) {
  if (index >= 0) return 'question';
  return attempt && attempt.score !== null ? 'result' : 'unopened';
}

/** A lesson's latest attempt. Its `stage` is 'unopened', 'question' or 'result'. */
export function useQuiz(lesson) {
  const step = useLearningStep();
  const { quiz: questions, questionIds } = lesson;
  const attempt = lesson.record?.attempt;
  const index = attempt ? currentQuestion(attempt, questionIds) : -1;

  return {
    stage: stageOf(attempt, index),
    questions,
    index,
    order: attempt && optionOrders(questions, attempt.seed)[index],
    answers: attempt && questionIds.map((id) => answerTo(attempt, id)),
    score: attempt?.score,
    open: () => step(quizOpened, lesson, { seed: Math.random() }),
    answer: (answer) => step(quizAnswered, lesson, { ...answer, questionId: questionIds[index] }),
    advance: () => step(questionLeft, lesson),
  };
}
