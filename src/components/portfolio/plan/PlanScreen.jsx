import { AgeNotices, Header, LeaveGuard, Screen } from '@/components/shell';
import { Appear, Badge, Button, Card, Text } from '@/components/ui';
import { isPaused } from '@/domain/plan/plan';
import { usePlanForm } from '@/hooks/portfolio/usePlanForm';
import { usePlanProgress, usePlans } from '@/hooks/portfolio/usePlans';
import { useToday } from '@/hooks/useClock';
import { RHYTHMS } from '@/utils/portfolioText';

import { RecordOnlyNote } from '../form/fields';
import { PastPlans } from './PastPlans';
import { NextPlan, PlanControls, PlanReminder } from './PlanControls';
import { PlanFields } from './PlanFields';
import { LookBack, Projection } from './PlanOutlook';
import { PlanHero, PlanProgress, UncountedBuys } from './PlanProgress';

const headerFor = (every) => ({
  title: `${RHYTHMS[every]} plan`,
  backTo: '/portfolio',
  market: true,
});
const STATUS_BADGES = {
  active: { title: 'Active', tone: 'up' },
  paused: { title: 'Paused', tone: 'gold' },
};

function NewPlan() {
  const { fields, terms, save } = usePlanForm({ startDate: useToday() });
  const { every } = fields.values;
  return (
    <Screen
      header={<Header {...headerFor(every)} />}
      footer={<Button title="Save plan" onPress={save} />}
    >
      <Card variant="feature" className="gap-1">
        <Text variant="eyebrow" tone="onFeatureSoft">
          Dollar-cost averaging
        </Text>
        <Text variant="title" tone="onFeature">
          The same amount, every {every}
        </Text>
        <Text variant="detail" tone="onFeatureSoft">
          Choose an amount, log each buy that you make, and see how closely you keep to it.
        </Text>
      </Card>
      <PlanFields {...fields} />
      <RecordOnlyNote />
      {terms && <Projection plan={terms} />}
      {terms && <LookBack {...terms} />}
      <PastPlans />
      <LeaveGuard unsaved={fields.values.amount !== ''} />
    </Screen>
  );
}

function RunningPlan({ plan, next }) {
  const progress = usePlanProgress(plan);
  return (
    <Screen
      header={
        <Header {...headerFor(plan.every)}>
          <Badge size="regular" {...STATUS_BADGES[isPaused(plan) ? 'paused' : 'active']} />
        </Header>
      }
      notices={<AgeNotices />}
    >
      <Appear>
        <PlanHero plan={plan} progress={progress} />
      </Appear>
      {next && <NextPlan plan={next} />}
      <Appear order={1}>
        <PlanProgress plan={plan} progress={progress} />
      </Appear>
      <UncountedBuys plan={plan} buys={progress.uncounted} />
      <PlanReminder />
      <RecordOnlyNote />
      <Appear order={2}>
        <Projection plan={plan} />
      </Appear>
      <LookBack {...plan} />
      <PlanControls plan={plan} progress={progress} />
      <PastPlans />
    </Screen>
  );
}

export function PlanScreen() {
  const { current, next } = usePlans();
  return current ? <RunningPlan key={current.id} plan={current} next={next} /> : <NewPlan />;
}
