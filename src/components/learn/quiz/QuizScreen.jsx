import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useQuiz } from '@/hooks/learn/useQuiz';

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

  if (quiz.stage === 'result') return <ResultScreen course={course} lesson={lesson} quiz={quiz} />;
  return quiz.stage === 'question' && <QuestionScreen quiz={quiz} backTo={coursePath(course.id)} />;
}
