import { clsx } from 'clsx';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { CandleChart, heightWithPanels } from '@/components/charts/candles/CandleChart';
import { Banner, Button, EmptyState, Resource, Skeleton } from '@/components/ui';

import { EventSheet } from './EventSheet';

const READOUT_HEIGHT = 36;

/** What `usePriceChart` gives, in whichever state it is in. With no `height` it fills its parent. */
export function PriceChart({ priceChart: { resource, choices, overlays, events }, height }) {
  const [opened, setOpened] = useState(null);
  const window = useWindowDimensions();
  const skeletonHeight = height
    ? heightWithPanels(height, overlays) + READOUT_HEIGHT
    : window.height / 2;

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
      className={clsx(
        'justify-center gap-2',
        !height && 'grow',
        resource.isPrevious && 'opacity-50',
      )}
      style={{ minHeight: height }}
    >
      <Resource
        bare
        of={resource}
        what="the chart"
        empty={empty}
        skeleton={<Skeleton style={{ height: skeletonHeight }} />}
      >
        {(chart) => (
          <>
            {resource.missingRates && (
              <Banner
                icon="swap-horizontal"
                message={`No ${resource.missingRates} rates for these dates. The chart is in US dollars.`}
              />
            )}
            <CandleChart
              chart={chart}
              overlays={overlays}
              log={choices.log}
              events={events}
              height={height}
              onOpenEvents={setOpened}
            />
          </>
        )}
      </Resource>
      {opened && <EventSheet events={opened} onClose={() => setOpened(null)} />}
    </View>
  );
}
