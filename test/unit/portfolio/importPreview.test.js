import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import Papa from 'papaparse';

import { exportCsv } from '../../../src/domain/csv/layouts/satlight.js';
import { openingBuy, previewImport } from '../../../src/domain/csv/preview.js';
import { findShortfall } from '../../../src/domain/ledger/holdings.js';
import { buy } from '../../support/trades.js';
import { read } from './csvFiles.js';

const preview = (rows, ledger = []) =>
  previewImport(read(['Date,Type,BTC,Price,Fee,Note', ...rows]), ledger, randomUUID);

test('identical rows are separate trades, and importing them again adds none', () => {
  const row = '2024-03-05,Buy,0.001,60000';
  const { additions } = preview([row, row]);
  const counts = (rows) => [
    preview(rows, additions).additions.length,
    preview(rows, additions).alreadyThere,
  ];
  assert.equal(additions.length, 2);
  assert.deepEqual(counts([row, row]), [0, 2]);
  assert.deepEqual(counts([row, row, row]), [1, 2]);
});

test('the preview says what is skipped or left out, and why', () => {
  const result = preview([
    `2024-03-05,Buy,1,1,0.1 BNB,${'a'.repeat(201)}`,
    '2024-03-06,Withdrawal,0.5',
    '2024-03-07,Deposit',
    '2024-03-08,Interest,0.01',
  ]);
  assert.deepEqual(result.skipReasons, [
    { label: 'Deposits, withdrawals and transfers', count: 2, lines: [3, 4] },
    { label: 'Rewards and interest', count: 1, lines: [5] },
  ]);
  assert.deepEqual([result.skippedBtcMoves, result.feesLeftOut, result.notesCut], [2, 1, 1]);
});

test('an opening buy covers the deepest shortfall, not only the first', () => {
  const result = preview([
    '2024-03-05,Buy,0.1,50000',
    '2024-03-06,Sell,0.2,60000',
    '2024-03-07,Sell,0.3,60000',
    '2024-03-08,Buy,1,60000',
  ]);
  const opening = openingBuy(result);
  assert.deepEqual(
    [result.refusal.date, opening.date, opening.sats],
    ['2024-03-06', '2024-03-05', 40_000_000],
  );
  assert.equal(findShortfall([opening, ...result.additions]), null);
});

test('an exported note is never a formula, and an imported one stays as written', () => {
  const notes = ['=1+1', '+1', '-1', '@A1', '=A1\n+A2'];
  const { data } = Papa.parse(exportCsv(notes.map((note) => buy(1, 1, { note }))), {
    header: true,
    skipEmptyLines: true,
  });
  assert.deepEqual(
    data.map(({ Note }) => Note),
    notes.map((note) => `'${note}`),
  );
  assert.deepEqual(
    preview(['2024-03-05,Buy,1,1,,=1+1', "2024-03-05,Buy,1,1,,'24 bonus"]).additions.map(
      ({ note }) => note,
    ),
    ['=1+1', "'24 bonus"],
  );
});
