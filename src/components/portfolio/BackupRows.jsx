import { Button, ConfirmSheet, Row, Sheet, Text } from '@/components/ui';
import { useBackup, useRestore } from '@/hooks/portfolio/useBackup';
import { countOf, format } from '@/utils/format';

export function BackUpRow() {
  const { lastBackupAt, backUp } = useBackup();
  return (
    <Row
      icon="download"
      title="Back up to a file"
      detail={
        lastBackupAt
          ? `Last saved ${format.date(lastBackupAt)}`
          : 'None yet. It’s how your data gets to a new phone.'
      }
      onPress={backUp}
    />
  );
}

const describe = ({ createdAt, states: { ledger, plans } }) =>
  `It was made on ${format.date(createdAt)} and holds ${countOf(ledger.transactions.length, 'transaction')} and ${countOf(plans.items.length, 'plan')}. ` +
  'It replaces the portfolio, plans, dashboards, progress and settings on this device.';

export function RestoreRow() {
  const { chosen, choose, restore, cancel } = useRestore();
  return (
    <>
      <Row icon="folder-open" title="Restore from a file" onPress={choose} />
      {chosen?.problem && (
        <Sheet
          title="Couldn’t restore"
          footer={<Button title="OK" variant="quiet" onPress={cancel} />}
          onClose={cancel}
        >
          <Text tone="soft">{chosen.problem} Nothing has been changed.</Text>
        </Sheet>
      )}
      {chosen?.states && (
        <ConfirmSheet
          title="Restore this backup?"
          message={describe(chosen)}
          confirmTitle="Restore"
          onConfirm={restore}
          onClose={cancel}
        />
      )}
    </>
  );
}
