import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import {
  Button,
  Card,
  Field,
  FieldError,
  Icon,
  Row,
  RowGroup,
  Sheet,
  SheetGuard,
  SwitchRow,
  Text,
} from '@/components/ui';
import { useBackupForm, useBackupStanding } from '@/hooks/useBackup';
import { countOf, format } from '@/utils/format';

const CONTENTS = [
  {
    icon: 'checkmark-circle',
    tone: 'up',
    lead: 'In the file:',
    text: 'your portfolio, plans, dashboards, chart lines, course progress, saved stories and settings.',
  },
  {
    icon: 'remove-circle',
    tone: 'soft',
    lead: 'Left out:',
    text: 'chats, price alerts, chart choices, stories read, your sign-in and Premium.',
  },
];

export function PassphraseField({ control, name, ...props }) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <Field
      ref={ref}
      secureTextEntry
      autoCapitalize="none"
      autoCorrect={false}
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      {...props}
    />
  );
}

function BackupSheet({ onClose }) {
  const { control, status, percent, problem, save } = useBackupForm(onClose);
  const { value: locked, onChange: setLocked } = useController({ control, name: 'locked' }).field;
  const passphrase = useWatch({ control, name: 'passphrase' });
  const locking = status === 'locking';
  const field = { control, autoComplete: 'new-password', readOnly: locking };

  return (
    <Sheet
      visible={status !== 'saving'}
      title="Back up to a file"
      footer={
        <>
          <FieldError message={problem} />
          <Button
            title={locking ? `Locking… ${format.percent(percent, { decimals: 0 })}` : 'Save backup'}
            loading={locking}
            onPress={save}
          />
        </>
      }
      onClose={onClose}
    >
      <Text tone="soft">
        Keep the file somewhere other than this device, such as a cloud drive.
      </Text>
      <Card className="gap-3">
        {CONTENTS.map(({ icon, tone, lead, text }) => (
          <View key={lead} className="flex-row gap-3">
            <Icon name={icon} tone={tone} />
            <Text variant="detail" className="flex-1">
              <Text variant="detail" weight="bold" tone="ink">
                {lead}
              </Text>{' '}
              {text}
            </Text>
          </View>
        ))}
      </Card>
      <RowGroup>
        <SwitchRow
          title="Lock with a passphrase"
          detail={
            locked
              ? 'If you forget it, nobody can open the file. Never use a wallet’s recovery phrase.'
              : 'Without one, anyone who has the file can read it.'
          }
          on={locked}
          onChange={setLocked}
        />
      </RowGroup>
      {locked && (
        <>
          <PassphraseField {...field} autoFocus name="passphrase" label="Passphrase" />
          <PassphraseField {...field} name="again" label="Type it again" onSubmitEditing={save} />
          <SheetGuard unsaved={passphrase !== ''} />
        </>
      )}
    </Sheet>
  );
}

export function BackUpRow() {
  const { last, changes } = useBackupStanding();
  const [open, setOpen] = useState(false);
  const since = changes > 0 ? ` · ${countOf(changes, 'portfolio change')} since` : '';

  return (
    <>
      <Row
        icon="download"
        title="Back up to a file"
        detail={last ? last + since : 'None yet. It’s how your data gets to a new phone.'}
        onPress={() => setOpen(true)}
      />
      {open && <BackupSheet onClose={() => setOpen(false)} />}
    </>
  );
}

/** Asks for a backup once enough work is in none. Until then it draws nothing. */
export function BackupReminder() {
  const { due, changes, putOff } = useBackupStanding();
  const [open, setOpen] = useState(false);

  return (
    <>
      {due && (
        <Card flush className="px-4 pb-4 pt-1">
          <Row
            icon="shield-checkmark"
            tone="gold"
            title={`${countOf(changes, 'change')} not backed up`}
            detail="This device has the only copy."
          />
          <View className="flex-row gap-5">
            <Button
              title="Back up now"
              variant="quiet"
              size="small"
              className="flex-1"
              onPress={() => setOpen(true)}
            />
            <Button
              title="Next week"
              label="Remind me next week"
              variant="link"
              size="small"
              onPress={putOff}
            />
          </View>
        </Card>
      )}
      {open && <BackupSheet onClose={() => setOpen(false)} />}
    </>
  );
}
