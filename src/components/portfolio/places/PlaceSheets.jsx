import { useState } from 'react';

import { Button, Field, RowGroup, Sheet, SheetGuard, SwitchRow, Text } from '@/components/ui';
import { knownName, likelyKind } from '@/domain/ledger/places';
import { MAX_NAME_LENGTH } from '@/domain/ledger/transaction';
import { useAmounts } from '@/hooks/portfolio/useAmounts';
import { useCustody, useLedger } from '@/hooks/portfolio/useLedger';
import { placeText } from '@/utils/portfolioText';

import { OptionSheet } from '../OptionSheet';

const SERVICE = { icon: 'business', tone: 'gold' };

/** The icon of each kind of place. Coins with no place have no kind. */
export const markOf = ({ kind }) =>
  kind === 'wallet'
    ? { icon: 'key', tone: 'up' }
    : kind
      ? SERVICE
      : { icon: 'ellipse', tone: 'soft' };

/** Names a new place, or `place` anew. Whether it is a wallet follows the name until the user says. */
export function PlaceForm({ place, onSave, onClose, children }) {
  const { places } = useLedger();
  const [text, setText] = useState(place?.name ?? '');
  const [chosenKind, setKind] = useState(place?.kind);
  const [tried, setTried] = useState(false);
  const others = places.filter(({ name }) => name !== place?.name);
  const name = knownName(text.trim(), others);
  const namesake = others.find((other) => other.name === name);
  const kind = namesake?.kind ?? chosenKind ?? likelyKind(name);
  const save = () => (name ? onSave({ name, kind }) : setTried(true));

  return (
    <Sheet
      title={place ? 'Edit place' : 'New place'}
      footer={
        <>
          <Button title="Save place" onPress={save} />
          {children}
        </>
      }
      onClose={onClose}
    >
      <Field
        label="Name"
        placeholder="Kraken, or Hardware wallet"
        value={text}
        maxLength={MAX_NAME_LENGTH}
        autoComplete="off"
        error={tried && !name && 'Enter a name.'}
        onChangeText={setText}
        onSubmitEditing={save}
      />
      {namesake ? (
        <Text variant="detail">You already have {name}, so the two will be one place.</Text>
      ) : (
        <RowGroup>
          <SwitchRow
            title="I hold the keys"
            detail="On for your own wallet, off for an exchange or an app"
            on={kind === 'wallet'}
            onChange={(on) => setKind(on ? 'wallet' : 'service')}
          />
        </RowGroup>
      )}
      <SheetGuard unsaved={text !== (place?.name ?? '') || chosenKind !== place?.kind} />
    </Sheet>
  );
}

/** Picks a place, or makes one. `onChange` gets its `{ name, kind }`, or null for no place. */
export function PlacePicker({ title, value, onChange, onClose }) {
  const { balances } = useCustody();
  const { btc } = useAmounts();
  const named = balances.filter(({ name }) => name !== null);
  const [adding, setAdding] = useState(named.length === 0 && value === null);

  function add(place) {
    onChange(place);
    onClose();
  }
  if (adding) return <PlaceForm onSave={add} onClose={onClose} />;

  const isUnsaved = value !== null && !named.some(({ name }) => name === value);
  const places = [
    ...(isUnsaved ? [{ name: value, kind: likelyKind(value) }] : []),
    ...named,
    balances.find(({ name }) => name === null) ?? { name: null },
  ];
  return (
    <OptionSheet
      title={title}
      options={places.map((place) => ({
        ...markOf(place),
        value: place,
        title: placeText(place.name),
        detail: place.sats === undefined ? undefined : btc(place.sats),
      }))}
      value={places.find(({ name }) => name === value)}
      footer={
        <Button title="New place" icon="add" variant="quiet" onPress={() => setAdding(true)} />
      }
      onChange={({ name, kind }) => name !== value && onChange(name && { name, kind })}
      onClose={onClose}
    />
  );
}
