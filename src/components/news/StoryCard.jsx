import { clsx } from 'clsx';
import { memo, useState } from 'react';
import { View } from 'react-native';

import { AskAbout } from '@/components/assistant/AskAbout';
import { Card, Icon, IconButton, Skeleton, Text, Touchable } from '@/components/ui';
import { badgesOf } from '@/domain/news/frontPage';
import { useSavedStory } from '@/hooks/news/useNews';
import { useSettings } from '@/hooks/useSettings';
import { countOf } from '@/utils/format';

import { SourceMark, StoryRow } from './StoryRow';

const BARE = { borderWidth: 0, backgroundColor: 'transparent' };

/** The headline stays out of the question, where a model would take its words as the user's. */
export function AskAboutStory({ story: { id }, ...control }) {
  return (
    <AskAbout
      variant="icon"
      title="Ask about this story"
      about={{ kind: 'story', id }}
      question="Explain this headline"
      {...control}
    />
  );
}

/** Our own words on a term, named as such so that nobody takes them for the outlet's. */
function Background({ term, onFeature, lines }) {
  const { level } = useSettings();
  return (
    <View
      className={clsx(
        'mt-2.5 border-l-2 pl-2.5',
        onFeature ? 'border-featureGold' : 'border-brandLine',
      )}
    >
      <Text variant="detail" tone={onFeature ? 'onFeatureSoft' : 'soft'} numberOfLines={lines}>
        <Text variant="detail" weight="bold" tone={onFeature ? 'onFeature' : 'ink'}>
          {term.title}
          {' · '}
        </Text>
        {term.background[level]}
      </Text>
    </View>
  );
}

function Terms({ terms, tone, onTerm }) {
  return (
    <View className="flex-1 flex-row flex-wrap gap-x-3">
      {terms.map(({ id, title }) => (
        <Touchable
          key={id}
          label={`Define ${title}`}
          className="min-h-11 min-w-11 max-w-full flex-row items-center gap-1"
          onPress={() => onTerm(id)}
        >
          <Icon name="book" size={14} tone={tone} />
          <Text variant="detail" weight="bold" tone={tone} className="shrink">
            {title}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

/** Ask and Save, at the end of the line that `children` start. */
function Actions({ story, tone, children }) {
  const { isSaved, toggle } = useSavedStory(story);
  return (
    <View className="-mr-3 flex-row items-end">
      {children}
      <AskAboutStory story={story} tone={tone} style={BARE} />
      <IconButton
        icon="bookmark"
        label={isSaved ? 'Remove from saved stories' : 'Save this story'}
        variant="plain"
        tone={tone}
        filled={isSaved}
        onPress={toggle}
      />
    </View>
  );
}

function OtherOutlets({ stories, onFeature }) {
  const [open, setOpen] = useState(false);
  const tone = onFeature ? 'onFeature' : 'ink';
  return (
    <View className={clsx('border-t', onFeature ? 'border-featureGlass' : 'border-line')}>
      <Touchable
        aria-expanded={open}
        className="min-h-12 flex-row items-center gap-1"
        onPress={() => setOpen(!open)}
      >
        {stories.map(({ id, source }) => (
          <SourceMark key={id} source={source} onFeature={onFeature} />
        ))}
        <Text variant="detail" weight="bold" tone={tone} className="ml-1 flex-1">
          {countOf(stories.length, 'more outlet')}
        </Text>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} tone={tone} />
      </Touchable>
      {open &&
        stories.map((story) => (
          <StoryRow key={story.id} story={story} onFeature={onFeature} className="pb-4" />
        ))}
    </View>
  );
}

const FORMS = {
  lead: {
    Frame: (props) => <Card flush variant="feature" className="mb-1 px-4 pt-4" {...props} />,
    variant: 'title',
  },
  card: {
    Frame: (props) => <Card flush className="my-1.5 px-4 pt-4" {...props} />,
    variant: 'subtitle',
  },
  row: { Frame: (props) => <View className="px-1 pt-3.5" {...props} />, backgroundLines: 3 },
};

/** A story in the list. The more outlets carried it, the more room its `form` gives it. */
export const StoryCard = memo(function StoryCard({ story, form, term, tags, onTerm }) {
  const { Frame, variant, backgroundLines } = FORMS[form];
  const onFeature = form === 'lead';
  const tone = onFeature ? 'onFeature' : 'brand';
  const headline = { story, variant, onFeature, badges: badgesOf(story, tags) };
  return (
    <Frame>
      {onFeature && (
        <Text variant="eyebrow" tone="onFeatureSoft" role="heading" aria-level={2} className="mb-2">
          Most covered
        </Text>
      )}
      {term && <StoryRow {...headline} className="" />}
      {term && <Background term={term} onFeature={onFeature} lines={backgroundLines} />}
      <Actions story={story} tone={tone}>
        {term ? (
          <Terms terms={story.terms} tone={tone} onTerm={onTerm} />
        ) : (
          <StoryRow {...headline} className="flex-1 pb-2.5" />
        )}
      </Actions>
      {story.also.length > 0 && <OtherOutlets stories={story.also} onFeature={onFeature} />}
    </Frame>
  );
});

export function StoriesSkeleton({ count = 6 }) {
  return Array.from({ length: count }, (_, index) => (
    <Card key={index} className="gap-2">
      <Skeleton className="h-4" />
      <Skeleton className="h-4 w-3/5" />
      <Skeleton className="mt-1 h-3 w-2/5" />
    </Card>
  ));
}
