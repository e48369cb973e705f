import assert from 'node:assert/strict';
import { test } from 'node:test';

import { outcome } from './csvFiles.js';

const TWO_SIDED =
  'Date,Sent Amount,Sent Currency,Received Amount,Received Currency,Fee Amount,Fee Currency';

const FILES = {
  'Coinbase takes the subtotal over the quoted price, and skips a swap': [
    [
      'Transactions',
      'User,Ada,42',
      'Timestamp,Transaction Type,Asset,Quantity Transacted,Spot Price Currency,Spot Price at Transaction,Subtotal,Fees,Notes',
      '2023-05-03T09:00:00Z,Advance Trade Sell,BTC,-0.01,GBP,£1,-£220,£2,Sold on BTC-GBP',
      '2023-05-02T09:00:00Z,Advanced Trade Buy,BTC,0.01,GBP,£1,£210,£0,Bought on BTC-DAI',
    ],
    ['2023-05-03 sell 1000000 at 22000 GBP fee 2', 1],
  ],
  'old Coinbase has the currency in its column names': [
    [
      'Timestamp,Transaction Type,Asset,Quantity Transacted,EUR Subtotal,EUR Fees',
      '2019-05-03T09:00:00Z,Buy,BTC,0.1,500,1',
    ],
    ['2019-05-03 buy 10000000 at 5000 EUR fee 1', 0],
  ],
  'Kraken trades know each spelling of a pair': [
    [
      'pair,time,type,cost,fee,vol',
      'XXBTZEUR,2023-01-02 10:00:00,buy,150,1,0.01',
      'XBTUSDT,2023-01-03 10:00:00,sell,170,0,0.01',
      'WBTCUSD,2023-01-04 10:00:00,buy,1,0,1',
    ],
    ['2023-01-02 buy 1000000 at 15000 EUR fee 1', '2023-01-03 sell 1000000 at 17000 USD fee 0', 1],
  ],
  'a Kraken ledger joins scattered rows, with a fee on each side': [
    [
      'txid,refid,time,type,asset,amount,fee',
      'a,T1,2023-01-02 10:00:00,trade,XXBT,0.006,0.0001',
      'b,T2,2023-01-02 10:00:00,trade,XXBT,-0.001,0',
      ',T1,2023-01-02 10:00:00,trade,XXBT,9,0',
      'c,T1,2023-01-02 10:00:00,trade,EUR.HOLD,-200,0.5',
      'd,T2,2023-01-02 10:00:00,trade,XETH,0.02,0',
      'e,T1,2023-01-02 10:00:00,trade,XXBT,0.004,0',
    ],
    ['2023-01-02 buy 990000 at 20000 EUR fee 2.5', 3],
  ],
  'Cash App skips rewards and cancelled orders': [
    [
      'Date,Transaction Type,Currency,Amount,Fee,Asset Amount,Status',
      '2023-02-01 23:30:00 PST,Bitcoin Recurring Buy,USD,-$23.00,-$0.50,0.001 BTC,COMPLETE',
      '2023-02-02 08:00:00 PST,Bitcoin Buy,USD,-$23.00,$0,0.001,CANCELED',
      '2023-02-03 08:00:00 PST,Bitcoin Boost,USD,$1.00,$0,0.00004,COMPLETE',
    ],
    ['2023-02-01 buy 100000 at 23000 USD fee 0.5', 2],
  ],
  'Strike has the fee in the amount, and splits a target order': [
    [
      'Time (UTC),Status,Transaction Type,Amount EUR,Fee EUR,Amount BTC,Exchange Rate',
      'Jan 07 2025 08:00:00,Completed,Purchase,-91,1,0.001,',
      'Jan 08 2025 08:00:00,Completed,Purchase,-85,,,',
      'Jan 09 2025 08:00:00,Completed,Purchase,0.00,,0.001,85000',
      'Jan 10 2025 08:00:00,Completed,Sale,94,1,-0.001,',
    ],
    [
      '2025-01-07 buy 100000 at 90000 EUR fee 1',
      '2025-01-09 buy 100000 at 85000 EUR fee 0',
      '2025-01-10 sell 100000 at 95000 EUR fee 1',
      1,
    ],
  ],
  'River gives the money of a sell after its fee, also beside an added column': [
    [`${TWO_SIDED},Tag,Checked`, '2025-02-01 09:00:00,0.001,BTC,99,USD,1,USD,,yes'],
    ['2025-02-01 sell 100000 at 100000 USD fee 1', 0],
  ],
  'Koinly gives it before the fee': [
    [`${TWO_SIDED},Tag,Description`, '2025-02-01 09:00 UTC,0.001,BTC,99,USD,1,USD,,'],
    ['2025-02-01 sell 100000 at 99000 USD fee 1', 0],
  ],
  'Swan trades are always month first': [
    [
      'Date,Received Quantity,Received Currency,Sent Quantity,Sent Currency',
      '04/02/2025 09:00:00,0.001,BTC,85,USD',
    ],
    ['2025-04-02 buy 100000 at 85000 USD fee 0', 0],
  ],
  'old Swan transfers have one dollar column': [
    [
      'Event,Date,Status,USD,Unit Count,Asset Type',
      'purchase,2022-02-01 09:00:00+00,settled,38,0.001,BTC',
      'purchase,2022-02-02 09:00:00+00,pending,38,0.001,BTC',
    ],
    ['2022-02-01 buy 100000 at 38000 USD fee 0', 1],
  ],
  'the Gemini symbol picks the money columns': [
    [
      'Date,Type,Symbol,USD Amount USD,Fee (USD) USD,SGD Amount SGD,Fee (SGD) SGD,BTC Amount BTC',
      '2022-02-01,Buy,BTCSGD,,,($52.00),($0.20),0.001 BTC',
    ],
    ['2022-02-01 buy 100000 at 52000 SGD fee 0.2', 0],
  ],
  'new Binance starts a short date with the year': [
    [
      'Time,Pair,Side,Executed,Amount,Fee',
      '25-03-04 07:00:00,BTC/EUR,SELL,0.02BTC,"1,600.00EUR",0.00001BTC',
    ],
    ['2025-03-04 sell 2001000 at 80000 EUR fee 0.8', 0],
  ],
  'in old Binance the amount is the BTC': [
    [
      'Date(UTC),Market,Type,Amount,Total,Fee,Fee Coin',
      '2021-03-04 07:00:00,BTCBUSD,BUY,0.002,100,0.1,BNB',
    ],
    ['2021-03-04 buy 200000 at 50000 USD fee 0', 0],
  ],
  'a spreadsheet total has the fee in it and wins over the price': [
    [
      'Trade date,Amount (sats),Price EUR,Paid,Fees',
      '2024-05-01,"100,000",1,61,1',
      '2024-05-02,-50000,62000,,',
    ],
    ['2024-05-01 buy 100000 at 60000 EUR fee 1', '2024-05-02 sell 50000 at 62000 EUR fee 0', 0],
  ],
  'a spreadsheet row can name its own units': [
    [
      'Date,Action,Coin,Amount,Rate,Fee',
      '2024-05-01,Bought.,Bitcoin,2500 sats,£50000,100 sats',
      '2024-05-01,Bought,ETH,1,£2000,',
      '2024-05-01,Bought,,2 LTC,£60,',
    ],
    ['2024-05-01 buy 2400 at 50000 GBP fee 0.05', 2],
  ],
  'beside a BTC column, a spreadsheet amount is not the coins': [
    ['Date,Amount,BTC,Price,Total BTC', '2024-05-01,600,0.01,60000,0.5'],
    ['2024-05-01 buy 1000000 at 60000 USD fee 0', 0],
  ],
};

for (const [name, [lines, expected]] of Object.entries(FILES)) {
  test(name, () => assert.deepEqual(outcome(lines), expected));
}
