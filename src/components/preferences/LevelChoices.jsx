import { LEVELS } from '@satlight/core/levels';
import { View } from 'react-native';

import { Choice, Sheet } from '@/components/ui';
import { useSettings } from '@/hooks/useSettings';

import { LEVEL_DETAILS } from './levels';

export function LevelChoices({ value, onChange }) {
  return (
    <View role="radiogroup" aria-label="Your level" className="gap-3">
      {LEVELS.map((level) => (
        <Choice
          key={level}
          {...LEVEL_DETAILS[level]}
          selected={level === value}
          onPress={() => onChange(level)}
        />
      ))}
    </View>
  );
}

/** Changes the saved level. */
export function LevelSheet({ visible, onClose }) {
  const settings = useSettings();
  const choose = (level) => {
    settings.change({ level });
    onClose();
  };

  return (
    <Sheet visible={visible} title="Your level" onClose={onClose}>
      <LevelChoices value={settings.level} onChange={choose} />
    </Sheet>
  );
}
