import assert from 'node:assert/strict';
import { test } from 'node:test';

import { CONTENT_DIR } from '../../../functions/src/content/files.js';
import { readHolders } from '../../../functions/src/holders/readHolders.js';
import { chooseHolders } from '../../../src/domain/holders/lists.js';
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

const holders = readHolders(CONTENT_DIR);
const holderOf = (id) => holders.find((holder) => holder.id === id);

// CoinGecko's listing was old for these, or counted a subsidiary.
const CORRECTED = {
  bhutan: [3954, '2026-04-11'],
  'north-korea': [8358, '2025-05-31'],
  'united-arab-emirates': [6333, '2025-08-25'],
  'hut-8': [10_278, '2025-09-10'],
  'american-bitcoin': [8002, '2026-10-16'],
};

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

test('a file needs no origin, and every holder has one of two sentences', () => {
  assert.equal(read().origin, null);
  for (const { id, origin } of holders) assert.equal(origin.split(/\. /).length, 2, id);
});

test('a holding is unchanged only if every figure is the same', () => {
  const unchanged = (btc) =>
    read({ balances: [BUY, balance('2025-03-01', btc), balance('2025-06-01', 10)] }).unchanged;
  assert.deepEqual([10, 11].map(unchanged), [true, false]);
});

test('a doubtful listing gives way to the last dated figure', () => {
  for (const [id, figure] of Object.entries(CORRECTED)) {
    assert.deepEqual([holderOf(id).btc, holderOf(id).asOf], figure);
  }
});

test('a search finds a holder however its name is typed', () => {
  const found = (search) => chooseHolders(holders, { search }).map(({ id }) => id);
  const searches = {
    'united-states': ['U.S.', 'us', 'U.S.A', 'the U.S. government', 'United States of America'],
    'united-kingdom': ['U.K.', 'UK government'],
    strategy: ['$MSTR', 'micro strategy', 'Micro-Strategy Inc.', 'NASDAQ:MSTR', 'ＭＳＴＲ'],
    'el-salvador': ['El Salvadór', 'elsalvador', 'salvador'],
    'north-korea': ['Korea, North', 'N. Korea'],
    'hut-8': ['hut8', 'Hut 8 Corp'],
    metaplanet: ['meta planet', 'planet', '3350'],
    spacex: ['Space X'],
    tesla: ['Tesla, Inc.', 'tesla’s'],
    'trump-media-technology-group': ['trump media and technology'],
  };
  for (const [id, typed] of Object.entries(searches)) {
    for (const search of typed) assert.deepEqual(found(search), [id], search);
  }
  assert.equal(found('$COIN')[0], 'coinbase');
  assert.deepEqual(found('Atlantis'), []);
  assert.equal(found(' $').length, holders.length);
});

test('every balance and trade agrees with the reference data', needsReference, () => {
  const balanceOf = (id, day) => holderOf(id).history.find(({ date }) => date === day);

  for (const row of readReferenceCsv('data', 'holders.csv')) {
    if (!CORRECTED[row.id]) assert.equal(balanceOf(row.id, row.as_of).btc, Number(row.btc));
  }
  for (const row of readReferenceCsv('data', 'holder-history.csv')) {
    const { btc, traded = 0, basis } = balanceOf(row.id, row.date);
    assert.deepEqual([btc, traded, basis], [Number(row.btc), Number(row.trade_btc), row.basis]);
  }
});
