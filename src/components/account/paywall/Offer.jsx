import { useState } from 'react';
import { View } from 'react-native';

import { Header, OfflineNotice, Screen } from '@/components/shell';
import { Badge, Banner, Button } from '@/components/ui';
import { periodOf } from '@/domain/account/plans';
import { useBillingPlans } from '@/hooks/account/useOffers';

import { SmallPrint } from '../SmallPrint';
import { Benefits } from './Benefits';
import { PlanChoices, priceText } from './PlanChoices';
import { PremiumCard } from './PremiumCard';
import { leadFor, OUTCOMES } from './wording';

function Checkout({ plan, purchase: { notice, outcome, running, buy } }) {
  return (
    <>
      {OUTCOMES[outcome] && <Banner {...OUTCOMES[outcome]} />}
      {notice && <Badge tone="gold" icon="flask" title={notice} className="self-center" />}
      <View className="-mb-3">
        {plan && (
          <Button
            title={`Subscribe for ${priceText(plan.price, plan.currency)} ${periodOf(plan)}`}
            loading={running === 'buy'}
            // Once it is paid for, another tap could only charge twice.
            disabled={running === 'restore' || outcome === 'unconfirmed'}
            onPress={() => buy(plan.id)}
          />
        )}
        <SmallPrint lead="Renews until you cancel" pages={['terms', 'privacy']} />
      </View>
    </>
  );
}

export function Offer({ reason, purchase }) {
  const plans = useBillingPlans();
  const [chosenId, setChosenId] = useState(null);
  const chosen = plans.data?.find(({ id }) => id === chosenId) ?? plans.data?.[0];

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
      footer={<Checkout plan={chosen} purchase={purchase} />}
    >
      <PremiumCard message={leadFor(reason)} />
      <Benefits reason={reason}>
        <PlanChoices plans={plans} chosen={chosen} onChoose={setChosenId} />
      </Benefits>
    </Screen>
  );
}
