import { Button, ConfirmSheet, Row, RowGroup, Sheet, Text } from '@/components/ui';
import { useBackup, useRestore } from '@/hooks/account/useBackup';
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

const contentsOf = ({ ledger, plans, dashboards }) =>
  [
    countOf(ledger.transactions.length, 'transaction'),
    countOf(plans.items.length, 'plan'),
    countOf(dashboards.items.length, 'dashboard'),
  ].join(', ');

export function RestoreRow() {
  const { chosen, current, choose, restore, cancel } = useRestore();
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
          message="It replaces this device’s portfolio, plans, dashboards, course progress and settings. Nothing is merged."
          confirmTitle="Restore"
          onConfirm={restore}
          onClose={cancel}
        >
          <RowGroup>
            <Row
              icon="document-text"
              title={`Backup of ${format.date(chosen.createdAt)}`}
              detail={contentsOf(chosen.states)}
            />
            <Row
              icon="phone-portrait"
              tone="gold"
              title="On this device now"
              detail={contentsOf(current)}
            />
          </RowGroup>
        </ConfirmSheet>
      )}
    </>
  );
}
