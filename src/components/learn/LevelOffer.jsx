import { View } from 'react-native';

import { LEVEL_DETAILS } from '@/components/preferences/levels';
import { Button, Card, Row } from '@/components/ui';
import { levelEarned } from '@/domain/learn/standing';
import { useChoice } from '@/hooks/learn/useProgress';
import { useSettings } from '@/hooks/useSettings';
import { useToast } from '@/hooks/useToast';

/** The offer to raise the assistant's level after a level's courses, until it is answered. */
export function LevelOffer({ standing }) {
  const showToast = useToast();
  const settings = useSettings();
  const [offered, setOffered] = useChoice('levelOffered');
  const level = levelEarned(standing, settings.level);
  if (!level || level === offered) return null;

  const { title, icon, detail } = LEVEL_DETAILS[level];
  const accept = () => {
    settings.change({ level });
    setOffered(level);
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
        <Button title="Not now" variant="link" size="small" onPress={() => setOffered(level)} />
      </View>
    </Card>
  );
}
