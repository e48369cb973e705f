import { Header, OfflineNotice, Screen } from '@/components/shell';
import { EmptyState, Resource, Row, RowGroup, SectionTitle, Text } from '@/components/ui';
import { useServerClock } from '@/hooks/useClock';
import { IS_DEMO, useStatus } from '@/hooks/useStatus';
import { format } from '@/utils/format';

const INTRODUCTION = IS_DEMO
  ? 'This is demo data from a simulator. On live feeds, Satlight’s server reads these public sources.'
  : 'Satlight’s server reads these public sources for you. None of them is affiliated with Satlight.';

function SourceRow({ name, credit, lastSuccess }) {
  const lastRead = useServerClock((now) =>
    lastSuccess ? format.ago(lastSuccess, now) : 'not yet',
  );
  return <Row title={name} detail={credit} value={lastRead} />;
}

export function SourcesScreen() {
  const status = useStatus();

  return (
    <Screen
      header={<Header title="Data sources" backTo="/settings" />}
      notices={<OfflineNotice />}
      onRefresh={status.refresh}
    >
      <Resource
        of={status}
        what="the data sources"
        empty={({ sources }) =>
          sources.length === 0 && (
            <EmptyState
              icon="server"
              title="No sources yet"
              message="This server isn’t reading any market data."
            />
          )
        }
      >
        {({ sources }) => (
          <>
            <Text tone="soft">{INTRODUCTION}</Text>
            <SectionTitle title="Source" note="Last read" />
            <RowGroup>
              {sources.map(({ id, ...source }) => (
                <SourceRow key={id} {...source} />
              ))}
            </RowGroup>
          </>
        )}
      </Resource>
    </Screen>
  );
}
