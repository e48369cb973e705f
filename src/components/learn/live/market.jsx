import { FlowBars, flowText, flowTone } from '@/components/markets/etf/FlowBars';
import { QuoteChange, QuoteStatus } from '@/components/markets/QuoteParts';
import { SentimentGauge } from '@/components/markets/SentimentGauge';
import { useEtf, useQuote, useSentiment } from '@/hooks/useMarket';
import { useMoney } from '@/hooks/useMoney';
import { format } from '@/utils/format';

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
      {({ date, netFlowBtc, flows, estimated }) => (
        <>
          <Reading
            value={flowText(netFlowBtc)}
            tone={flowTone(netFlowBtc)}
            note={`${estimated ? 'Estimated net' : 'Net'} flow on ${format.date(date)}`}
          />
          <FlowBars flows={flows} days={20} height={110} />
        </>
      )}
    </LiveData>
  );
}
