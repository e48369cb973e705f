import { useLocalSearchParams } from 'expo-router';

import { FinishedScreen } from '@/components/learn/course/FinishedScreen';

export default function Finished() {
  const { courseId } = useLocalSearchParams();
  return <FinishedScreen courseId={courseId} />;
}
