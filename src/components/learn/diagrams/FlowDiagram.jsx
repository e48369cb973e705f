import { clsx } from 'clsx';
import { Fragment } from 'react';
import { View } from 'react-native';

import { Icon, Text } from '@/components/ui';

import { RailStop } from './RailStop';

const MOST_SIDE_BY_SIDE = 3;

function Tile({ icon, first, large }) {
  return (
    <View
      className={clsx(
        'items-center justify-center',
        large ? 'h-14 w-14 rounded-card' : 'h-11 w-11 rounded-control',
        first ? 'bg-goldTint' : 'bg-card',
      )}
    >
      <Icon name={icon} size={large ? 26 : 22} tone={first ? 'gold' : 'brand'} />
    </View>
  );
}

function Across({ steps }) {
  return (
    <View className="flex-row">
      {steps.map(({ icon, label }, index) => (
        <Fragment key={index}>
          {index > 0 && (
            <View className="h-14 justify-center">
              <Icon name="arrow-forward" size={16} tone="soft" />
            </View>
          )}
          <View className="flex-1 items-center gap-1.5">
            <Tile large icon={icon} first={index === 0} />
            <Text variant="caption" weight="bold" tone="ink" className="text-center">
              {label}
            </Text>
          </View>
        </Fragment>
      ))}
    </View>
  );
}

function Down({ steps }) {
  return (
    <View>
      {steps.map(({ icon, label, note }, index) => (
        <RailStop
          key={index}
          marker={<Tile icon={icon} first={index === 0} />}
          last={index === steps.length - 1}
        >
          <Text weight="bold">{label}</Text>
          {note && <Text variant="detail">{note}</Text>}
        </RailStop>
      ))}
    </View>
  );
}

export function FlowDiagram({ steps }) {
  const fitsAcross = steps.length <= MOST_SIDE_BY_SIDE && steps.every(({ note }) => !note);
  return fitsAcross ? <Across steps={steps} /> : <Down steps={steps} />;
}
