import { memo } from 'react';

import { AskAbout } from '@/components/assistant/AskAbout';
import { Card, Skeleton } from '@/components/ui';

import { StoryRow } from './StoryRow';

const BORDERLESS = { borderWidth: 0 };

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

export const StoryCard = memo(function StoryCard({ story }) {
  return (
    <Card flush className="mb-2 flex-row p-1">
      <StoryRow story={story} maxTags={2} className="flex-1 py-2.5 pl-3" />
      <AskAboutStory story={story} style={BORDERLESS} />
    </Card>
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
