import { finerInterval } from '@satlight/core/candles';
import { clsx } from 'clsx';
import { max } from 'd3-array';
import { useState } from 'react';
import { View } from 'react-native';

import { proposeAlert } from '@/components/alerts/kinds';
import { CandleChart } from '@/components/charts/candles/CandleChart';
import { INTERVAL_NAMES } from '@/components/charts/candles/figures';
import { Banner, Button, EmptyState, IconButton, Resource, Skeleton, Text } from '@/components/ui';
import { candlesNeeded, overlayTitle } from '@/domain/chart/overlays';
import { countOf, format } from '@/utils/format';

import { EventSheet } from './EventSheet';

/** Says which indicators the range has too few candles for, and offers shorter candles. */
function HiddenNote({ priceChart: { resource, choices, hidden, count } }) {
  const { interval, range } = resource.data;
  const finer = finerInterval(interval, range, max(hidden, candlesNeeded));
  const titles = hidden.map(overlayTitle);
  const reason =
    titles.length === 1
      ? `and ${titles[0]} needs ${candlesNeeded(hidden[0])}`
      : `too few for ${titles.slice(0, -1).join(', ')} or ${titles.at(-1)}`;

  return (
    <View className="flex-row flex-wrap items-center gap-x-2 px-1">
      <Text variant="caption" className="min-w-24 flex-1">
        This range has {countOf(count, 'candle')}, {reason}.{!finer && ' Choose a longer range.'}
      </Text>
      {finer && (
        <Button
          title={`Show ${INTERVAL_NAMES[finer]} candles`}
          variant="link"
          size="small"
          onPress={() => choices.change({ interval: finer })}
        />
      )}
    </View>
  );
}

const TREND_STEPS = ['Tap where the line starts', 'Tap where it ends', 'Tap to move an end'];

/** Guides a drawing, and offers what can be done with it once it is whole. */
function DraftBar({ drawings: { draft, isFull, cancel, saveDraft } }) {
  const { price, points, currency } = draft;
  const pricePrompt = price ? format.money(price, currency) : 'Tap or drag to a price';

  function setAlert() {
    cancel();
    proposeAlert({ kind: 'price', price, currency });
  }

  return (
    <View className="flex-row items-center gap-3 rounded-control bg-tint pr-3">
      <IconButton icon="close" label="Cancel" variant="plain" className="-mr-3" onPress={cancel} />
      <Text variant="detail" weight="bold" tone="ink" aria-live="polite" className="flex-1">
        {points ? TREND_STEPS[points.length] : pricePrompt}
      </Text>
      {price > 0 && <Button title="Set alert" variant="link" size="small" onPress={setAlert} />}
      {(price > 0 || points?.length === 2) && !isFull && (
        <Button
          title={points ? 'Save line' : 'Save level'}
          variant="link"
          size="small"
          onPress={saveDraft}
        />
      )}
    </View>
  );
}

/** What `usePriceChart` gives, in whichever state it is in. It grows to fill its parent. */
export function PriceChart({ priceChart, minHeight }) {
  const { resource, choices, overlays, hidden, days, events, own, drawings } = priceChart;
  const [opened, setOpened] = useState(null);

  const empty = ({ candles }) =>
    candles.length === 0 && (
      <EmptyState
        icon="stats-chart"
        title="No candles yet"
        message="There are no prices for this range so far."
      >
        <Button title="Refresh" variant="quiet" onPress={resource.refresh} />
      </EmptyState>
    );

  return (
    <View
      aria-busy={resource.isPrevious}
      className={clsx('grow justify-center gap-1', resource.isPrevious && 'opacity-50')}
      style={{ minHeight }}
    >
      <Resource
        bare
        of={resource}
        what="the chart"
        empty={empty}
        skeleton={<Skeleton className="h-64" />}
      >
        {(chart) => (
          <>
            {resource.missingRates && (
              <Banner
                icon="swap-horizontal"
                message={`No ${resource.missingRates} rates for these dates. The chart is in US dollars.`}
              />
            )}
            {days.status === 'failed' && (
              <Banner
                icon="cloud-offline"
                message="Couldn’t load the past prices that your averages need."
              />
            )}
            <CandleChart
              chart={chart}
              overlays={overlays}
              log={choices.log}
              events={events}
              own={own}
              minHeight={minHeight}
              onOpenEvents={setOpened}
              onPick={drawings.draft ? drawings.pick : undefined}
            />
            {drawings.draft && <DraftBar drawings={drawings} />}
            {!drawings.draft && hidden.length > 0 && <HiddenNote priceChart={priceChart} />}
          </>
        )}
      </Resource>
      {opened && <EventSheet events={opened} onClose={() => setOpened(null)} />}
    </View>
  );
}
