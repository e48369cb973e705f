import { useState } from 'react';

import { LevelSheet } from '@/components/preferences/LevelChoices';
import { LEVEL_DETAILS } from '@/components/preferences/levels';
import { Chip } from '@/components/ui';
import { useCramped } from '@/hooks/useCramped';
import { useSettings } from '@/hooks/useSettings';

export function LevelChip() {
  const { title, icon } = LEVEL_DETAILS[useSettings().level];
  const [choosing, setChoosing] = useState(false);
  const icons = !useCramped() && { icon, iconAfter: 'chevron-down' };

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
