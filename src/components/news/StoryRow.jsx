import { clsx } from 'clsx';
import { memo } from 'react';
import { View } from 'react-native';

import { Badge, Text, Touchable } from '@/components/ui';
import { initialsOf } from '@/domain/news/frontPage';
import { useIsRead } from '@/hooks/news/useNews';
import { useOpenStory } from '@/hooks/news/useOpenStory';
import { useServerClock } from '@/hooks/useClock';
import { useTheme } from '@/theme/useTheme';
import { format } from '@/utils/format';

const MARK_TONES = ['brand', 'sky', 'rose', 'gold', 'up', 'soft'];

const hashOf = (name) =>
  [...name].reduce((hash, letter) => (hash * 176 + letter.codePointAt(0)) % 9973, 0);

/** An outlet's initials, always on the same colour. Their logos are not ours to show. */
export function SourceMark({ source, onFeature }) {
  const { colors } = useTheme();
  const tone = MARK_TONES[hashOf(source) % MARK_TONES.length];
  return (
    <View
      aria-hidden
      className="min-h-6 min-w-6 items-center justify-center rounded-lg px-0.5"
      style={{ backgroundColor: colors[onFeature ? 'onFeatureSoft' : tone] }}
    >
      <Text variant="caption" weight="heavy" tone={onFeature ? 'featureInk' : 'onBrand'}>
        {initialsOf(source)}
      </Text>
    </View>
  );
}

/**
 * A headline that opens its story, over its outlet and age. `lines` and `unmarked` fit it to a
 * small space. With no `badges`, it says how many outlets carried the story.
 */
export const StoryRow = memo(function StoryRow({
  story,
  variant,
  lines,
  badges,
  unmarked,
  onFeature,
  className = 'py-2',
}) {
  const { id, title, source, publishedAt, also } = story;
  const read = useIsRead(id);
  const openStory = useOpenStory();
  const age = useServerClock((now) => format.ago(publishedAt, now));
  const [strong, soft] = onFeature ? ['onFeature', 'onFeatureSoft'] : ['ink', 'soft'];
  const labels = badges ?? (also?.length > 0 ? [`${also.length + 1} outlets`] : []);

  return (
    <Touchable role="link" className={clsx('gap-1.5', className)} onPress={() => openStory(story)}>
      <Text
        variant={variant}
        weight={variant ? undefined : 'bold'}
        tone={read ? soft : strong}
        numberOfLines={lines}
      >
        {title}
      </Text>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <View className="max-w-full flex-row items-center gap-2">
          {!unmarked && <SourceMark source={source} onFeature={onFeature} />}
          <Text variant="caption" tone={soft} className="shrink">
            {`${source} · ${age}${read ? ' · Read' : ''}`}
          </Text>
        </View>
        {labels.map((label) => (
          <Badge key={label} title={label} tone={onFeature ? 'onFeature' : 'brand'} />
        ))}
      </View>
    </Touchable>
  );
});
