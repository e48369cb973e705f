import { bandOf } from '@satlight/core/sentiment';
import { router } from 'expo-router';
import { View } from 'react-native';

import { dateLabels, Sparkline } from '@/components/charts';
import { SentimentGauge } from '@/components/markets/SentimentGauge';
import { ProgressBar, Text } from '@/components/ui';
import { useSentiment } from '@/hooks/useMarket';
import { format } from '@/utils/format';

import { Panes, Reading, useTwoPanes } from '../frame/parts';
import { ResourceCard } from '../frame/WidgetCard';

const EARLIER = { 'Day ago': 1, 'Week ago': 7 };

function Trend({ history, dated }) {
  if (history.length < 2) return null;
  const [first, last] = [history[0], history.at(-1)];
  return (
    <View className={dated ? 'min-h-24 grow' : 'min-h-12 grow'}>
      <Sparkline
        label={`Sentiment went from ${first.score} to ${last.score} in ${history.length} days`}
        values={history.map(({ score }) => score)}
        {...(dated && { xLabels: dateLabels(first.date, last.date), formatValue: format.number })}
      />
    </View>
  );
}

function Small({ score }) {
  return (
    <View className="grow justify-center">
      <SentimentGauge score={score} maxWidth={150} />
    </View>
  );
}

function Medium({ score, history }) {
  return (
    <View className="grow flex-row gap-4">
      <View className="w-2/5 max-w-40 justify-center">
        <SentimentGauge score={score} />
      </View>
      <View className="flex-1 justify-center gap-1">
        <Trend history={history} />
        {Object.entries(EARLIER).map(([name, days]) => {
          const day = history.at(-1 - days);
          return (
            day && <Reading key={name} name={name} value={`${day.score} · ${bandOf(day.score)}`} />
          );
        })}
      </View>
    </View>
  );
}

function Full({ score, history, components }) {
  const beside = useTwoPanes();
  const gauge = <SentimentGauge legend score={score} />;
  const parts = components.map((part) => (
    <View key={part.id} className="gap-1">
      <Reading name={part.label} value={format.number(part.score)} />
      <ProgressBar label={part.label} percent={part.score} />
    </View>
  ));
  return (
    <Panes
      details={
        <>
          {beside && <View className="grow justify-center">{gauge}</View>}
          {parts}
        </>
      }
    >
      {!beside && gauge}
      <Trend dated history={history} />
    </Panes>
  );
}

function SentimentWidget({ size }) {
  const resource = useSentiment();
  const Design = { S: Small, M: Medium, Full }[size];
  const date = resource.data && format.date(resource.data.date, 'weekdayAndDay');

  return (
    <ResourceCard
      of={resource}
      what="the sentiment"
      title="Sentiment"
      note={<Text variant="caption">{date}</Text>}
    >
      {(data) => <Design {...data} />}
    </ResourceCard>
  );
}

export const sentiment = {
  id: 'sentiment',
  title: 'Sentiment gauge',
  detail: 'The mood, Ice Cold to Blastoff',
  icon: 'speedometer',
  firstSize: 'S',
  open: () => router.navigate('/sentiment'),
  Content: SentimentWidget,
};
