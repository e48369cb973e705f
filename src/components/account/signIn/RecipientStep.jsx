import { View } from 'react-native';

import { Button, Field, FieldError, Row, RowGroup, Segmented } from '@/components/ui';
import { useRecipientForm } from '@/hooks/account/useSignIn';
import { goBack } from '@/utils/navigation';

import { SmallPrint } from '../SmallPrint';
import { Step } from './Step';

const CHANNEL_TITLES = { mail: 'Email', sms: 'Text message' };

const FIELDS = {
  mail: {
    label: 'Email address',
    icon: 'mail',
    placeholder: 'name@example.com',
    inputMode: 'email',
    autoComplete: 'email',
  },
  sms: {
    label: 'Phone number',
    icon: 'call',
    placeholder: '+44 7700 900123',
    inputMode: 'tel',
    autoComplete: 'tel',
  },
};

export function RecipientStep({ channels, recipient, onSent }) {
  const form = useRecipientForm(recipient ?? { channel: channels[0], to: '' }, onSent);

  return (
    <Step
      title="Take Premium with you"
      message="There’s no password. We’ll send you a code to type in."
      begun={form.to !== ''}
      footer={
        <View className="-mb-3">
          <Button title="Send code" loading={form.busy} onPress={form.submit} />
          <SmallPrint lead="Signing in is optional" pages={['terms', 'privacy']} />
        </View>
      }
    >
      {channels.length > 1 && (
        <Segmented
          label="Send the code by"
          options={channels.map((value) => ({ value, title: CHANNEL_TITLES[value] }))}
          value={form.channel}
          onChange={form.setChannel}
        />
      )}
      <Field
        key={form.channel}
        {...FIELDS[form.channel]}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        value={form.to}
        error={form.error}
        onChangeText={form.setTo}
        onSubmitEditing={form.submit}
      />
      <RowGroup className="mt-3">
        <Row
          icon="diamond"
          tone="gold"
          title="Only Premium syncs"
          detail="Use your subscription on another device"
        />
        <Row
          icon="lock-closed"
          title="The rest stays here"
          detail="Your portfolio, chats and progress"
        />
      </RowGroup>
    </Step>
  );
}

/** Follows "Delete my data" on a device that had signed out of the account at `address`. */
export function DeletionStep({ address, onSent }) {
  const channel = address.includes('@') ? 'mail' : 'sms';
  const form = useRecipientForm({ channel, to: address }, onSent);

  return (
    <Step
      title="Delete your account too?"
      message="This device is wiped. You had signed out, so your account is still on the server."
      footer={
        <>
          <Button title="Sign in and delete it" loading={form.busy} onPress={form.submit} />
          <Button title="Keep the account" variant="quiet" onPress={() => goBack()} />
        </>
      }
    >
      <RowGroup>
        <Row
          icon={FIELDS[channel].icon}
          title={address}
          detail="We’ll send a code to check it’s you"
        />
        <Row
          icon="trash"
          tone="down"
          title="What it still holds"
          detail="This address, any receipt, and answers that you reported"
        />
      </RowGroup>
      <FieldError message={form.error} />
    </Step>
  );
}
