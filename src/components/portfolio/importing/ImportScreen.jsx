import { View } from 'react-native';

import { RestoreSheet } from '@/components/backup/Restore';
import { Header, Screen } from '@/components/shell';
import {
  Badge,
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
import { goBack } from '@/utils/navigation';

import { ColumnMapper } from './ColumnMapper';
import { Preview } from './Preview';

const SOURCES = [...new Set(NAMED_LAYOUTS.map(({ name }) => name))].sort((a, b) =>
  a.localeCompare(b),
);
const HEADER = <Header title="Import" backTo="/portfolio" />;

function ChangeColumns({ mapping, openMapper }) {
  return mapping && <Button title="Change columns" variant="quiet" onPress={openMapper} />;
}

function Start({ step: { problem, busy, chooseFile, mapping, openMapper, backup, startAgain } }) {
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
          <EmptyState icon="alert-circle" title="Nothing was imported" message={problem.message}>
            <ChangeColumns mapping={mapping} openMapper={openMapper} />
          </EmptyState>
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
          Or any other CSV file, such as your own spreadsheet. Export a service’s whole history, and
          import each of your accounts and wallets in any order.
        </Text>
      </Card>
      {backup && (
        <RestoreSheet file={backup} onClose={startAgain} onRestored={() => goBack('/portfolio')} />
      )}
    </Screen>
  );
}

function Question({ step: { problem, answer, mapping, openMapper, chooseFile } }) {
  return (
    <Screen header={HEADER}>
      <EmptyState icon="help" title="One question" message={problem.message}>
        <RowGroup>
          {problem.options.map(({ title, detail, answer: chosen }) => (
            <Row key={title} title={title} detail={detail} onPress={() => answer(chosen)} />
          ))}
        </RowGroup>
        <ChangeColumns mapping={mapping} openMapper={openMapper} />
        <Button title="Choose another file" variant="link" onPress={chooseFile} />
      </EmptyState>
    </Screen>
  );
}

export function ImportScreen() {
  const step = useImport();
  if (step.isMapping) {
    return (
      <ColumnMapper
        key={step.key}
        header={HEADER}
        mapping={step.mapping}
        onDone={step.mapColumns}
        onOtherFile={step.chooseFile}
      />
    );
  }
  if (step.reading) return <Preview key={step.key} header={HEADER} step={step} />;
  return step.problem?.options ? <Question key={step.key} step={step} /> : <Start step={step} />;
}
