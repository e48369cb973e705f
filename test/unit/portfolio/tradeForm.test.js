import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  switchUnit,
  tradeFormSchema,
  tradeFormValues,
  typedTotal,
} from '../../../src/domain/ledger/tradeForm.js';
import { buy, transfer } from '../../support/trades.js';

const btc = (text) => ({ unit: 'BTC', text });
const sats = (text) => ({ unit: 'sats', text });
const filled = (fields, mark) => ({ ...tradeFormValues(buy(1, 100), mark), ...fields });
const submit = (fields, mark = '.') =>
  tradeFormSchema({ mark, latestDay: '2025-03-01' }).safeParse(filled(fields, mark));

test('a decimal comma is read, and saving again changes nothing', () => {
  const typed = { amount: btc('0,025'), price: '61250,40', fee: '1,5' };
  const { data } = submit(typed, ',');
  assert.deepEqual([data.sats, data.price, data.fee], [2_500_000, 61_250.4, 1.5]);
  assert.equal(typedTotal(filled(typed, ','), ','), 1532.76);
  assert.deepEqual(submit(tradeFormValues(data, ','), ',').data, data);
});

test('the locale decides only what could be read two ways', () => {
  for (const [text, mark, price] of [
    ['61,500', '.', 61_500],
    ['61,500', ',', 61.5],
    ['61.500', ',', 61_500],
    ['61250.4', ',', 61_250.4],
    ['$71,119.25', '.', 71_119.25],
    ['61 250,4', ',', 61_250.4],
    ['٦١٢٥٠٫٤', '.', 61_250.4],
    ['￥９，１２５，０００．５', '.', 9_125_000.5],
    ['0', '.', 0],
  ]) {
    assert.equal(submit({ price: text }, mark).data.price, price, text);
  }
});

test('a tiny amount opens with every digit and no exponent', () => {
  assert.equal(tradeFormValues(buy(0.00000037, 1), '.').amount.text, '0.00000037');
});

test('switching unit keeps the amount', () => {
  assert.deepEqual(switchUnit(btc('0.29'), 'sats', '.'), sats('29000000'));
  assert.deepEqual(switchUnit(sats('1.500'), 'BTC', ','), btc('0,000015'));
  assert.deepEqual(switchUnit(btc(''), 'sats', '.'), sats(''));
});

test('each fault is reported at its own field', () => {
  for (const [field, value, message] of [
    ['amount', btc(''), /Enter an amount/],
    ['amount', btc('0'), /more than 0/],
    ['amount', btc('-1'), /more than 0/],
    ['amount', btc('1e3'), /Enter a number/],
    ['amount', btc('1,234'), /such as 0\.025/],
    ['amount', btc('0.123456789'), /8 decimal places/],
    ['amount', btc('21000001'), /21 million/],
    ['amount', sats('1.5'), /whole numbers/],
    ['price', '', /Enter the price/],
    ['price', '60k', /Enter a number/],
    ['price', '1.2.3', /Enter a number/],
    ['price', '9'.repeat(400), /too large/],
    ['fee', '-5', /below 0/],
    ['date', '2025-03-02', /future/],
    ['date', '2008-12-31', /2009/],
    ['date', '', /Choose a date/],
  ]) {
    const [issue] = submit({ [field]: value }).error.issues;
    assert.deepEqual(issue.path, [field]);
    assert.match(issue.message, message);
  }
});

test('a sell never counts toward a plan', () => {
  assert.equal(submit({ type: 'sell', dcaPlanId: 'plan' }).data.dcaPlanId, null);
});

test('a transfer needs somewhere to go, and drops the fields that it does not show', () => {
  const typed = { type: 'transfer', fee: 'left over', networkFee: '1,200' };
  assert.deepEqual(submit(typed).error.issues[0].path, ['toPlace']);
  const { price, fee, feeSats } = submit({ ...typed, toPlace: 'Trezor' }).data;
  assert.deepEqual([price, fee, feeSats], [null, 0, 1200]);
});

test('coins received need no price, unless they are older than the market’s', () => {
  const { price, label } = submit({ type: 'receive', reason: 'mining', price: '' }).data;
  assert.deepEqual([price, label], [null, 'mining']);
  const early = { date: '2011-06-08', price: '' };
  assert.deepEqual(submit({ ...early, type: 'receive' }).error.issues[0].path, ['price']);
  assert.equal(submit({ ...early, type: 'transfer', toPlace: 'Paper' }).data.price, null);
});

test('an imported move stays open to matching until the user reads it another way', () => {
  const original = transfer(1, 'Kraken', 'My wallet', {
    half: 'withdrawal',
    refs: ['a'],
    price: 5,
  });
  const edit = (fields) =>
    tradeFormSchema({ mark: '.', original, latestDay: original.date }).parse({
      ...tradeFormValues(original, '.'),
      ...fields,
    });
  assert.deepEqual(edit({ note: 'Savings' }), { ...original, note: 'Savings' });
  assert.deepEqual(edit({ type: 'spend' }), {
    ...original,
    type: 'spend',
    toPlace: null,
    half: null,
  });
});
