import { useLocalSearchParams } from 'expo-router';

import { ReaderScreen } from '@/components/news/reader/ReaderScreen';

export default function StoryRoute() {
  return <ReaderScreen id={useLocalSearchParams().id} />;
}
