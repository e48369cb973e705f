import { createContext, useContext } from 'react';
import { View } from 'react-native';

import { Card, IconBox, RowGroup, Text } from '@/components/ui';

const TYPE = {
  regular: { variant: 'body' },
  reading: { variant: 'subtitle', weight: 'medium', style: { lineHeight: 27 } },
  callout: { variant: 'body', tone: 'soft' },
};

// Spaces that line up a formula's signs in a text file only scatter them in Manrope.
const PADDING_BEFORE_EQUALS = /(\S) {2,}=/g;

export const SizeContext = createContext('regular');

export function Words(props) {
  return <Text {...TYPE[useContext(SizeContext)]} {...props} />;
}

export function Heading({ children }) {
  const reading = useContext(SizeContext) === 'reading';
  return (
    <Text
      variant={reading ? 'title' : 'subtitle'}
      role="heading"
      aria-level={2}
      className={reading ? 'mt-3' : 'mt-1'}
    >
      {children}
    </Text>
  );
}

export function Formula({ text }) {
  return (
    <View className="items-center rounded-card bg-tint px-3 py-2.5">
      <Text variant="detail" weight="bold" tone="ink" style={{ lineHeight: 21 }}>
        {text.replace(PADDING_BEFORE_EQUALS, '$1 =')}
      </Text>
    </View>
  );
}

export function Callout({ children }) {
  return (
    <Card role="note" className="flex-row gap-3">
      <IconBox icon="bulb" tone="gold" />
      <View className="flex-1 justify-center gap-1">
        <SizeContext value="callout">{children}</SizeContext>
      </View>
    </Card>
  );
}

/** Numbered from `start`, or bulleted without it. */
export function List({ items, start }) {
  return (
    <View role="list" className="gap-2">
      {items.map((item, index) => (
        <View key={index} role="listitem" className="flex-row gap-1.5">
          <Words figure weight="heavy" tone="brand" className="min-w-3">
            {start === undefined ? '•' : `${start + index}.`}
          </Words>
          <View className="flex-1 gap-2">{item}</View>
        </View>
      ))}
    </View>
  );
}

export function Table({ rows }) {
  return (
    <RowGroup bare role="table" className="rounded-card bg-tint px-3">
      {rows.map((cells, row) => (
        <View key={row} role="row" className="flex-row gap-3 py-2">
          {cells.map((cell, column) => (
            <View key={column} role={row === 0 ? 'columnheader' : 'cell'} className="flex-1">
              <Text variant="detail" tone="ink" weight={row === 0 ? 'heavy' : 'medium'}>
                {cell}
              </Text>
            </View>
          ))}
        </View>
      ))}
    </RowGroup>
  );
}
