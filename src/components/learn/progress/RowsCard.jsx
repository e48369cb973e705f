import { Card, RowGroup, SectionTitle } from '@/components/ui';

/** Rows under a title in one card, with an optional `action` beneath them. */
export function RowsCard({ title, note, action, children }) {
  return (
    <Card flush className={action ? 'gap-1 p-4' : 'gap-1 px-4 pb-1 pt-4'}>
      <SectionTitle title={title} note={note} />
      <RowGroup bare>{children}</RowGroup>
      {action}
    </Card>
  );
}
