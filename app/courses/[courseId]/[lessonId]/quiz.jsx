import { useLocalSearchParams } from 'expo-router';

import { LessonGate } from '@/components/learn/lesson/LessonGate';
import { QuizScreen } from '@/components/learn/quiz/QuizScreen';

export default function Quiz() {
  const { courseId, lessonId } = useLocalSearchParams();
  return (
    <LessonGate courseId={courseId} lessonId={lessonId} screen={QuizScreen} shape="question" />
  );
}
