import { clsx } from 'clsx';
import { useState } from 'react';
import { View } from 'react-native';

import { AsOf, Icon, Segmented, Sheet, Text, Touchable } from '@/components/ui';
import { afterKey, convert, entrySchema, roundSums } from '@/domain/dashboards/converter';
import { useQuote } from '@/hooks/useMarket';
import { useMoney } from '@/hooks/useMoney';
import { DECIMAL_MARK, format } from '@/utils/format';
import { openTab } from '@/utils/navigation';

import { Figure, useTwoPanes } from '../frame/parts';
import { ResourceCard } from '../frame/WidgetCard';

const KEY_ROWS = [[...'123'], [...'456'], [...'789'], ['.', '0', 'delete']];
const KEY_LABELS = { '.': 'Decimal point', delete: 'Delete the last digit' };
const LONG_FIGURE = 13;

const moneyText = (money, currency) =>
  Number.isInteger(money)
    ? format.money(money, currency, { decimals: 0 })
    : format.price(money, currency);

/** The amount that was given, and what it comes to. */
function sidesOf({ unit, money, sats, currency }) {
  const inMoney = { text: moneyText(money, currency), short: format.compact(money, { currency }) };
  const inSats = { text: format.sats(sats), short: `${format.compact(sats)} sats` };
  if (unit === 'money') return [inMoney, inSats];
  return [unit === 'btc' ? { text: format.btc(sats) } : inSats, inMoney];
}

const thirdUnitText = ({ unit, sats }) => (unit === 'btc' ? format.sats(sats) : format.btc(sats));

function Small({ amount }) {
  const [given, result] = sidesOf(amount);
  const { unit, sats } = amount;
  return (
    <View accessible className="grow justify-between gap-2">
      <View>
        <Text variant="detail" figure>
          {given.text} =
        </Text>
        {unit === 'money' ? (
          // With its unit on the same line, a small phone would have to round the number.
          <>
            <Figure short={format.compact(sats)}>{format.sats(sats, { unit: false })}</Figure>
            <Text variant="detail">sats</Text>
          </>
        ) : (
          <Figure short={result.short}>{result.text}</Figure>
        )}
      </View>
      <View className="flex-row items-center justify-between gap-1">
        <Text variant="caption" figure className="shrink">
          {thirdUnitText(amount)}
        </Text>
        <Icon name="keypad" size={16} />
      </View>
    </View>
  );
}

function Medium({ amount, sums, onChange }) {
  const { unit, money, currency } = amount;
  const [given, result] = sidesOf(amount);
  return (
    <View className="grow justify-between gap-3">
      <View accessible className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Figure upTo="title" share={0.36} tone="soft" short={given.short}>
          {given.text}
        </Figure>
        <Icon name="arrow-forward" />
        <View className="items-end">
          <Figure share={0.52} short={result.short}>
            {result.text}
          </Figure>
          <Text variant="caption" figure>
            {thirdUnitText(amount)}
          </Text>
        </View>
      </View>
      <Segmented
        label="Amount"
        options={sums.map((value) => ({ value, title: format.compact(value, { currency }) }))}
        value={unit === 'money' && money}
        onChange={(sum) => onChange({ unit: 'money', typed: String(sum) })}
      />
    </View>
  );
}

function Keypad({ onKey }) {
  return (
    <View className="-m-1 grow">
      {KEY_ROWS.map((keys) => (
        <View key={keys[0]} className="grow flex-row">
          {keys.map((key) => (
            // The gaps belong to the keys, so that a near miss does not open the card behind.
            <Touchable
              key={key}
              repeatable
              label={KEY_LABELS[key]}
              className="flex-1 p-1"
              onPress={() => onKey(key)}
            >
              <View className="min-h-11 grow items-center justify-center rounded-control bg-tint">
                {key === 'delete' ? (
                  <Icon name="backspace" size={24} tone="ink" />
                ) : (
                  <Text variant="title">{key === '.' ? DECIMAL_MARK : key}</Text>
                )}
              </View>
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

function UnitRow({ title, figure, selected, onPress }) {
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      className={clsx(
        'min-h-11 grow flex-row flex-wrap content-center items-center gap-x-2 rounded-control border px-4 py-1.5',
        selected ? 'border-brand' : 'border-line',
      )}
      onPress={onPress}
    >
      <Text variant="detail" weight="bold" tone={selected ? 'brand' : 'soft'}>
        {title}
      </Text>
      <Text
        figure
        variant={figure.length > LONG_FIGURE ? 'body' : 'title'}
        weight="heavy"
        tone={selected ? 'brand' : 'ink'}
        className="shrink grow text-right"
      >
        {figure}
      </Text>
    </Touchable>
  );
}

/** The three units and the keypad. The first key after a unit is chosen starts a new amount. */
function Calculator({ amount, beside, onChange }) {
  const { typed, money, sats, currency, price } = amount;
  const [{ unit, typing }, setField] = useState({ unit: amount.unit, typing: false });
  const rows = [
    { id: 'money', title: currency, figure: moneyText(money, currency) },
    { id: 'sats', title: 'Sats', figure: format.sats(sats, { unit: false }) },
    { id: 'btc', title: 'BTC', figure: format.btc(sats, { unit: false }) },
  ];
  const [whole, ...fraction] = typed.split('.');
  const asTyped = [format.number(Number(whole)), ...fraction].join(DECIMAL_MARK);

  function press(key) {
    onChange({ unit, typed: afterKey({ unit, typed: typing ? typed : '0' }, key) });
    setField({ unit, typing: true });
  }

  return (
    <View className={clsx('grow gap-3', beside && 'flex-row gap-x-6')}>
      <View className={clsx('gap-2', beside ? 'flex-1' : 'grow-[0.4]')}>
        <View
          role="radiogroup"
          aria-label="Unit to type in"
          aria-live="polite"
          className="grow gap-2"
        >
          {rows.map(({ id, title, figure }) => (
            <UnitRow
              key={id}
              title={title}
              figure={typing && id === unit ? asTyped : figure}
              selected={id === unit}
              onPress={() => setField({ unit: id, typing: false })}
            />
          ))}
        </View>
        <Text variant="caption" className="text-center">
          1 BTC = {format.money(price, currency)}, before fees
        </Text>
      </View>
      <View className={beside ? 'flex-1' : 'grow'}>
        <Keypad onKey={press} />
      </View>
    </View>
  );
}

function Full(props) {
  return <Calculator {...props} beside={useTwoPanes()} />;
}

function ConverterWidget({ size, config, onConfigure }) {
  const quote = useQuote();
  const { currency, rate } = useMoney();
  const [keypadOpen, setKeypadOpen] = useState(false);
  const Design = { S: Small, M: Medium, Full }[size];

  const sums = roundSums(rate);
  const entry = config.typed ? config : { unit: 'money', typed: String(sums[1]) };
  const price = quote.data && quote.data.priceUsd * rate;
  const amount = price && { ...entry, ...convert(entry, price), currency, price };

  return (
    <>
      <ResourceCard
        of={quote}
        what="the price"
        title="Convert"
        onOpen={amount && size !== 'Full' ? () => setKeypadOpen(true) : undefined}
      >
        {() => <Design amount={amount} sums={sums} onChange={onConfigure} />}
      </ResourceCard>
      {keypadOpen && amount && (
        <Sheet title="Sats converter" onClose={() => setKeypadOpen(false)}>
          <AsOf resource={quote} />
          <Calculator amount={amount} onChange={onConfigure} />
        </Sheet>
      )}
    </>
  );
}

export const converter = {
  id: 'converter',
  title: 'Sats converter',
  detail: 'Money to sats and back',
  icon: 'calculator',
  firstSize: 'M',
  configSchema: entrySchema,
  open: () => openTab('/markets'),
  Content: ConverterWidget,
};
