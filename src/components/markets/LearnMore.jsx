import { View } from 'react-native';

import { LessonLink } from '@/components/learn/LessonLink';
import { AskAbout } from '@/components/assistant/AskAbout';
import { Card, ChipRow, SectionTitle } from '@/components/ui';

/** The way from a market screen to the assistant and to its lesson. `asks` are AskAbout's props. */
export function LearnMore({ asks, topicId }) {
  return (
    <Card flush className="gap-2 px-4 pb-2 pt-4">
      <SectionTitle title="Make sense of it" />
      <View>
        <ChipRow>
          {asks.map((ask) => (
            <AskAbout key={ask.question} {...ask} />
          ))}
        </ChipRow>
        <LessonLink topicId={topicId} />
      </View>
    </Card>
  );
}
