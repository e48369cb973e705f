import { combineTickers } from '@satlight/core/quote';
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { frankfurterV1 } from '../../../functions/src/feeds/sources/frankfurter.js';
import { SOURCES } from '../../../functions/src/feeds/sources/index.js';
import { storiesOf } from '../../../functions/src/market/stories.js';
import { needsReference, readReference } from '../../support/reference.js';
import { answering, spanOf } from './answers.js';

const sources = Object.fromEntries(SOURCES.map((source) => [source.id, source]));
const sample = (file) => answering(readReference('feeds', 'samples', file));

/** Calls a method of the source that a sample file is named after. */
const read = (file, method, args) => sources[file.split('-')[0]][method](sample(file), args);

describe("the providers' sample bodies", needsReference, () => {
  test('five tickers give the median price and change', async () => {
    const files = [
      'coinbase-stats.made',
      'kraken-ticker.made',
      'bitstamp-ticker',
      'gemini-ticker.made',
      'bitfinex-ticker',
    ];
    const tickers = await Promise.all(files.map((file) => read(`${file}.json`, 'ticker')));
    const { priceUsd, change24hPct } = combineTickers(tickers);
    assert.deepEqual([priceUsd, change24hPct.toFixed(2)], [73322.4, '1.59']);
    assert.deepEqual(await read('bitfinex-ticker-11.made.json', 'ticker'), tickers[4]);
    assert.equal((await read('kraken-ticker-eur.json', 'ticker')).last, 560.87711);
  });

  test('Bitstamp and Coinbase give equal candles', async () => {
    const span = spanOf('1d', '2019-12-02', '2019-12-31');
    const candles = await read('bitstamp-ohlc-1d.json', 'candles', span);
    assert.equal(candles.length, 30);
    assert.deepEqual(await read('coinbase-candles-1d.made.json', 'candles', span), candles);
  });

  test("Kraken's volume comes after its average price, and its minutes are not taken for days", async () => {
    const span = spanOf('1d', '2017-01-01', '2027-01-01');
    assert.equal((await read('kraken-ohlc-1d-eth.json', 'candles', span))[0].v, 22857.77408464);
    await assert.rejects(read('kraken-ohlc-1m.json', 'candles', span), /0 of 120/);
  });

  test('on-chain figures', async () => {
    assert.equal(await sources.mempool.height(sample('tip-height.made.txt')), 969462);
    assert.equal((await read('mempool-blocks.json', 'fee')).toFixed(3), '3.017');
    assert.equal(await read('esplora-fee-estimates.made.json', 'fee'), 3.406);
    assert.equal((await read('mempool-hashrate.json', 'hashRate')).current.toFixed(1), '1026.8');
    assert.equal((await read('blockchain-addresses.made.json', 'addresses')).at(-1).value, 515630);
  });

  test('fees and the next retarget', async () => {
    assert.equal((await read('mempool-fees.json', 'feeTiers')).halfHour, 5);
    const { changePct, blocksLeft, estDate } = await read('mempool-difficulty.json', 'difficulty');
    assert.deepEqual(
      [changePct.toFixed(1), blocksLeft, estDate.slice(0, 10)],
      ['10.2', 857, '2026-11-26'],
    );
  });

  test('currency rates', async () => {
    assert.equal((await read('ecb-daily.xml', 'rates')).rates.EUR, 0.8689607);
    assert.equal(
      (await frankfurterV1.rates(sample('frankfurter-v1-latest.json'))).rates.EUR,
      0.8531,
    );
    // These two were recorded with the euro as their base, and must not pass for dollar rates.
    await assert.rejects(read('frankfurter-v2-latest.json', 'rates', {}), /USD/);
    await assert.rejects(read('frankfurter-v2-range.json', 'rateHistory', {}), /USD/);
  });

  test('comparison assets', async () => {
    const closes = (file, asset) => read(file, 'closes', { asset, from: '2011-08-18' });
    assert.equal((await closes('frankfurter-v2-gold.made.json', 'gold'))[0].value, 4410.25);
    assert.equal((await closes('fred-sp500.made.csv', 'sp500')).length, 5);
    assert.deepEqual((await closes('fred-oil.csv', 'oil'))[0], {
      date: '2020-10-20',
      value: 41.37,
    });
    assert.deepEqual((await closes('cboe-spx.made.csv')).at(-1), {
      date: '2026-01-05',
      value: 6741.85,
    });
  });

  test('ETF flows', async () => {
    const { flows, totalBtc } = await read('tftc-etf.made.json', 'etfFlows');
    assert.deepEqual(
      [flows.length, flows[2].date, flows[2].netFlowBtc, totalBtc],
      [3, '2026-09-08', -1500, 1_250_000],
    );
  });

  test('news keeps the Bitcoin stories, tagged and under their outlets', async () => {
    async function summary(id, file = `rss-${id}.made.xml`) {
      const value = await sources[id].stories(sample(file));
      const stories = storiesOf({ source: sources[id], value }, Infinity);
      assert.ok(stories.every(({ title, url }) => !/&#|utm_/.test(title + url)));
      return [value.outlet, ...stories.map(({ tags }) => tags.join())];
    }
    assert.deepEqual(await summary('coindesk'), ['CoinDesk', 'ETF,Markets', 'Legislation']);
    assert.deepEqual(await summary('bitcoinmagazine'), [
      'Bitcoin Magazine',
      'Institutional',
      'Mining',
    ]);
    assert.deepEqual(await summary('cointelegraph'), ['Cointelegraph', 'Markets', 'Institutional']);
    assert.deepEqual(await summary('decrypt'), ['Decrypt', 'Markets']);
    assert.deepEqual(await summary('sec', 'rss-sec.xml'), ['SEC']);
    assert.deepEqual(await summary('decrypt', 'atom.made.xml'), ['Example News', 'Legislation']);
  });
});
