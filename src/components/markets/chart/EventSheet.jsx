import { View } from 'react-native';

import { AskAbout } from '@/components/assistant/AskAbout';
import { Badge, RowGroup, Sheet, Text } from '@/components/ui';
import { countOf, format } from '@/utils/format';

const KINDS = {
  halving: { title: 'Halving', tone: 'gold' },
  protocol: { title: 'Technology' },
  market: { title: 'Market' },
  policy: { title: 'Policy' },
  institution: { title: 'Institutions' },
  etf: { title: 'ETF' },
  failure: { title: 'Failure', tone: 'down' },
};

/** The stories behind a marker. */
export function EventSheet({ events, onClose }) {
  return (
    <Sheet
      title={events.length > 1 ? countOf(events.length, 'event') : 'What happened'}
      onClose={onClose}
    >
      <RowGroup>
        {events.map(({ id, date, kind, label, story }) => (
          <View key={id} className="gap-1.5 pb-3 pt-4">
            <View className="flex-row flex-wrap items-center gap-2">
              <Badge {...KINDS[kind]} />
              <Text variant="detail">{format.date(date)}</Text>
            </View>
            <Text variant="subtitle" role="heading" aria-level={3}>
              {label}
            </Text>
            <Text tone="soft">{story}</Text>
            <AskAbout
              about={{ kind: 'event', id }}
              question={`Tell me more: ${label}`}
              onAsk={onClose}
            />
          </View>
        ))}
      </RowGroup>
    </Sheet>
  );
}
