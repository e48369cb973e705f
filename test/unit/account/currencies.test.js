import assert from 'node:assert/strict';
import { test } from 'node:test';

import { currencyName, searchCurrencies } from '../../../src/domain/currencies.js';

const CODES = ['USD', 'EUR', 'GBP', 'AUD', 'BGN', 'CAD', 'ISK', 'JPY', 'PLN'];

test('a currency is found by what people call it', () => {
  for (const [typed, found] of Object.entries({
    british: 'GBP USD',
    sterling: 'GBP',
    UK: 'GBP',
    usa: 'USD',
    japan: 'JPY',
    dollars: 'USD AUD CAD',
    'american dollars': 'USD',
    'U.S. dollar': 'USD',
    ' Euros ': 'EUR',
    '€': 'EUR',
    zł: 'PLN',
    króna: 'ISK',
    cad: 'CAD',
    '(': CODES.join(' '),
    bitcoin: '',
  })) {
    assert.equal(searchCurrencies(CODES, typed).join(' '), found, typed);
  }
});

test('a withdrawn currency keeps its name', () => {
  assert.deepEqual(['GBP', 'BGN'].map(currencyName), ['British Pound', 'Bulgarian Lev']);
});
