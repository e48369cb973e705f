import { fireEvent, render, screen } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Path } from 'react-native-svg';

import { CandleChart } from '@/components/charts/candles/CandleChart';
import { candleTime, priceText, volumeText } from '@/components/charts/candles/figures';
import { prepareChart } from '@/domain/chart/chartData';
import { crossingAt, motionTo } from '@/domain/chart/motion';

import { someCandles } from '../support/someCandles';

const OVERLAYS = {
  ema20: true,
  ema50: true,
  rsi: true,
  macd: true,
  bands: true,
  sma100: true,
  sma200w: true,
};
const HALVING = { id: 'fourth', kind: 'halving', label: 'Fourth halving', date: '2024-04-20' };

/** The names of the plain functions that a worklet reaches. The UI thread cannot call them. */
const plainFunctionsIn = (worklet) =>
  Object.entries(worklet.__closure)
    .filter(([, value]) => typeof value === 'function' || value === undefined)
    .flatMap(([name, value]) => (value?.__workletHash ? plainFunctionsIn(value) : name));

test('a phone draws 5,500 candles in a few paths, and a marker opens its event', () => {
  const items = someCandles(5500, '1d', '2011-08-18');
  const chart = prepareChart(
    { interval: '1d', range: 'ALL', items, warmUp: [] },
    { overlays: Object.keys(OVERLAYS) },
  )();
  const own = {
    levels: [{ price: items[900].c }, { price: 1e14 }],
    trends: [
      {
        id: 'old',
        points: [
          { t: 0, price: 1 },
          { t: items[99].t, price: 900 },
        ],
      },
    ],
    trades: [{ index: 7, type: 'buy', sats: 1, price: items[7].c }],
    cost: items[7].c,
  };
  const onOpenEvents = jest.fn();
  render(
    <CandleChart
      chart={chart}
      overlays={OVERLAYS}
      log
      own={own}
      events={[HALVING]}
      onOpenEvents={onOpenEvents}
    />,
  );
  fireEvent(
    screen.root.find(({ props }) => props.onLayout),
    'layout',
    { nativeEvent: { layout: { width: 332, height: 400 } } },
  );

  expect(screen.getByLabelText(/^Bitcoin, 5,500 daily candles from Aug 18, 2011/)).toBeTruthy();
  const paths = screen.UNSAFE_getAllByType(Path).map(({ props }) => props.d);
  expect(paths.length).toBeLessThan(40);
  // A phone's SVG parser throws on what a browser only logs.
  expect(paths.join()).not.toMatch(/NaN|Infinity|undefined/);

  const onUiThread = screen
    .UNSAFE_getByType(GestureDetector)
    .props.gesture.toGestureArray()
    .flatMap(({ handlers }) => Object.values(handlers).filter((one) => typeof one === 'function'));
  // Under Jest `scheduleOnRN` is a plain function. It is what hands the two setters to React.
  expect(new Set([...onUiThread, motionTo, crossingAt].flatMap(plainFunctionsIn))).toEqual(
    new Set(['scheduleOnRN', 'setDrawn', 'setPointer']),
  );

  fireEvent.press(screen.getByRole('button', { name: 'Fourth halving, Apr 20, 2024' }));
  expect(onOpenEvents).toHaveBeenCalledWith([expect.objectContaining(HALVING)]);
});

test('prices fit the axis in any currency', () => {
  const prices = [4.25, 71_119.4, 9_392_140, 1_151_230_000, NaN];
  expect(prices.map((price) => priceText(price))).toEqual([
    '4.25',
    '71,119',
    '9.392M',
    '1,151.2M',
    '–',
  ]);
});

test('a quiet hour’s volume is not rounded to nothing', () => {
  expect([0.4, 2052.4, 91_300].map(volumeText)).toEqual(['0.4 BTC', '2,052 BTC', '91.3K BTC']);
});

test('an hourly candle names its year, since a year of them spans two', () => {
  expect(candleTime(Date.parse('2026-01-07T06:00Z'), '1h')).toMatch(/^Jan 7, 2026, 6:00\sAM UTC$/);
});
