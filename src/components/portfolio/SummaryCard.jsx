import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import {
  AsOf,
  Card,
  Divider,
  Resource,
  Segmented,
  Skeleton,
  Stat,
  StatRow,
  Text,
} from '@/components/ui';
import { useAmounts } from '@/hooks/portfolio/useAmounts';
import { usePortfolioHistory } from '@/hooks/portfolio/usePortfolio';
import { useRefreshShown } from '@/hooks/useRefreshShown';
import { format } from '@/utils/format';
import { toneOf } from '@/utils/tone';

import { ProfitBadge } from './ProfitBadge';
import { ValueChart, ValueLegend } from './ValueChart';

const CHART_HEIGHT = 150;
// The points of screen width that each character of the large figure needs, margins included.
const CHARACTER_WIDTH = 28;
const PERIODS = { '1W': 'past week', '1M': 'past month', '1Y': 'past year', ALL: 'all time' };
const RANGES = Object.keys(PERIODS).map((value) => ({ value, title: value }));

/** The user’s coins and their value: now, or on the day under the crosshair. */
function Headline({ figures, date, quote, long }) {
  const { btc, money } = useAmounts();

  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="detail" figure>
          {btc(figures.sats)}
        </Text>
        {date ? (
          <Text variant="detail" weight="bold">
            {format.date(date)}
          </Text>
        ) : (
          quote.data && <ValueLegend />
        )}
      </View>
      {quote.status === 'loading' ? (
        <Skeleton className="h-11 w-44" />
      ) : (
        <Text variant={long ? 'title' : 'display'} figure>
          {money(figures.value, figures.currency)}
        </Text>
      )}
      {figures.profit !== null && (
        <View className="flex-row flex-wrap items-center gap-x-2">
          <ProfitBadge figures={figures} />
          <Text variant="caption" figure>
            {date ? `Cost ${money(figures.cost, figures.currency)}` : 'Unrealised P/L'}
          </Text>
        </View>
      )}
      <AsOf resource={quote} />
    </View>
  );
}

function RangeGain({ period, gain, currency }) {
  const { money } = useAmounts();
  return (
    <View accessible className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text variant="detail">Total gain, {period}</Text>
      <Text variant="detail" weight="bold" tone={toneOf(gain)} figure>
        {money(gain, currency, { signed: true })}
      </Text>
    </View>
  );
}

export function SummaryCard({ portfolio }) {
  const { figures, text, quote } = portfolio;
  const [range, setRange] = useState('ALL');
  const [scrubbed, setScrubbed] = useState(null);
  const { closes, points, gain } = usePortfolioHistory(portfolio, range);
  const refresh = useRefreshShown();
  const point = points[scrubbed];
  const { width, fontScale } = useWindowDimensions();

  return (
    <Card className="gap-3">
      <Headline
        figures={{ ...figures, ...point }}
        date={point?.date}
        quote={quote}
        long={text.value.length * CHARACTER_WIDTH * fontScale > width}
      />
      <Resource
        bare
        ownAsOf={quote.status === 'saved'}
        of={{ ...(quote.data ? closes : quote), refresh }}
        what={quote.data ? 'past prices' : 'the price'}
        skeleton={<Skeleton style={{ height: CHART_HEIGHT }} />}
      >
        {() => (
          <ValueChart
            label={`Value against cost, ${PERIODS[range]}. Now worth ${text.value}, at a cost of ${text.cost}.`}
            height={CHART_HEIGHT}
            points={points}
            withAxes
            activeIndex={point ? scrubbed : null}
            onScrub={setScrubbed}
          />
        )}
      </Resource>
      <Segmented label="Range" options={RANGES} value={range} onChange={setRange} />
      {gain !== null && (
        <RangeGain period={PERIODS[range]} gain={gain} currency={figures.currency} />
      )}
      {gain !== null && Boolean(figures.givenAway) && (
        <Text variant="caption">
          This counts coins that you gave away or lost, at their price on that day.
        </Text>
      )}
      <Divider />
      <StatRow>
        <Stat label="Cost basis" value={text.cost} />
        <Stat label="Average cost" value={text.averageCost} />
        <Stat label="Realised" value={text.realised} tone={toneOf(figures.realised)} />
      </StatRow>
    </Card>
  );
}
