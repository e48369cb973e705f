import { after } from 'node:test';

import { shutDown } from '../../../dev/setup/shutdown.js';
import { connectControls } from '../../../dev/simulator/controls/client.js';
import { startSimulator } from '../../../dev/simulator/startSimulator.js';

after(shutDown);

const nothing = async () => {};

/** A simulator with no server behind it. */
export async function useSimulator(dataDir) {
  const feedCache = {
    expire: nothing,
    forget: nothing,
    forgetFeed: nothing,
    refreshQuote: nothing,
  };
  const { url } = await startSimulator({
    feeds: { feedCache, dataDir, publicHost: '127.0.0.1' },
    webOrigins: [],
    log: nothing,
  });

  const get = (path, options) => fetch(`${url}/${path}`, options);
  const json = async (path) => (await get(path)).json();
  const text = async (path) => (await get(path)).text();

  /** Bitstamp's candles, as numbers. */
  async function candles(step, limit, lastTime) {
    const end = lastTime ? `&end=${Date.parse(lastTime) / 1000}` : '';
    const { data } = await json(
      `www.bitstamp.net/api/v2/ohlc/btcusd/?step=${step}&limit=${limit}${end}`,
    );
    return data.ohlc.map((row) => {
      const [seconds, o, h, l, c, v] = Object.values(row).map(Number);
      return { t: seconds * 1000, o, h, l, c, v };
    });
  }

  const price = async () => Number((await json('www.bitstamp.net/api/v2/ticker/btcusd/')).last);
  return { url, controls: await connectControls(url), get, json, text, candles, price };
}
