import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { DefinitionSheet } from '@/components/reading/DefinitionSheet';
import { Resource, Row, RowGroup, SectionTitle, Tile } from '@/components/ui';
import { useGlossary } from '@/hooks/useGlossary';

const FIRST_STEPS = [
  { id: 'spotting-scams', icon: 'eye', title: 'Is this a scam?', detail: 'The signs to look for' },
  {
    id: 'after-a-scam',
    icon: 'medkit',
    tone: 'down',
    title: 'I’ve been scammed',
    detail: 'What to do first',
  },
  {
    id: 'exposed-recovery-phrase',
    icon: 'key',
    tone: 'gold',
    title: 'I shared my recovery phrase',
    detail: 'How to protect what is left',
  },
];

const isListedScam = ({ id, scam }) => scam && !FIRST_STEPS.some((step) => step.id === id);

function ScamList({ onOpen }) {
  const glossary = useGlossary();

  return (
    <>
      <RowGroup>
        {FIRST_STEPS.map(({ id, ...row }) => (
          <Row key={id} {...row} onPress={() => onOpen(id)} />
        ))}
      </RowGroup>
      <SectionTitle title="Common scams" />
      <Resource ownAsOf of={glossary} what="the scams">
        {({ items }) => (
          <RowGroup>
            {items.filter(isListedScam).map(({ id, title, definition }) => (
              <Row key={id} title={title} detail={definition} onPress={() => onOpen(id)} />
            ))}
          </RowGroup>
        )}
      </Resource>
    </>
  );
}

function ScamSheet({ onClose }) {
  return (
    <DefinitionSheet title="Scam help" onClose={onClose}>
      {(openTopic) => <ScamList onOpen={openTopic} />}
    </DefinitionSheet>
  );
}

/** The help that takes no message. */
export function AlwaysOpen() {
  const [showingScams, setShowingScams] = useState(false);

  return (
    <View className="flex-row flex-wrap gap-3">
      <Tile
        icon="book"
        title="Definitions"
        detail="Look up a term"
        onPress={() => router.navigate('/search')}
      />
      <Tile
        icon="shield-checkmark"
        tone="gold"
        title="Scam help"
        detail="What to do"
        onPress={() => setShowingScams(true)}
      />
      {showingScams && <ScamSheet onClose={() => setShowingScams(false)} />}
    </View>
  );
}
