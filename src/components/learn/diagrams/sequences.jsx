import { clsx } from 'clsx';
import { Fragment } from 'react';
import { View } from 'react-native';

import { Icon, Text } from '@/components/ui';

/** One stop in a downward sequence: its marker, the line on to the next, and its text. */
function RailStop({ marker, last, children }) {
  return (
    <View accessible className="flex-row gap-3">
      <View className="items-center">
        {marker}
        {!last && <View className="min-h-4 w-0.5 grow bg-brandLine" />}
      </View>
      <View className={clsx('flex-1', !last && 'pb-3')}>{children}</View>
    </View>
  );
}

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

function Dot({ last }) {
  return (
    <View className="h-[18px] w-[18px] items-center justify-center rounded-full bg-card">
      <View className={clsx('h-2.5 w-2.5 rounded-full', last ? 'bg-goldFill' : 'bg-brand')} />
    </View>
  );
}

export function TimelineDiagram({ events }) {
  return (
    <View>
      {events.map(({ when, label }, index) => {
        const last = index === events.length - 1;
        return (
          <RailStop key={index} marker={<Dot last={last} />} last={last}>
            <Text variant="detail" weight="heavy" tone="brand">
              {when}
            </Text>
            <Text variant="detail" tone="ink">
              {label}
            </Text>
          </RailStop>
        );
      })}
    </View>
  );
}
