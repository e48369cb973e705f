import { shiftDate } from '@satlight/core/time';
import { sum } from 'd3-array';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { ledgerCsv } from '../../../src/domain/csv/exports.js';
import { matchGains, METHODS, reportFor, taxYear } from '../../../src/domain/gains/report.js';
import { applyChange, EMPTY_LEDGER } from '../../../src/domain/ledger/changes.js';
import { custodyOf } from '../../../src/domain/ledger/places.js';
import { figuresAt, replay } from '../../../src/domain/ledger/replay.js';
import { FIELDS_OF } from '../../../src/domain/ledger/tradeForm.js';
import {
  packedTransactionSchema,
  packTransaction,
  UNSAID,
} from '../../../src/domain/ledger/transaction.js';
import { sell, transfer } from '../../support/trades.js';
import { importInto } from './csvFiles.js';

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
const text = fc.string({ unit: awkwardText, maxLength: 5 }).map((each) => each.trim());
const place = fc.constantFrom(null, 'Kraken', 'My wallet', '=Safe, "big"');

/** Any transaction of these types that the form could make. */
const transactionOf = (types, times) =>
  fc
    .record({
      id,
      type: fc.constantFrom('buy', 'buy', ...types),
      date: fc.constantFrom(...DAYS),
      time: fc.constantFrom(...times),
      sats: fc.integer({ min: 1, max: 2_000_000_000 }),
      price: fc.integer({ min: 0, max: 200_000_000_000 }).map((millionths) => millionths / 1e6),
      fee: fc.nat(20_000).map((thousandths) => thousandths / 1000),
      feeSats: fc.nat(5000),
      currency: fc.constantFrom('USD', 'EUR'),
      dcaPlanId: fc.constantFrom(null, 'a-plan'),
      note: text,
      place,
      toPlace: place,
    })
    .map(({ fee, feeSats, dcaPlanId, toPlace, ...always }) => {
      const has = (field) => FIELDS_OF[always.type].includes(field);
      return {
        ...UNSAID,
        ...always,
        fee: has('fee') ? fee : 0,
        ...(has('networkFee') && { feeSats }),
        ...(has('dcaPlanId') && { dcaPlanId }),
        ...(has('toPlace') && { toPlace }),
        ...(has('coin') && { label: 'ETH' }),
        ...(has('reason') && { label: 'pay' }),
      };
    });

// With few ids to draw from, a put is often an edit.
const changesOf = (transaction) =>
  fc.array(
    fc.oneof(
      { weight: 4, arbitrary: transaction.map((each) => ({ put: [each] })) },
      id.map((each) => ({ remove: [each] })),
    ),
    { maxLength: 50, size: 'max' },
  );

const ALL_TYPES = Object.keys(FIELDS_OF);
const TIMES = [null, '09:00:00', '09:00:00', '12:30:05', '18:00:00'];
const ledgersOf = (types) =>
  changesOf(transactionOf(types, TIMES)).map((list) =>
    list.reduce((ledger, change) => applyChange(ledger, change).ledger ?? ledger, EMPTY_LEDGER),
  );
const forAll = (arbitrary, check) => fc.assert(fc.property(arbitrary, check), RUNS);

/** The average cost method as a textbook gives it. Null if the coins held ever fall below zero. */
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

const figuresOf = ({ transactions }) => figuresAt(replay(transactions, 'USD', rateOf), null);
const LAST_DAY = '2024-12-31';

test('any run of adds, edits and deletes agrees with the reference', () => {
  forAll(changesOf(transactionOf(['sell'], [null])), (list) => {
    let ledger = EMPTY_LEDGER;
    for (const change of list) {
      const { put = [], remove = [put[0].id] } = change;
      const expected = reference([
        ...ledger.transactions.filter((each) => each.id !== remove[0]),
        ...put,
      ]);
      const result = applyChange(ledger, change);
      assert.equal(result.refusal?.kind, expected ? undefined : 'shortfall');
      if (result.refusal) continue;

      ledger = result.ledger;
      const { sats, cost, realised } = figuresOf(ledger);
      assert.equal(sats, expected.sats);
      assert.ok(
        Math.abs(cost - expected.cost) < 1e-6 && Math.abs(realised - expected.realised) < 1e-6,
      );
    }
  });
});

test('the places add up to the total', () => {
  forAll(ledgersOf(ALL_TYPES), (ledger) => {
    assert.equal(
      sum(custodyOf(ledger).balances, ({ sats }) => sats),
      figuresOf(ledger).sats,
    );
  });
});

test('a transfer changes only what its fee does', () => {
  forAll(
    fc.tuple(ledgersOf(ALL_TYPES), place, place, fc.nat(900)),
    ([ledger, from, to, feeSats]) => {
      fc.pre(figuresOf(ledger).sats >= 1000);
      const after = (...put) => figuresOf(applyChange(ledger, { put }).ledger);
      const feeAlone = feeSats ? [sell(0, 0, { sats: feeSats, date: LAST_DAY })] : [];
      assert.deepEqual(
        after(transfer(0, from, to, { sats: 100, feeSats, date: LAST_DAY })),
        after(...feeAlone),
      );
    },
  );
});

test('once all is sold the cost is exactly 0, and every method gives the same gain', () => {
  forAll(ledgersOf(ALL_TYPES.filter((type) => type !== 'give' && type !== 'lose')), (before) => {
    const { sats } = figuresOf(before);
    fc.pre(sats > 0);
    const { ledger } = applyChange(before, { put: [sell(0, 61_234.56, { sats, date: LAST_DAY })] });
    const gainBy = (method) => (perPlace) => {
      const matched = matchGains(ledger.transactions, {
        method,
        perPlace,
        currency: 'USD',
        rateOf,
      });
      return reportFor(matched, taxYear(2024, '01-01'), LAST_DAY).totals.gain;
    };
    assert.equal(figuresOf(ledger).cost, 0);
    assert.equal(new Set(METHODS.flatMap((method) => [false, true].map(gainBy(method)))).size, 1);
  });
});

test('an export imports back to the same ledger, and changes nothing in its own', () => {
  const withoutIds = ({ transactions, places }) => [
    transactions.map(({ id, ...rest }) => rest),
    places,
  ];
  forAll(ledgersOf(ALL_TYPES), (ledger) => {
    const csv = ledgerCsv(ledger);
    assert.deepEqual(withoutIds(importInto(EMPTY_LEDGER, csv)), withoutIds(ledger));
    assert.deepEqual(importInto(ledger, csv), ledger);
  });
});

test('a transaction comes back from storage unchanged', () => {
  forAll(transactionOf(ALL_TYPES, TIMES), (each) => {
    assert.deepEqual(
      packedTransactionSchema.parse(JSON.parse(JSON.stringify(packTransaction(each)))),
      each,
    );
  });
});
