import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { Button, Text, useReveal } from '@/components/ui';
import { useExercise } from '@/hooks/learn/useProgress';

import { Verdict } from '../answering';
import { BlockCard } from '../BlockCard';
import { Match, Order, Sort } from './arranging';
import { Flags, Story } from './judging';
import { Estimate, Predict, TapChart } from './guessing';

const YOUR_TURN = { title: 'Your turn', icon: 'hand-left' };

// Each body shuffles by its `seed`, and ends with `onFinish({ right, title })`.
const KINDS = {
  predict: { title: 'Predict', Body: Predict },
  order: { title: 'Put in order', Body: Order },
  sort: { title: 'Sort', Body: Sort },
  match: { title: 'Match', Body: Match },
  estimate: { title: 'Estimate', Body: Estimate },
  chart: { title: 'Tap the chart', Body: TapChart },
  flags: { title: 'Spot the red flags', Body: Flags },
  story: { title: 'You decide', Body: Story },
};

export function Exercise({ lesson, id, kind, prompt, explanation, ...content }) {
  const { title, Body } = KINDS[kind];
  const { done, finish } = useExercise(lesson, id);
  const [{ seed, outcome, isRetry }, setTurn] = useState(() => ({ seed: Math.random() }));

  // Starting again shrinks the card, which would leave the reader far below it.
  const card = useRef(null);
  const reveal = useReveal();
  useEffect(() => {
    if (isRetry) reveal(card.current);
  }, [isRetry, reveal]);

  function end(result) {
    setTurn({ seed, outcome: result });
    finish();
  }

  return (
    <View ref={card} collapsable={false}>
      <BlockCard badge={YOUR_TURN} title={title} done={done}>
        <Text variant="subtitle">{prompt}</Text>
        <Body key={seed} {...content} seed={seed} finished={Boolean(outcome)} onFinish={end} />
        {outcome && (
          <>
            <Verdict
              verdict={outcome.right ? 'right' : 'noted'}
              title={outcome.title}
              message={explanation}
            />
            <Button
              title="Try again"
              icon="refresh"
              variant="link"
              size="small"
              className="-my-2 self-center"
              onPress={() => setTurn({ seed: Math.random(), isRetry: true })}
            />
          </>
        )}
      </BlockCard>
    </View>
  );
}
