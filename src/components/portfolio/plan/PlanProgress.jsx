import { useState } from 'react';
import { View } from 'react-native';

import { Button, Card, ProgressRing, Stat, StatRow, Text } from '@/components/ui';
import { markOf } from '@/domain/plan/adherence';
import { useAmounts } from '@/hooks/portfolio/useAmounts';
import { useLedgerChange } from '@/hooks/portfolio/useLedger';
import { useToday } from '@/hooks/useClock';
import { countOf, format } from '@/utils/format';

import { logPlanBuy } from '../routes';
import { PlanMonths, RecentDays } from './PlanCalendar';

export function PlanHero({ plan, progress: { activeDays, pausedDays, adherencePct } }) {
  const today = useToday();
  const { whole } = useAmounts();

  return (
    <Card variant="feature" className="min-h-[108px] flex-row items-center gap-3">
      <View className="flex-1">
        <Text variant="eyebrow" tone="onFeatureSoft">
          {plan.startDate > today ? 'Starts' : 'Since'} {format.date(plan.startDate)}
        </Text>
        <Text variant="heading" tone="onFeature">
          {whole(plan.amount, plan.currency)}{' '}
          <Text weight="bold" tone="onFeature" className="tracking-normal">
            a {plan.every}
          </Text>
        </Text>
        <Text variant="detail" tone="onFeatureSoft">
          {countOf(activeDays, plan.every === 'day' ? 'active day' : 'buy day')}
          {pausedDays > 0 && ` · ${format.number(pausedDays)} paused`}
        </Text>
      </View>
      {adherencePct !== null && <ProgressRing onFeature label="Adherence" percent={adherencePct} />}
    </Card>
  );
}

function Balance({ ahead, currency }) {
  const { whole } = useAmounts();
  if (ahead === null) return <Stat label="Waiting for" value="A rate" />;
  if (ahead === 0) return <Stat label="Standing" value="On track" tone="up" />;
  return (
    <Stat
      label={ahead > 0 ? 'Ahead by' : 'Behind by'}
      value={whole(Math.abs(ahead), currency)}
      tone={ahead > 0 ? 'up' : 'gold'}
    />
  );
}

export function PlanProgress({ plan, progress }) {
  const today = useToday();
  const { whole, btc } = useAmounts();
  const [byMonth, setByMonth] = useState(false);
  const markOn = (date) => markOf(plan, progress.loggedDays, date, today);
  const Calendar = byMonth ? PlanMonths : RecentDays;

  return (
    <Card flush className="gap-3 px-4 pb-1 pt-4">
      <StatRow>
        <Stat label="Planned to date" value={whole(progress.planned, plan.currency)} />
        <Stat label="Logged" value={whole(progress.logged, plan.currency)} />
        {plan.startDate <= today && <Balance ahead={progress.ahead} currency={plan.currency} />}
      </StatRow>
      <Calendar plan={plan} today={today} markOf={markOn} />
      {markOn(today) === 'due' && (
        <Button title="Log today’s buy" onPress={() => logPlanBuy(today)} />
      )}
      <View className="-mt-2 flex-row items-center justify-between gap-3">
        <Text variant="detail" figure className="shrink">
          {countOf(progress.buyCount, 'buy')} · {btc(progress.sats)}
        </Text>
        <Button
          title="Calendar"
          variant="link"
          size="small"
          aria-expanded={byMonth}
          iconAfter={byMonth ? 'chevron-up' : 'chevron-down'}
          onPress={() => setByMonth(!byMonth)}
        />
      </View>
    </Card>
  );
}

/** Without this offer, a day whose buy was imported shows as missed and gets logged twice. */
export function UncountedBuys({ plan, buys }) {
  const change = useLedgerChange();
  if (buys.length === 0) return null;

  const howMany = countOf(buys.length, 'buy');
  const count = () =>
    change(
      { put: buys.map((buy) => ({ ...buy, dcaPlanId: plan.id })) },
      { message: `Counted ${howMany}`, undoable: true },
    );

  return (
    <Card className="gap-1">
      <Text weight="bold">Already bought?</Text>
      <Text variant="detail">
        Your portfolio has {howMany} of about the plan’s amount that it doesn’t count yet.
      </Text>
      <Button title={`Count ${howMany}`} variant="quiet" className="mt-2" onPress={count} />
    </Card>
  );
}
