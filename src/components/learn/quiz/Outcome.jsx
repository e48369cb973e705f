import { View } from 'react-native';

import { Appear, Button, Card, ProgressRing, RowGroup, SectionTitle, Text } from '@/components/ui';

import { Explained } from '../answering';
import { Medal } from '../course/Medal';

/**
 * The score of a quiz, a test or a review, its children, and each missed question with its answer.
 * With nothing to `celebrate`, the missed ones come before the children.
 */
export function Outcome({ quiz: { questions, answers }, title, message, celebrate, children }) {
  // A question that an editor added after the attempt has no answer.
  const asked = answers.filter(Boolean).length;
  const missed = [...questions.keys()].filter((index) => answers[index]?.right === false);
  const right = asked - missed.length;
  const perfect = celebrate && missed.length === 0;
  const [strong, soft] = celebrate ? ['onFeature', 'onFeatureSoft'] : ['ink', 'soft'];

  return (
    <>
      <Appear>
        <Card flush variant={celebrate ? 'feature' : 'plain'} className="items-center gap-1 p-5">
          {perfect ? (
            <>
              <Medal icon="star" />
              <Text variant="eyebrow" tone="featureGold">
                Full marks
              </Text>
            </>
          ) : (
            <View className="pb-2">
              <ProgressRing
                label="Score"
                size={112}
                percent={(100 * right) / (asked || 1)}
                onFeature={celebrate}
              />
            </View>
          )}
          <Text variant="title" tone={strong} role="heading" aria-level={2} className="text-center">
            {title}
          </Text>
          <Text tone={soft} className="text-center">
            {right} of {asked} right. {message}
          </Text>
        </Card>
      </Appear>
      {celebrate && children}
      {missed.length > 0 && (
        <>
          <SectionTitle title="What you missed" />
          <RowGroup>
            {missed.map((index) => (
              <View key={index} className="py-4">
                <Explained question={questions[index]} choice={answers[index].choice} />
              </View>
            ))}
          </RowGroup>
        </>
      )}
      {!celebrate && children}
    </>
  );
}

/** A screen's main button, after a quiet `other` if there is one. Both are a Button's props. */
export function Actions({ other, main }) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {other && <Button variant="quiet" {...other} />}
      <Button className="grow" {...main} />
    </View>
  );
}
