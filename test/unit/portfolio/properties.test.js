import { shiftDate } from '@satlight/core/time';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { exportCsv } from '../../../src/domain/csv/layouts/satlight.js';
import { previewImport } from '../../../src/domain/csv/preview.js';
import { readTrades } from '../../../src/domain/csv/readTrades.js';
import { applyChange } from '../../../src/domain/ledger/changes.js';
import { inLedgerOrder } from '../../../src/domain/ledger/holdings.js';
import { figuresAt, replay } from '../../../src/domain/ledger/replay.js';
import {
  packedTransactionSchema,
  packTransaction,
} from '../../../src/domain/ledger/transaction.js';
import { sell } from '../../support/trades.js';

const RUNS = { seed: 21, numRuns: 300 };
const DAYS = Array.from({ length: 8 }, (_, index) => shiftDate('2024-02-26', index));
const rateOf = (currency, date) => (currency === 'USD' ? 1 : 0.8 + DAYS.indexOf(date) / 100);

const awkwardText = fc.constantFrom(
  '=',
  '+',
  '-',
  '@',
  "'",
  '"',
  ',',
  ';',
  '\t',
  '\n',
  ' ',
  'Total',
  '1,5',
  '₿',
  '（',
  '🙂',
);
const id = fc.nat(14).map(String);
const transaction = fc.record(
  {
    id,
    type: fc.constantFrom('buy', 'buy', 'sell'),
    date: fc.constantFrom(...DAYS),
    sats: fc.integer({ min: 1, max: 2_000_000_000 }),
    price: fc.integer({ min: 0, max: 200_000_000_000 }).map((millionths) => millionths / 1e6),
    fee: fc.nat(20_000).map((thousandths) => thousandths / 1000),
    currency: fc.constantFrom('USD', 'EUR'),
    dcaPlanId: fc.constantFrom(null, 'a-plan'),
    note: fc.string({ unit: awkwardText }).map((note) => note.trim()),
  },
  { noNullPrototype: true },
);

// With few ids to draw from, a put is often an edit.
const changes = fc.array(
  fc.oneof(
    { weight: 4, arbitrary: transaction.map((each) => ({ put: [each] })) },
    id.map((each) => ({ remove: [each] })),
  ),
  { maxLength: 50, size: 'max' },
);
const ledgers = changes.map((list) =>
  list.reduce((ledger, change) => applyChange(ledger, change).transactions ?? ledger, []),
);

/** The average cost method as a textbook gives it. Null if holdings ever fall below zero. */
function reference(transactions) {
  let [sats, average, realised] = [0, 0, 0];
  for (const date of DAYS) {
    for (const type of ['buy', 'sell']) {
      for (const trade of transactions.filter((each) => each.date === date && each.type === type)) {
        const [gross, fee] = [(trade.sats / 1e8) * trade.price, trade.fee].map(
          (amount) => amount / rateOf(trade.currency, date),
        );
        if (type === 'buy') average = (average * sats + gross + fee) / (sats + trade.sats);
        else realised += gross - fee - average * trade.sats;
        sats += type === 'buy' ? trade.sats : -trade.sats;
        if (sats < 0) return null;
      }
    }
  }
  return { sats, cost: average * sats, realised };
}

const figuresOf = (ledger) => figuresAt(replay(ledger, 'USD', rateOf), null);

test('any run of adds, edits and deletes agrees with the reference', () => {
  fc.assert(
    fc.property(changes, (list) => {
      let ledger = [];
      for (const change of list) {
        const { put = [], remove = [put[0].id] } = change;
        const expected = reference([...ledger.filter((each) => each.id !== remove[0]), ...put]);
        const { transactions, refusal } = applyChange(ledger, change);
        assert.equal(refusal?.kind, expected ? undefined : 'shortfall');
        if (refusal) continue;

        ledger = transactions;
        const { sats, cost, realised } = figuresOf(ledger);
        assert.equal(sats, expected.sats);
        assert.ok(
          Math.abs(cost - expected.cost) < 1e-6 && Math.abs(realised - expected.realised) < 1e-6,
        );
      }
    }),
    RUNS,
  );
});

test('selling whatever is held leaves a cost of exactly 0', () => {
  fc.assert(
    fc.property(ledgers, (ledger) => {
      const { sats } = figuresOf(ledger);
      fc.pre(sats > 0);
      const { transactions } = applyChange(ledger, {
        put: [sell(0, 61_234.56, { sats, date: DAYS.at(-1) })],
      });
      assert.equal(figuresOf(transactions).cost, 0);
    }),
    RUNS,
  );
});

test('an export imports back to the same ledger, and adds nothing to its own', () => {
  fc.assert(
    fc.property(ledgers, (ledger) => {
      const reading = readTrades(exportCsv(ledger), { nowMs: Date.parse(DAYS.at(-1)) });
      assert.deepEqual(
        reading.trades,
        inLedgerOrder(ledger).map(({ id, ...trade }) => trade),
      );
      assert.deepEqual(previewImport(reading, ledger, () => 'new').additions, []);
    }),
    RUNS,
  );
});

test('a transaction comes back from storage unchanged', () => {
  fc.assert(
    fc.property(transaction, (each) => {
      assert.deepEqual(
        packedTransactionSchema.parse(JSON.parse(JSON.stringify(packTransaction(each)))),
        each,
      );
    }),
    RUNS,
  );
});
