import { Image } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';

import { Card, Text } from '@/components/ui';
import { radii } from '@/theme/tokens';

import { BarsDiagram } from './BarsDiagram';
import { CandlesDiagram } from './CandlesDiagram';
import { ComparisonDiagram } from './ComparisonDiagram';
import { LineDiagram } from './LineDiagram';
import { FlowDiagram, TimelineDiagram } from './sequences';
import { SplitDiagram } from './SplitDiagram';
import { TransactionDiagram } from './TransactionDiagram';

const LONGEST_CENTRED = 70;

/** A short caption sits centred under its figure. A long one reads better from the left. */
function Caption({ children }) {
  return (
    <Text variant="detail" className={children.length <= LONGEST_CENTRED && 'text-center'}>
      {children}
    </Text>
  );
}

const KINDS = {
  flow: FlowDiagram,
  timeline: TimelineDiagram,
  comparison: ComparisonDiagram,
  bars: BarsDiagram,
  split: SplitDiagram,
  line: LineDiagram,
  candles: CandlesDiagram,
  transaction: TransactionDiagram,
};

// Grid lines would vanish on the tint.
const GRIDDED = ['line', 'candles'];

/** One that is `nested` in another card needs no plain card of its own. */
export function Diagram({ kind, caption, nested, ...data }) {
  const Drawing = KINDS[kind];
  const gridded = GRIDDED.includes(kind);
  const content = (
    <>
      <Drawing {...data} />
      <Caption>{caption}</Caption>
    </>
  );

  return nested && gridded ? (
    <View className="gap-3">{content}</View>
  ) : (
    <Card variant={gridded ? 'plain' : 'tint'} role="figure" className="gap-3">
      {content}
    </Card>
  );
}

const FRAME = { width: '100%', maxWidth: 420, alignSelf: 'center', borderRadius: radii.control };

export function Picture({ uri, caption }) {
  const [aspectRatio, setAspectRatio] = useState(3 / 2);

  return (
    <Card variant="tint" role="figure" className="gap-3">
      <Image
        source={uri}
        cachePolicy="none"
        loading="eager"
        accessibilityLabel={caption}
        contentFit="contain"
        style={{ ...FRAME, aspectRatio }}
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      />
      <Caption>{caption}</Caption>
    </Card>
  );
}
