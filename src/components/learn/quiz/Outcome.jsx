import { View } from 'react-native';

import { Appear, Card, Icon, ProgressRing, RowGroup, SectionTitle, Text } from '@/components/ui';

import { VERDICT_ICONS } from './verdicts';

function Missed({ question, options, answer, explanation }) {
  return (
    <View className="gap-2 py-4">
      <Text weight="bold">{question}</Text>
      <View className="flex-row gap-2 rounded-control bg-upTint px-3 py-2">
        <Icon size={18} {...VERDICT_ICONS.right} />
        <Text variant="detail" weight="bold" tone="up" className="flex-1">
          {options[answer]}
        </Text>
      </View>
      <Text variant="detail">{explanation}</Text>
    </View>
  );
}

/** The score of a quiz or a review, its children, then each missed question with its answer. */
export function Outcome({ quiz: { questions, answers }, title, message, celebrate, children }) {
  // A question that an editor added after the attempt has no answer.
  const asked = answers.filter(Boolean).length;
  const missed = questions.filter((_, index) => answers[index]?.right === false);
  const right = asked - missed.length;
  const [strong, soft] = celebrate ? ['onFeature', 'onFeatureSoft'] : ['ink', 'soft'];

  return (
    <>
      <Appear>
        <Card flush variant={celebrate ? 'feature' : 'plain'} className="items-center gap-1 p-6">
          <ProgressRing
            label="Score"
            size={124}
            percent={(100 * right) / (asked || 1)}
            onFeature={celebrate}
          />
          <Text
            variant="title"
            tone={strong}
            role="heading"
            aria-level={2}
            className="mt-3 text-center"
          >
            {title}
          </Text>
          <Text tone={soft} className="text-center">
            {right} of {asked} right. {message}
          </Text>
        </Card>
      </Appear>
      {children}
      {missed.length > 0 && (
        <>
          <SectionTitle title="What you missed" note="Saved for your review" />
          <RowGroup>
            {missed.map((question, index) => (
              <Missed key={index} {...question} />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}
