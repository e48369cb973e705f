import { NEWS_TAGS } from '@satlight/core/schemas/market';
import { router } from 'expo-router';
import { View } from 'react-native';
import { z } from 'zod';

import { StoryRow } from '@/components/news/StoryRow';
import { TagFilter } from '@/components/news/TagFilter';
import { ChipRow, RowGroup, SectionTitle, Text } from '@/components/ui';
import { leadFirst } from '@/domain/news/frontPage';
import { useNews } from '@/hooks/news/useNews';

import { Notice, useCell, useTwoPanes } from '../frame/parts';
import { ResourceCard } from '../frame/WidgetCard';

// A story of two lines, with its share of the card's title and padding.
const STORY_HEIGHT = 104;

function Small({ stories: [story] }) {
  return <StoryRow story={story} unmarked lines={3} badges={[]} className="grow justify-between" />;
}

function Medium({ stories }) {
  return stories
    .slice(0, 2)
    .map((story) => <StoryRow key={story.id} story={story} lines={2} className="py-0.5" />);
}

function Full({ stories }) {
  const count = Math.max(3, Math.floor(useCell().fullHeight / STORY_HEIGHT));
  const starts = useTwoPanes() && stories.length > count ? [0, count] : [0];
  const row = stories.length >= count * starts.length ? 'grow justify-center py-2' : 'py-3';

  return (
    <View className="-mb-2 grow flex-row gap-8">
      {starts.map((start) => (
        <RowGroup bare key={start} className="flex-1">
          {stories.slice(start, start + count).map((story) => (
            <StoryRow key={story.id} story={story} lines={2} className={row} />
          ))}
        </RowGroup>
      ))}
    </View>
  );
}

function NewsWidget({ size, config: { tags } }) {
  const Design = { S: Small, M: Medium, Full }[size];
  const choice = tags.length > 1 ? `${tags.length} tags` : tags[0];

  return (
    <ResourceCard
      of={useNews({ tags })}
      what="the news"
      title={choice ? `News · ${choice}` : 'News'}
      note={
        <Text variant="caption" weight="bold" tone="brand">
          See all
        </Text>
      }
    >
      {({ items }) =>
        items.length > 0 ? (
          <Design stories={leadFirst(items)} />
        ) : (
          <Notice icon="newspaper" message="No stories yet" />
        )
      }
    </ResourceCard>
  );
}

function NewsSettings({ config, onConfigure }) {
  return (
    <View className="gap-1">
      <SectionTitle title="Stories about" />
      <ChipRow>
        <TagFilter tags={config.tags} onChange={(tags) => onConfigure({ tags })} />
      </ChipRow>
    </View>
  );
}

export const news = {
  id: 'news',
  title: 'News feed',
  detail: 'Top and newest stories, by tag',
  icon: 'newspaper',
  firstSize: 'M',
  configSchema: z.object({ tags: z.array(z.enum(NEWS_TAGS)).catch([]) }),
  open: ({ tags }) => router.navigate(tags.length > 0 ? `/news?tags=${tags}` : '/news'),
  Content: NewsWidget,
  Settings: NewsSettings,
};
