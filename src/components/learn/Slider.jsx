import { View } from 'react-native';

import { IconButton } from '@/components/ui';

import { Measure } from './diagrams/Measure';
import { Track } from './Track';

/** Picks one of `stops`, by dragging or a step at a time. With `hideLabel` the caller shows the value. */
export function Slider({ label, hideLabel, stops, value, write, onChange }) {
  const at = stops.indexOf(value);
  const moveTo = (index) => onChange(stops[index] ?? value);
  const nudge = (icon, verb, by) => (
    <IconButton
      repeatable
      variant="plain"
      tone="brand"
      icon={icon}
      label={`${verb}: ${label}`}
      onPress={() => moveTo(at + by)}
    />
  );

  return (
    <View>
      {!hideLabel && <Measure label={label} text={write(value)} />}
      <View className="-mx-2.5 flex-row items-center">
        {nudge('remove-circle', 'Lower', -1)}
        <Track
          label={label}
          spoken={write(value)}
          at={at}
          last={stops.length - 1}
          onChange={moveTo}
        />
        {nudge('add-circle', 'Raise', 1)}
      </View>
    </View>
  );
}
