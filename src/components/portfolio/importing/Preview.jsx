import { sum } from 'd3-array';
import { useState } from 'react';
import { View } from 'react-native';

import { CurrencySheet } from '@/components/preferences/CurrencySheet';
import { LeaveGuard, Screen } from '@/components/shell';
import {
  Banner,
  Button,
  Card,
  Chip,
  ChipRow,
  Icon,
  Row,
  Stat,
  StatRow,
  Text,
} from '@/components/ui';
import { useAmounts } from '@/hooks/portfolio/useAmounts';
import { useImportPreview } from '@/hooks/portfolio/useImport';
import { countOf, format } from '@/utils/format';
import { placeText, refusalText } from '@/utils/portfolioText';

import { PlacePicker } from '../places/PlaceSheets';
import { OpeningBuySheet } from './OpeningBuySheet';
import { Additions, Doubts, Moves, NearMatches, Skips } from './PreviewLists';

function Change({ title, before, after }) {
  return (
    <View accessible aria-label={`${title}: ${before} before, ${after} after`} role="group">
      <Text variant="eyebrow" tone="onFeatureSoft">
        {title}
      </Text>
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text tone="onFeatureSoft" figure>
          {before}
        </Text>
        <Icon name="arrow-forward" size={16} tone="onFeatureSoft" />
        <Text variant="title" tone="onFeature" figure>
          {after}
        </Text>
      </View>
    </View>
  );
}

function BeforeAndAfter({ standing: { currency, before, after }, refusal }) {
  const { btc, money } = useAmounts();
  return (
    <Card variant="feature" className="gap-3">
      <Change
        title="Bitcoin held"
        before={btc(before.sats)}
        after={btc(after.sats + (refusal?.missing ?? 0))}
      />
      <Change
        title="Spent on buys"
        before={money(before.spent, currency)}
        after={money(after.spent, currency)}
      />
    </Card>
  );
}

/** The file, what becomes of its rows, and the choices about it as a whole. */
function FileCard({ step: { file, reading, mapping, choosePlace, openMapper }, preview }) {
  const [choosingPlace, setChoosingPlace] = useState(false);
  const place = reading.place?.name ?? null;
  return (
    <Card flush className="px-4 pb-2">
      <Row icon="document-text" title={file.name} detail={`Read as: ${reading.layout.name}`} />
      <StatRow>
        <Stat
          label="To add"
          value={format.number(preview.additions.length)}
          tone={preview.additions.length > 0 ? 'up' : undefined}
        />
        <Stat label="Already there" value={format.number(preview.alreadyThere)} />
        <Stat label="Skipped" value={format.number(sum(reading.skips, ({ count }) => count))} />
      </StatRow>
      <ChipRow className="pt-2">
        {!reading.namesPlaces && (
          <Chip
            icon="location"
            title={placeText(place)}
            label={`Place, ${placeText(place)}`}
            iconAfter="chevron-down"
            onPress={() => setChoosingPlace(true)}
          />
        )}
        {mapping && <Chip icon="grid" title="Change columns" onPress={openMapper} />}
      </ChipRow>
      {choosingPlace && (
        <PlacePicker
          title="Where is this bitcoin kept?"
          value={place}
          onChange={choosePlace}
          onClose={() => setChoosingPlace(false)}
        />
      )}
    </Card>
  );
}

function UnnamedCurrency({ currency, preview: { asksCurrency, ownCurrency }, onChange }) {
  const [choosing, setChoosing] = useState(false);
  const said = `The file names no currency, so it is read in ${currency === 'USD' ? 'US dollars' : currency}.`;
  return (
    <>
      {asksCurrency ? (
        <Card variant="chosen" className="gap-1">
          <Text weight="bold">Which currency is this?</Text>
          <Text variant="detail">{said}</Text>
          <ChipRow>
            <Chip accent title={`Yes, ${currency}`} onPress={() => onChange(currency)} />
            <Chip accent title={`No, ${ownCurrency}`} onPress={() => onChange(ownCurrency)} />
            <Chip title="Another" onPress={() => setChoosing(true)} />
          </ChipRow>
        </Card>
      ) : (
        <Banner icon="cash" tone="brand" message={said}>
          <Button
            title="Change"
            label="Change the currency"
            variant="link"
            size="small"
            onPress={() => setChoosing(true)}
          />
        </Banner>
      )}
      <CurrencySheet
        visible={choosing}
        value={currency}
        onChange={onChange}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}

function Notices({ reading, preview: { changes, alreadyThere, updated, pricesUnchecked } }) {
  const nothingToAdd =
    alreadyThere > 0
      ? 'Nothing to add: everything in this file is already in your portfolio.'
      : 'Nothing to add: no row of this file moves bitcoin.';
  const notices = [
    updated > 0 &&
      `${countOf(updated, 'transaction')} that you already have will take this file’s details.`,
    pricesUnchecked &&
      'Past prices couldn’t be loaded, so the file’s weren’t checked against the market.',
    ...reading.notices,
  ];
  return (changes === 0 ? [nothingToAdd] : notices)
    .filter(Boolean)
    .map((message) => <Banner key={message} icon="information-circle" message={message} />);
}

function blockText({ refusal, failure }) {
  if (refusal?.kind !== 'shortfall') return refusal ? refusalText(refusal) : failure;
  return `${format.btc(refusal.missing)} more leaves than you held, first on ${format.date(refusal.date)}. Import your earlier history first, or add an opening buy.`;
}

export function Preview({ header, step }) {
  const { reading, answer, chooseFile, busy } = step;
  const preview = useImportPreview(step);
  const { refusal, open, changes, saving, checkingPrices, confirm } = preview;
  const [opening, setOpening] = useState(false);
  const blocked = blockText(preview);

  function mainAction() {
    if (checkingPrices) return { title: 'Checking prices…', loading: true };
    if (open > 0) return { title: `Answer ${countOf(open, 'question')} first`, disabled: true };
    if (refusal?.kind === 'shortfall')
      return { title: 'Add an opening buy', onPress: () => setOpening(true) };
    return {
      title: `${preview.additions.length > 0 ? 'Import' : 'Update'} ${countOf(changes, 'transaction')}`,
      disabled: Boolean(refusal),
      onPress: () => confirm(),
    };
  }

  return (
    <Screen
      header={header}
      footer={
        <>
          {changes > 0 && <Button loading={saving} {...mainAction()} />}
          <Button
            title="Choose another file"
            variant={changes > 0 ? 'link' : 'quiet'}
            disabled={saving}
            loading={busy}
            onPress={chooseFile}
          />
        </>
      }
    >
      {changes > 0 && <BeforeAndAfter {...preview} />}
      {blocked && <Banner icon="alert-circle" tone="down" message={blocked} />}
      {reading.namesNoCurrency && (
        <UnnamedCurrency
          currency={reading.currency}
          preview={preview}
          onChange={(currency) => answer({ currency })}
        />
      )}
      <Doubts {...preview} />
      <FileCard step={step} preview={preview} />
      <Notices reading={reading} preview={preview} />
      <NearMatches {...preview} />
      <Moves {...preview} />
      <Additions {...preview} />
      <Skips skips={reading.skips} />
      <LeaveGuard unsaved={preview.unsaved} />
      {opening && (
        <OpeningBuySheet
          preview={preview}
          busy={saving}
          onConfirm={confirm}
          onClose={() => setOpening(false)}
        />
      )}
    </Screen>
  );
}
