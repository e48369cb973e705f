import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { DefinitionSheet } from '@/components/reading/DefinitionSheet';
import { SourceLink } from '@/components/reading/SourceLink';
import { useBottomClearance } from '@/components/shell';
import { Appear, Button, Icon, SectionTitle, Text } from '@/components/ui';
import { useGlossary } from '@/hooks/useGlossary';

import { AnswerVerdict, Explained } from '../answering';
import { LessonLink } from '../LessonLink';

const PANEL = { maxHeight: '60%' };

/** The option that was picked, the right one and the rest, each with its reason. It needs no server. */
function WhySheet({ question, lesson, choice, onClose }) {
  const { options, whys, topic } = question;
  const term = useGlossary().data?.items.find(({ id }) => id === topic);
  const others = [...options.keys()].filter((other) => other !== choice && whys[other]);

  return (
    <DefinitionSheet title="Why" onClose={onClose}>
      {(openTopic) => (
        <>
          <Explained question={question} choice={choice} />
          {others.length > 0 && <SectionTitle title="Why not the others" />}
          {others.map((other) => (
            <View key={other} accessible>
              <Text variant="detail" weight="bold" tone="ink">
                {options[other]}
              </Text>
              <Text variant="detail">{whys[other]}</Text>
            </View>
          ))}
          <View>
            {term && (
              <SourceLink
                icon="text"
                title={`Term: ${term.title}`}
                onPress={() => openTopic(topic)}
              />
            )}
            <LessonLink lesson={lesson} onOpen={onClose} />
          </View>
        </>
      )}
    </DefinitionSheet>
  );
}

/** A `reviewed` question that was missed will be asked again. */
export function Feedback({ question, lesson, given, reviewed, nextTitle, onNext }) {
  const clearance = useBottomClearance();
  const [asking, setAsking] = useState(false);

  return (
    <Appear fromY={0} style={PANEL}>
      <View
        className="shrink gap-3 rounded-t-sheet border border-b-0 border-line bg-card px-4 pt-5"
        style={{ paddingBottom: clearance }}
      >
        <ScrollView tabIndex={0} contentContainerClassName="gap-2.5">
          <AnswerVerdict bare question={question} given={given} />
          {reviewed && !given.right && (
            <View className="flex-row items-center gap-2">
              <Icon name="refresh" size={16} tone="soft" />
              <Text variant="detail" className="flex-1">
                This question will come back in your review.
              </Text>
            </View>
          )}
        </ScrollView>
        <View className="flex-row flex-wrap gap-2">
          <Button title="Ask why" icon="sparkles" variant="quiet" onPress={() => setAsking(true)} />
          <Button title={nextTitle} className="grow" onPress={onNext} />
        </View>
      </View>
      {asking && (
        <WhySheet
          question={question}
          lesson={lesson}
          choice={given.choice}
          onClose={() => setAsking(false)}
        />
      )}
    </Appear>
  );
}
