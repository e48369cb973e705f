import assert from 'node:assert/strict';
import { test } from 'node:test';

import { outcome, read, transactionsIn } from './csvFiles.js';

const HEADER = 'Date,BTC,Price';
const ONE_BUY = ['2024-03-05 buy 1000000 at 60000 USD fee 0', 0];
const withDates = (...dates) => [HEADER, ...dates.map((date) => `"${date}",0.01,60000`)];
const withPrice = (price) => [HEADER, `2024-03-05,0.01,"${price}"`];

test('a byte order mark, any line ending and any separator are read', () => {
  for (const text of [
    '\uFEFF"Date",BTC,Price\r\n2024-03-05,0.01,60000\r\n',
    'Exported,2024-06-01,by Ada\nDate,BTC,Price\n2024-03-05,0.01,60000',
    'My coins; all of them\n\nDATE;BTC;PRICE;\n05.03.2024;0,01;60.000;\n;;;',
    ' date \tbtc\tprice\r2024-03-05\t 0.01 \t６００００',
  ]) {
    assert.deepEqual(outcome(text), ONE_BUY, text);
  }
});

test('numbers are read however they are dressed', () => {
  for (const price of [
    '$60,000.00',
    "60'000",
    '60\u202f000,00',
    '($60000)',
    '$-60000',
    '6E4',
    '60000 USD',
    '60,000',
  ]) {
    assert.deepEqual(outcome(withPrice(price)), ONE_BUY, price);
  }
});

test('what is not a plain number stops the import at its line', () => {
  for (const price of [
    'abc',
    '',
    '60k',
    '#DIV/0!',
    '6.0.0',
    '5%',
    '60000-61000',
    'about 60000',
    '1e99',
  ]) {
    assert.equal(outcome(withPrice(price)), 'line 2', price);
  }
  assert.equal(outcome(['Date,Amount,Price', '2024-03-05,$600,60000']), 'missing amount');
});

test('the other numbers of a file decide what 61.500 means', () => {
  const priceBeside = (amount) =>
    transactionsIn(['Date;BTC;Price', `2024-03-05;${amount};61.500`])[0].price;
  assert.deepEqual(['0,5', '0.5', '1'].map(priceBeside), [61_500, 61.5, 61_500]);
  assert.equal(
    outcome(['Date;BTC;Price', '2024-03-05;0,5;60000.5', '2024-03-06;1;61.500']),
    'line 3',
  );
});

test('BTC rounds to the nearest sat in decimal, halves up', () => {
  const { rows, skips } = read([
    HEADER,
    ...['1.000000005', '0.000000014999', '0.000000004'].map((btc) => `2024-03-05,${btc},1`),
  ]);
  assert.deepEqual(
    [rows.map(({ transaction }) => transaction.sats), skips[0].label],
    [[100_000_001, 1], 'Less than one sat'],
  );
});

for (const zone of ['America/Los_Angeles', 'Australia/Sydney']) {
  test(`a date stays as written in ${zone}`, () => {
    process.env.TZ = zone;
    for (const date of [
      '2024-03-05',
      '2024-03-05T23:59:59-08:00',
      '2024/3/5 00:01',
      'Mar 05 2024',
      'Tue, March 5th, 2024',
      '5 March 2024',
      '05-Mar-24',
      '5.3.24',
      '20240305',
      '1709596800',
      'Mar 5, 2024 at 9:05 PM',
    ]) {
      assert.deepEqual(outcome(withDates(date)), ONE_BUY, date);
    }
  });
}

test('a spreadsheet’s day numbers are dates when every trade has one', () => {
  assert.deepEqual(outcome(withDates('45356')), ONE_BUY);
  const { rows, notices } = read([
    'Date;BTC;Price',
    '45351;1;1',
    '45356,99999;3;1',
    '45356,25;2;1',
    '45657;4;1',
  ]);
  assert.deepEqual(
    rows.map(({ transaction: { date, sats } }) => `${date} ${sats / 1e8}`),
    ['2024-02-29 1', '2024-03-05 2', '2024-03-05 3', '2024-12-31 4'],
  );
  assert.match(notices[0], /day numbers/);

  assert.equal(outcome(withDates('45415', '13/03/2024')), 'line 2');
  for (const outOfRange of ['39815', '61500', '170959680'])
    assert.equal(outcome(withDates(outOfRange)), 'line 2', outOfRange);
});

test('a date that cannot be stops the import at its line', () => {
  for (const date of [
    '2024-02-30',
    '2024-13-01',
    '',
    'soon',
    '45356',
    '2008-01-01',
    '2026-01-02',
  ]) {
    assert.equal(outcome(withDates('2024-03-05', date)), 'line 3', date);
  }
});

test('day or month first is settled by the whole file, or asked', () => {
  assert.equal(transactionsIn(withDates('05/03/2024', '13/03/2024'))[0].date, '2024-03-05');
  assert.deepEqual(
    outcome(['Date,Type,BTC,Price', '03/05/24,Buy,0.01,60000', '03/13/24,Deposit,,']),
    [ONE_BUY[0], 1],
  );
  assert.equal(transactionsIn(withDates('03/03/2024'))[0].date, '2024-03-03');
  assert.equal(outcome(withDates('05/03/2024')), 'day or month first');
  assert.equal(outcome(withDates('13/03/2024', '03/13/2024')), 'day or month first');
  assert.deepEqual(outcome(withDates('05/03/2024'), { dateOrder: 'dayFirst' }), ONE_BUY);
  assert.deepEqual(outcome(withDates('03/05/2024'), { dateOrder: 'monthFirst' }), ONE_BUY);
});

test('trades come oldest first, and ties follow the direction of the file', () => {
  const trades = transactionsIn([
    HEADER,
    '2024-03-05 1:00 PM,1,4',
    '2024-03-05 11:00 AM,1,3',
    '2024-03-05 11:00 AM,1,2',
    '2024-03-05 12:30 AM,1,1',
  ]);
  assert.deepEqual(
    trades.map(({ price }) => price),
    [1, 2, 3, 4],
  );
});

test('a repeated header and a total are skipped', () => {
  assert.deepEqual(outcome([...withPrice(60_000), HEADER, 'Total,0.01,60000']), [ONE_BUY[0], 2]);
});

test('line numbers count the lines inside a quoted note', () => {
  assert.equal(
    outcome(['Title', `${HEADER},Note`, '2024-03-05,1,1,"two', 'lines"', '', '2024-03-05,x,1,']),
    'line 6',
  );
});

test('a stray quote or comma is refused, since it would shift or swallow cells', () => {
  assert.equal(outcome([`${HEADER},Note`, '2024-03-05,1,1,"open', '2024-03-06,1,1,']), 'line 2');
  assert.equal(outcome([HEADER, '2024-03-05,0.01,60,000']), 'line 2');
  assert.equal(outcome([`${HEADER},Note`, '2024-03-05,0.01,60,000,']), 'line 2');
  assert.deepEqual(outcome([`${HEADER},Fee,Total`, '2024-03-05,0.01,60000,0,600,']), ONE_BUY);
});

test('a file of something else names the columns that it lacks', () => {
  assert.equal(
    outcome(['Name,Colour', 'Ada,Violet']),
    'missing date, missing amount, missing price',
  );
  assert.equal(outcome(['Date,BTC', '2024-03-05,1']), 'missing price');
  assert.equal(outcome(['Date,Type,BTC', '2024-03-05,Buy,1']), 'missing price');
  assert.equal(outcome(['Date,Amount (USD),Price', '2024-03-05,1,1']), 'missing amount');
});

test('more trades than the ledger holds are refused', () => {
  assert.equal(outcome([HEADER, ...Array(15_001).fill('2024-03-05,1,1')]), 'too many trades');
});

test('an amount that may be 1.25 or 1,250 BTC is asked about, unless other amounts settle it', () => {
  const file = (...amounts) => [
    'Date;BTC;Price',
    ...amounts.map((btc) => `2024-03-05;${btc};60000,5`),
  ];
  const btcIn = (...asked) => transactionsIn(...asked)[0].sats / 1e8;
  assert.equal(outcome(file('1.250')), 'decimal mark');
  assert.equal(btcIn(file('1.250'), { amountMark: '.' }), 1.25);
  assert.equal(btcIn(file('1.250'), { amountMark: ',' }), 1250);
  assert.equal(btcIn(file('1.250', '0.5')), 1.25);
  assert.equal(btcIn(file('1,250')), 1.25);
});

test('text that did not decode is refused with the way to save it', () => {
  const text = 'Datum;BTC;Preis;Gebühr\n05.03.2024;0,01;60000;5';
  for (const encoding of ['latin1', 'utf16le']) {
    assert.throws(() => read(Buffer.from(text, encoding).toString()), {
      ask: 'not UTF-8',
      message: /CSV UTF-8/,
    });
  }
  assert.deepEqual(outcome(text), ['2024-03-05 buy 1000000 at 60000 USD fee 5', 0]);
});

test('junk is refused by its length or at its first rows', () => {
  const junk = (row, count) => `Date,Type,BTC,Price\n${`${row}\n`.repeat(count)}`;
  assert.equal(outcome(junk('x', 5_000_000)), 'too many lines');
  assert.equal(outcome(junk('lorem,ipsum,dolor,sit', 190_000)), 'missing date');
  assert.equal(outcome(junk('2024-03-05,ipsum,1,1', 190_000)), 'unknown type');
});

test('a month is read by its name in six languages', () => {
  const days = Array.from({ length: 12 }, (_, month) => new Date(Date.UTC(2024, month, 5)));
  for (const language of ['en', 'de', 'fr', 'es', 'it', 'nl']) {
    for (const month of ['long', 'short']) {
      const style = { day: 'numeric', month, year: 'numeric', timeZone: 'UTC' };
      const file = withDates(...days.map((day) => day.toLocaleDateString(language, style)));
      assert.deepEqual(
        transactionsIn(file).map(({ date }) => date),
        days.map((day) => day.toISOString().slice(0, 10)),
      );
    }
  }
});

test('a German spreadsheet’s sales stay sales, and its closing sum is no trade', () => {
  for (const [header, bought, sold] of [
    ['Datum;Vorgang;BTC;Kurs EUR', 'gekauft', 'verkauft'],
    ['Kaufdatum;Kauf/Verkauf;Stück;Kurs EUR', 'Kauf', 'Verkauf'],
  ]) {
    const rows = [`05.03.2024;${bought};0,01;67016`, `06.10.2025;${sold};0,005;108075`];
    assert.deepEqual(outcome([header, ...rows, 'Summe;;0,015;']), [
      '2024-03-05 buy 1000000 at 67016 EUR fee 0',
      '2025-10-06 sell 500000 at 108075 EUR fee 0',
      1,
    ]);
  }
});

test('a word about a sale, or a count of orders, does not change a German buy', () => {
  for (const [name, cell] of [
    ['Verkauft?', 'nicht verkauft'],
    ['Stück', '1'],
  ]) {
    const file = [`Datum;${name};Menge;Kurs USD;Gebühr`, `05.03.2024;${cell};0,01;60000;0`];
    assert.deepEqual(outcome(file), ONE_BUY, name);
  }
  const initials = ['Datum;Kauf/Verkauf;BTC;Kurs EUR', '05.03.2024;V;0,01;60000'];
  assert.equal(outcome(initials), 'unknown type');
});

test('a total that may be before its fee is pointed out', () => {
  const noticesFor = (total) =>
    read(['Date,BTC,Price,Fee,Total', `2024-03-05,0.01,72000,10,${total}`]).notices;
  assert.match(noticesFor(720).join(), /^Each total is read as having the fee in it/);
  assert.deepEqual(noticesFor(730), []);
});
