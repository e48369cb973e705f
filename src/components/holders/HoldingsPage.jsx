import { MarketNotices, Screen } from '@/components/shell';
import { AsOf, Resource, RowsSkeleton, Skeleton } from '@/components/ui';
import { useHolders } from '@/hooks/holders/useHolders';
import { useQuote } from '@/hooks/useMarket';
import { useRefreshShown } from '@/hooks/useRefreshShown';

const SKELETON = (
  <>
    <Skeleton className="h-36" />
    <RowsSkeleton count={6} />
  </>
);

/** Draws `children(holders)`. Each balance has its own date, so "as of" is the price's. */
export function WithHolders({ children }) {
  return (
    <>
      <AsOf resource={useQuote()} prefix="Saved price" />
      <Resource ownAsOf of={useHolders()} what="the holdings" skeleton={SKELETON}>
        {({ items }) => children(items)}
      </Resource>
    </>
  );
}

export function HoldingsPage({ header, controls, children }) {
  return (
    <Screen header={header} notices={<MarketNotices />} onRefresh={useRefreshShown()}>
      {controls}
      <WithHolders>{children}</WithHolders>
    </Screen>
  );
}
