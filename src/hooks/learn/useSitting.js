import { questionsOf } from '@satlight/core/lessons';
import { useState } from 'react';

import { PLACEMENT_SIZE, placementQuestions, testQuestions } from '@/domain/learn/exams';
import { answerTo, askedIn, currentQuestion, optionOrders } from '@/domain/learn/quiz';
import { wordQuestions } from '@/domain/learn/review';
import {
  questionLeft,
  quizAnswered,
  quizOpened,
  reviewAnswered,
  studied,
  testFinished,
} from '@/store/slices/progress';

import { useWholeCourses } from './useCourses';
import { lessonKey, useLearningStep } from './useProgress';
import { useStanding } from './useStanding';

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

/**
 * One pass through some questions, in the shape of a quiz. `questionsFor(answers, seed)` gives
 * them, and `onAnswer(answers)` gets all the answers so far, each with its question's ids.
 */
function useSitting(questionsFor, onAnswer) {
  const [seed] = useState(Math.random);
  const [answers, setAnswers] = useState([]);
  const [index, setIndex] = useState(0);
  const questions = questionsFor(answers, seed);

  function answer(given) {
    const { id: questionId, lesson, inPlaceOf } = questions[index];
    const all = [...answers, { ...given, questionId, inPlaceOf, lesson: lessonKey(lesson) }];
    setAnswers(all);
    onAnswer(all, questions);
  }

  return {
    questions,
    index,
    order: optionOrders(questions, seed)[index],
    answers,
    finished: index === questions.length,
    answer,
    advance: () => setIndex(answers.length),
  };
}

export function useReview(questions) {
  const step = useLearningStep();
  return useSitting(
    () => questions,
    (answers) => step(reviewAnswered, answers.at(-1)),
  );
}

export function useCourseTest(course) {
  const step = useLearningStep();
  return useSitting(
    (_answers, seed) => testQuestions(course, seed),
    (answers, questions) => {
      step(studied);
      if (answers.length < questions.length) return;
      step(testFinished, { courseId: course.id, lessons: course.lessons.map(lessonKey), answers });
    },
  );
}

export function usePlacement(courses) {
  const step = useLearningStep();
  const sitting = useSitting(
    (answers, seed) => placementQuestions(courses, answers, seed),
    () => step(studied),
  );
  return { ...sitting, size: PLACEMENT_SIZE };
}

/**
 * The questions that `pick(standing)` chooses, as a resource. Progress holds only their ids, so the
 * words come from their courses, and a course that cannot be loaded is left out.
 */
export function useQuestions(pick) {
  const standing = useStanding();
  const wanted = standing.data ? pick(standing.data) : [];
  const courseIds = wanted.map(({ lesson }) => lesson.courseId);
  const whole = useWholeCourses(
    standing.data?.courses.filter(({ id }) => courseIds.includes(id)) ?? [],
  );

  const lessons = whole.status === 'loading' ? [] : whole.data.flatMap((course) => course.lessons);
  const data = wordQuestions(wanted, lessons);
  return data.length > 0
    ? { status: 'fresh', data }
    : { ...(standing.data ? whole : standing), data };
}

/** Each answer changes what would be picked, so a `round` keeps the questions that it began with. */
export function useRounds(pick) {
  const next = useQuestions(pick);
  const [round, setRound] = useState(null);
  const begin = () => setRound({ number: (round?.number ?? 0) + 1, questions: next.data });
  if (!round && next.data.length > 0) begin();

  return { ...next, ...(round && { status: 'fresh' }), round, nextCount: next.data.length, begin };
}
