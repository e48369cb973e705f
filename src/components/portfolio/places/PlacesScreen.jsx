import { satsToBtc } from '@satlight/core/money';
import { useState } from 'react';
import { View } from 'react-native';

import { AgeNotices, Header, Screen } from '@/components/shell';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  ProgressRing,
  Resource,
  Row,
  RowGroup,
  Text,
} from '@/components/ui';
import { placeChange } from '@/domain/ledger/places';
import { useAmounts } from '@/hooks/portfolio/useAmounts';
import { useCustody, useLedgerChange } from '@/hooks/portfolio/useLedger';
import { usePortfolio } from '@/hooks/portfolio/usePortfolio';
import { placeText } from '@/utils/portfolioText';

import { addTransfer } from '../routes';
import { markOf, PlaceForm } from './PlaceSheets';

function OwnShare({ ownPct, ownSats, total }) {
  const { btc } = useAmounts();
  return (
    <Card variant="feature" className="min-h-[108px] flex-row items-center gap-3">
      <View className="flex-1">
        <Text variant="eyebrow" tone="onFeatureSoft">
          In your own custody
        </Text>
        <Text variant="title" tone="onFeature" figure>
          {btc(ownSats)}
        </Text>
        <Text variant="detail" tone="onFeatureSoft" figure>
          of {total}
        </Text>
      </View>
      {ownPct !== null && <ProgressRing onFeature label="In your own custody" percent={ownPct} />}
    </Card>
  );
}

function Balances({ custody }) {
  const { price, figures, text, quote } = usePortfolio();
  const { btc, whole } = useAmounts();
  const change = useLedgerChange();
  const [editing, setEditing] = useState(null);

  function save(place, message) {
    setEditing(null);
    change(placeChange(custody.ledger, editing.name, place), { message, undoable: true });
  }

  return (
    <>
      <OwnShare {...custody} total={text.btc} />
      {custody.balances
        .filter(({ sats }) => sats < 0)
        .map(({ name, sats }) => (
          <Banner
            key={name}
            icon="alert-circle"
            message={
              name === null
                ? `${btc(-sats)} left without naming a place. Edit those transactions to say where from.`
                : `${btc(-sats)} more left ${name} than arrived. A buy or a transfer to it is missing.`
            }
          />
        ))}
      <RowGroup>
        {custody.balances.map((place) => (
          <Row
            key={place.name}
            {...markOf(place)}
            title={placeText(place.name)}
            detail={`${btc(place.sats)}${place.kind === 'tradesOnly' ? '\nIts file listed no withdrawals' : ''}`}
            value={price ? whole(satsToBtc(place.sats) * price, figures.currency) : undefined}
            // The values stay in a column, though this row has no chevron.
            trailing={place.name === null ? <View className="w-[18px]" /> : undefined}
            onPress={place.name === null ? undefined : () => setEditing(place)}
          />
        ))}
      </RowGroup>
      <Resource of={quote} what="the price" skeleton={null}>
        {() => null}
      </Resource>
      <Text variant="caption">
        Bitcoin is in your own custody when you hold its keys. At an exchange or in an app, the
        company holds them for you.
      </Text>
      {editing && (
        <PlaceForm
          place={editing}
          onSave={(place) => save(place, 'Place saved')}
          onClose={() => setEditing(null)}
        >
          <Button
            title="Remove place"
            variant="danger"
            onPress={() => save({ name: null }, 'Place removed. Its transactions are kept.')}
          />
        </PlaceForm>
      )}
    </>
  );
}

export function PlacesScreen() {
  const custody = useCustody();
  const hasPlaces = custody.ledger.places.length > 0;
  return (
    <Screen
      header={<Header title="Places" backTo="/portfolio" market={hasPlaces} />}
      notices={hasPlaces && <AgeNotices />}
      footer={<Button title="Record a transfer" icon="arrow-forward" onPress={addTransfer} />}
    >
      {hasPlaces ? (
        <Balances custody={custody} />
      ) : (
        <EmptyState
          icon="key"
          title="Where is your bitcoin?"
          message="Give a transaction a place, such as an exchange or a wallet, to see each one’s balance."
        />
      )}
    </Screen>
  );
}
