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

export function Diagram({ kind, caption, ...data }) {
  const Drawing = KINDS[kind];
  return (
    <Card variant={GRIDDED.includes(kind) ? 'plain' : 'tint'} role="figure" className="gap-3">
      <Drawing {...data} />
      <Caption>{caption}</Caption>
    </Card>
  );
}
