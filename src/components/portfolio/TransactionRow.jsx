import { Row, Text } from '@/components/ui';
import { hasPrice, moneyOf } from '@/domain/ledger/transaction';
import { useAmounts } from '@/hooks/portfolio/useAmounts';
import { useCramped } from '@/hooks/useCramped';
import { format } from '@/utils/format';
import { placeText, REASONS, TYPES } from '@/utils/portfolioText';

/** A row about an amount of bitcoin of some type, with a `figure` of money at its end. */
export function CoinRow({ type, sats, figure, figureTone, ...row }) {
  const { btc } = useAmounts();
  const cramped = useCramped();
  const { past, icon, tone } = TYPES[type];
  return (
    <Row
      {...(!cramped && { icon, tone })}
      title={`${past} ${btc(sats)}`}
      trailing={
        figure && (
          <Text weight="bold" figure tone={figureTone} className="max-w-[40%] text-right">
            {figure}
          </Text>
        )
      }
      {...row}
    />
  );
}

function factsOf({ type, date, price, currency, label, place, toPlace, feeSats }, dateStyle) {
  const particular = {
    transfer: `${placeText(place)} to ${placeText(toPlace)}`,
    fee: 'network fee',
    receive: REASONS[label],
    swapIn: label && `from ${label}`,
    swapOut: label && `for ${label}`,
  }[type];
  return [
    format.date(date, dateStyle),
    particular || (price > 0 && `at\u00a0${format.money(price, currency)}`),
    type === 'buy' && price === 0 && 'at no cost',
    type !== 'transfer' && place,
    feeSats > 0 && `fee ${format.sats(feeSats)}`.replaceAll(' ', '\u00a0'),
  ]
    .filter(Boolean)
    .join(' · ');
}

const shortened = (note) => note.replace(/^(.{200}).+/su, '$1…');

/** A transaction as it was entered, in its own currency. */
export function TransactionRow({ transaction, dateStyle, ...row }) {
  const { type, sats, currency, note } = transaction;
  const { money, hidden } = useAmounts();
  const facts = factsOf(transaction, dateStyle);
  const amount = hasPrice(transaction) ? moneyOf(transaction) : null;

  return (
    <CoinRow
      type={type}
      sats={sats}
      detail={note && !hidden ? `${facts}\n${shortened(note)}` : facts}
      figure={amount !== null && money(amount, currency)}
      {...row}
    />
  );
}
