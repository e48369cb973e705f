import { useState } from 'react';
import { View } from 'react-native';

import { Header, OfflineNotice, Screen } from '@/components/shell';
import { Badge, Banner, Button, Card, Icon, Row, RowGroup, Text } from '@/components/ui';
import { periodOf } from '@/domain/account/plans';
import { useBillingPlans } from '@/hooks/account/useOffers';
import { usePurchase, useSubscription } from '@/hooks/account/usePurchase';
import { format } from '@/utils/format';

import { AccountRow } from '../settings/AccountRow';
import { SmallPrint } from '../SmallPrint';
import { Benefits } from './Benefits';
import { PlanChoices, priceText } from './PlanChoices';
import { leadFor, OUTCOMES } from './wording';

function PremiumCard({ message }) {
  return (
    <Card variant="feature" className="items-center gap-1.5">
      <Icon name="diamond" size={32} tone="featureGold" filled />
      <Text variant="title" tone="onFeature" role="heading" className="text-center">
        Satlight Premium
      </Text>
      <Text variant="detail" tone="onFeatureSoft" className="max-w-[340px] text-center">
        {message}
      </Text>
    </Card>
  );
}

/** With no `plan`, the prices are still on their way. */
function Checkout({ plan, purchase: { notice, outcome, running, buy } }) {
  return (
    <>
      {notice && <Badge tone="gold" icon="flask" title={notice} className="self-center" />}
      <View className="-mb-3">
        {plan ? (
          <Button
            title={`Subscribe for ${priceText(plan.price, plan.currency)} ${periodOf(plan)}`}
            loading={running === 'buy'}
            // Once it is paid for, another tap could only charge twice.
            disabled={running === 'restore' || outcome === 'unconfirmed'}
            onPress={() => buy(plan.id)}
          />
        ) : (
          <Button loading title="Getting the prices" />
        )}
        <SmallPrint lead="Renews until you cancel" pages={['terms', 'privacy']} />
      </View>
    </>
  );
}

function Offer({ reason, purchase }) {
  const plans = useBillingPlans();
  const [chosenId, setChosenId] = useState(null);
  const chosen = plans.data?.find(({ id }) => id === chosenId) ?? plans.data?.[0];
  const hasOffer = plans.status === 'loading' || Boolean(chosen);
  const outcome = OUTCOMES[purchase.outcome];

  return (
    <Screen
      header={
        <Header leading="close" pageTitle="Premium">
          {purchase.restore && (
            <Button
              title="Restore purchases"
              variant="link"
              size="small"
              loading={purchase.running === 'restore'}
              disabled={purchase.running === 'buy'}
              onPress={purchase.restore}
            />
          )}
        </Header>
      }
      notices={<OfflineNotice message="You’re offline. Reconnect to subscribe or restore." />}
      footer={
        (outcome || hasOffer) && (
          <>
            {outcome && <Banner {...outcome} />}
            {hasOffer && <Checkout plan={chosen} purchase={purchase} />}
          </>
        )
      }
    >
      <PremiumCard message={leadFor(reason)} />
      <PlanChoices plans={plans} chosen={chosen} onChoose={setChosenId} />
      <Benefits reason={reason} />
    </Screen>
  );
}

function Subscription({ expiresAt, manage, notice }) {
  const paidUntil = expiresAt ? `, and paid up to ${format.date(expiresAt)}` : '';

  return (
    <Screen header={<Header leading="close" pageTitle="Premium" />}>
      <PremiumCard message={`Your subscription is active${paidUntil}.`} />
      <RowGroup>
        <Row
          icon="card"
          tone="gold"
          title="Change or cancel"
          detail="In the store that you bought it from"
          trailing={manage && <Icon name="open" size={18} tone="soft" />}
          onPress={manage}
        />
        <AccountRow />
      </RowGroup>
      <Benefits />
      <SmallPrint lead={notice ?? 'Renews until you cancel'} pages={['terms', 'privacy']} />
    </Screen>
  );
}

/** The plans for a free user, and their subscription for a subscriber. */
export function Paywall({ reason }) {
  const { isActive, ...subscription } = useSubscription();
  const purchase = usePurchase();
  // The page should not change under a buyer in the moment before it closes.
  const isClosing = purchase.running || purchase.outcome === 'unlocked';

  return isActive && !isClosing ? (
    <Subscription {...subscription} notice={purchase.notice} />
  ) : (
    <Offer reason={reason} purchase={purchase} />
  );
}
