import {
  Button,
  Card,
  PremiumBadge,
  Resource,
  Row,
  SectionTitle,
  Skeleton,
  TitledCard,
} from '@/components/ui';
import { useHolderHistory } from '@/hooks/holdings/useHolders';
import { format } from '@/utils/format';
import { openPaywall } from '@/utils/navigation';

import { Changes } from './Changes';
import { HistoryChart } from './HistoryChart';

function Offer({ trackedSince }) {
  return (
    <Card className="gap-1">
      <SectionTitle title="History">
        <PremiumBadge />
      </SectionTitle>
      <Row
        icon="analytics"
        tone="gold"
        title="See how this holding has moved"
        detail={`Each known balance since ${format.date(trackedSince, 'month')}, charted, with its source.`}
      />
      <Button title="Unlock the history" onPress={() => openPaywall('holderHistory')} />
    </Card>
  );
}

function KnownHistory({ holder }) {
  const record = useHolderHistory(holder.id);
  if (record.locked) return <Offer trackedSince={holder.trackedSince} />;

  return (
    <Resource of={record} what="the history" skeleton={<Skeleton className="h-72" />}>
      {({ history }) => (
        <>
          <HistoryChart history={history} />
          <Changes history={history} />
        </>
      )}
    </Resource>
  );
}

export function HolderHistory({ holder }) {
  if (holder.hasHistory) return <KnownHistory holder={holder} />;
  return (
    <TitledCard order={1} title="History">
      <Row
        icon="time"
        title={`Tracked since ${format.date(holder.trackedSince)}`}
        detail="There is one figure so far, so nothing to chart yet."
        className="-my-3"
      />
    </TitledCard>
  );
}
