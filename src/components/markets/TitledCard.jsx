import { Appear, Card, SectionTitle } from '@/components/ui';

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
