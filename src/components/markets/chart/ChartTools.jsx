import { useRef, useState } from 'react';
import { View } from 'react-native';

import { proposeAlert } from '@/components/alerts/kinds';
import {
  Button,
  Chip,
  ChipRow,
  Field,
  IconButton,
  Row,
  RowGroup,
  SectionTitle,
  Segmented,
  Sheet,
  SheetGuard,
  SwitchRow,
  Text,
} from '@/components/ui';
import { MOST_OWN_AVERAGES, overlayTitle, ownAverages, readAverage } from '@/domain/chart/overlays';
import { MOST_DRAWINGS, readLevel } from '@/domain/chart/ownMarks';
import { isTrade } from '@/domain/ledger/transaction';
import { useAmounts } from '@/hooks/portfolio/useAmounts';
import { useLedger } from '@/hooks/portfolio/useLedger';
import { useCramped } from '@/hooks/useCramped';
import { DECIMAL_MARK, format } from '@/utils/format';

const USUAL_AVERAGES = ['sma50d', 'sma200d', 'sma200w'];
const KINDS = [
  { value: 'sma', title: 'Simple' },
  { value: 'ema', title: 'Exponential' },
];
const UNITS = [
  { value: '', title: 'Candles' },
  { value: 'd', title: 'Days' },
  { value: 'w', title: 'Weeks' },
];

/** A field whose text `read` turns into a `{ value }` to add, or an `{ error }` to show. */
function AddField({ action, read, onAdd, ...field }) {
  const [{ text, error }, setEntry] = useState({ text: '' });
  const input = useRef(null);

  function add() {
    const result = read(text);
    setEntry(result.error ? { text, error: result.error } : { text: '' });
    if (result.error) input.current.focus();
    else onAdd(result.value);
  }

  return (
    <>
      <Field
        {...field}
        ref={input}
        value={text}
        error={error}
        maxLength={24}
        trailing={<Button title="Add" label={action} variant="quiet" size="small" onPress={add} />}
        onChangeText={(typed) => setEntry({ text: typed })}
        onSubmitEditing={add}
      />
      <SheetGuard unsaved={text !== ''} />
    </>
  );
}

function Averages({ choices: { overlays, toggleOverlay } }) {
  const [other, setOther] = useState(null);
  const shown = ownAverages(overlays);
  const isFull = shown.length >= MOST_OWN_AVERAGES;

  function add(name) {
    if (!overlays.includes(name)) toggleOverlay(name);
    setOther(null);
  }

  return (
    <>
      <SectionTitle title="Averages" />
      <ChipRow className="-my-1">
        {[...new Set([...USUAL_AVERAGES, ...shown])].map((name) => (
          <Chip
            key={name}
            title={overlayTitle(name)}
            selected={shown.includes(name)}
            disabled={isFull && !shown.includes(name)}
            onPress={() => toggleOverlay(name)}
          />
        ))}
        {!other && !isFull && (
          <Chip
            title="Other"
            label="Other average"
            icon="add"
            onPress={() => setOther({ kind: 'sma', unit: '' })}
          />
        )}
      </ChipRow>
      {isFull && (
        <Text variant="detail">
          The chart shows up to {MOST_OWN_AVERAGES} of these. Turn one off to add another.
        </Text>
      )}
      {other && !isFull && (
        <>
          <Segmented
            even
            label="Kind of average"
            options={KINDS}
            value={other.kind}
            onChange={(kind) => setOther({ ...other, kind })}
          />
          <Segmented
            even
            label="Counted in"
            options={UNITS}
            value={other.unit}
            onChange={(unit) => setOther({ ...other, unit })}
          />
          <AddField
            label="Length"
            action="Add average"
            inputMode="numeric"
            read={(text) => readAverage(other, text, DECIMAL_MARK)}
            onAdd={add}
          />
        </>
      )}
    </>
  );
}

function Switches({ choices: { overlays, log, change, toggleOverlay } }) {
  const { hidden } = useAmounts();
  const hasTrades = useLedger().transactions.some(isTrade);
  const switchFor = (name) => ({
    on: overlays.includes(name),
    onChange: () => toggleOverlay(name),
  });
  const trades = hasTrades
    ? 'Your buys, sells and average cost'
    : 'Shown once your Portfolio has a buy';

  return (
    <RowGroup>
      <SwitchRow
        title={overlayTitle('bands')}
        detail="How far the price usually strays"
        {...switchFor('bands')}
      />
      <SwitchRow
        title="My trades"
        detail={hidden ? 'Not shown while amounts are hidden' : trades}
        {...switchFor('trades')}
      />
      {useCramped() && (
        <SwitchRow title="Log scale" on={log} onChange={(on) => change({ log: on })} />
      )}
    </RowGroup>
  );
}

function DrawingRow({ drawing: { price, points, currency }, onAlert, onDelete }) {
  const ends = (textOf) => points.map(textOf).join(' to ');
  const title = points
    ? ends((end) => format.money(end.price, currency))
    : format.money(price, currency);
  const buttons = (
    <View className="-mr-3 flex-row">
      {!points && (
        <IconButton
          icon="notifications"
          label={`Set an alert at ${title}`}
          variant="plain"
          onPress={onAlert}
        />
      )}
      <IconButton icon="trash" label={`Delete ${title}`} variant="plain" onPress={onDelete} />
    </View>
  );
  const detail = points ? ends(({ t }) => format.date(t, 'full', { utc: true })) : 'Level';
  return <Row title={title} detail={detail} trailing={buttons} />;
}

function Drawings({ drawings: { saved, currency, isFull, start, addLevel, remove }, onClose }) {
  const afterClosing = (action) => () => {
    onClose();
    action();
  };

  return (
    <>
      <SectionTitle title="Levels and lines" />
      <RowGroup>
        <Row
          icon="locate"
          title="Pick a price"
          detail="Save it as a level, or set an alert"
          onPress={afterClosing(() => start('level'))}
        />
        {!isFull && (
          <Row
            icon="trending-up"
            title="Draw a trend line"
            onPress={afterClosing(() => start('trend'))}
          />
        )}
      </RowGroup>
      {isFull ? (
        <Text variant="detail">
          The chart keeps up to {MOST_DRAWINGS} of these. Delete one to add another.
        </Text>
      ) : (
        <AddField
          label={`Level at an exact price, in ${currency}`}
          action="Add level"
          inputMode="decimal"
          read={(text) => readLevel(text, DECIMAL_MARK)}
          onAdd={addLevel}
        />
      )}
      {saved.length > 0 && (
        <RowGroup>
          {[...saved].reverse().map((drawing) => (
            <DrawingRow
              key={drawing.id}
              drawing={drawing}
              onAlert={afterClosing(() =>
                proposeAlert({ kind: 'price', price: drawing.price, currency: drawing.currency }),
              )}
              onDelete={afterClosing(() => remove(drawing))}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}

/** The one control behind which everything beyond the plain chart waits. */
export function ChartTools({ priceChart: { choices, drawings } }) {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);

  return (
    <>
      <IconButton
        icon="options"
        label="Chart tools"
        variant="plain"
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title="Chart tools" onClose={close}>
        <Averages choices={choices} />
        <Switches choices={choices} />
        <Drawings drawings={drawings} onClose={close} />
      </Sheet>
    </>
  );
}
