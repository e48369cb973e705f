import { useState } from 'react';
import { View } from 'react-native';

import {
  Button,
  Chip,
  ChipRow,
  Icon,
  Row,
  RowGroup,
  SectionTitle,
  Segmented,
  SwitchRow,
  Text,
  Touchable,
} from '@/components/ui';
import { linesText } from '@/domain/csv/drafts';
import { choicesFor } from '@/domain/csv/moves';
import { hasPrice, moneyOf } from '@/domain/ledger/transaction';
import { useAmounts } from '@/hooks/portfolio/useAmounts';
import { countOf, format } from '@/utils/format';
import { REASONS, TYPES } from '@/utils/portfolioText';

import { OptionSheet } from '../OptionSheet';
import { TransactionRow } from '../TransactionRow';

const FIRST_SHOWN = 3;
const MORE_SHOWN = 50;

/** A titled list that shows its first few items. `action` applies to them all. */
function Section({ title, note, hint, action, items, children: draw }) {
  const [shown, setShown] = useState(FIRST_SHOWN);
  if (items.length === 0) return null;
  return (
    <View className="gap-2 pt-1">
      <View>
        <SectionTitle title={title} note={note}>
          {action && <Button variant="link" size="small" {...action} />}
        </SectionTitle>
        {hint && <Text variant="detail">{hint}</Text>}
      </View>
      <RowGroup>
        {items.slice(0, shown).map((item) => draw(item))}
        {shown < items.length && (
          <Button
            title={`Show more (${format.number(items.length - shown)})`}
            variant="link"
            size="small"
            onPress={() => setShown(shown + MORE_SHOWN)}
          />
        )}
      </RowGroup>
    </View>
  );
}

function Doubt({ doubt, answer, onAnswer }) {
  const { transaction, line, quotedPrice, marketPrice, firstClose } = doubt;
  const own = transaction.price ?? 0;
  const price = (amount) => format.price(amount, transaction.currency);
  const reasons = [
    quotedPrice &&
      `its total gives ${price(transaction.price)} a BTC, but its price says ${price(quotedPrice)}`,
    marketPrice && `Bitcoin was near ${price(marketPrice)} that day`,
    firstClose && `it has no price, and ours begin on ${format.date(firstClose.date)}`,
  ];
  const options = [
    { title: `${firstClose ? 'Use' : 'Keep'} ${price(own)}`, value: own },
    ...[...new Set([quotedPrice, marketPrice, firstClose?.price])]
      .filter(Boolean)
      .map((value) => ({ title: `Use ${price(value)}`, value })),
    { title: 'Leave out', value: null },
  ];

  return (
    <View className="pb-2">
      <TransactionRow transaction={transaction} />
      <Text variant="detail" weight="bold" tone="gold">
        Line {line}: {reasons.filter(Boolean).join(', and ')}.
      </Text>
      <ChipRow>
        {options.map(({ title, value }) => (
          <Chip
            key={value}
            title={title}
            selected={answer === value}
            onPress={() => onAnswer(value)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

export function Doubts({ doubts, unanswered, choices, choose }) {
  // Rows with no price are answered together only once the others have been.
  const priced = unanswered.filter(({ firstClose }) => !firstClose);
  const [alike, title] =
    priced.length > 0 ? [priced, 'Keep them all'] : [unanswered, 'Use 0 for all'];
  const keepAll = () =>
    choose(
      'prices',
      Object.fromEntries(alike.map(({ transaction: { id, price } }) => [id, price ?? 0])),
    );
  return (
    <Section
      title="Are these prices right?"
      hint={
        doubts.length > FIRST_SHOWN &&
        'If many are off, the coin, the unit or the currency may be read wrongly.'
      }
      action={alike.length > 1 && { title, onPress: keepAll }}
      items={doubts}
    >
      {(doubt) => (
        <Doubt
          key={doubt.transaction.id}
          doubt={doubt}
          answer={choices.prices[doubt.transaction.id]}
          onAnswer={(price) => choose('prices', { [doubt.transaction.id]: price })}
        />
      )}
    </Section>
  );
}

const SAME_OR_NOT = [
  { value: true, title: 'Count once' },
  { value: false, title: 'Keep both' },
];

export function NearMatches({ nearMatches, choose }) {
  const { btc, money } = useAmounts();
  const allSame = nearMatches.every(({ isSame }) => isSame);
  const flipAll = () =>
    choose('twins', Object.fromEntries(nearMatches.map(({ row }) => [row.id, !allSame])));

  function describe(twin) {
    const amount = hasPrice(twin) && moneyOf(twin);
    const worth = amount ? ` for ${money(amount, twin.currency)}` : '';
    return `${TYPES[twin.type].past.toLowerCase()} ${btc(twin.sats)}${worth} on ${format.date(twin.date)}`;
  }

  return (
    <Section
      title="Perhaps already there"
      action={
        nearMatches.length > 1 && {
          title: allSame ? 'Keep both of all' : 'Count all once',
          onPress: flipAll,
        }
      }
      items={nearMatches}
    >
      {({ row, twin, isSame }) => (
        <View key={row.id} className="pb-3">
          <TransactionRow transaction={row} />
          <Text variant="detail" className="pb-2">
            Your portfolio says that you {describe(twin)}.
          </Text>
          <Segmented
            even
            label={`The match of ${format.date(row.date)}`}
            options={SAME_OR_NOT}
            value={isSame}
            onChange={(same) => choose('twins', { [row.id]: same })}
          />
        </View>
      )}
    </Section>
  );
}

function choiceTitle({ type, from, toPlace, label }) {
  if (type === 'transfer') return from ? `Moved from ${from}` : `Moved to ${toPlace}`;
  if (type === 'receive')
    return label ? `Received: ${REASONS[label].toLowerCase()}` : 'Received, not as income';
  return (
    { buy: 'Bought, at that day’s price', sell: 'Sold, at that day’s price' }[type] ??
    TYPES[type].title
  );
}

function MoveSheet({ move: { half, reading }, moves, places, choose, onClose }) {
  const [forAll, setForAll] = useState(false);
  const [now] = reading;
  const alike = moves.filter(
    (other) =>
      other.half.half === half.half &&
      other.half.place === half.place &&
      other.reading[0].type === now.type &&
      other.reading[0].half === now.half,
  );
  const options = choicesFor(half, places).map((value) => ({ value, title: choiceTitle(value) }));
  const current = choiceTitle({ ...now, from: half.half === 'deposit' && now.place });
  const targets = forAll ? alike.map((each) => each.half) : [half];

  return (
    <OptionSheet
      title={`What was this ${half.half}?`}
      options={options}
      value={options.find(({ title }) => title === current)?.value}
      onChange={(choice) =>
        choose('moves', Object.fromEntries(targets.map(({ id }) => [id, choice])))
      }
      onClose={onClose}
    >
      {alike.length > 1 && (
        <RowGroup>
          <SwitchRow
            title={`Change all ${format.number(alike.length)} like it`}
            on={forAll}
            onChange={setForAll}
          />
        </RowGroup>
      )}
    </OptionSheet>
  );
}

export function Moves({ moves, after, choose }) {
  const [editing, setEditing] = useState(null);
  return (
    <>
      <Section
        title="Deposits and withdrawals"
        hint="This is how each is read. Tap one to change it."
        items={moves}
      >
        {(move) => (
          <Touchable
            key={move.half.id}
            className="flex-row items-center gap-2"
            onPress={() => setEditing(move)}
          >
            <View className="flex-1">
              {move.reading.map((part) => (
                <TransactionRow key={part.id} transaction={part} figure={false} />
              ))}
            </View>
            <Icon name="chevron-forward" size={18} tone="soft" />
          </Touchable>
        )}
      </Section>
      {editing && (
        <MoveSheet
          move={editing}
          moves={moves}
          places={after.places}
          choose={choose}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
}

export function Additions({ additions }) {
  const rest = additions.filter(({ half }) => !half);
  const span = new Set([rest[0]?.date, rest.at(-1)?.date].filter(Boolean));
  return (
    <Section
      title="Will be added"
      note={[...span].map((date) => format.date(date)).join(' to ')}
      items={rest}
    >
      {(transaction) => <TransactionRow key={transaction.id} transaction={transaction} />}
    </Section>
  );
}

export function Skips({ skips }) {
  return (
    <Section title="Will be skipped" items={skips}>
      {({ label, count, lines }) => (
        <Row key={label} title={label} detail={linesText(lines)} value={countOf(count, 'row')} />
      )}
    </Section>
  );
}
