import { useState } from 'react';

import { DefinitionSheet } from '@/components/reading/DefinitionSheet';
import { Resource, Row, RowGroup, SectionTitle, Sheet } from '@/components/ui';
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

export function ScamSheet({ onClose }) {
  const glossary = useGlossary();
  const [topicId, setTopicId] = useState(null);

  return (
    <Sheet tall title="Scam help" onClose={onClose}>
      <RowGroup>
        {FIRST_STEPS.map(({ id, ...row }) => (
          <Row key={id} {...row} onPress={() => setTopicId(id)} />
        ))}
      </RowGroup>
      <SectionTitle title="Common scams" />
      <Resource ownAsOf of={glossary} what="the scams">
        {({ items }) => (
          <RowGroup>
            {items.filter(isListedScam).map(({ id, title, definition }) => (
              <Row key={id} title={title} detail={definition} onPress={() => setTopicId(id)} />
            ))}
          </RowGroup>
        )}
      </Resource>
      {topicId && (
        <DefinitionSheet topicId={topicId} onClose={() => setTopicId(null)} onLeave={onClose} />
      )}
    </Sheet>
  );
}
