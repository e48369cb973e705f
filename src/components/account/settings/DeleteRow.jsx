import { useState } from 'react';
import { View } from 'react-native';

import { Banner, Card, ConfirmSheet, Icon, Row, Text } from '@/components/ui';
import { useDeleteData } from '@/hooks/account/useAccount';
import { useTier } from '@/hooks/useTier';

const WHAT_GOES = [
  { icon: 'wallet', text: 'Your portfolio and plans' },
  { icon: 'school', text: 'Your course progress, chats and saved stories' },
  { icon: 'grid', text: 'Your dashboards and settings' },
  { icon: 'person', text: 'Your account and alerts on the server' },
];

export function DeleteRow() {
  const [confirming, setConfirming] = useState(false);
  const { signedOutOf, deleteData } = useDeleteData();
  const { tier } = useTier();

  return (
    <>
      <Row
        icon="trash"
        tone="down"
        title="Delete my data"
        titleTone="down"
        onPress={() => setConfirming(true)}
      />
      <ConfirmSheet
        danger
        visible={confirming}
        title="Delete all your data?"
        message="This can’t be undone. Apart from backup files that you’ve saved, all of this goes:"
        confirmTitle="Delete everything"
        onConfirm={() => deleteData()}
        onClose={() => setConfirming(false)}
      >
        <Card className="gap-3">
          {WHAT_GOES.map(({ icon, text }) => (
            <View key={icon} className="flex-row items-center gap-3">
              <Icon name={icon} tone="down" />
              <Text className="flex-1">{text}</Text>
            </View>
          ))}
        </Card>
        {signedOutOf.length > 0 && (
          <Banner
            icon="person"
            message={`You signed out of ${signedOutOf.join(' and ')}. To delete that too, you’ll be asked to sign in next.`}
          />
        )}
        {tier === 'premium' && (
          <Banner
            icon="diamond"
            message="This doesn’t cancel your subscription. Cancel it in the store, or bring Premium back with Restore purchases."
          />
        )}
      </ConfirmSheet>
    </>
  );
}
