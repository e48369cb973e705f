import { TOPIC_CATEGORIES } from '@satlight/core/schemas/assistant';
import { useState } from 'react';
import { View } from 'react-native';

import { AskAbout } from '@/components/assistant/AskAbout';
import { LEVEL_DETAILS } from '@/components/preferences/levels';
import {
  Badge,
  Button,
  Card,
  Chip,
  ChipRow,
  Resource,
  SectionTitle,
  Sheet,
  Skeleton,
  Text,
} from '@/components/ui';
import { lessonRoute } from '@/domain/reading/links';
import { useGlossary } from '@/hooks/useGlossary';

import { openRoute } from '../../utils/navigation';
import { Prose } from './Prose';
import { SourceLink } from './SourceLink';

const SKELETON = (
  <>
    <Skeleton className="h-20" />
    <Skeleton className="h-4" />
    <Skeleton className="h-4" />
    <Skeleton className="h-4 w-2/3" />
  </>
);

function Definition({ topic, level, related, onOpen }) {
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <Badge title={level.title} icon={level.icon} />
        <Badge title={TOPIC_CATEGORIES[topic.category]} tone={topic.scam ? 'down' : 'soft'} />
      </View>
      <Card>
        <Text weight="bold">{topic.definition}</Text>
      </Card>
      <Prose text={topic.passage} onOpen={onOpen} />
      <View className="gap-1">
        {topic.lesson && (
          <SourceLink
            icon="book"
            title={`Lesson: ${topic.lesson.title}`}
            onPress={() => onOpen({ route: lessonRoute(topic.lesson) })}
          />
        )}
        <SectionTitle title="Related" />
        <ChipRow>
          {related.map(({ id, title }) => (
            <Chip key={id} title={title} onPress={() => onOpen({ topicId: id })} />
          ))}
        </ChipRow>
      </View>
    </>
  );
}

/**
 * A topic at the user's level. Its own terms open in the same sheet, with a way back. Without a
 * `topicId` it starts on a list: `children(openTopic)`, under `title`.
 */
export function DefinitionSheet({ topicId, title = 'Definition', onClose, children }) {
  const glossary = useGlossary();
  const [trail, setTrail] = useState([topicId]);
  const find = (id) => glossary.data?.items.find((item) => item.id === id);
  const topic = find(trail.at(-1));
  const openTopic = (id) => setTrail([...trail, id]);

  function open(target) {
    if (target.topicId) return openTopic(target.topicId);
    onClose();
    return openRoute(target.route);
  }

  const footer = trail.at(-1) && (
    <View className="flex-row gap-2">
      {trail.length > 1 && (
        <Button
          title="Back"
          icon="chevron-back"
          variant="quiet"
          onPress={() => setTrail(trail.slice(0, -1))}
        />
      )}
      {topic && (
        <AskAbout
          variant="button"
          about={{ kind: 'topic', id: topic.id }}
          question={topic.question}
          className="flex-1"
          onAsk={onClose}
        />
      )}
    </View>
  );

  return (
    <Sheet title={topic?.title ?? title} scrollKey={trail.length} footer={footer} onClose={onClose}>
      {trail.at(-1) ? (
        <Resource bare ownAsOf of={glossary} what="the definition" skeleton={SKELETON}>
          {() =>
            topic ? (
              <Definition
                topic={topic}
                level={LEVEL_DETAILS[glossary.level]}
                related={topic.related.map(find).filter(Boolean)}
                onOpen={open}
              />
            ) : (
              <Text tone="soft">Satlight has no definition of this term yet.</Text>
            )
          }
        </Resource>
      ) : (
        children(openTopic)
      )}
    </Sheet>
  );
}
