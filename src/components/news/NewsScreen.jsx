import { shiftDate } from '@satlight/core/time';
import { useRef, useState } from 'react';
import { View } from 'react-native';

import { DefinitionSheet } from '@/components/reading/DefinitionSheet';
import { Header, ListScreen, OfflineNotice } from '@/components/shell';
import {
  AsOf,
  Button,
  Chip,
  ChipRow,
  Divider,
  EmptyState,
  IconButton,
  Resource,
  RetryCard,
  SearchField,
  Text,
} from '@/components/ui';
import { useStoryList } from '@/hooks/news/useStoryList';
import { useToday } from '@/hooks/useClock';
import { format } from '@/utils/format';

import { StoriesSkeleton, StoryCard } from './StoryCard';
import { TagFilter } from './TagFilter';

// `search` is null while its field is closed.
const EVERYTHING = { tags: [], search: null, onlySaved: false };

function SectionHeading({ section }) {
  const today = useToday();
  const names = { pinned: 'Pinned', [today]: 'Today', [shiftDate(today, -1)]: 'Yesterday' };
  const style = section.startsWith(today.slice(0, 4)) ? 'weekdayAndDay' : 'full';
  return (
    <View className="flex-row items-center gap-3 px-1 pb-1 pt-4">
      <Text variant="title" role="heading" aria-level={2}>
        {names[section] ?? format.date(section, style)}
      </Text>
      <View className="h-px flex-1 bg-brandLine" />
    </View>
  );
}

function emptyWords({ tags, search, onlySaved }) {
  if (search) return ['search', 'No stories match', 'Try fewer words, or another tag.'];
  if (tags.length > 0) return ['newspaper', 'No stories yet', 'Nothing here fits what you chose.'];
  if (onlySaved)
    return ['bookmark', 'Nothing saved yet', 'Tap a story’s bookmark to keep it here.'];
  return ['newspaper', 'No stories yet', 'Stories appear here as they are published.'];
}

function NoStories({ list, choice, onChoose }) {
  const [icon, title, message] = emptyWords(choice);
  const empty = (
    <EmptyState icon={icon} title={title} message={message}>
      {choice.search || choice.onlySaved || choice.tags.length > 0 ? (
        <Button title="Show all stories" onPress={() => onChoose(EVERYTHING)} />
      ) : (
        <Button title="Check again" onPress={list.refresh} />
      )}
    </EmptyState>
  );
  if (choice.onlySaved) return empty;
  return (
    <Resource ownAsOf of={list.firstPage} what="the news" skeleton={<StoriesSkeleton />}>
      {() => empty}
    </Resource>
  );
}

function ListEnd({ list: { entries, firstPage, isPartial, hasMore, pageError, loadMore } }) {
  if (entries.length === 0) return null;
  const [error, retry] = isPartial ? [firstPage.error, firstPage.refresh] : [pageError, loadMore];
  if (error) return <RetryCard what="older stories" error={error} onRetry={retry} />;
  if (hasMore || isPartial) return <StoriesSkeleton count={1} />;
  return (
    <Text variant="detail" className="py-4 text-center">
      That’s every story for now.
    </Text>
  );
}

export function NewsScreen({ initialTags }) {
  const [choice, setChoice] = useState({ ...EVERYTHING, tags: initialTags });
  const [topicId, setTopicId] = useState(null);
  const list = useStoryList(choice);
  const scroller = useRef(null);
  const { tags, search, onlySaved } = choice;
  const searching = search !== null;

  const scrollToTop = () => scroller.current.scrollToOffset({ offset: 0, animated: false });
  const showNewest = () => {
    scrollToTop();
    list.refresh();
  };
  const choose = (changes) => {
    scrollToTop();
    setChoice({ ...choice, ...changes });
  };

  const renderEntry = ({ item: { story, form, term, section }, index }) => (
    <>
      {section && <SectionHeading section={section} />}
      {!section && form === 'row' && list.entries[index - 1].form === 'row' && <Divider />}
      <StoryCard story={story} form={form} term={term} tags={tags} onTerm={setTopicId} />
    </>
  );

  return (
    <>
      <ListScreen
        ref={scroller}
        header={
          <Header
            market
            title={onlySaved ? 'Saved stories' : 'News'}
            subtitle={tags.join(', ') || undefined}
          >
            <IconButton
              icon={searching ? 'close' : 'search'}
              label={searching ? 'Stop searching' : 'Search'}
              onPress={() => choose({ search: searching ? null : '' })}
            />
            <IconButton icon="refresh" label="Refresh" onPress={showNewest} />
          </Header>
        }
        notices={
          <>
            <OfflineNotice message="You’re offline. These are the stories from earlier." />
            {searching && (
              <SearchField
                autoFocus
                label="Search headlines"
                value={search}
                onChangeText={(text) => choose({ search: text })}
              />
            )}
            {!onlySaved && <AsOf resource={list.shown} />}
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
        data={list.entries}
        renderItem={renderEntry}
        initialNumToRender={6}
        windowSize={5}
        onRefresh={list.refresh}
        // A failed page waits for its Retry button, or the end of the list would ask without pause.
        onEndReached={list.pageError ? undefined : list.loadMore}
        onEndReachedThreshold={1.5}
        ListHeaderComponent={
          <ChipRow className="-mt-1 mb-2">
            <TagFilter tags={tags} onChange={(chosen) => choose({ tags: chosen })} />
            <Chip
              icon="bookmark"
              title="Saved"
              selected={onlySaved}
              onPress={() => choose({ onlySaved: !onlySaved })}
            />
          </ChipRow>
        }
        ListEmptyComponent={<NoStories list={list} choice={choice} onChoose={choose} />}
        ListFooterComponent={<ListEnd list={list} />}
      />
      {topicId && <DefinitionSheet topicId={topicId} onClose={() => setTopicId(null)} />}
    </>
  );
}
