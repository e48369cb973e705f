import { View } from 'react-native';

import { LEVEL_DETAILS } from '@/components/preferences/levels';
import { Button, Card, Row } from '@/components/ui';
import { useLevelOffer } from '@/hooks/learn/useLevelOffer';
import { useToast } from '@/hooks/useToast';

export function LevelOffer({ standing }) {
  const showToast = useToast();
  const offer = useLevelOffer(standing);
  if (!offer) return null;

  const { title, icon, detail } = LEVEL_DETAILS[offer.level];
  const accept = () => {
    offer.accept();
    showToast({ message: `The assistant now answers at ${title} level.` });
  };

  return (
    <Card flush className="px-4 pb-4 pt-1">
      <Row
        icon={icon}
        tone="gold"
        title="Raise the assistant’s level?"
        detail={`You’ve finished a whole level, so its answers can go further. ${detail}.`}
      />
      <View className="flex-row gap-4">
        <Button
          title={`Switch to ${title}`}
          variant="quiet"
          size="small"
          className="flex-1"
          onPress={accept}
        />
        <Button title="Not now" variant="link" size="small" onPress={offer.decline} />
      </View>
    </Card>
  );
}
