import { Appear } from './Appear';
import { Card } from './Card';
import { SectionTitle } from './SectionTitle';

/** One of a page's cards, which fade in by `order`. */
export function TitledCard({ title, note, order, children }) {
  return (
    <Appear order={order}>
      <Card className="gap-3">
        <SectionTitle title={title} note={note} />
        {children}
      </Card>
    </Appear>
  );
}
