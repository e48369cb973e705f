import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { LevelSheet } from '@/components/preferences/LevelChoices';
import { LEVEL_DETAILS } from '@/components/preferences/levels';
import { Chip } from '@/components/ui';
import { useSettings } from '@/hooks/useSettings';

// Any narrower, and the icons would squeeze the screen's title.
const ROOMY_WIDTH = 360;

export function LevelChip() {
  const { title, icon } = LEVEL_DETAILS[useSettings().level];
  const { width, fontScale } = useWindowDimensions();
  const [choosing, setChoosing] = useState(false);
  const icons = width / fontScale >= ROOMY_WIDTH && { icon, iconAfter: 'chevron-down' };

  return (
    <>
      <Chip
        accent
        title={title}
        label={`Your level: ${title}`}
        {...icons}
        onPress={() => setChoosing(true)}
      />
      <LevelSheet visible={choosing} onClose={() => setChoosing(false)} />
    </>
  );
}
