import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useLayoutEffect } from 'react';

import { useQuiz } from '@/hooks/learn/useSitting';

import { coursePath } from '../routes';
import { QuestionScreen } from './QuestionScreen';
import { ResultScreen } from './ResultScreen';

export function QuizScreen({ course, lesson }) {
  const quiz = useQuiz(lesson);
  // A link can lead here without passing through the lesson.
  const needsOpening = useIsFocused() && quiz.stage === 'unopened';
  const open = useEffectEvent(quiz.open);
  useEffect(() => {
    if (needsOpening) open();
  }, [needsOpening]);

  // Coming back after the last answer leads to the result.
  const skipToResult = useEffectEvent(() => lesson.resultUnseen && quiz.advance());
  useLayoutEffect(() => {
    skipToResult();
  }, []);

  if (quiz.stage === 'result') return <ResultScreen course={course} lesson={lesson} quiz={quiz} />;
  return (
    quiz.stage === 'question' && (
      <QuestionScreen reviewed quiz={quiz} lesson={lesson} backTo={coursePath(course.id)} />
    )
  );
}
