import { FEE_TIERS, TYPICAL_PAYMENT_VBYTES } from '@satlight/core/fees';
import { shiftDate } from '@satlight/core/time';
import { sum } from 'd3-array';
import { useState } from 'react';
import { View } from 'react-native';

import { AlertLink } from '@/components/alerts/AlertCard';
import {
  Appear,
  AsOf,
  Card,
  ProgressBar,
  Resource,
  Row,
  RowGroup,
  Skeleton,
  Stat,
  StatRow,
  Text,
  TitledCard,
} from '@/components/ui';
import { useExplainedFees } from '@/hooks/markets/useAnalytics';
import { countOf, format } from '@/utils/format';

import { CannotTell, DetailScreen } from '../DetailScreen';
import { returnText } from '../returnText';
import { MonthChart, NextBlocks, rateText, VerdictBadge } from './pictures';

const ASKS = [{ about: { kind: 'fees' }, question: 'Is now a cheap time to move coins?' }];
const TIER_ICONS = { fastest: 'flash', halfHour: 'bicycle', hour: 'walk', economy: 'moon' };

const SKELETON = (
  <>
    <Skeleton className="h-40" />
    <Skeleton className="h-80" />
  </>
);

function Answer({ fees: { data, words, costAt } }) {
  return (
    <Appear>
      <Card variant="feature" className="gap-1.5">
        <Text variant="subtitle" tone="onFeature" role="heading" aria-level={2}>
          {words.headline}
        </Text>
        <View className="flex-row flex-wrap items-baseline gap-x-3">
          <Text variant="display" tone="onFeature" maxFontSizeMultiplier={1.2} figure>
            {costAt(data.goingRate)}
          </Text>
          <Text weight="bold" tone="featureGold" figure>
            {rateText(data.goingRate)}
          </Text>
        </View>
        <Text variant="detail" tone="onFeatureSoft">
          {words.now.sentence}
        </Text>
      </Card>
    </Appear>
  );
}

function Tiers({ fees: { data, words, costAt } }) {
  return (
    <TitledCard title="Pick your wait" note={`A payment of ${TYPICAL_PAYMENT_VBYTES} vB`} order={1}>
      <RowGroup bare className="-my-2">
        {FEE_TIERS.map(({ id, title, wait }) => (
          <Row
            key={id}
            accessible
            icon={TIER_ICONS[id]}
            title={title}
            detail={wait}
            trailing={
              <View className="items-end">
                <Text weight="heavy" figure>
                  {costAt(data.tiers[id])}
                </Text>
                <Text variant="caption" figure>
                  {rateText(data.tiers[id])}
                </Text>
              </View>
            }
          />
        ))}
      </RowGroup>
      <CannotTell>{words.now.cannotTell}</CannotTell>
    </TitledCard>
  );
}

/** A card for a part of the reply that has its own source, and so may be missing or delayed. */
function PartCard({ fees: { data, words }, name, children, ...card }) {
  const part = data[name];
  return (
    <TitledCard {...card}>
      {part && !data.refreshFailed && <AsOf part={part} />}
      {part ? (
        children(part)
      ) : (
        <Text variant="detail">Its source isn’t answering. Satlight keeps trying.</Text>
      )}
      {words[name] && (
        <Text variant="detail" tone="ink">
          {words[name].sentence} <Text variant="detail">{words[name].cannotTell}</Text>
        </Text>
      )}
    </TitledCard>
  );
}

function LastMonth({ fees }) {
  const [day, setDay] = useState(null);
  const { daily, usualRate, dearerPct } = fees.month;
  return (
    <>
      <StatRow>
        {day === null ? (
          <Stat label="Now" value={rateText(fees.goingRate)} />
        ) : (
          <Stat
            label={format.date(shiftDate(daily.start, day), 'day')}
            value={rateText(daily.values[day])}
          />
        )}
        <Stat label="Usually" value={rateText(usualRate)} />
        <VerdictBadge month={fees.month} size="regular" className="self-center" />
      </StatRow>
      <MonthChart fees={fees} height={150} activeIndex={day} onScrub={setDay} />
      <Text variant="detail">
        Fees were higher than now for {format.percent(dearerPct, { decimals: 0 })} of the month.
      </Text>
    </>
  );
}

function Difficulty({ changePct, progressPct, blocksLeft, estDate }) {
  return (
    <View className="gap-2">
      <Text variant="heading" figure>
        {returnText(changePct)}
      </Text>
      <ProgressBar label="Progress to the next difficulty change" percent={progressPct} />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption" figure>
          {countOf(blocksLeft, 'block')} left
        </Text>
        <Text variant="caption">Around {format.date(estDate)}</Text>
      </View>
    </View>
  );
}

/** A round rate well under both today's and the month's, which is worth waiting for. */
const bargainRate = ({ goingRate, month }) =>
  Math.max(0.2, Number((0.6 * Math.min(goingRate, month?.usualRate || Infinity)).toPrecision(1)));

export function FeesScreen() {
  const fees = useExplainedFees();
  return (
    <DetailScreen title="Fees" asks={ASKS} topicId="transaction-fees">
      <Resource of={fees} what="the fees" skeleton={SKELETON}>
        {(data) => (
          <>
            <Answer fees={fees} />
            <Tiers fees={fees} />
            <AlertLink
              title="Tell me when fees are low"
              detail={`An alert for under ${rateText(bargainRate(data))}`}
              proposal={{ kind: 'fee', satVb: bargainRate(data) }}
            />
            <PartCard
              fees={fees}
              name="blocks"
              title="The next blocks"
              note={
                data.blocks &&
                `${countOf(
                  sum(data.blocks.items, ({ blocks }) => blocks),
                  'block',
                )} waiting`
              }
              order={2}
            >
              {({ items }) => <NextBlocks blocks={items} />}
            </PartCard>
            <PartCard fees={fees} name="month" title="Against the last month" order={3}>
              {() => <LastMonth fees={data} />}
            </PartCard>
            <PartCard
              fees={fees}
              name="difficulty"
              title="Next difficulty change"
              note="Estimate"
              order={4}
            >
              {(difficulty) => <Difficulty {...difficulty} />}
            </PartCard>
          </>
        )}
      </Resource>
    </DetailScreen>
  );
}
