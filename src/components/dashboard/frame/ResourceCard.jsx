import { AsOf, Button, Resource, Skeleton } from '@/components/ui';

import { Notice } from './parts';
import { useCell } from './useCell';
import { WidgetCard } from './WidgetCard';

const skeletonFor = (size) => (
  <>
    <Skeleton className="h-8 w-3/5 max-w-56" />
    <Skeleton className={size === 'Full' ? 'h-80' : 'h-14'} />
    {size === 'Full' && <Skeleton className="h-24" />}
  </>
);

/**
 * A widget's card around server data, in whichever state that is. `children(data)` draws it. Saved
 * data shows its time in place of the `note`.
 */
export function ResourceCard({ of: resource, what, savedAs, note, children, ...card }) {
  const { size } = useCell().widget;
  const saved = resource.status === 'saved';

  if (resource.status === 'failed' && size === 'S') {
    return (
      <WidgetCard {...card}>
        <Notice role="alert" icon="cloud-offline" message={`Couldn’t load ${what}`}>
          <Button title="Retry" variant="quiet" size="small" onPress={resource.refresh} />
        </Notice>
      </WidgetCard>
    );
  }
  return (
    <WidgetCard {...card} note={saved ? <AsOf resource={resource} prefix={savedAs} /> : note}>
      <Resource bare ownAsOf of={resource} what={what} skeleton={skeletonFor(size)}>
        {children}
      </Resource>
      {size === 'S' && <AsOf plain resource={resource} prefix={savedAs} />}
    </WidgetCard>
  );
}
