import assert from 'node:assert/strict';
import { test } from 'node:test';

import { CONTENT_DIR } from '../../../functions/src/content/files.js';
import { readHolders } from '../../../functions/src/holders/readHolders.js';
import { folderWith } from '../../support/folderWith.js';
import { needsReference, readReferenceCsv } from '../../support/reference.js';

const balance = (date, btc, fields) => ({
  date,
  btc,
  basis: 'reported',
  source: 'A filing',
  ...fields,
});
const BUY = balance('2025-01-02', 10, { traded: 10 });

function read(fields) {
  const holder = {
    kind: 'company',
    name: 'Acme',
    region: 'Asia',
    sector: 'Mining',
    balances: [BUY],
    ...fields,
  };
  return readHolders(folderWith({ 'holders/acme.yaml': JSON.stringify(holder) }))[0];
}

test('the last balance is the holder’s figure, and a link is credited by its site', () => {
  const { btc, asOf, source, trackedSince } = read({
    balances: [BUY, balance('2025-06-01', 12, { source: 'https://www.example.com/q2' })],
  });
  assert.deepEqual(
    [btc, asOf, source, trackedSince],
    [12, '2025-06-01', 'example.com', '2025-01-02'],
  );
});

test('only a dated trade gives the last change', () => {
  const lastChange = (...later) => read({ balances: [BUY, ...later] }).lastChangeDate;

  assert.equal(lastChange(balance('2025-06-01', 10)), '2025-01-02');
  assert.equal(lastChange(balance('2025-06-01', 12)), null);
  assert.equal(lastChange(balance('2025-06-30', 12, { traded: 2, basis: 'estimate' })), null);
});

test('a fault in a holder’s file is named', () => {
  const faults = [
    [{ balances: [BUY, balance('2024-01-01', 5)] }, /acme.yaml: balances must run oldest first/],
    [{ balances: [{ ...BUY, source: undefined }] }, /balances.0.source/],
    [{ balances: [{ ...BUY, btc: -1 }] }, /balances.0.btc/],
    [{ balances: [] }, /balances/],
    [{ region: 'Aisa' }, /region/],
    [{ logo: 'no-such-mark' }, /logo must be/],
    [{ tikcer: 'ACME' }, /tikcer/],
  ];
  for (const [fields, message] of faults) assert.throws(() => read(fields), message);
});

test('every balance and trade agrees with the reference data', needsReference, () => {
  const holders = readHolders(CONTENT_DIR);
  const balanceOf = (id, day) =>
    holders.find((holder) => holder.id === id).history.find(({ date }) => date === day);

  for (const row of readReferenceCsv('data', 'holders.csv')) {
    assert.equal(balanceOf(row.id, row.as_of).btc, Number(row.btc));
  }
  for (const row of readReferenceCsv('data', 'holder-history.csv')) {
    const { btc, traded = 0, basis } = balanceOf(row.id, row.date);
    assert.deepEqual([btc, traded, basis], [Number(row.btc), Number(row.trade_btc), row.basis]);
  }
});
