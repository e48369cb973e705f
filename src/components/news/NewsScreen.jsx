import { useRef } from 'react';
import { ScrollView } from 'react-native';

import { Header, ListScreen, OfflineNotice } from '@/components/shell';
import {
  AsOf,
  Button,
  Chip,
  EmptyState,
  IconButton,
  Resource,
  RetryCard,
  Text,
} from '@/components/ui';
import { useStoryList } from '@/hooks/news/useStoryList';

import { StoriesSkeleton, StoryCard } from './StoryCard';
import { TagFilter } from './TagFilter';

const renderStory = ({ item }) => <StoryCard story={item} />;

function NoStories({ list: { firstPage, tags, chooseTags, refresh } }) {
  const filtered = tags.length > 0;
  return (
    <Resource ownAsOf of={firstPage} what="the news" skeleton={<StoriesSkeleton />}>
      {() => (
        <EmptyState
          icon="newspaper"
          title="No stories yet"
          message={
            filtered
              ? 'Nothing recent fits what you chose.'
              : 'Stories appear here as they are published.'
          }
        >
          {filtered ? (
            <Button title="Show all stories" onPress={() => chooseTags([])} />
          ) : (
            <Button title="Check again" onPress={refresh} />
          )}
        </EmptyState>
      )}
    </Resource>
  );
}

function ListEnd({ list: { stories, hasMore, pageError, loadMore } }) {
  if (!stories?.length) return null;
  if (pageError) return <RetryCard what="older stories" error={pageError} onRetry={loadMore} />;
  if (hasMore) return <StoriesSkeleton count={1} />;
  return (
    <Text variant="detail" className="py-4 text-center">
      That’s every story for now.
    </Text>
  );
}

export function NewsScreen({ initialTags }) {
  const list = useStoryList(initialTags);
  const scroller = useRef(null);

  const scrollToTop = () => scroller.current.scrollToOffset({ offset: 0, animated: false });
  const showNewest = () => {
    scrollToTop();
    list.refresh();
  };
  const chooseTags = (tags) => {
    scrollToTop();
    list.chooseTags(tags);
  };

  return (
    <ListScreen
      ref={scroller}
      header={
        <Header market title="News">
          <IconButton icon="refresh" label="Refresh" onPress={showNewest} />
        </Header>
      }
      notices={
        <>
          <OfflineNotice message="You’re offline. Showing saved stories." />
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            className="-mx-4 -mb-1"
            contentContainerClassName="gap-2 px-4"
          >
            <TagFilter tags={list.tags} onChange={chooseTags} />
          </ScrollView>
          <AsOf resource={list.firstPage} />
          {list.hasNewer && (
            <Chip
              accent
              icon="arrow-up"
              title="New stories"
              className="self-center"
              onPress={showNewest}
            />
          )}
        </>
      }
      data={list.stories}
      renderItem={renderStory}
      windowSize={5}
      onRefresh={list.refresh}
      // A failed page waits for its Retry button, or the end of the list would ask without pause.
      onEndReached={list.pageError ? undefined : list.loadMore}
      onEndReachedThreshold={1.5}
      ListEmptyComponent={<NoStories list={list} />}
      ListFooterComponent={<ListEnd list={list} />}
    />
  );
}
