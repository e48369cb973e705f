import { fromUsd } from '@satlight/core/money';
import { regularBuying } from '@satlight/core/sums';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { BarChart } from '@/components/charts';
import {
  Card,
  Resource,
  SectionTitle,
  Segmented,
  Skeleton,
  Stat,
  StatRow,
  Text,
} from '@/components/ui';
import { pointNow } from '@/domain/ledger/history';
import { lookBack, OUTLOOK_YEARS } from '@/domain/plan/outlook';
import { useAmounts } from '@/hooks/portfolio/useAmounts';
import { useRateLookup } from '@/hooks/portfolio/useLedger';
import { useToday } from '@/hooks/useClock';
import { useAsset, useQuote } from '@/hooks/useMarket';
import { countOf } from '@/utils/format';

import { ProfitBadge } from '../ProfitBadge';
import { ValueChart, ValueLegend } from '../ValueChart';

const SPANS = OUTLOOK_YEARS.map((value) => ({ value, title: countOf(value, 'year') }));
const BARS_A_YEAR = { 1: 12, 3: 4, 5: 4 };

export function Projection({ plan: { amount, currency, every } }) {
  const [years, setYears] = useState(3);
  const { whole, btc } = useAmounts();
  const quote = useQuote();
  const { rateOf } = useRateLookup(currency);
  const price = fromUsd(quote.data?.priceUsd, rateOf(currency));
  const { putIn, sats } = regularBuying({ amount, every, years, price });
  const length = years * BARS_A_YEAR[years];
  const shares = Array.from({ length }, (_, index) => (index + 1) / length);

  return (
    <Card className="gap-3">
      <SectionTitle title="If you keep going" note="At today’s price, not a forecast" />
      <Segmented label="Years ahead" options={SPANS} value={years} onChange={setYears} />
      <StatRow>
        <Stat label="You would put in" value={whole(putIn, currency)} />
        <Stat label="You would add" value={btc(sats, { decimals: 4 })} />
      </StatRow>
      <Resource bare of={quote} what="the price" skeleton={<Skeleton className="h-24" />}>
        {() => (
          <BarChart
            label={`Money put in grows evenly to ${whole(putIn, currency)} over ${countOf(years, 'year')}.`}
            height={96}
            values={shares}
            toneOf={() => 'brand'}
            opacityOf={(share) => 0.25 + 0.75 * share}
            xLabels={['Now', `In ${countOf(years, 'year')}`]}
          />
        )}
      </Resource>
    </Card>
  );
}

function PastResult({ amount, currency, every, years, closes, alwaysShown }) {
  const today = useToday();
  const { whole, btc } = useAmounts({ alwaysShown });
  const { rateOf } = useRateLookup(currency);
  const price = fromUsd(useQuote().data?.priceUsd ?? closes.values.at(-1), rateOf(currency));
  const past = useMemo(
    () => lookBack({ amount, currency, every }, years, { closes, rateOf, today }),
    [amount, currency, every, years, closes, rateOf, today],
  );
  if (!past) return <Text tone="soft">Prices don’t go back that far yet.</Text>;

  const now = pointNow(past.position, today, price);
  return (
    <>
      <StatRow>
        <Stat label="Put in" value={whole(past.putIn, currency)} />
        <Stat label="Gathered" value={btc(now.sats, { decimals: 4 })} />
        <Stat label="Worth now" value={whole(now.value, currency)} />
      </StatRow>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <ProfitBadge short figures={now} />
        <ValueLegend />
      </View>
      <ValueChart
        label={`${whole(past.putIn, currency)} put in over ${countOf(years, 'year')} would be worth ${whole(now.value, currency)}.`}
        height={110}
        points={[...past.points, now]}
      />
      <Text variant="caption">
        Bought at each day’s close, with no fees. The past doesn’t tell you what comes next.
      </Text>
    </>
  );
}

/** `bare` is for a lesson's example: no card, no title, and no amount to hide. */
export function LookBack({ amount, currency = 'USD', every = 'day', bare }) {
  const [years, setYears] = useState(3);
  const closes = useAsset('bitcoin');
  const Box = bare ? View : Card;

  return (
    <Box className="gap-3">
      {!bare && <SectionTitle title="If you had started earlier" note="A look back" />}
      <Segmented label="Years back" options={SPANS} value={years} onChange={setYears} />
      <Resource bare of={closes} what="past prices" skeleton={<Skeleton className="h-36" />}>
        {(data) => (
          <PastResult
            amount={amount}
            currency={currency}
            every={every}
            years={years}
            closes={data}
            alwaysShown={bare}
          />
        )}
      </Resource>
    </Box>
  );
}
