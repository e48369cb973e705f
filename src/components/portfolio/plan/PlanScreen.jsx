import { Header, OfflineNotice, Screen } from '@/components/shell';
import { Appear, Badge, Button, Card, Text } from '@/components/ui';
import { statusOf } from '@/domain/plan/plan';
import { usePlanForm } from '@/hooks/portfolio/usePlanForm';
import { usePlanProgress, usePlans } from '@/hooks/portfolio/usePlans';
import { useToday } from '@/hooks/useClock';

import { RecordOnlyNote } from '../RecordOnlyNote';
import { PastPlans } from './PastPlans';
import { PlanControls } from './PlanControls';
import { PlanFields } from './PlanFields';
import { LookBack, Projection } from './PlanOutlook';
import { PlanHero, PlanProgress } from './PlanProgress';
import { UncountedBuys } from './UncountedBuys';

const HEADER = { title: 'Daily plan', backTo: '/portfolio', market: true };
const STATUS_BADGES = {
  active: { title: 'Active', tone: 'up' },
  paused: { title: 'Paused', tone: 'gold' },
};

function NewPlan() {
  const { control, dailyUsd, save } = usePlanForm(useToday());
  return (
    <Screen header={<Header {...HEADER} />} footer={<Button title="Save plan" onPress={save} />}>
      <Card variant="feature" className="gap-1">
        <Text variant="eyebrow" tone="onFeatureSoft">
          Dollar-cost averaging
        </Text>
        <Text variant="title" tone="onFeature">
          The same amount, every day
        </Text>
        <Text variant="detail" tone="onFeatureSoft">
          Choose an amount, log each buy that you make, and see how closely you keep to it.
        </Text>
      </Card>
      <PlanFields control={control} />
      <RecordOnlyNote />
      {dailyUsd && <Projection dailyUsd={dailyUsd} />}
      {dailyUsd && <LookBack dailyUsd={dailyUsd} />}
      <PastPlans />
    </Screen>
  );
}

function RunningPlan({ plan }) {
  const progress = usePlanProgress(plan);
  return (
    <Screen
      header={
        <Header {...HEADER}>
          <Badge size="regular" {...STATUS_BADGES[statusOf(plan)]} />
        </Header>
      }
      notices={<OfflineNotice />}
    >
      <Appear>
        <PlanHero plan={plan} progress={progress} />
      </Appear>
      <Appear order={1}>
        <PlanProgress plan={plan} progress={progress} />
      </Appear>
      <UncountedBuys plan={plan} buys={progress.uncounted} />
      <RecordOnlyNote />
      <Appear order={2}>
        <Projection dailyUsd={plan.dailyUsd} />
      </Appear>
      <LookBack dailyUsd={plan.dailyUsd} />
      <PlanControls plan={plan} progress={progress} />
      <PastPlans />
    </Screen>
  );
}

export function PlanScreen() {
  const { current } = usePlans();
  return current ? <RunningPlan key={current.id} plan={current} /> : <NewPlan />;
}
