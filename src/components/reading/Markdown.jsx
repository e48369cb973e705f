import { useState } from 'react';

import { DefinitionSheet } from './DefinitionSheet';
import { openRoute } from '../../utils/navigation';
import { Prose } from './Prose';

/**
 * Markdown whose terms open their definitions. `size` is 'regular' or, for lessons, 'reading'.
 * It may link to the `stories` that it cites, which `onOpenStory` opens.
 */
export function Markdown({ onOpenStory, ...prose }) {
  const [topicId, setTopicId] = useState(null);

  function open(target) {
    if (target.topicId) setTopicId(target.topicId);
    else if (target.story) onOpenStory(target.story);
    else openRoute(target.route);
  }

  return (
    <>
      <Prose {...prose} onOpen={open} />
      {topicId && <DefinitionSheet topicId={topicId} onClose={() => setTopicId(null)} />}
    </>
  );
}
