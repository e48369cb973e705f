import { useState } from 'react';
import { View } from 'react-native';

import { AgeNotices, Header, ListScreen, Screen } from '@/components/shell';
import {
  AsOf,
  Banner,
  Button,
  Card,
  CardPart,
  Divider,
  EmptyState,
  PremiumBadge,
  RetryCard,
  RowsSkeleton,
  SectionTitle,
  Segmented,
  Skeleton,
  Stat,
  StatRow,
  Text,
} from '@/components/ui';
import { gainsCsv } from '@/domain/csv/exports';
import { useAmounts } from '@/hooks/portfolio/useAmounts';
import { useGains } from '@/hooks/portfolio/useReports';
import { useFileOffer } from '@/hooks/useFileOffer';
import { useRefreshShown } from '@/hooks/useRefreshShown';
import { useTier } from '@/hooks/useTier';
import { countOf } from '@/utils/format';
import { openPaywall } from '@/utils/navigation';
import { toneOf } from '@/utils/tone';

import { PriceWanted } from '../RateNotice';
import { addTransaction } from '../routes';
import { GainsChoices, methodText, spanText } from './GainsChoices';
import { SECTIONS } from './GainsItems';

const HEADER = <Header title="Gains" backTo="/portfolio" />;

function Line({ title, value, tone }) {
  return (
    <View accessible className="flex-row items-center gap-3">
      <Text variant="detail" className="flex-1">
        {title}
      </Text>
      <Text weight="bold" tone={tone} figure className="max-w-[60%] text-right">
        {value}
      </Text>
    </View>
  );
}

function Totals({ year, report: { totals, disposals, gifts }, held, choices }) {
  const amounts = useAmounts();
  const money = (amount) => amounts.money(amount, choices.currency);
  const gain = (amount) => ({
    value: amounts.money(amount, choices.currency, { signed: true }),
    tone: toneOf(amount),
  });
  // How long coins were held makes no difference under the UK's rules.
  const byAge = choices.method !== 'uk';

  return (
    <>
      <Card variant="feature" accessible>
        <Text variant="eyebrow" tone="onFeatureSoft">
          Realised in {year.name}
        </Text>
        <Text variant="heading" tone="onFeature" figure>
          {gain(totals.gain).value}
        </Text>
        <Text variant="detail" tone="onFeatureSoft">
          {countOf(disposals.length, 'disposal')} · {spanText(year)}
        </Text>
      </Card>
      <Card className="gap-2.5">
        <StatRow>
          <Stat label="Proceeds" value={money(totals.proceeds)} />
          <Stat label="Cost" value={money(totals.cost)} />
          <Stat label="Income" value={money(totals.income)} />
        </StatRow>
        {(byAge || gifts.length > 0) && <Divider />}
        {byAge && disposals.length > 0 && (
          <>
            <Line title="Gain, held over a year" {...gain(totals.overAYear)} />
            <Line title="Gain, held up to a year" {...gain(totals.upToAYear)} />
          </>
        )}
        {gifts.length > 0 && (
          <>
            <Line title="Given or lost, at cost" value={money(totals.gifts.cost)} />
            <Line title="Given or lost, at market value" value={money(totals.gifts.proceeds)} />
          </>
        )}
        {byAge && (
          <>
            <Line title="Held today, over a year" value={amounts.btc(held.overAYear)} />
            <Line title="Held today, up to a year" value={amounts.btc(held.upToAYear)} />
          </>
        )}
      </Card>
    </>
  );
}

function Waiting({ waiting, unpriced, loading }) {
  const refresh = useRefreshShown();
  if (loading) {
    return (
      <View accessible role="progressbar" aria-label="Loading past prices" className="gap-3">
        <Skeleton className="h-[104px]" />
        <RowsSkeleton count={2} />
      </View>
    );
  }
  if (unpriced.length > 0) return <PriceWanted unpriced={unpriced} />;
  const message = `${countOf(waiting, 'transaction waits', 'transactions wait')} for a past price or exchange rate, so the report would mislead.`;
  return <RetryCard what="past prices" error={{ message }} onRetry={refresh} />;
}

function Locked() {
  return (
    <Card className="gap-3">
      <SectionTitle title="Itemised report">
        <PremiumBadge />
      </SectionTitle>
      <Text tone="soft">
        Each disposal with its cost, gain and holding period, your income, and the day on which each
        lot passes a year. On screen, and as a CSV file for your accountant.
      </Text>
      <Button title="See Premium" onPress={() => openPaywall('gainsReport')} />
    </Card>
  );
}

export function GainsScreen() {
  const gains = useGains();
  const { report, lots, choices, year } = gains;
  const isOpen = useTier().limits.gainsReport;
  const offer = useFileOffer();
  const [shown, setShown] = useState('disposals');

  if (gains.isEmpty) {
    return (
      <Screen header={HEADER}>
        <EmptyState
          icon="receipt"
          title="No gains yet"
          message="Add your transactions, and see what you realised in each tax year."
        >
          <Button title="Add your first buy" icon="add" onPress={addTransaction} />
        </EmptyState>
      </Screen>
    );
  }

  const { Item, none } = SECTIONS.find(({ value }) => value === shown);
  const items = isOpen && report ? { ...report, lots }[shown] : [];
  const exportReport = () =>
    offer(
      `gains-${year.year}`,
      'csv',
      gainsCsv(report, lots, { ...choices, method: methodText(choices) }),
    );

  return (
    <ListScreen
      header={HEADER}
      notices={<AgeNotices />}
      data={items}
      windowSize={7}
      keyExtractor={(_item, index) => `${shown} ${index}`}
      renderItem={({ item, index }) => (
        <CardPart first={index === 0} last={index === items.length - 1}>
          <Item item={item} currency={choices.currency} />
        </CardPart>
      )}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          <GainsChoices {...gains} />
          {gains.closes && <AsOf resource={gains.closes} prefix="Past prices" />}
          {report ? <Totals {...gains} /> : <Waiting {...gains} />}
          {report?.provisional && (
            <Banner
              icon="time"
              message="Provisional: a buy within 30 days of a sale will change that sale’s gain."
            />
          )}
          {report?.disposals.some(({ type }) => type === 'fee') && (
            <Text variant="caption">
              A network fee counts here as a sale at that day’s price. Your portfolio counts it as a
              cost, so the two differ by its value.
            </Text>
          )}
          <Text variant="caption">
            This is not tax advice. It adds up your own records, and applies no allowances, rates or
            rules on repurchases beyond the method that you chose.
          </Text>
          {report && !isOpen && <Locked />}
          {report && isOpen && (
            <View>
              <SectionTitle title="Itemised report">
                <Button title="Export CSV" variant="link" size="small" onPress={exportReport} />
              </SectionTitle>
              <Segmented
                label="Part of the report"
                options={SECTIONS}
                value={shown}
                onChange={setShown}
              />
              {items.length === 0 && (
                <Text tone="soft" className="py-6 text-center">
                  {none}
                </Text>
              )}
            </View>
          )}
        </View>
      }
    />
  );
}
