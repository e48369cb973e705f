import assert from 'node:assert/strict';
import { randomUUID as newId } from 'node:crypto';
import { test } from 'node:test';
import Papa from 'papaparse';

import { ledgerCsv } from '../../../src/domain/csv/exports.js';
import {
  doubtsAbout,
  openingBuy,
  previewImport,
  standingOf,
} from '../../../src/domain/csv/preview.js';
import { applyChange, EMPTY_LEDGER } from '../../../src/domain/ledger/changes.js';
import { custodyOf } from '../../../src/domain/ledger/places.js';
import { buy, sell, transfer } from '../../support/trades.js';
import { importInto, inBrief, ledgerWith, outcome, preview, read } from './csvFiles.js';

const sheet = (...rows) => ['Date,Type,BTC,Price,Fee,Note', ...rows];
const strike = (...rows) => [
  'Reference,Date & Time (UTC),Transaction Type,Amount USD,Fee USD,Amount BTC',
  ...rows,
];
const kraken = (...rows) => ['txid,refid,time,type,asset,amount,fee', ...rows];
const sparrow = (...rows) => ['Date (UTC),Value,Balance,Fee,Txid', ...rows];

const KRAKEN_TRADES = [
  'txid,pair,time,type,cost,fee,vol',
  'T1,BTC/USD,2024-05-02 08:00:00.1,buy,1200,3,0.02',
];
const KRAKEN_BUY = [
  'a,T1,2024-05-02 08:00:00,trade,USD,-1200,0',
  'b,T1,2024-05-02 08:00:00,trade,BTC,0.02,0.00005',
];
const KRAKEN = kraken(...KRAKEN_BUY, 'c,W1,2024-05-03 23:50:00,withdrawal,BTC,-0.015,0.0001');
const SPARROW = sparrow('2024-05-04 00:20:00,1500000,,,aa', '2024-06-01 10:00:00,-502000,,2000,bb');
const STRIKE_SALE = strike(
  'r1,Jun 01 2024 10:40:00,Receive,,,0.005',
  'r2,Jun 02 2024 10:00:00,Sale,335,,-0.005',
);

const imported = (...files) => importInto(EMPTY_LEDGER, ...files);
const balancesOf = (ledger) =>
  Object.fromEntries(custodyOf(ledger).balances.map(({ name, sats }) => [name, sats]));
const story = ({ transactions }) =>
  transactions.map(({ type, sats, feeSats, place, toPlace }) =>
    [type, sats, feeSats, place, toPlace].filter(Boolean).join(' '),
  );
const ordersOf = (items) =>
  items.length < 2
    ? [items]
    : items.flatMap((item) =>
        ordersOf(items.filter((other) => other !== item)).map((rest) => [item, ...rest]),
      );

test('identical rows are separate trades, and importing them again adds none', () => {
  const row = '2024-03-05,Buy,0.001,60000';
  const ledger = imported(sheet(row, row));
  const counts = (...rows) => {
    const { additions, alreadyThere } = preview(sheet(...rows), ledger);
    return [additions.length, alreadyThere];
  };
  assert.deepEqual(standingOf(ledger, 'USD'), { sats: 200_000, spent: 120 });
  assert.deepEqual(counts(row, row), [0, 2]);
  assert.deepEqual(counts(row, row, row), [1, 2]);
});

test('a row with the same id is counted once, in one file or after an edit', () => {
  const row = 'r1,Feb 03 2025 14:00:00,Purchase,-25,,0.00025';
  const [bought, ...others] = imported(strike(row, row)).transactions;
  const edited = ledgerWith({ ...bought, sats: 1, date: '2025-01-01' });
  assert.deepEqual([others, importInto(edited, strike(row))], [[], edited]);
});

test('every order of four files gives one history, and importing them again changes nothing', () => {
  for (const files of ordersOf([KRAKEN_TRADES, KRAKEN, SPARROW, STRIKE_SALE])) {
    const ledger = imported(...files);
    assert.deepEqual(story(ledger), [
      'buy 1995000 Kraken',
      'transfer 1500000 10000 Kraken Sparrow',
      'transfer 500000 2000 Sparrow Strike',
      'sell 500000 Strike',
    ]);
    assert.deepEqual(balancesOf(ledger), { Kraken: 485_000, Sparrow: 998_000, Strike: 0 });
    assert.deepEqual(importInto(ledger, ...files), ledger);
  }
});

test('a match gives way when a later file has a better one, also after an export', () => {
  const binance = [
    'UTC_Time,Account,Operation,Coin,Change',
    '2024-05-04 00:10:00,Spot,Deposit,BTC,0.015',
    '2024-05-05 09:00:00,Spot,Withdraw,BTC,-0.015',
  ];
  const wallet = sparrow('2024-05-05 09:30:00,1490000,,,aa');
  for (const [first, second, last] of ordersOf([KRAKEN, binance, wallet])) {
    assert.deepEqual(story(imported(ledgerCsv(imported(first, second)), last)).slice(1), [
      'transfer 1500000 10000 Kraken Binance',
      'transfer 1490000 10000 Binance Sparrow',
    ]);
  }
});

test('a tracker’s export adds nothing to the files that it was made from, in either order', () => {
  const koinly = [
    'Date,Sending Wallet,Sent Amount,Sent Currency,Receiving Wallet,Received Amount,Received Currency,Fee Amount,Fee Currency',
    '2024-05-02 08:00 UTC,Kraken,1200,USD,Kraken,0.02,BTC,0.00005,BTC',
    '2024-05-03 23:50 UTC,Kraken,0.015,BTC,Sparrow,0.015,BTC,0.0001,BTC',
    '2024-06-01 10:00 UTC,Sparrow,0.005,BTC,,,,0.00002,BTC',
  ];
  for (const files of ordersOf([koinly, KRAKEN, SPARROW]))
    assert.deepEqual(balancesOf(imported(...files)), { Kraken: 485_000, Sparrow: 998_000 });
});

test('the fills of an order are the same trade as their sum in a statement or a hand entry', () => {
  const fills = [
    'Date(UTC),Pair,Side,Price,Executed,Amount,Fee',
    ...['0.004BTC,200USDT', '0.006BTC,300USDT'].map(
      (fill) => `2024-02-12 10:00:00,BTCUSDT,BUY,50000,${fill},0BNB`,
    ),
  ];
  const statement = [
    'UTC_Time,Account,Operation,Coin,Change',
    '2024-02-12 10:00:00,Spot,Transaction Buy,BTC,0.01',
    '2024-02-12 10:00:00,Spot,Transaction Spend,USDT,-500',
  ];
  for (const files of ordersOf([fills, statement]))
    assert.deepEqual(balancesOf(imported(...files)), { Binance: 1_000_000 });
  assert.deepEqual(
    preview(fills, ledgerWith(buy(0.01, 50_000, { date: '2024-02-12' }))).additions,
    [],
  );
});

test('a trade typed on New Year’s Eve stays in that year when its statement is in UTC', () => {
  process.env.TZ = 'America/Los_Angeles';
  const typed = ledgerWith(buy(0.00025, 100_000, { date: '2025-12-31' }));
  const file = strike('r1,Jan 01 2026 01:30:00,Purchase,-25,0.25,0.000245');
  const [{ date, sats }, ...others] = importInto(typed, file).transactions;
  assert.deepEqual([date, sats, others], ['2025-12-31', 24_500, []]);
});

test('evening plan buys take the figures of the statement, and keep their plan days', () => {
  process.env.TZ = 'America/New_York';
  const logged = ledgerWith(
    ...['02', '03'].map((day) =>
      buy(0.00025, 100_000, { date: `2025-02-${day}`, dcaPlanId: 'plan' }),
    ),
  );
  const file = strike(
    'r1,Feb 03 2025 02:00:00,Purchase,-25,0.25,0.000245',
    'r2,Feb 04 2025 02:00:00,Purchase,-25,0.25,0.000275',
  );
  assert.deepEqual(
    preview(file, logged).nearMatches.map(({ isSame }) => isSame),
    [true, true],
  );
  assert.deepEqual(
    importInto(logged, file).transactions.map(({ date, sats, dcaPlanId, place }) => [
      date,
      sats,
      dcaPlanId,
      place,
    ]),
    [
      ['2025-02-02', 24_500, 'plan', 'Strike'],
      ['2025-02-03', 27_500, 'plan', 'Strike'],
    ],
  );
});

test('like buys in the next statement, or at another service, are not matches', () => {
  const january = imported(strike('r1,Jan 31 2025 14:00:00,Purchase,-25,,0.00025'));
  const river = [
    'Date,Sent Amount,Sent Currency,Received Amount,Received Currency,Tag',
    '2025-01-31 15:12:00,25,USD,0.000251,BTC,',
  ];
  for (const file of [strike('r2,Feb 01 2025 14:00:00,Purchase,-25,,0.00025'), river]) {
    const { additions, nearMatches } = preview(file, january);
    assert.deepEqual([additions.length, nearMatches], [1, []]);
  }
});

test('a transfer entered by hand stands for both the withdrawal and the deposit', () => {
  const byHand = ledgerWith(
    transfer(0.015, 'Kraken', 'Sparrow', { date: '2024-05-03' }),
    buy(0.01995, 60_000, { date: '2024-05-02', fee: 3 }),
  );
  assert.deepEqual(story(importInto(byHand, KRAKEN, SPARROW)), [
    'buy 1995000 Kraken',
    'transfer 1500000 Kraken Sparrow',
    'spend 500000 2000 Sparrow',
  ]);
});

test('a deposit that is a little short shows the fee that an exchange did not state', () => {
  const binance = [
    'UTC_Time,Account,Operation,Coin,Change',
    '2024-05-03 22:00:00,Spot,Withdraw,BTC,-0.0152',
  ];
  const ledger = importInto(ledgerWith(buy(1, 1, { date: '2024-01-01' })), binance, SPARROW);
  assert.equal(story(ledger)[1], 'transfer 1500000 20000 Binance Sparrow');
});

test('a lone deposit comes from coins that can be spared, and the rest is received', () => {
  const deposit = sparrow('2025-04-01 10:00:00,100000000,,,aa');
  const ledger = ledgerWith(buy(1, 1), sell(0.75, 1, { date: '2025-05-01' }));
  assert.deepEqual(story(importInto(ledger, deposit)).slice(1, 3), [
    'receive 75000000 Sparrow',
    'transfer 25000000 Sparrow',
  ]);
  assert.deepEqual(balancesOf(imported(KRAKEN_TRADES, SPARROW)), {
    Kraken: 500_000,
    Sparrow: 998_000,
  });
});

test('the user can read a move another way, keep a near match, and change or leave out a row', () => {
  const reading = read(
    sheet(
      '2025-03-01,Buy,1,101',
      '2025-03-02,Buy,5,1',
      '2025-03-03,Buy,3,1',
      '2025-03-04,Send,0.5,',
    ),
  );
  const [near, wrong, junk, sent] = reading.rows.map(({ transaction }) => transaction.id);
  const choices = {
    twins: { [near]: false },
    prices: { [wrong]: 99, [junk]: null },
    moves: { [sent]: { type: 'give' } },
  };
  const { after } = previewImport(reading, ledgerWith(buy(1, 100)), { newId, ...choices });
  assert.deepEqual(after.transactions.slice(1).map(inBrief), [
    '2025-03-01 buy 100000000 at 101 USD fee 0',
    '2025-03-02 buy 500000000 at 99 USD fee 0',
    '2025-03-04 give 50000000',
  ]);
});

test('a price far from the market, or from its own total, is a question, but 0 and our own export are not', () => {
  const market = {
    closes: { start: '2024-03-01', values: Array(9).fill(60_000) },
    rateOf: () => 1,
  };
  const file = [
    'Date,BTC,Price,Total',
    ...['61000,', '0,', '2500,', '60000,45000'].map((money) => `2024-03-05,1,${money}`),
  ];
  assert.deepEqual(
    doubtsAbout(read(file), market).map(({ line, marketPrice, quotedPrice }) => [
      line,
      marketPrice,
      quotedPrice,
    ]),
    [
      [4, 60_000, undefined],
      [5, undefined, 60_000],
    ],
  );
  assert.deepEqual(doubtsAbout(read(ledgerCsv(imported(file))), market), []);
});

test('the reading says what is skipped or left out, and why', () => {
  const { rows, skips, notices } = read(
    sheet(`2024-03-05,Buy,1,1,0.1 BNB,${'a'.repeat(201)}`, '2024-03-07,Deposit', 'Total,,1'),
  );
  assert.deepEqual(skips, [
    { label: 'Cash and other assets', count: 1, lines: [3] },
    { label: 'Headings and totals', count: 1, lines: [4] },
  ]);
  assert.match(notices.join('\n'), /^Line 2: a fee is left out[^\n]*$/);
  assert.equal(rows[0].transaction.note, `${'a'.repeat(201)} · Fee not counted: 0.1 BNB`);
});

test('a row with no price from before the first close is a question', () => {
  const market = { closes: { start: '2011-08-18', values: [11] }, rateOf: () => 1 };
  const doubts = doubtsAbout(read(sheet('2011-06-08,Mining,50', '2011-08-18,Mining,50')), market);
  assert.deepEqual(
    doubts.map(({ line, firstClose }) => [line, firstClose]),
    [[2, { date: '2011-08-18', price: 11 }]],
  );
});

test('a wallet’s fee that is written as money is refused', () => {
  const file = ['Date (UTC),Label,Value,Balance,Fee,Txid', '2024-12-05 10:00:00,,-9000,0,$2000,aa'];
  assert.throws(() => read(file), /line 2, the network fee is not in BTC or sats/);
});

test('an opening buy covers the deepest shortfall, not only the first', () => {
  const result = preview(
    sheet(
      '2024-03-05,Buy,0.1,50000',
      '2024-03-06,Sell,0.2,60000',
      '2024-03-07,Sell,0.3,60000',
      '2024-03-08,Buy,1,60000',
    ),
  );
  const opening = { ...openingBuy(result), id: 'opening' };
  assert.deepEqual(
    [result.refusal.date, opening.date, opening.sats],
    ['2024-03-06', '2024-03-05', 40_000_000],
  );
  assert.equal(
    applyChange(EMPTY_LEDGER, { put: [opening, ...result.change.put] }).refusal,
    undefined,
  );
});

test('exported text is never a formula, and an imported note stays as written', () => {
  const notes = ['=1+1', '+1', '-1', '@A1', '=A1\n+A2'];
  const csv = ledgerCsv(ledgerWith(...notes.map((note) => buy(1, 1, { note, place: note }))));
  const { data } = Papa.parse(csv, { header: true, skipEmptyLines: true });
  assert.deepEqual(
    data.map(({ Note, Place }) => Note + Place),
    notes.map((note) => `'${note}'${note}`),
  );
  assert.deepEqual(
    preview(sheet('2024-03-05,Buy,1,1,,=1+1', "2024-03-05,Buy,1,1,,'24 bonus")).additions.map(
      ({ note }) => note,
    ),
    ['=1+1', "'24 bonus"],
  );
});

const UNKNOWN = [
  'Wann;Was;Ding;Menge;Kurs;Geld;Abzug',
  '05.03.2024;Kauf;BTC;0,01;55000;CHF;4,5',
  '06.03.2024;Kauf;ETH;10;3300;CHF;9',
];

test('other columns are guessed from their cells, and one that may be a fee is asked about', () => {
  assert.throws(
    () => read(UNKNOWN),
    ({ ask, mapping }) => {
      assert.deepEqual(
        [ask, ...mapping.roles],
        ['columns', 'date', 'kind', 'asset', 'amount', 'price', 'currency', 'unused'],
      );
      return true;
    },
  );
});

test('chosen columns and words are remembered for their header', () => {
  const roles = ['date', 'kind', 'asset', 'amount', 'price', 'currency', 'fee'];
  const { key } = read(UNKNOWN, { roles }).mapping;
  const later = [...UNKNOWN, '07.03.2024;Sparplan;BTC;0,02;56000;CHF;'];
  assert.equal(outcome(later, { remembered: [{ key, roles }] }), 'unknown type');
  assert.deepEqual(outcome(later, { remembered: [{ key, roles, words: { sparplan: 'buy' } }] }), [
    '2024-03-05 buy 1000000 at 55000 CHF fee 4.5',
    '2024-03-07 buy 2000000 at 56000 CHF fee 0',
    1,
  ]);
});

test('a currency is read wherever it is named, and otherwise is dollars that the user may change', () => {
  const currencyOf = (header, price, answers) => {
    const { rows, namesNoCurrency } = read(
      [`Date,BTC,${header}`, `2024-03-05,1,${price}`],
      answers,
    );
    return `${rows[0].transaction.currency}${namesNoCurrency ? '?' : ''}`;
  };
  assert.deepEqual(
    [
      currencyOf('Price (CHF/BTC)', 5),
      currencyOf('EUR spent', 5),
      currencyOf('Price', 'Fr. 5'),
      currencyOf('Price,Fiat', '5,CHF'),
    ],
    ['CHF', 'EUR', 'CHF', 'CHF'],
  );
  assert.deepEqual(
    [currencyOf('Price', 5), currencyOf('Price', '$5', { currency: 'CAD' })],
    ['USD?', 'CAD?'],
  );
  assert.equal(currencyOf('Price,Fee', '0,5'), 'USD?');
  assert.throws(() => currencyOf('Price', '5 kr'), { ask: 'currency' });
});
