import { Button, ConfirmSheet, Row, RowGroup, Sheet, Text } from '@/components/ui';
import { useChosenFile, useRestore } from '@/hooks/useBackup';
import { countOf, format } from '@/utils/format';

import { PassphraseField } from './BackUp';

const isPassed = ({ completedAt }) => Boolean(completedAt);

const contentsOf = ({ ledger, plans, dashboards, progress }) =>
  [
    countOf(ledger.transactions.length, 'transaction'),
    countOf(plans.items.length, 'plan'),
    countOf(dashboards.items.length, 'dashboard'),
    `${countOf(Object.values(progress.lessons).filter(isPassed).length, 'lesson')} passed`,
  ].join(', ');

/** Takes a picked `file` through its passphrase and a last question, or says what is wrong with it. */
export function RestoreSheet({ file, onClose, onRestored = onClose }) {
  const { backup, current, busy, percent, control, unlock, restore } = useRestore(file, onRestored);

  if (!backup) {
    return (
      <Sheet
        title="This backup is locked"
        footer={
          <Button
            title={busy ? `Unlocking… ${format.percent(percent, { decimals: 0 })}` : 'Unlock'}
            loading={busy}
            onPress={unlock}
          />
        }
        onClose={onClose}
      >
        <Text tone="soft">Enter the passphrase that you chose when you saved it.</Text>
        <PassphraseField
          autoFocus
          control={control}
          name="passphrase"
          label="Passphrase"
          autoComplete="current-password"
          onSubmitEditing={unlock}
        />
      </Sheet>
    );
  }
  if (backup.problem) {
    return (
      <Sheet
        title="Couldn’t restore"
        footer={<Button title="OK" variant="quiet" onPress={onClose} />}
        onClose={onClose}
      >
        <Text tone="soft">{backup.problem} Nothing has been changed.</Text>
      </Sheet>
    );
  }
  return (
    <ConfirmSheet
      title="Restore this backup?"
      message="It replaces this device’s portfolio, plans, dashboards, chart lines, course progress, saved stories and settings. Nothing is merged."
      confirmTitle="Restore"
      loading={busy}
      onConfirm={restore}
      onClose={onClose}
    >
      <RowGroup>
        <Row
          icon="document-text"
          title={`Backup of ${format.date(backup.createdAt)}`}
          detail={contentsOf(backup.states)}
        />
        <Row
          icon="phone-portrait"
          tone="gold"
          title="On this device now"
          detail={contentsOf(current)}
        />
      </RowGroup>
    </ConfirmSheet>
  );
}

function RestoreControl({ as: Control, ...props }) {
  const { file, choose, forget } = useChosenFile();
  return (
    <>
      <Control {...props} onPress={choose} />
      {file && <RestoreSheet file={file} onClose={forget} />}
    </>
  );
}

export const RestoreRow = () => (
  <RestoreControl as={Row} icon="folder-open" title="Restore from a file" />
);

export const RestoreButton = (props) => (
  <RestoreControl as={Button} title="Restore a backup" variant="link" {...props} />
);
