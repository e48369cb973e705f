import { useLocalSearchParams } from 'expo-router';

import { LessonGate } from '@/components/learn/lesson/LessonGate';
import { LessonScreen } from '@/components/learn/lesson/LessonScreen';

export default function Lesson() {
  const { courseId, lessonId, find } = useLocalSearchParams();
  return (
    <LessonGate courseId={courseId} lessonId={lessonId} screen={LessonScreen} excerpt={find} />
  );
}
