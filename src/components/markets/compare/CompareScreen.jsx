import { RangePicker } from '@/components/charts';
import { Appear, Banner, Button, Card, Resource, Skeleton, Text } from '@/components/ui';
import { COMPARE_RANGES, useCompareChoices } from '@/hooks/markets/useCompareChoices';
import { useComparison } from '@/hooks/markets/useComparison';

import { ComparisonChart } from '../ComparisonChart';
import { DetailScreen } from '../DetailScreen';
import { AssetPicker } from './AssetPicker';
import { ReturnsTable } from './ReturnsTable';

const SKELETON = (
  <>
    <Skeleton className="h-96" />
    <Skeleton className="h-44" />
  </>
);

function Results({ assets, nameOf, range, onRange }) {
  const comparison = useComparison(assets, range);
  return (
    <Resource of={comparison} what="the comparison" skeleton={SKELETON}>
      {(data) => (
        <>
          {comparison.failedIds.map((id) => (
            <Banner key={id} icon="cloud-offline" message={`Couldn’t load ${nameOf(id)}.`}>
              <Button title="Retry" variant="link" size="small" onPress={comparison.refresh} />
            </Banner>
          ))}
          <Appear>
            <Card className="gap-3">
              <ComparisonChart interactive comparison={data} height={240} />
              {comparison.loadingIds.map((id) => (
                <Text key={id} variant="caption">
                  Loading {nameOf(id)}…
                </Text>
              ))}
              <RangePicker ranges={COMPARE_RANGES} value={range} onChange={onRange} />
            </Card>
          </Appear>
          <Appear order={1}>
            <ReturnsTable comparison={data} />
          </Appear>
        </>
      )}
    </Resource>
  );
}

/** `link` may name the `assets`, with commas between them, and the `range` to open on. */
export function CompareScreen({ link }) {
  const { catalog, assets, range, toggleAsset, setRange } = useCompareChoices(link);
  const nameOf = (id) => catalog.data?.items.find((asset) => asset.id === id)?.name ?? id;

  const asks = (assets.length > 0 ? assets : ['gold']).map((id) => ({
    about: { kind: 'compare', id, range },
    question: `How does Bitcoin compare with ${nameOf(id)}?`,
    ...(assets.length > 1 && { title: `Ask about ${nameOf(id)}` }),
  }));

  return (
    <DetailScreen title="Compare" asks={asks} topicId="bitcoin-and-gold">
      <Resource ownAsOf of={catalog} what="the comparison" skeleton={SKELETON}>
        {({ items }) => (
          <>
            <AssetPicker assets={items} chosen={assets} onToggle={toggleAsset} />
            <Results assets={assets} nameOf={nameOf} range={range} onRange={setRange} />
          </>
        )}
      </Resource>
    </DetailScreen>
  );
}
