import { useLocalSearchParams } from 'expo-router';

import { TestScreen } from '@/components/learn/quiz/TestScreen';

export default function CourseTest() {
  const { courseId } = useLocalSearchParams();
  return <TestScreen key={courseId} courseId={courseId} />;
}
