import { ErrorBoundary } from 'react-error-boundary';

import { Button, PremiumBadge } from '@/components/ui';
import { openPaywall } from '@/utils/navigation';

import { CellContext, Notice } from './parts';
import { WidgetCard } from './WidgetCard';

// A card's padding and border, on both sides.
const CARD_EDGES = 34;

function Locked({ type, lock }) {
  return (
    <WidgetCard title={type.title} onOpen={() => openPaywall(lock)}>
      <Notice icon={type.icon} tone="gold" message="Unlock with">
        <PremiumBadge />
      </Notice>
    </WidgetCard>
  );
}

function Broken({ type, onRetry }) {
  return (
    <WidgetCard title={type.title}>
      <Notice role="alert" icon="construct" message="This widget couldn’t be shown.">
        <Button title="Retry" variant="quiet" size="small" onPress={() => onRetry()} />
      </Notice>
    </WidgetCard>
  );
}

/** One widget of any type. A fault in it goes no further than its own card. */
export function Widget({ onConfigure, ...cell }) {
  const { widget, type, config, lock, width } = cell;

  return (
    <CellContext value={{ ...cell, innerWidth: width - CARD_EDGES }}>
      <ErrorBoundary
        resetKeys={[widget]}
        fallbackRender={({ resetErrorBoundary }) => (
          <Broken type={type} onRetry={resetErrorBoundary} />
        )}
      >
        {lock ? (
          <Locked type={type} lock={lock} />
        ) : (
          <type.Content size={widget.size} config={config} onConfigure={onConfigure} />
        )}
      </ErrorBoundary>
    </CellContext>
  );
}
