import { bandOf } from '@satlight/core/sentiment';
import { extent } from 'd3-array';
import { useMemo, useState } from 'react';

import { AlertLink } from '@/components/alerts/AlertCard';
import { dateLabels, Sparkline } from '@/components/charts';
import { Appear, Card, Resource, Skeleton, Text, TitledCard } from '@/components/ui';
import { useSentiment } from '@/hooks/useMarket';
import { format } from '@/utils/format';

import { DetailScreen } from '../DetailScreen';
import { SentimentGauge } from '../SentimentGauge';
import { ScoreParts } from './ScoreParts';

function ScoreHistory({ history }) {
  const [index, setIndex] = useState(null);
  const line = useMemo(
    () => ({
      values: history.map(({ score }) => score),
      xLabels: dateLabels(history[0].date, history.at(-1).date),
    }),
    [history],
  );
  const [low, high] = extent(line.values);
  const day = history[index];

  return (
    <TitledCard
      order={2}
      title={`Last ${history.length} days`}
      note={
        day
          ? `${format.date(day.date, 'day')} · ${day.score} · ${bandOf(day.score)}`
          : `Low ${low} · High ${high}`
      }
    >
      <Sparkline
        {...line}
        label={`Sentiment over ${history.length} days, between ${low} and ${high}`}
        height={120}
        activeIndex={index}
        onScrub={setIndex}
      />
    </TitledCard>
  );
}

const ASKS = [
  {
    about: { kind: 'topic', id: 'sentiment' },
    question: 'What is the market sentiment right now, and why?',
  },
];

const SKELETON = (
  <>
    <Skeleton className="h-60" />
    <Skeleton className="h-96" />
  </>
);

function Method({ date }) {
  return (
    <TitledCard title="How it is computed" order={3}>
      <Text variant="detail" tone="ink">
        Each part scores from 0, as cold as markets get, to 100, as hot. The score is their average,
        by the weights above. It uses only Bitcoin’s daily price and volume, up to the close of{' '}
        {format.date(date)} in UTC, so it changes once a day.
      </Text>
      <Text variant="detail">
        It describes the mood and is no forecast. It is not the Fear & Greed index, and in a panic
        it tends to read warmer than that index does.
      </Text>
    </TitledCard>
  );
}

export function SentimentScreen() {
  const sentiment = useSentiment();
  return (
    <DetailScreen title="Market sentiment" asks={ASKS} topicId="sentiment">
      <Resource of={sentiment} what="the sentiment" skeleton={SKELETON}>
        {({ score, components, history, date }) => (
          <>
            <Appear>
              <Card>
                <SentimentGauge legend score={score} />
              </Card>
            </Appear>
            <AlertLink
              title="Alert me when the mood turns"
              detail="Choose a band to be told about"
              proposal={{ kind: 'sentiment', band: bandOf(score > 80 ? score - 20 : score + 20) }}
            />
            <ScoreParts parts={components} />
            {history.length > 1 && <ScoreHistory history={history} />}
            <Method date={date} />
          </>
        )}
      </Resource>
    </DetailScreen>
  );
}
