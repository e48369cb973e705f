import { useState } from 'react';

import { optionOrders } from '@/domain/learn/quiz';
import { SITTING_SIZE } from '@/domain/learn/review';
import { reviewAnswered } from '@/store/slices/progress';

import { useWholeCourses } from './useCourses';
import { useLearningStep } from './useLearningStep';
import { useStanding } from './useStanding';

/**
 * The next sitting's questions, as a resource. Progress holds only their ids, so the words come
 * from their courses. A course that cannot be loaded waits for another sitting.
 */
export function useDueQuestions() {
  const standing = useStanding();
  const { courses = [], due = [] } = standing.data ?? {};
  const first = due.slice(0, SITTING_SIZE);

  const needed = courses.filter(({ id }) => first.some(({ lesson }) => lesson.courseId === id));
  const { courses: loaded, loading, failure } = useWholeCourses(needed);
  if (!standing.data) return standing;
  if (loading) return { status: 'loading' };

  const lessons = loaded.flatMap((course) => course.lessons);
  const questions = first.flatMap(({ lesson, questionId }) => {
    const quiz = lessons.find(({ id }) => id === lesson.id)?.quiz ?? [];
    return quiz.filter(({ id }) => id === questionId).map((question) => ({ ...question, lesson }));
  });
  return questions.length === 0 && failure
    ? { status: 'failed', error: failure.error, refresh: () => failure.refetch() }
    : { status: 'fresh', data: questions };
}

/** One pass through some review questions, in the shape of a quiz. */
export function useSitting(questions) {
  const step = useLearningStep();
  const [orders] = useState(() => optionOrders(questions, Math.random()));
  const [answers, setAnswers] = useState([]);
  const [index, setIndex] = useState(0);

  function answer(given) {
    const { id, lesson } = questions[index];
    setAnswers([...answers, given]);
    step(reviewAnswered, lesson, { questionId: id, right: given.right });
  }

  return {
    questions,
    index,
    order: orders[index],
    answers,
    answer,
    advance: () => setIndex(index + 1),
  };
}
