import { CYCLE_FIGURES, FREE_CYCLE_HISTORY } from '@satlight/core/cycleWording';
import { router } from 'expo-router';
import { View } from 'react-native';

import {
  Appear,
  Card,
  Icon,
  Resource,
  SectionTitle,
  Skeleton,
  Text,
  TitledCard,
} from '@/components/ui';
import { useCycleHistory, useExplainedCycle } from '@/hooks/markets/useAnalytics';
import { useMoney } from '@/hooks/useMoney';
import { countOf, format } from '@/utils/format';

import { CannotTell, DetailScreen } from '../DetailScreen';
import { returnText } from '../returnText';
import { OverlayChart } from './charts';
import { askAboutFigure, FigureReading, RealisedPriceCredit } from './parts';

const ASKS = [askAboutFigure(FREE_CYCLE_HISTORY, 'Where are we, against earlier cycles?')];
const OTHER_FIGURES = Object.keys(CYCLE_FIGURES).filter((id) => id !== FREE_CYCLE_HISTORY);

const SKELETON = (
  <>
    <Skeleton className="h-48" />
    <Skeleton className="h-96" />
  </>
);

function Standing({ cycle: { date, sinceHalving, sincePeak, drawdownPct } }) {
  const figures = {
    'Since then': returnText(sinceHalving.returnPct),
    'From the high': returnText(drawdownPct),
    'Since the high': countOf(sincePeak.days, 'day'),
  };
  return (
    <Appear>
      <Card variant="feature" className="gap-3">
        <SectionTitle
          tone="onFeatureSoft"
          title="Where we are"
          note={`Close of ${format.date(date, 'day')}`}
        />
        <View accessible>
          <Text variant="display" tone="onFeature" maxFontSizeMultiplier={1.2} figure>
            Day {format.number(sinceHalving.days)}
          </Text>
          <Text variant="detail" tone="onFeatureSoft">
            after the halving of {format.date(sinceHalving.date, 'month')}
          </Text>
        </View>
        <View className="flex-row flex-wrap justify-between gap-2 rounded-control bg-featureGlass p-3">
          {Object.entries(figures).map(([name, figure]) => (
            <View key={name} accessible>
              <Text variant="caption" tone="onFeature">
                {name}
              </Text>
              <Text weight="heavy" tone="onFeature" figure>
                {figure}
              </Text>
            </View>
          ))}
        </View>
      </Card>
    </Appear>
  );
}

function HalvingOverlay({ cycle, history }) {
  const { title, sentence, cannotTell } = cycle.explain(FREE_CYCLE_HISTORY);
  return (
    <TitledCard title={title} order={1}>
      <Resource
        bare
        ownAsOf={cycle.status === 'saved'}
        of={history}
        what="the earlier cycles"
        skeleton={<Skeleton className="h-72" />}
      >
        {({ series }) => <OverlayChart interactive runs={series} from="halving" height={230} />}
      </Resource>
      <Text variant="detail" tone="ink">
        {sentence}
      </Text>
      <CannotTell>{cannotTell}</CannotTell>
    </TitledCard>
  );
}

function FigureCard({ id, cycle }) {
  return (
    <Card className="gap-1.5" onPress={() => router.navigate(`/cycles/${id}`)}>
      <View className="flex-row items-center justify-between">
        <Text variant="eyebrow">{CYCLE_FIGURES[id].title}</Text>
        <Icon name="chevron-forward" size={16} tone="soft" />
      </View>
      <FigureReading id={id} cycle={cycle} variant="title" />
    </Card>
  );
}

export function CyclesScreen() {
  const cycle = useExplainedCycle();
  const overlay = useCycleHistory(FREE_CYCLE_HISTORY);
  const { currency } = useMoney();
  return (
    <DetailScreen title="Cycles" asks={ASKS} topicId="market-cycles">
      <Resource of={cycle} what="the cycle figures" skeleton={SKELETON}>
        {(data) => (
          <>
            {data.sinceHalving && <Standing cycle={data} />}
            {data.sinceHalving && <HalvingOverlay cycle={cycle} history={overlay} />}
            {OTHER_FIGURES.map((id, place) => (
              <Appear key={id} order={2 + place}>
                <FigureCard id={id} cycle={cycle} />
              </Appear>
            ))}
            <Text variant="caption" className="px-1">
              All figures come from daily closes in US dollars, so they change once a day.
              {currency !== 'USD' && ` Amounts in ${currency} are at today’s rate.`}
            </Text>
            {data.realisedPrice && <RealisedPriceCredit />}
          </>
        )}
      </Resource>
    </DetailScreen>
  );
}
