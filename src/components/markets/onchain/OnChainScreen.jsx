import { Resource, Skeleton } from '@/components/ui';
import { useHalving, useOnChain } from '@/hooks/useMarket';

import { DetailScreen } from '../DetailScreen';
import { NextHalving, PastHalvings } from './Halvings';
import { NetworkFigures } from './NetworkFigures';

const ASKS = [
  {
    about: { kind: 'topic', id: 'on-chain-analysis' },
    question: 'What do the on-chain figures say right now?',
  },
  {
    about: { kind: 'topic', id: 'halving' },
    title: 'Explain the halving',
    question: 'When is the next halving?',
  },
];

export function OnChainScreen() {
  const halving = useHalving();
  const onChain = useOnChain();

  return (
    <DetailScreen title="On-chain" asks={ASKS} topicId="on-chain-analysis">
      <Resource of={halving} what="the halving countdown" skeleton={<Skeleton className="h-56" />}>
        {(data) => <NextHalving halving={data} />}
      </Resource>
      <Resource
        ownAsOf={onChain.data?.refreshFailed}
        of={onChain}
        what="the on-chain figures"
        skeleton={<Skeleton className="h-80" />}
      >
        {(data) => <NetworkFigures onChain={data} />}
      </Resource>
      <PastHalvings halvings={halving.data?.past} />
    </DetailScreen>
  );
}
