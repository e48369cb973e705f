import { router } from 'expo-router';

import { Header, Screen } from '@/components/shell';
import { Button, EmptyState, Resource } from '@/components/ui';
import { useStory } from '@/hooks/news/useNews';

import { StoriesSkeleton } from '../StoryCard';
import { Reader } from './Reader';

export function ReaderScreen({ id }) {
  const story = useStory(id);
  if (story.data) return <Reader key={id} story={story.data} />;

  return (
    <Screen header={<Header title="Story" leading="close" backTo="/news" />}>
      {story.error?.status === 404 ? (
        <EmptyState
          icon="newspaper"
          title="That story isn’t here"
          message="It may be too old, or the link may be wrong."
        >
          <Button title="See the latest news" onPress={() => router.replace('/news')} />
        </EmptyState>
      ) : (
        <Resource of={story} what="the story" skeleton={<StoriesSkeleton count={1} />} />
      )}
    </Screen>
  );
}
