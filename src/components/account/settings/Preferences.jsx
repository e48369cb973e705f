import { useState } from 'react';
import { View } from 'react-native';

import { CurrencySheet } from '@/components/preferences/CurrencySheet';
import { LevelSheet } from '@/components/preferences/LevelChoices';
import { LEVEL_DETAILS } from '@/components/preferences/levels';
import { IconBox, Row, RowGroup, Segmented, SwitchRow, Text } from '@/components/ui';
import { HAS_PUSH, usePushSwitch } from '@/hooks/account/usePush';
import { useCramped } from '@/hooks/useCramped';
import { useSettings } from '@/hooks/useSettings';

const THEMES = [
  { value: 'system', title: 'Auto', label: 'Auto, as the system is' },
  { value: 'light', title: 'Light' },
  { value: 'dark', title: 'Dark' },
];

/** Not a Row, because on a narrow screen its control drops to a second line. */
function ThemeRow(choice) {
  const cramped = useCramped();
  return (
    <View className="min-h-16 flex-row flex-wrap items-center justify-end gap-3 py-2.5">
      <IconBox icon="moon" />
      <Text weight="bold" className="grow">
        Theme
      </Text>
      <Segmented
        snug={!cramped}
        className={cramped && 'w-full'}
        label="Theme"
        options={THEMES}
        {...choice}
      />
    </View>
  );
}

function PushRow() {
  const { on, setOn } = usePushSwitch();
  return (
    <SwitchRow
      icon="notifications"
      title="Notifications"
      detail="For your alerts"
      on={on}
      onChange={setOn}
    />
  );
}

export function Preferences() {
  const { level, currency, theme, change } = useSettings();
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);

  return (
    <>
      <RowGroup>
        <Row
          icon={LEVEL_DETAILS[level].icon}
          title="Level"
          value={LEVEL_DETAILS[level].title}
          onPress={() => setSheet('level')}
        />
        <Row icon="cash" title="Currency" value={currency} onPress={() => setSheet('currency')} />
        <ThemeRow value={theme} onChange={(chosen) => change({ theme: chosen })} />
        {HAS_PUSH && <PushRow />}
      </RowGroup>
      <LevelSheet visible={sheet === 'level'} onClose={close} />
      <CurrencySheet
        visible={sheet === 'currency'}
        value={currency}
        onChange={(chosen) => change({ currency: chosen })}
        onClose={close}
      />
    </>
  );
}
