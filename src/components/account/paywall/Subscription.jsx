import { Header, Screen } from '@/components/shell';
import { Icon, Row, RowGroup } from '@/components/ui';
import { format } from '@/utils/format';

import { AccountRow } from '../settings/AccountRow';
import { SmallPrint } from '../SmallPrint';
import { Benefits } from './Benefits';
import { PremiumCard } from './PremiumCard';

export function Subscription({ expiresAt, manage, notice }) {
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
