import { View } from 'react-native';
import { z } from 'zod';

import { RangePicker } from '@/components/charts';
import { ProfitBadge } from '@/components/portfolio/ProfitBadge';
import { RateNotice } from '@/components/portfolio/RateNotice';
import { ValueChart, ValueLegend } from '@/components/portfolio/ValueChart';
import { Resource, Skeleton, Text } from '@/components/ui';
import { usePortfolio, usePortfolioHistory } from '@/hooks/portfolio/usePortfolio';
import { format } from '@/utils/format';
import { openTab } from '@/utils/navigation';
import { toneOf } from '@/utils/tone';

import { Figure, Notice, Panes, Readings } from '../frame/parts';
import { ResourceCard, WidgetCard } from '../frame/WidgetCard';

const RANGES = ['1W', '1M', '1Y', 'ALL'];

const summaryOf = ({ text }, range) =>
  `Value against cost over ${range}. Now worth ${text.value}, at a cost of ${text.cost}.`;

function Small({ portfolio: { figures, text, hidden } }) {
  const short = hidden ? undefined : format.compact(figures.value, { currency: figures.currency });
  return (
    <View className="grow justify-between gap-2">
      <View>
        <Figure short={short}>{text.value}</Figure>
        <Text variant="detail" figure>
          {text.btc}
        </Text>
      </View>
      <ProfitBadge short size="small" figures={figures} />
    </View>
  );
}

function Headline({ portfolio, upTo }) {
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <Figure upTo={upTo}>{portfolio.text.value}</Figure>
        <View className="max-w-full">
          <ProfitBadge figures={portfolio.figures} />
        </View>
      </View>
      <RateNotice portfolio={portfolio} />
    </>
  );
}

function Medium({ portfolio }) {
  const { points } = usePortfolioHistory(portfolio, '1Y');
  return (
    <>
      <Headline portfolio={portfolio} />
      <View className="min-h-14 grow">
        {points.length > 1 && <ValueChart points={points} label={summaryOf(portfolio, '1Y')} />}
      </View>
      {points.length > 1 && <ValueLegend />}
    </>
  );
}

function Full({ portfolio, range, onRange }) {
  const { closes, points } = usePortfolioHistory(portfolio, range);
  const { figures, text } = portfolio;

  return (
    <Panes
      details={
        <Readings
          items={[
            { name: 'Cost basis', value: text.cost },
            { name: 'Average cost', value: text.averageCost },
            { name: 'Unrealised P/L', value: text.profit, tone: toneOf(figures.profit) },
            { name: 'Realised', value: text.realised, tone: toneOf(figures.realised) },
          ]}
        />
      }
    >
      <Headline portfolio={portfolio} upTo="display" />
      <View className="min-h-40 grow justify-center">
        <Resource
          bare
          ownAsOf
          of={closes}
          what="past prices"
          skeleton={<Skeleton className="h-40" />}
        >
          {() => <ValueChart points={points} label={summaryOf(portfolio, range)} withAxes />}
        </Resource>
      </View>
      <ValueLegend />
      <RangePicker ranges={RANGES} value={range} onChange={onRange} />
    </Panes>
  );
}

function PortfolioWidget({ size, config, onConfigure }) {
  const owned = usePortfolio();
  const Design = { S: Small, M: Medium, Full }[size];

  if (owned.isEmpty) {
    return (
      <WidgetCard title="Portfolio">
        <Notice icon="wallet" message="Add a buy to see its value here" />
      </WidgetCard>
    );
  }
  return (
    <ResourceCard
      of={owned.quote}
      what="the price"
      title="Portfolio"
      note={<Text variant="caption">{owned.text.btc}</Text>}
    >
      {() => (
        <Design
          portfolio={owned}
          range={config.range}
          onRange={(range) => onConfigure({ range })}
        />
      )}
    </ResourceCard>
  );
}

export const portfolio = {
  id: 'portfolio',
  title: 'Portfolio value',
  detail: 'Your stack and its profit',
  icon: 'wallet',
  firstSize: 'M',
  configSchema: z.object({ range: z.enum(RANGES).catch('ALL') }),
  open: () => openTab('/portfolio'),
  Content: PortfolioWidget,
};
