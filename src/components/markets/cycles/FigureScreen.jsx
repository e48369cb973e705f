import { CYCLE_FIGURES } from '@satlight/core/cycleWording';

import { Appear, Card, Resource, SectionTitle, Skeleton, Text, TitledCard } from '@/components/ui';
import { useCycleHistory, useExplainedCycle } from '@/hooks/markets/useAnalytics';
import { format } from '@/utils/format';

import { CannotTell, DetailScreen, HistoryOffer } from '../DetailScreen';
import { OverlayChart, TimelineChart } from './charts';
import { askAboutFigure, FigureReading, RealisedPriceCredit, usesRealisedPrice } from './parts';
import { HoldingTable, MonthGrid } from './tables';

const OFFERS = {
  peaks: 'This fall laid over the fall from each earlier peak.',
  months: 'The return of every month, in one grid.',
  holding: 'How each length of wait turned out, from a day to five years.',
};

function Picture({ id, series, months, periods }) {
  if (months) return <MonthGrid months={months} />;
  if (periods) return <HoldingTable periods={periods} />;
  if (!series?.length) return <Text variant="detail">There is nothing to chart yet.</Text>;
  const from = { halvings: 'halving', peaks: 'peak' }[id];
  if (from) return <OverlayChart interactive runs={series} from={from} height={260} />;
  return <TimelineChart id={id} series={series} />;
}

export function FigureScreen({ id }) {
  const cycle = useExplainedCycle();
  const history = useCycleHistory(id);
  const { title, topicId } = CYCLE_FIGURES[id];
  const asks = [askAboutFigure(id, `What does “${title}” show today?`)];

  return (
    <DetailScreen title={title} backTo="/cycles" asks={asks} topicId={topicId}>
      <Resource of={cycle} what="the cycle figures" skeleton={<Skeleton className="h-96" />}>
        {(data) => (
          <>
            <Appear>
              <Card className="gap-1.5">
                <SectionTitle title="Today" note={`Close of ${format.date(data.date, 'day')}`} />
                <FigureReading id={id} cycle={cycle} variant="heading" />
              </Card>
            </Appear>
            {history.locked ? (
              // A figure whose source is away may have no history to sell.
              cycle.explain(id).reading && (
                <HistoryOffer
                  limit="cycleHistory"
                  title="See it through every cycle"
                  detail={OFFERS[id] ?? 'Its whole history, charted, with the reading of any day.'}
                />
              )
            ) : (
              <TitledCard title="History" order={1}>
                <Resource
                  bare
                  ownAsOf={cycle.status === 'saved'}
                  of={history}
                  what="the history"
                  skeleton={<Skeleton className="h-80" />}
                >
                  {(picture) => <Picture {...picture} />}
                </Resource>
              </TitledCard>
            )}
            <CannotTell>{cycle.explain(id).cannotTell}</CannotTell>
            {usesRealisedPrice(id) && <RealisedPriceCredit />}
          </>
        )}
      </Resource>
    </DetailScreen>
  );
}
