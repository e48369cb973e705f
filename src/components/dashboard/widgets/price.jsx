import { measuringInterval } from '@satlight/core/candles';
import { SATS_PER_BTC } from '@satlight/core/money';
import { View } from 'react-native';
import { z } from 'zod';

import { RangePicker, Sparkline } from '@/components/charts';
import { QuoteChange, QuoteStatus } from '@/components/markets/QuoteParts';
import { returnText, returnTone } from '@/components/markets/returnText';
import { Resource, Skeleton } from '@/components/ui';
import { changeOver, rangeFigures } from '@/domain/chart/rangeFigures';
import { useLiveCandles } from '@/hooks/markets/usePriceChart';
import { useQuote } from '@/hooks/useMarket';
import { useMoney } from '@/hooks/useMoney';
import { format } from '@/utils/format';
import { openTab } from '@/utils/navigation';

import { Figure, Panes, Readings, useCell } from '../frame/parts';
import { ResourceCard } from '../frame/WidgetCard';

const DATE_STYLES = { '1D': 'time', '1W': 'day', '1M': 'day', '1Y': 'shortMonth' };

const useHistory = (range) => useLiveCandles(measuringInterval(range), range);

function axesFor({ candles, range, currency }) {
  const dateOf = ({ t }) => format.date(t, DATE_STYLES[range], { utc: range !== '1D' });
  return {
    xLabels: [0, candles.length / 2, -1].map((place) => dateOf(candles.at(place))),
    // Candles stay in dollars when past rates are missing, so dollars always carry their sign.
    formatValue: currency === 'USD' ? (usd) => format.money(usd, 'USD') : format.number,
  };
}

function PriceLine({ history: { candles, range }, ...chart }) {
  return (
    <Sparkline
      label={`Bitcoin over ${range}, ${returnText(changeOver(candles))}`}
      values={candles.map(({ c }) => c)}
      {...chart}
    />
  );
}

function Headline({ quote, small, feature }) {
  const { currency, rate, fromUsd } = useMoney();
  const { priceUsd } = quote.data;

  return (
    <View
      className={
        small ? 'items-start gap-1' : 'flex-row flex-wrap items-center justify-between gap-1'
      }
    >
      <Figure
        upTo={small ? 'heading' : 'display'}
        short={format.compact(priceUsd * rate, { currency })}
        tone={feature ? 'onFeature' : quote.old ? 'soft' : 'ink'}
      >
        {fromUsd(priceUsd)}
      </Figure>
      <QuoteChange quote={quote.data} onFeature={feature} size={small ? 'small' : 'regular'} />
    </View>
  );
}

function Brief(props) {
  const { data, old } = useHistory('1D');
  // Beside a live price, an old line would pass for the last 24 hours.
  const history = old && props.quote.status === 'fresh' ? undefined : data;
  return (
    <>
      <Headline {...props} />
      <View className={props.small ? 'min-h-8 grow' : 'min-h-14 grow'}>
        {history && <PriceLine history={history} tone={props.feature ? 'featureGold' : 'brand'} />}
      </View>
    </>
  );
}

function RangeReadings({ history: { candles, range, currency } }) {
  const { change, high, low } = rangeFigures(candles);
  return (
    <Readings
      items={[
        { name: `${range} change`, value: returnText(change), tone: returnTone(change) },
        { name: `${range} high`, value: format.money(high, currency) },
        { name: `${range} low`, value: format.money(low, currency) },
        { name: 'One sat', value: format.price(candles.at(-1).c / SATS_PER_BTC, currency) },
      ]}
    />
  );
}

function Full({ quote, range, onRange }) {
  const history = useHistory(range);
  return (
    <Panes details={history.data && <RangeReadings history={history.data} />}>
      <Headline quote={quote} />
      <View className="min-h-40 grow justify-center">
        <Resource
          bare
          ownAsOf={quote.status === 'saved'}
          of={history}
          what="past prices"
          skeleton={<Skeleton className="h-40" />}
        >
          {(data) => <PriceLine history={data} {...axesFor(data)} />}
        </Resource>
      </View>
      <RangePicker ranges={Object.keys(DATE_STYLES)} value={range} onChange={onRange} />
    </Panes>
  );
}

function PriceWidget({ size, config, onConfigure }) {
  const quote = useQuote();
  // A price that is no longer live steps down from the feature card.
  const feature = useCell().mayFeature && quote.status === 'fresh';

  return (
    <ResourceCard
      of={quote}
      what="the price"
      title={`Bitcoin · ${useMoney().currency}`}
      note={quote.data && <QuoteStatus short resource={quote} onFeature={feature} />}
      savedAs={quote.old ? 'Stale' : undefined}
      feature={feature}
    >
      {() =>
        size === 'Full' ? (
          <Full quote={quote} range={config.range} onRange={(range) => onConfigure({ range })} />
        ) : (
          <Brief quote={quote} small={size === 'S'} feature={feature} />
        )
      }
    </ResourceCard>
  );
}

export const price = {
  id: 'price',
  title: 'Price ticker',
  detail: 'The live price and its last day',
  icon: 'pulse',
  firstSize: 'M',
  featureSizes: ['S', 'M'],
  configSchema: z.object({ range: z.enum(Object.keys(DATE_STYLES)).catch('1W') }),
  open: () => openTab('/markets'),
  Content: PriceWidget,
};
