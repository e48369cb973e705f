import { utcDate } from '@satlight/core/time';

export const toClose = ({ t, c }) => ({ date: utcDate(t), value: c });

/** Gives an exchange the `closes` method that the other sources of comparison assets have. */
export const closesFromCandles =
  (candles) =>
  async (get, { asset, from, to }) => {
    const span = { asset, interval: '1d', from: Date.parse(from), to: Date.parse(to) };
    return (await candles(get, span)).map(toClose);
  };
