import { useLocalSearchParams } from 'expo-router';

import { CourseScreen } from '@/components/learn/course/CourseScreen';

export default function Course() {
  const { courseId } = useLocalSearchParams();
  return <CourseScreen courseId={courseId} />;
}
