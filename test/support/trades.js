import { btcToSats } from '@satlight/core/money';
import { shiftDate } from '@satlight/core/time';
import { randomUUID } from 'node:crypto';

import { packTransaction } from '../../src/domain/ledger/transaction.js';

const trade = (type) => (btc, price, more) => ({
  id: randomUUID(),
  type,
  date: '2025-03-01',
  sats: btcToSats(btc),
  price,
  fee: 0,
  currency: 'USD',
  dcaPlanId: null,
  note: '',
  ...more,
});

export const buy = trade('buy');
export const sell = trade('sell');

/** A holder's ten years to the end of 2024, in which every tenth trade is a sell. */
export const manyTrades = (length) =>
  Array.from({ length }, (_, index) =>
    (index % 10 === 9 ? sell : buy)(
      (123_456 + (index % 977)) / 1e8,
      (2_000_012 + index * 731) / 100,
      {
        date: shiftDate('2015-01-01', Math.floor((index * 3650) / length)),
        fee: 1.49,
      },
    ),
  );

/** The ledger's saved row. */
export const ledgerOf = (...transactions) => ({
  transactions: transactions.flat().map(packTransaction),
});
