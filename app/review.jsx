import { useLocalSearchParams } from 'expo-router';

import { ReviewScreen } from '@/components/learn/quiz/ReviewScreen';

export default function Review() {
  const { courseId } = useLocalSearchParams();
  return <ReviewScreen key={courseId} courseId={courseId} />;
}
