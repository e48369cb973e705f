import { btcToSats } from '@satlight/core/money';
import { shiftDate } from '@satlight/core/time';
import { randomUUID } from 'node:crypto';

import { packTransaction, UNSAID } from '../../src/domain/ledger/transaction.js';

export const transactionOf = (type, btc, price, more) => ({
  id: randomUUID(),
  type,
  date: '2025-03-01',
  sats: btcToSats(btc),
  price,
  fee: 0,
  currency: 'USD',
  ...UNSAID,
  ...more,
});

export const buy = (...figures) => transactionOf('buy', ...figures);
export const sell = (...figures) => transactionOf('sell', ...figures);
export const transfer = (btc, place, toPlace, more) =>
  transactionOf('transfer', btc, null, { place, toPlace, ...more });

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

const MOVEMENTS = {
  3: { type: 'receive', label: 'reward', fee: 0 },
  5: { type: 'transfer', toPlace: 'Hardware wallet', feeSats: 1250, fee: 0 },
  7: { type: 'spend', place: 'Hardware wallet', sats: 21_000, feeSats: 1250, fee: 0 },
};

/** The same years as imported, with times, places, rewards, transfers and spending. */
export const manyMovements = (length) =>
  manyTrades(length).map((trade, index) => ({
    ...trade,
    time: '09:41:07',
    place: 'Kraken',
    refs: [(2 ** 44 + index).toString(36)],
    ...MOVEMENTS[index % 10],
  }));

/** The ledger's saved row. */
export const ledgerOf = (...transactions) => ({
  transactions: transactions.flat().map(packTransaction),
});

export const dailyPlan = (dailyUsd, startDate, more) => ({
  id: 'plan',
  amount: dailyUsd,
  currency: 'USD',
  every: 'day',
  dailyUsd,
  startDate,
  endDate: null,
  pauses: [],
  ...more,
});
