import { NEWS_TAGS } from '@satlight/core/schemas/market';
import { useLocalSearchParams } from 'expo-router';

import { NewsScreen } from '@/components/news/NewsScreen';

export default function NewsRoute() {
  const asked = String(useLocalSearchParams().tags).split(',');
  return <NewsScreen initialTags={NEWS_TAGS.filter((tag) => asked.includes(tag))} />;
}
