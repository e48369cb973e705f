import { Banner, Button, Row, RowGroup, Sheet, Text } from '@/components/ui';

const WARNINGS = {
  phrase: {
    title: 'That looks like a recovery phrase',
    message: 'Whoever has those words can take every coin in the wallet.',
  },
  restOfPhrase: {
    title: 'That looks like a recovery phrase',
    message:
      'An earlier message held part of it. That one had been sent, and is now erased from this chat. Whoever has all the words can take every coin in the wallet.',
  },
  key: {
    title: 'That looks like a private key',
    message: 'Whoever has that key can take the coins that it guards.',
  },
  possibleKey: {
    title: 'Is that a private key?',
    message:
      'A private key and a transaction id can look the same. An id is safe to share, but whoever has a key can take its coins.',
  },
};

export function SecretSheet({ kind, clear, edit, sendAnyway }) {
  const { title, message } = WARNINGS[kind];
  const footer = (
    <>
      <Button title="Clear the message" onPress={clear} />
      {kind === 'possibleKey' ? (
        <Button title="It’s a transaction id. Send it" variant="quiet" onPress={sendAnyway} />
      ) : (
        <Button title="Edit it" variant="quiet" onPress={edit} />
      )}
    </>
  );

  return (
    <Sheet title={title} footer={footer} onClose={edit}>
      <Banner icon="shield-checkmark" tone="up" message="Your message was not sent or saved." />
      <Text>{message}</Text>
      <RowGroup>
        <Row
          icon="hand-left"
          tone="gold"
          title="Anyone who asks is a scammer"
          detail="No support team needs it, and neither does Satlight."
        />
        <Row
          icon="swap-horizontal"
          tone="down"
          title="Already shared it?"
          detail="Make a new wallet and move your coins there now."
        />
      </RowGroup>
    </Sheet>
  );
}
