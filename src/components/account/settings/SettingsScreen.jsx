import Constants from 'expo-constants';

import { BackUpRow } from '@/components/backup/BackUp';
import { RestoreRow } from '@/components/backup/Restore';
import { Header, Screen } from '@/components/shell';
import { Row, RowGroup, SectionTitle } from '@/components/ui';
import { useTier } from '@/hooks/useTier';
import { openPaywall } from '@/utils/navigation';

import { SmallPrint } from '../SmallPrint';
import { AccountRow } from './AccountRow';
import { DeleteRow } from './DeleteRow';
import { Preferences } from './Preferences';

const TIER_NAMES = { free: 'Free', premium: 'Premium' };

export function SettingsScreen() {
  const { tier } = useTier();

  return (
    <Screen header={<Header title="Settings" />}>
      <SectionTitle title="Preferences" />
      <Preferences />
      <SectionTitle title="Account" />
      <RowGroup>
        <AccountRow />
        <Row
          icon="diamond"
          tone="gold"
          title="Manage subscription"
          value={TIER_NAMES[tier]}
          onPress={() => openPaywall()}
        />
      </RowGroup>
      <SectionTitle title="Your data" />
      <RowGroup>
        <BackUpRow />
        <RestoreRow />
        <DeleteRow />
      </RowGroup>
      <SmallPrint
        lead={`Satlight ${Constants.expoConfig.version}`}
        pages={['sources', 'privacy', 'terms']}
      />
    </Screen>
  );
}
