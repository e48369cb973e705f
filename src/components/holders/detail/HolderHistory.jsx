import { HistoryOffer } from '@/components/markets/DetailScreen';
import { Resource, Row, Skeleton, TitledCard } from '@/components/ui';
import { useHolderHistory } from '@/hooks/holders/useHolders';
import { format } from '@/utils/format';

import { Changes } from './Changes';
import { HistoryChart } from './HistoryChart';

function NothingToChart({ title, detail }) {
  return (
    <TitledCard order={2} title="History">
      <Row icon="time" title={title} detail={detail} className="-my-3" />
    </TitledCard>
  );
}

function KnownHistory({ holder }) {
  const record = useHolderHistory(holder.id);
  // A flat line is not worth paying for.
  if (record.locked && holder.unchanged) {
    return (
      <NothingToChart
        title="No change is known"
        detail={`Every figure since ${format.date(holder.trackedSince)} has been the same.`}
      />
    );
  }
  if (record.locked) {
    return (
      <HistoryOffer
        limit="holderHistory"
        title="See how this holding has moved"
        detail={`Each known balance since ${format.date(holder.trackedSince, 'month')}, charted, with its source.`}
      />
    );
  }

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
    <NothingToChart
      title="No history is known"
      detail={`Tracked since ${format.date(holder.trackedSince)}. With one figure, there is nothing to chart.`}
    />
  );
}
