import { Button, Card, Text } from '@/components/ui';
import { useLedgerChange } from '@/hooks/portfolio/useLedger';
import { countOf } from '@/utils/format';

/** Without this offer, a day whose buy was imported shows as missed and gets logged twice. */
export function UncountedBuys({ plan, buys }) {
  const change = useLedgerChange();
  if (buys.length === 0) return null;

  const howMany = countOf(buys.length, 'buy');
  const count = () =>
    change(
      { put: buys.map((buy) => ({ ...buy, dcaPlanId: plan.id })) },
      { message: `Counted ${howMany}`, undoable: true },
    );

  return (
    <Card className="gap-1">
      <Text weight="bold">Already bought?</Text>
      <Text variant="detail">
        Your portfolio has {howMany} of about the plan’s amount that it doesn’t count yet.
      </Text>
      <Button title={`Count ${howMany}`} variant="quiet" className="mt-2" onPress={count} />
    </Card>
  );
}
