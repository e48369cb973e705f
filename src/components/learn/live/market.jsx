import { BarChart } from '@/components/charts';
import { QuoteChange, QuoteStatus } from '@/components/markets/QuoteParts';
import { SentimentGauge } from '@/components/markets/SentimentGauge';
import { useEtf, useQuote, useSentiment } from '@/hooks/useMarket';
import { useMoney } from '@/hooks/useMoney';
import { format } from '@/utils/format';
import { toneOf } from '@/utils/portfolioText';

import { LiveData, Reading } from './parts';

export function Price() {
  const resource = useQuote();
  const { currency, fromUsd } = useMoney();

  return (
    <LiveData ownAsOf of={resource} what="the price">
      {(quote) => (
        <>
          {/* The lessons' examples are in dollars, so that figure is always given. */}
          <Reading
            value={fromUsd(quote.priceUsd)}
            note={currency !== 'USD' && format.money(quote.priceUsd, 'USD')}
          >
            <QuoteChange quote={quote} />
          </Reading>
          <QuoteStatus resource={resource} />
        </>
      )}
    </LiveData>
  );
}

export function Sentiment() {
  return (
    <LiveData of={useSentiment()} what="the sentiment">
      {({ score }) => <SentimentGauge legend score={score} maxWidth={210} />}
    </LiveData>
  );
}

export function EtfFlows() {
  return (
    <LiveData of={useEtf()} what="the ETF flows">
      {({ date, netFlowBtc, flows }) => (
        <>
          <Reading
            value={`${format.number(netFlowBtc, { signed: true })} BTC`}
            tone={toneOf(netFlowBtc)}
            note={`Net flow on ${format.date(date)}`}
          />
          <BarChart
            label="Daily net flows"
            height={110}
            values={flows.slice(-20).map((day) => day.netFlowBtc)}
          />
        </>
      )}
    </LiveData>
  );
}
