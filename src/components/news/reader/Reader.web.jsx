import { Header, Screen } from '@/components/shell';
import { Button, EmptyState } from '@/components/ui';
import { hostOf } from '@/domain/news/webLinks';
import { useOpenStory } from '@/hooks/news/useOpenStory';

/** Publishers refuse to be framed, so in a browser a link to a story offers a new tab. */
export function Reader({ story }) {
  const openStory = useOpenStory();
  return (
    <Screen header={<Header title="Story" leading="close" backTo="/news" />}>
      <EmptyState icon="newspaper" title={story.title} message={story.source}>
        <Button
          title={`Read on ${hostOf(story.url)}`}
          iconAfter="open"
          onPress={() => openStory(story)}
        />
      </EmptyState>
    </Screen>
  );
}
