import { useState } from 'react';
import { View } from 'react-native';

import { Header, Screen } from '@/components/shell';
import {
  Badge,
  Banner,
  Button,
  Card,
  EmptyState,
  Row,
  RowGroup,
  SectionTitle,
  Text,
} from '@/components/ui';
import { NAMED_LAYOUTS } from '@/domain/csv/layouts';
import { useImport } from '@/hooks/portfolio/useImport';
import { countOf, format } from '@/utils/format';

import { OpeningBuySheet } from './OpeningBuySheet';
import { Additions, PreviewSummary, PreviewWarnings, SkipReasons } from './PreviewDetails';

const SOURCES = [...new Set(NAMED_LAYOUTS.map(({ name }) => name))].sort();
const HEADER = <Header title="Import trades" backTo="/portfolio" />;

function Start({ problem, busy, chooseFile }) {
  return (
    <Screen
      header={HEADER}
      footer={
        <Button
          title={problem ? 'Choose another file' : 'Choose a CSV file'}
          icon="folder-open"
          loading={busy}
          onPress={chooseFile}
        />
      }
    >
      <View aria-live="polite" className="grow">
        {problem ? (
          <EmptyState icon="alert-circle" title="Nothing was imported" message={problem} />
        ) : (
          <EmptyState
            icon="document-text"
            title="Bring in your history"
            message="The file is read on this device, and you see what it adds before anything is saved."
          />
        )}
      </View>
      <Card className="gap-3">
        <SectionTitle title="Works with files from" />
        <View className="flex-row flex-wrap gap-2">
          {SOURCES.map((name) => (
            <Badge key={name} title={name} size="regular" />
          ))}
        </View>
        <Text variant="detail">
          Or your own spreadsheet, with columns for Date, BTC, and Price or Total.
        </Text>
      </Card>
    </Screen>
  );
}

function DateQuestion({ question, answer }) {
  return (
    <Screen header={HEADER}>
      <EmptyState icon="calendar" title="One question" message={question}>
        <RowGroup>
          <Row title="Day first" detail="03/04 is 3 April" onPress={() => answer('dayFirst')} />
          <Row title="Month first" detail="03/04 is March 4" onPress={() => answer('monthFirst')} />
        </RowGroup>
      </EmptyState>
    </Screen>
  );
}

function Preview({ file, preview, busy, confirm, chooseFile }) {
  const { additions, refusal: shortfall } = preview;
  const [opening, setOpening] = useState(false);
  const action = shortfall
    ? { title: 'Add an opening buy', onPress: () => setOpening(true) }
    : { title: `Import ${countOf(additions.length, 'trade')}`, onPress: () => confirm() };

  return (
    <Screen
      header={HEADER}
      footer={
        <>
          <Button
            title="Choose another file"
            variant="quiet"
            disabled={busy}
            onPress={chooseFile}
          />
          {additions.length > 0 && <Button {...action} loading={busy} />}
        </>
      }
    >
      <PreviewSummary fileName={file.name} preview={preview} />
      {shortfall && (
        <Banner
          icon="alert-circle"
          tone="down"
          message={`The sells are ${format.btc(shortfall.missing)} more than you held, first on ${format.date(shortfall.date)}. Import your earlier buys first, or add an opening buy.`}
        />
      )}
      <PreviewWarnings preview={preview} />
      <Additions additions={additions} />
      <SkipReasons reasons={preview.skipReasons} />
      {opening && (
        <OpeningBuySheet
          preview={preview}
          busy={busy}
          onConfirm={confirm}
          onClose={() => setOpening(false)}
        />
      )}
    </Screen>
  );
}

export function ImportScreen() {
  const step = useImport();
  if (step.preview) return <Preview {...step} />;
  return step.question ? <DateQuestion {...step} /> : <Start {...step} />;
}
