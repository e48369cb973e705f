import { useEffect, useState } from 'react';
import { AccessibilityInfo, ScrollView, View } from 'react-native';

import { DefinitionSheet } from '@/components/reading/DefinitionSheet';
import { useBottomClearance } from '@/components/shell';
import { Appear, Button, Icon, Text } from '@/components/ui';

import { VERDICT_ICONS } from './verdicts';

const PANEL = { maxHeight: '60%' };

export function Feedback({ question: { explanation, topic }, right, nextTitle, onNext }) {
  const clearance = useBottomClearance();
  const [asking, setAsking] = useState(false);
  const icon = VERDICT_ICONS[right ? 'right' : 'wrong'];
  const title = right ? 'That’s right' : 'Not quite';

  // A browser speaks an alert by itself; a phone does not.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${explanation}`);
  }, [title, explanation]);

  return (
    <Appear fromY={0} style={PANEL}>
      <View
        className="shrink gap-3 rounded-t-sheet border border-b-0 border-line bg-card px-4 pt-5"
        style={{ paddingBottom: clearance }}
      >
        <ScrollView role="alert" tabIndex={0} contentContainerClassName="gap-2.5">
          <View className="flex-row items-center gap-2">
            <Icon size={22} {...icon} />
            <Text variant="subtitle" tone={icon.tone}>
              {title}
            </Text>
          </View>
          <Text>{explanation}</Text>
          {!right && (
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
      {asking && <DefinitionSheet topicId={topic} onClose={() => setAsking(false)} />}
    </Appear>
  );
}
