import { clsx } from 'clsx';
import { memo } from 'react';
import { View } from 'react-native';

import { Badge, Text, Touchable } from '@/components/ui';
import { useIsRead } from '@/hooks/news/useNews';
import { useOpenStory } from '@/hooks/news/useOpenStory';
import { useServerClock } from '@/hooks/useClock';
import { format } from '@/utils/format';

/** A headline that opens its story. `lines` and `maxTags` fit it to a small space. */
export const StoryRow = memo(function StoryRow({ story, lines, maxTags = 1, className = 'py-2' }) {
  const { id, title, source, publishedAt, tags, pinned } = story;
  const read = useIsRead(id);
  const openStory = useOpenStory();
  const age = useServerClock((now) => format.ago(publishedAt, now));

  return (
    <Touchable role="link" className={clsx('gap-1', className)} onPress={() => openStory(story)}>
      <Text weight="bold" tone={read ? 'soft' : 'ink'} numberOfLines={lines}>
        {title}
      </Text>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        {pinned && <Badge title="Pinned" tone="gold" icon="bookmark" />}
        {tags.slice(0, maxTags).map((tag) => (
          <Badge key={tag} title={tag} />
        ))}
        <Text variant="caption" className="shrink">
          {`${source} · ${age}${read ? ' · Read' : ''}`}
        </Text>
      </View>
    </Touchable>
  );
});
