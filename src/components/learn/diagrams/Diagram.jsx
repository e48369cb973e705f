import { View } from 'react-native';

import { Card } from '@/components/ui';

import { BarsDiagram } from './BarsDiagram';
import { CandlesDiagram } from './CandlesDiagram';
import { Caption } from './Caption';
import { ComparisonDiagram } from './ComparisonDiagram';
import { FlowDiagram } from './FlowDiagram';
import { LineDiagram } from './LineDiagram';
import { SplitDiagram } from './SplitDiagram';
import { TimelineDiagram } from './TimelineDiagram';
import { TransactionDiagram } from './TransactionDiagram';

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
