import { totalOf } from '@satlight/core/exact';
import { Row, Text } from '@/components/ui';
import { useAmounts } from '@/hooks/portfolio/useAmounts';
import { useCramped } from '@/hooks/useCramped';
import { format } from '@/utils/format';

const TYPES = {
  buy: { verb: 'Bought', icon: 'arrow-down', tone: 'up' },
  sell: { verb: 'Sold', icon: 'arrow-up', tone: 'down' },
  gift: { verb: 'Received', icon: 'gift', tone: 'gold' },
};

/** A trade as it was entered, in its own currency. */
export function TransactionRow({ transaction, ...row }) {
  const { type, date, sats, price, currency, note } = transaction;
  const amounts = useAmounts();
  const cramped = useCramped();
  const isGift = type === 'buy' && price === 0;
  const { verb, ...mark } = TYPES[isGift ? 'gift' : type];
  const facts = `${format.date(date)} · ${isGift ? 'a gift' : `at\u00a0${format.money(price, currency)}`}`;

  return (
    <Row
      {...(!cramped && mark)}
      title={`${verb} ${amounts.btc(sats)}`}
      detail={note && !amounts.hidden ? `${facts}\n${note}` : facts}
      trailing={
        <Text weight="bold" figure className="max-w-[40%] text-right">
          {amounts.money(totalOf(transaction), currency)}
        </Text>
      }
      {...row}
    />
  );
}
