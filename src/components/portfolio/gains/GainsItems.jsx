import { extent } from 'd3-array';

import { Row, Text } from '@/components/ui';
import { useAmounts } from '@/hooks/portfolio/useAmounts';
import { countOf, format } from '@/utils/format';
import { REASONS } from '@/utils/portfolioText';
import { toneOf } from '@/utils/tone';

import { CoinRow } from '../TransactionRow';

function heldText({ parts, rules }) {
  if (rules) return `Matched with: ${rules.join(', ')}`;
  const [least, most] = extent(parts, ({ daysHeld }) => daysHeld);
  const days = `${least === most ? '' : `${format.number(least)} to `}${countOf(most, 'day')}`;
  const over = parts.filter(({ overAYear }) => overAYear).length;
  const term = over === 0 ? '' : `, ${over < parts.length ? 'partly ' : ''}over a year`;
  return `Held ${days}${term}`;
}

function Disposal({ item, currency }) {
  const { money } = useAmounts();
  const { type, sats, date, proceeds, cost, gain } = item;
  return (
    <CoinRow
      type={type}
      sats={sats}
      icon={undefined}
      detail={[
        `${format.date(date)}${type === 'fee' ? ' · network fee' : ''}`,
        `Proceeds\u00a0${money(proceeds, currency)} · cost\u00a0${money(cost, currency)}`,
        heldText(item),
      ].join('\n')}
      figure={money(gain, currency, { signed: true })}
      figureTone={toneOf(gain)}
    />
  );
}

function Income({ item: { type, sats, date, label, value }, currency }) {
  const { money } = useAmounts();
  return (
    <CoinRow
      type={type}
      sats={sats}
      detail={`${format.date(date)} · ${REASONS[label]}`}
      figure={money(value, currency)}
    />
  );
}

function Gift({ item: { type, sats, date, cost, proceeds }, currency }) {
  const { money } = useAmounts();
  return (
    <CoinRow
      type={type}
      sats={sats}
      detail={`${format.date(date)}\nCost\u00a0${money(cost, currency)} · market\u00a0value\u00a0${money(proceeds, currency)}`}
    />
  );
}

function Lot({ item: { sats, acquired, place, cost, overAYear, overAYearFrom }, currency }) {
  const { btc, money } = useAmounts();
  const age =
    acquired &&
    `${overAYear ? 'Over a year since' : 'Passes a year on'} ${format.date(overAYearFrom)}`;
  const origin = [acquired ? format.date(acquired) : 'Section 104 pool', place]
    .filter(Boolean)
    .join(' · ');
  return (
    <Row
      title={btc(sats)}
      detail={age ? `${origin}\n${age}` : origin}
      trailing={
        <Text variant="detail" figure className="max-w-[40%] text-right">
          Cost {money(cost, currency)}
        </Text>
      }
    />
  );
}

/** The parts of the itemised report: how each is titled and drawn, and what it says when empty. */
export const SECTIONS = [
  {
    value: 'disposals',
    title: 'Disposals',
    Item: Disposal,
    none: 'You sold, spent and swapped nothing in this year.',
  },
  {
    value: 'income',
    title: 'Income',
    Item: Income,
    none: 'No rewards, mining or pay in this year.',
  },
  {
    value: 'gifts',
    title: 'Given',
    label: 'Given or lost',
    Item: Gift,
    none: 'Nothing was given or lost in this year.',
  },
  { value: 'lots', title: 'Held', Item: Lot, none: 'You hold no bitcoin now.' },
];
