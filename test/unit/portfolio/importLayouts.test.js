import assert from 'node:assert/strict';
import { test } from 'node:test';

import { outcome } from './csvFiles.js';

const TWO_SIDED =
  'Date,Sent Amount,Sent Currency,Received Amount,Received Currency,Fee Amount,Fee Currency';

const FILES = {
  'Coinbase takes the subtotal over the quoted price, and reads a swap': [
    [
      'Transactions',
      'User,Ada,42',
      'Timestamp,Transaction Type,Asset,Quantity Transacted,Spot Price Currency,Spot Price at Transaction,Subtotal,Fees,Notes',
      '2023-05-03T09:00:00Z,Advance Trade Sell,BTC,-0.01,GBP,£1,-£220,£2,Sold on BTC-GBP',
      '2023-05-02T09:00:00Z,Advanced Trade Buy,BTC,0.01,GBP,£1,£210,£0,Bought on BTC-PAXG',
    ],
    [
      '2023-05-02 swapIn PAXG 1000000 at 21000 GBP',
      '2023-05-03 sell 1000000 at 22000 GBP fee 2',
      0,
    ],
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
    ['2023-01-02 buy 990000 at 20000 EUR fee 2.5', '2023-01-02 swapOut ETH 100000', 1],
  ],
  'Cash App reads rewards, and skips cancelled orders': [
    [
      'Date,Transaction Type,Currency,Amount,Fee,Asset Amount,Status',
      '2023-02-01 23:30:00 PST,Bitcoin Recurring Buy,USD,-$23.00,-$0.50,0.001 BTC,COMPLETE',
      '2023-02-02 08:00:00 PST,Bitcoin Buy,USD,-$23.00,$0,0.001,CANCELED',
      '2023-02-03 08:00:00 PST,Bitcoin Boost,USD,$1.00,$0,0.00004,COMPLETE',
    ],
    [
      '2023-02-01 buy 100000 at 23000 USD fee 0.5',
      '2023-02-03 receive reward 4000 at 25000 USD',
      1,
    ],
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
  'Coinbase names the bitcoin of another coin’s trade only in a note, and Pro is another place': [
    [
      'Timestamp,Transaction Type,Asset,Quantity Transacted,Price Currency,Price at Transaction,Subtotal,Fees and/or Spread,Notes',
      '2022-03-01 09:00:00 UTC,Advanced Trade Sell,ETH,-1,EUR,€2600,€2600,€0,Sold 1 ETH for 0.065 BTC on ETH-BTC at 0.065 BTC/ETH',
      '2022-03-02 09:00:00 UTC,Convert,USDC,-440,EUR,€0.90,€396,€0,Converted 440 USDC to 0.01 BTC',
      '2022-03-03 09:00:00 UTC,Pro Deposit,BTC,0.02,EUR,€39000,,,',
      '2022-03-04 09:00:00 UTC,Vault Withdrawal,BTC,0.01,EUR,€39000,,,',
      '2022-03-05 09:00:00 UTC,Convert,BTC,-0.01,EUR,€36000,€360,€0,Converted 0.01 BTC to 395 USDC',
    ],
    [
      '2022-03-01 swapIn ETH 6500000 at 40000 EUR',
      '2022-03-02 buy 1000000 at 39600 EUR fee 0',
      '2022-03-03 withdrawal 2000000 at 39000 EUR',
      '2022-03-05 sell 1000000 at 36000 EUR fee 0',
      1,
    ],
  ],
  'the oldest Coinbase report has the fee in a trade’s total': [
    [
      'Timestamp,Balance,Amount,Currency,Transfer Total,Transfer Total Currency,Transfer Fee,Transfer Fee Currency',
      '2017-06-01 10:00:00 -0700,0.1,0.1,BTC,243.99,USD,3.99,USD',
      '2017-07-01 10:00:00 -0700,0.05,-0.05,BTC,,,,',
    ],
    ['2017-06-01 buy 10000000 at 2400 USD fee 3.99', '2017-07-01 withdrawal 5000000', 0],
  ],
  'early Trezor Suite names its coin only by an address': [
    [
      'Date & Time;Type;Transaction ID;Addresses;Fee;Total',
      '15/01/2021, 10:00:00;RECV;aa;bc1q;0.0001;0.02',
      '16/01/2021, 10:00:00;RECV;bb;ltc1q;0.0001;5',
    ],
    ['2021-01-15 deposit 2000000', 1],
  ],
  'an unknown file can give its unit in a column': [
    [
      'Time,Type,Amount,Unit,Fee,Fee Unit',
      '2024-02-15T10:00:00+01:00,sent,500000,satoshi,900,satoshi',
    ],
    ['2024-02-15 withdrawal 500000 + 900', 0],
  ],
  'an unknown file can have two sides, each followed by its currency': [
    ['Type,Buy,Cur.,Sell,Cur.,Fee,Cur.,Date', 'Trade,0.01,BTC,400,EUR,1,EUR,15.01.2024 10:00'],
    ['2024-01-15 buy 1000000 at 40000 EUR fee 1', 0],
  ],
  'a column of types is known by its words, moves among them': [
    ['Date,Was,BTC,Price', '2024-03-05,Kauf,1,100', '2024-03-06,Auszahlung,1,'],
    ['2024-03-05 buy 100000000 at 100 USD fee 0', '2024-03-06 withdrawal 100000000', 0],
  ],
  'a title can name the currency': [
    ['All amounts in EUR', 'Date,BTC,Price', '2024-01-15,0.01,39000'],
    ['2024-01-15 buy 1000000 at 39000 EUR fee 0', 0],
  ],
  'a column of unknown tickers is asked about': [
    ['Date,Name,Amount,Price', '2024-01-15,PEPE,1000,0.1'],
    'columns',
  ],
  'a fee given only as a share is asked about': [
    ['Date,BTC,Price,Fee %', '2024-01-15,1,42000,1.5'],
    'columns',
  ],
  'a Coinbase Pro statement has three rows for a trade': [
    [
      'portfolio,type,time,amount,balance,amount/balance unit,transfer id,trade id,order id',
      'default,deposit,2021-01-04T10:00:00.000Z,700,700,USD,t1,,',
      'default,match,2021-01-05T10:00:00.000Z,-640.00,60,USD,,77,o1',
      'default,match,2021-01-05T10:00:00.000Z,0.02,0.02,BTC,,77,o1',
      'default,fee,2021-01-05T10:00:00.000Z,-3.20,56.8,USD,,77,o1',
      'default,withdrawal,2021-01-06T10:00:00.000Z,-0.02,0,BTC,t2,,',
    ],
    ['2021-01-05 buy 2000000 at 32000 USD fee 3.2', '2021-01-06 withdrawal 2000000', 1],
  ],
  'a Coinbase Pro fill priced in BTC is a swap whose total has the fee in it': [
    [
      'trade id,product,side,created at,size,size unit,price,fee,total,price/fee/total unit',
      '5,ETH-BTC,BUY,2021-02-01T10:00:00Z,1,ETH,0.04,0.0002,-0.0402,BTC',
    ],
    ['2021-02-01 swapOut ETH 4000000 + 20000', 0],
  ],
  'Kraken’s staking moves nothing, and a failed withdrawal brings its fee back': [
    [
      'txid,refid,time,type,subtype,aclass,asset,wallet,amount,fee,balance,amountusd',
      'a,D1,2024-01-02 10:00:00,deposit,,currency,XXBT,spot / main,0.1,0,0.1,4500',
      'b,E1,2024-01-03 10:00:00,earn,allocation,currency,XXBT,spot / main,-0.05,0,0.05,',
      'c,E1,2024-01-03 10:00:00,earn,allocation,currency,XBT.M,earn / bonded,0.05,0,0.05,',
      'd,E2,2024-01-10 10:00:00,earn,reward,currency,XBT.M,earn / bonded,0.00001,0.000002,0.05,',
      'e,W1,2024-01-11 10:00:00,withdrawal,,currency,XXBT,spot / main,-0.01,0.0002,0.0398,',
      'f,W1,2024-01-11 11:00:00,withdrawal,,currency,XXBT,spot / main,0.01,-0.0002,0.05,',
    ],
    [
      '2024-01-02 deposit 10000000 at 45000 USD',
      '2024-01-10 receive reward 800',
      '2024-01-11 withdrawal 1000000 + 20000',
      '2024-01-11 deposit 1020000',
      2,
    ],
  ],
  'a Binance statement joins halves a second apart, and leaves out its savings': [
    [
      'User ID,Time,Account,Operation,Coin,Change,Remark',
      '7,25-02-03 10:00:59,Spot,Buy Crypto With Fiat,EUR,-95,',
      '7,25-02-03 10:01:00,Spot,Buy Crypto With Fiat,BTC,0.001,',
      '7,25-02-04 10:00:00,Spot,Simple Earn Flexible Subscription,BTC,-0.001,',
      '7,25-02-05 10:00:00,Spot,Transaction Sold,BTC,-0.0004,',
      '7,25-02-05 10:00:00,Spot,Transaction Sold,BTC,-0.0001,',
      '7,25-02-05 10:00:00,Spot,Transaction Revenue,USDC,49,',
      '7,25-02-05 10:00:00,Spot,Transaction Fee,USDC,-0.049,',
      '7,25-02-06 10:00:00,Funding,Binance Card Spending,BTC,-1E-4,',
    ],
    [
      '2025-02-03 buy 100000 at 95000 EUR fee 0',
      '2025-02-05 sell 50000 at 98000 USD fee 0.049',
      '2025-02-06 spend 10000',
      1,
    ],
  ],
  'Binance lists conversions with the units in the cells': [
    [
      'Date,Wallet,Pair,Type,Sell,Buy,Price,Inverse Price,Date Updated,Status',
      '2024-06-01 10:00:00,Spot,BTCUSDT,Market,680 USDT,0.01 BTC,1 USDT = 0.0000147 BTC,1 BTC = 68000 USDT,,Successful',
    ],
    ['2024-06-01 buy 1000000 at 68000 USD fee 0', 0],
  ],
  'Binance lists withdrawals with their fees': [
    [
      'Date(UTC+0),Coin,Network,Amount,Fee,Address,TXID,Status',
      '24-06-02 10:00:00,BTC,BTC,0.0098,0.0002,bc1q,aa,Completed',
    ],
    ['2024-06-02 withdrawal 980000 + 20000', 0],
  ],
  'a withdrawal has its fee in it when the account would be overdrawn otherwise': [
    [
      'Reference,Date & Time (UTC),Transaction Type,Amount USD,Fee USD,Amount BTC,Fee BTC',
      'a,Feb 03 2025 14:00:00,Purchase,-100,,0.001,',
      'b,Feb 04 2025 14:00:00,Send,,,-0.001,0.00001',
    ],
    ['2025-02-03 buy 100000 at 100000 USD fee 0', '2025-02-04 withdrawal 99000 + 1000', 0],
  ],
  'Swan lists its withdrawals apart': [
    [
      'Created At,Timezone,Transaction ID,Executed At,Canceled At,Status,Bitcoin Amount,Automatic,IP Address',
      '2024-11-02 00:30:00+00,UTC,aa,2024-11-03 04:00:00+00,,settled,0.002,t,',
      '2024-11-09 00:30:00+00,UTC,,,2024-11-10 00:00:00+00,user-canceled,0.003,f,',
    ],
    ['2024-11-03 withdrawal 200000', 1],
  ],
  'a cancelled Robinhood order keeps the part that filled': [
    [
      'UUID,Time Entered,Symbol,Side,Quantity,State,Order Type,Leaves Quantity,Entered Price,Average Price,Notional',
      'u,"03/04/2024, 10:00:00",BTC,Buy,0.01,Canceled,Limit,0.006,"$65,000","$65,000",($260.00)',
    ],
    ['2024-03-04 buy 400000 at 65000 USD fee 0', 0],
  ],
  'PayPal lists what came in and what went out': [
    [
      'This statement is for information only.',
      'DateTime,Transaction Type,Asset In (Quantity),Asset In (Currency),Asset Out (Quantity),Asset Out (Currency),Transaction Fee (Quantity),Transaction Fee (Currency),Market Value (GBP)',
      '2023-07-01T10:00:00Z,BUY,0.004,BTC,96,GBP,1.99,GBP,96',
      '2023-07-02T10:00:00Z,BUY,1,LTC,80,GBP,1.99,GBP,80',
      '2023-08-01T10:00:00Z,TRANSFER-OUT,,,0.002,BTC,0.00002,BTC,46',
    ],
    [
      '2023-07-01 buy 400000 at 24000 GBP fee 1.99',
      '2023-08-01 withdrawal 200000 + 2000 at 23000 GBP',
      1,
    ],
  ],
  'Revolut writes each row’s currency in its cells': [
    [
      'Symbol,Type,Quantity,Price,Value,Fees,Date',
      'BTC,Buy,0.001,"90,000.00 SEK",90.00 SEK,1.35 SEK,"May 6, 2020, 10:10:00\u202fPM"',
      'BTC,Buy,0.001,"€36,000.00",€36.00,€0.00,"8 Sept 2021, 14:00:00"',
    ],
    ['2020-05-06 buy 100000 at 90000 SEK fee 1.35', '2021-09-08 buy 100000 at 36000 EUR fee 0', 0],
  ],
  'Crypto.com’s Earn moves nothing, and pays interest': [
    [
      'Timestamp (UTC),Transaction Description,Currency,Amount,To Currency,To Amount,Native Currency,Native Amount,Native Amount (in USD),Transaction Kind',
      '2022-01-03 10:00:00,Recurring Buy,EUR,400,BTC,0.01,EUR,400,452,recurring_buy_order',
      '2022-01-04 10:00:00,Crypto Earn Deposit,BTC,-0.01,,,EUR,-400,-452,crypto_earn_program_created',
      '2022-01-11 10:00:00,Crypto Earn,BTC,0.00001,,,EUR,0.37,0.42,crypto_earn_interest_paid',
      '2022-02-01 10:00:00,BTC -> EUR,BTC,-0.005,EUR,170,EUR,170,191,crypto_viban_exchange',
    ],
    [
      '2022-01-03 buy 1000000 at 40000 EUR fee 0',
      '2022-01-11 receive reward 1000 at 37000 EUR',
      '2022-02-01 sell 500000 at 34000 EUR fee 0',
      1,
    ],
  ],
  'old Bitvavo has the currency in its names, and the fee in a withdrawal': [
    [
      'Timezone,Date,Time,Type,Currency,Amount,Price (EUR),EUR received / paid,Fee currency,Fee amount,Status,Transaction ID',
      'Europe/Amsterdam,2023-05-02,10:00:00.100,buy,BTC,0.002,25000,-50.13,EUR,0.13,Completed,a',
      'Europe/Amsterdam,2023-05-03,10:00:00,staking,BTC,0.0000005,,,BTC,,Distributed,b',
      'Europe/Amsterdam,2023-05-04,10:00:00,withdrawal,BTC,-0.002,,,BTC,0.0002,Completed,c',
    ],
    [
      '2023-05-02 buy 200000 at 25000 EUR fee 0.13',
      '2023-05-03 receive reward 50',
      '2023-05-04 withdrawal 180000 + 20000',
      0,
    ],
  ],
  'Bitpanda writes a dash for nothing, and has the fee in the money': [
    [
      '"Disclaimer: no guarantee."',
      '"Ada Example, 1990-01-01"',
      '"Transaction ID",Timestamp,"Transaction Type",In/Out,"Amount Fiat",Fiat,"Amount Asset",Asset,"Asset market price","Asset market price currency","Asset class","Product ID",Fee,"Fee asset",Spread,"Spread Currency"',
      'F1,2025-05-01T09:00:00+02:00,deposit,incoming,200.00,EUR,-,EUR,-,-,Fiat,-,0.00000000,EUR,-,-',
      'T1,2025-05-02T09:00:00+02:00,buy,outgoing,86.00,EUR,0.001,BTC,86000,EUR,Cryptocurrency,1,1.00000000,EUR,-,-',
      'T2,2025-05-03T09:00:00+02:00,buy,outgoing,84.00,EUR,0.001,BTC,84000,EUR,Cryptocurrency,1,-,-,-,-',
      'C1,2025-05-04T09:00:00+02:00,withdrawal,outgoing,0,EUR,0.0019,BTC,0.00,-,Cryptocurrency,1,0.00006,BTC,-,-',
    ],
    [
      '2025-05-02 buy 100000 at 85000 EUR fee 1',
      '2025-05-03 buy 100000 at 84000 EUR fee 0',
      '2025-05-04 withdrawal 190000 + 6000',
      1,
    ],
  ],
  'old Shakepay has both sides of a trade': [
    [
      'Transaction Type,Date,Amount Debited,Debit Currency,Amount Credited,Credit Currency,Buy / Sell Rate,Direction,Spot Rate,Source / Destination',
      'fiat funding,2022-06-01T10:00:00+00,,,400,CAD,,credit,,',
      'purchase/sale,2022-06-02T10:00:00+00,380,CAD,0.01,BTC,38000,purchase,,',
      'shakingsats,2022-06-03T10:00:00+00,,,0.000003,BTC,,credit,37500,',
      'crypto cashout,2022-06-04T10:00:00+00,0.01,BTC,,,,debit,37400,bc1q',
    ],
    [
      '2022-06-02 buy 1000000 at 38000 CAD fee 0',
      '2022-06-03 receive reward 300 at 37500 CAD',
      '2022-06-04 withdrawal 1000000 at 37400 CAD',
      1,
    ],
  ],
  'new Shakepay has only the coins’ side': [
    [
      'Date,Amount Debited,Asset Debited,Amount Credited,Asset Credited,Market Value,Market Value Currency,Book Cost,Book Cost Currency,Type,Spot Rate,Buy / Sell Rate,Description',
      '2025-03-01 10:00:00,,,0.001,BTC,120,CAD,122,CAD,Buy,120000,122000,',
      '2025-03-02 10:00:00,0.0005,BTC,,,65,CAD,61,CAD,Sell,130000,128000,',
    ],
    ['2025-03-01 buy 100000 at 122000 CAD fee 0', '2025-03-02 sell 50000 at 128000 CAD fee 0', 0],
  ],
  'Trezor Suite has the fee on top, and a payment to oneself costs only that': [
    [
      'Timestamp;Date;Time;Type;Transaction ID;Fee;Fee unit;Address;Label;Amount;Amount unit;Fiat (EUR);Other',
      '1717236000;1.6.2024;12:00:00 GMT+2;RECV;aa;0.00003;BTC;bc1q;;0.02;BTC;"1,240";',
      '1717322400;2.6.2024;12:00:00 GMT+2;SELF;bb;0.00001;BTC;bc1q;;0.01999;BTC;;',
      '1717408800;3.6.2024;12:00:00 GMT+2;SENT;cc;0.00002;BTC;bc1q;Bike;0.005;BTC;315;',
    ],
    [
      '2024-06-01 deposit 2000000 at 62000 EUR',
      '2024-06-02 fee 1000',
      '2024-06-03 withdrawal 500000 + 2000 at 63000 EUR',
      0,
    ],
  ],
  'Sparrow can be set to BTC, and lists what is unconfirmed': [
    [
      'Date (UTC),Label,Value,Balance,Fee,Txid',
      '2024-06-01 10:00:00,,1.00000000,1.00000000,,aa',
      '2024-06-02 10:00:00,Tidy up,-0.00001500,0.99998500,0.00001500,bb',
      'Unconfirmed,,0.50000000,1.49998500,,cc',
    ],
    ['2024-06-01 deposit 100000000', '2024-06-02 fee 1500', 1],
  ],
  'Electrum has the fee in a payment': [
    [
      'transaction_hash,label,confirmations,value,fiat_value,fee,fiat_fee,timestamp',
      'aa,,900,1.,No Data,,,2021-06-01 10:00:00',
      'bb,Rent,800,-0.0301,1100,0.0001,3,2021-07-01 10:00:00',
    ],
    ['2021-06-01 deposit 100000000', '2021-07-01 withdrawal 3000000 + 10000', 0],
  ],
  'in newer Electrum, opening a channel costs only its fee': [
    [
      'oc_transaction_hash,ln_payment_hash,label,confirmations,amount_chain_bc,amount_lightning_bc,fiat_value,network_fee_satoshi,fiat_fee,timestamp',
      'aa,,Open channel,80,-0.010004,0.01,,400,,2025-08-01 10:00:00',
      ',bb,Coffee,0,0.,-0.00004002,,2,,2025-08-02 10:00:00',
    ],
    ['2025-08-01 fee 400', '2025-08-02 withdrawal 4000 + 2', 0],
  ],
  'Koinly’s report has whole transfers, and may have decimal commas': [
    [
      'Transaction report 2024',
      '',
      'Date,Type,Tag,Sending Wallet,Sent Amount,Sent Currency,Sent Cost Basis,Receiving Wallet,Received Amount,Received Currency,Received Cost Basis,Fee Amount,Fee Currency,Gain (EUR),Net Value (EUR),Fee Value (EUR),TxSrc,TxDest,TxHash,Description',
      '2024-02-01 10:00:00 UTC,buy,,Kraken,"800,00",EUR,,Kraken,"0,02",BTC,"802,00","2,00",EUR,,"800,00","2,00",,,,',
      '2024-02-02 10:00:00 UTC,transfer,,Kraken,"0,0199",BTC,,Trezor,"0,0199",BTC,,"0,0001",BTC,,"796,00",,,,,',
      '2024-02-03 10:00:00 UTC,crypto_withdrawal,Lost,Trezor,"0,001",BTC,,,,,,,,,"40,00",,,,,',
    ],
    [
      '2024-02-01 buy 2000000 at 40000 EUR fee 2',
      '2024-02-02 transfer 1990000 + 10000 at 40000 EUR',
      '2024-02-03 lose 100000 at 40000 EUR',
      0,
    ],
  ],
  'CoinTracker’s export has a type for each row': [
    [
      'Date,Type,Transaction ID,Received Quantity,Received Currency,Received Cost Basis (USD),Received Wallet,Sent Quantity,Sent Currency,Sent Wallet,Fee Amount,Fee Currency',
      '03/04/2024 10:00:00,Trade,a,0.05,BTC,3300,Coinbase BTC Wallet,1,ETH,Coinbase ETH Wallet,,',
      '03/05/2024 10:00:00,INTEREST_PAYMENT,b,0.0001,BTC,6.5,Ledn,,,,,',
    ],
    [
      '2024-03-04 swapIn ETH 5000000 at 66000 USD',
      '2024-03-05 receive reward 10000 at 65000 USD',
      0,
    ],
  ],
  'Ghostfolio exports JSON, in which Yahoo’s BTC is a fund': [
    JSON.stringify({
      accounts: [{ id: 'a', name: 'Relai' }],
      activities: [
        ['bitcoin', 'COINGECKO'],
        ['BTCUSD', 'YAHOO'],
        ['BTC', 'YAHOO'],
      ].map(([symbol, dataSource], index) => ({
        accountId: 'a',
        comment: null,
        fee: 1.5,
        quantity: 0.01,
        type: 'BUY',
        unitPrice: 55_000,
        currency: 'CHF',
        dataSource,
        date: `2024-08-0${index + 1}T00:00:00.000Z`,
        symbol,
      })),
    }),
    [
      '2024-08-01 buy 1000000 at 55000 CHF fee 1.5',
      '2024-08-02 buy 1000000 at 55000 CHF fee 1.5',
      1,
    ],
  ],
  'an export of release 1.0 opens whole': [
    [
      '\uFEFFDate,Type,BTC,Price,Fee,Currency,Note,Satlight plan',
      "2023-06-30,Buy,1.25000000,25250.125,1.5,EUR,'=F\uFFFDr,",
      '2024-02-29,Buy,0.00000037,0,0,USD,,a-plan',
      '2025-01-21,Sell,0.05000000,102000,6.08,USD,,',
    ],
    [
      '2023-06-30 buy 125000000 at 25250.125 EUR fee 1.5',
      '2024-02-29 buy 37 at 0 USD fee 0',
      '2025-01-21 sell 5000000 at 102000 USD fee 6.08',
      0,
    ],
  ],
  'a fee column that a service has renamed is still read': [
    ['pair,time,type,cost,trading fee,vol', 'BTC/EUR,2023-01-02 10:00:00,buy,150,1,0.01'],
    ['2023-01-02 buy 1000000 at 15000 EUR fee 1', 0],
  ],
  'a spoilt amount is never taken for none': [
    [`${TWO_SIDED},Tag`, '2025-02-01,#REF!,USD,0.001,BTC,,,'],
    'line 2',
  ],
};

for (const [name, [lines, expected]] of Object.entries(FILES)) {
  test(name, () => assert.deepEqual(outcome(lines), expected));
}
