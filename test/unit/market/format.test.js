import { createFormat } from '@satlight/core/format';
import assert from 'node:assert/strict';
import { test } from 'node:test';

const format = createFormat('en-US');

test('money drops its decimals from 1,000 up, unless they are asked for', () => {
  assert.equal(format.money(605, 'USD'), '$605.00');
  assert.equal(format.money(999.999, 'USD'), '$1,000');
  assert.equal(format.money(-71119.4, 'EUR'), '-€71,119');
  assert.equal(format.money(1512.5, 'USD', { decimals: 2 }), '$1,512.50');
  assert.equal(format.money(700.4, 'JPY'), '¥700');
  assert.equal(format.money(95, 'USD', { signed: true }), '+$95.00');
});

test('a price under 1 keeps three significant digits', () => {
  assert.equal(format.price(0.00071119, 'USD'), '$0.000711');
  assert.equal(format.price(0.5, 'USD'), '$0.50');
  assert.equal(format.price(12.334, 'USD'), '$12.33');
});

test('what rounds to zero has no sign', () => {
  assert.equal(format.money(-0.001, 'USD'), '$0.00');
  assert.equal(format.money(-0, 'USD', { signed: true }), '$0.00');
  assert.equal(format.percent(-0.04, { signed: true }), '0.0%');
  assert.deepEqual([0, 0.2, 36.4, 99.8, 100].map(format.share), [
    '0%',
    '<1%',
    '36%',
    '>99%',
    '100%',
  ]);
  assert.equal(format.number(-0.4), '0');
  assert.equal(format.compact(-0.001, { signed: true }), '0');
});

test('bitcoin amounts keep every sat and never use an exponent', () => {
  assert.equal(format.btc(37), '0.00000037 BTC');
  assert.equal(format.btc(2_099_999_999_999_999), '20,999,999.99999999 BTC');
  assert.equal(format.btc(1_000_000, { decimals: 8, unit: false }), '0.01000000');
  assert.equal(format.sats(1), '1 sat');
  assert.equal(format.sats(-2_500_000), '-2,500,000 sats');
  assert.equal(format.number(1e21), '1,000,000,000,000,000,000,000');
});

test('compact figures round before they choose a unit', () => {
  assert.equal(format.compact(515_630), '516K');
  assert.equal(format.compact(999_600), '1M');
  assert.equal(format.compact(-1.423e12, { currency: 'USD' }), '-$1.42T');
  assert.equal(format.compact(12_570, { signed: true }), '+12.6K');
});

test('another locale gets its own marks and order', () => {
  const german = createFormat('de-DE');
  assert.equal(german.money(61250.4, 'EUR', { decimals: 2 }), '61.250,40\u00a0€');
  assert.equal(german.percent(18.81, { decimals: 2, signed: true }), '+18,81\u00a0%');
  assert.equal(german.compact(1_290_000, { currency: 'EUR' }), '1,29M\u00a0€');
});

test('a missing figure is a dash in every format', () => {
  for (const value of [null, undefined, NaN, Infinity]) {
    for (const name of ['money', 'price']) assert.equal(format[name](value, 'USD'), '–');
    for (const name of ['number', 'percent', 'compact', 'btc', 'sats'])
      assert.equal(format[name](value), '–');
  }
});
