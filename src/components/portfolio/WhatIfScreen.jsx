import { withStandIn } from '@satlight/core/comparison';
import { shiftDate } from '@satlight/core/time';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { LineChart, SERIES_TONES } from '@/components/charts';
import { AgeNotices, Header, Screen } from '@/components/shell';
import {
  Button,
  Card,
  EmptyState,
  Resource,
  Row,
  RowGroup,
  RowsSkeleton,
  SectionTitle,
  Skeleton,
  Text,
} from '@/components/ui';
import { putInBy } from '@/domain/ledger/whatIf';
import { useAmounts } from '@/hooks/portfolio/useAmounts';
import { usePortfolio } from '@/hooks/portfolio/usePortfolio';
import { useWhatIf } from '@/hooks/portfolio/useReports';
import { useRefreshShown } from '@/hooks/useRefreshShown';
import { useTheme } from '@/theme/useTheme';
import { format } from '@/utils/format';
import { toneOf } from '@/utils/tone';

import { RateNotice } from './RateNotice';
import { addTransaction } from './routes';
import { useMoneyAxes } from './ValueChart';

const CHART_HEIGHT = 220;

const LINES = [
  { id: 'yours', title: 'Your bitcoin', detail: 'What you really did' },
  { id: 'gold', title: 'Gold', detail: 'Same money, same days' },
  { id: 'shares', title: 'S&P 500', detail: 'Same money, same days' },
  { id: 'atOnce', title: 'All at once', detail: 'In bitcoin, on your first day' },
].map((line, index) => ({ ...line, tone: SERIES_TONES[index] }));

const SKELETON = (
  <>
    <Card>
      <Skeleton style={{ height: CHART_HEIGHT }} />
    </Card>
    <RowsSkeleton />
  </>
);

const WHY_MISSING = { loading: 'Loading its prices…', failed: 'Couldn’t load its prices' };

function Outcome({ line: { title, detail, tone }, gain, putIn, currency, prices, isOlder }) {
  const { colors } = useTheme();
  const { whole } = useAmounts();
  const isKnown = Number.isFinite(gain);
  const asOf = isOlder ? `\nPrices as of ${format.moment(prices.asOf)}` : '';
  const retry = prices.status === 'failed' && (
    <Button title="Retry" variant="quiet" size="small" onPress={prices.refresh} />
  );

  return (
    <Row
      leading={<View className="h-3 w-3 rounded-full" style={{ backgroundColor: colors[tone] }} />}
      title={withStandIn(title, prices.data)}
      detail={
        isKnown
          ? `${detail}${asOf}`
          : (WHY_MISSING[prices.status] ?? 'Prices don’t go back that far')
      }
      trailing={
        isKnown ? (
          <View className="items-end">
            <Text weight="heavy" tone={toneOf(gain)} figure>
              {whole(gain, currency, { signed: true })}
            </Text>
            {putIn > 0 && (
              <Text variant="detail" figure>
                {format.percent((100 * gain) / putIn, { signed: true })}
              </Text>
            )}
          </View>
        ) : (
          retry
        )
      }
    />
  );
}

function Comparison({ portfolio }) {
  const { currency, putIn } = portfolio.figures;
  const [{ date: firstDay }] = portfolio.position.days;
  const { gains, prices, today } = useWhatIf(portfolio);
  const { whole } = useAmounts();
  const [scrubbed, setScrubbed] = useState(null);
  const axes = useMoneyAxes(firstDay, today, currency);
  const drawn = useMemo(
    () =>
      LINES.filter(({ id }) => gains[id]).map(({ id, title, tone }) => ({
        title,
        tone,
        values: gains[id],
      })),
    [gains],
  );
  // The user's own line is drawn last, so that no other hides it.
  const series = useMemo(
    () => drawn.map(({ title, ...line }) => ({ ...line, endDot: true })).reverse(),
    [drawn],
  );
  const outcomes = drawn.map(
    ({ title, values }) => `${title} ${whole(values.at(-1), currency, { signed: true })}`,
  );

  return (
    <>
      <Card className="gap-3">
        <SectionTitle
          title={`Gain on ${whole(putIn, currency)} put in`}
          note={
            scrubbed === null
              ? `Since ${format.date(firstDay)}`
              : format.date(shiftDate(firstDay, scrubbed))
          }
        />
        {firstDay < today ? (
          <Resource
            bare
            ownAsOf={portfolio.quote.status === 'saved'}
            of={prices.yours}
            what="past prices"
            skeleton={<Skeleton style={{ height: CHART_HEIGHT }} />}
          >
            {() => (
              <LineChart
                label={`Gain since ${format.date(firstDay)}: ${outcomes.join(', ')}.`}
                height={CHART_HEIGHT}
                series={series}
                activeIndex={scrubbed}
                onScrub={setScrubbed}
                {...axes}
              />
            )}
          </Resource>
        ) : (
          <Text tone="soft">You started today. Come back in a few days to see the lines part.</Text>
        )}
      </Card>
      <RowGroup>
        {LINES.map((line) => (
          <Outcome
            key={line.id}
            line={line}
            gain={gains[line.id]?.at(scrubbed ?? -1)}
            putIn={
              scrubbed === null ? putIn : putInBy(portfolio.position, shiftDate(firstDay, scrubbed))
            }
            currency={currency}
            prices={prices[line.id]}
            isOlder={prices[line.id].status === 'saved' && prices.yours.status !== 'saved'}
          />
        ))}
      </RowGroup>
      <Text variant="caption">
        Whenever you parted with a share of your bitcoin, gold and the S&P 500 sell the same share.
        They pay no fees and earn no dividends. The past doesn’t tell you what comes next.
      </Text>
    </>
  );
}

export function WhatIfScreen() {
  const portfolio = usePortfolio();
  const refresh = useRefreshShown();
  return (
    <Screen
      header={<Header title="What if" backTo="/portfolio" market />}
      notices={
        <>
          <AgeNotices />
          <RateNotice portfolio={portfolio} />
        </>
      }
    >
      {portfolio.isEmpty ? (
        <EmptyState
          icon="git-compare"
          title="Nothing to compare yet"
          message="Add a buy, and see how the same money would have done in gold or stocks."
        >
          <Button title="Add your first buy" icon="add" onPress={addTransaction} />
        </EmptyState>
      ) : (
        <Resource of={{ ...portfolio.quote, refresh }} what="the price" skeleton={SKELETON}>
          {() =>
            portfolio.figures.gain === null ? (
              <Text tone="soft">The comparison shows once every price and rate is known.</Text>
            ) : (
              <Comparison portfolio={portfolio} />
            )
          }
        </Resource>
      )}
    </Screen>
  );
}
