import { isBitcoin, isMoney } from '../assets.js';
import { skip, skipKind } from '../skips.js';

/** A layout that lists what left and what arrived. `size` is its word for an amount. */
const sentAndReceived = ({ size, sellIsAfterFee = false, ...layout }) => ({
  ...layout,
  needs: ['date', 'sent', 'sentAsset', 'received', 'receivedAsset'],
  columns: {
    date: 'date',
    sent: `sent ${size}`,
    sentAsset: 'sent currency',
    received: `received ${size}`,
    receivedAsset: 'received currency',
    fee: 'fee amount',
    feeAsset: 'fee currency',
    tag: ['tag', 'label'],
    note: 'description',
  },
  read({ sent, sentAsset, received, receivedAsset, fee, feeAsset, tag = '' }) {
    const movedBtc = isBitcoin(sentAsset) || isBitcoin(receivedAsset);
    if (!sentAsset || !receivedAsset) return skipKind(`${tag} transfer`, movedBtc);
    if (!movedBtc) return skip('otherCoin');

    const fees = [{ amount: fee, asset: feeAsset }];
    if (isMoney(sentAsset))
      return { type: 'buy', currency: sentAsset, btc: received, value: sent, fees };
    if (!isMoney(receivedAsset)) return skip('swap', true);
    return {
      type: 'sell',
      currency: receivedAsset,
      btc: sent,
      value: received,
      fees,
      feeInValue: sellIsAfterFee,
    };
  },
});

// The two share seven columns and differ in what a sell's money means.
const KOINLY_COLUMNS = /^(net worth|label|description|tx ?hash)/;

export const river = sentAndReceived({
  name: 'River',
  size: 'amount',
  sellIsAfterFee: true,
  fits: (names) => names.includes('tag') && !names.some((name) => KOINLY_COLUMNS.test(name)),
});

export const koinly = sentAndReceived({ name: 'Koinly', size: 'amount' });

export const swanTrades = sentAndReceived({
  name: 'Swan',
  size: 'quantity',
  dateOrder: 'monthFirst',
});
