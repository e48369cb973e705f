import assert from 'node:assert/strict';
import { test } from 'node:test';

import { useBackend } from '../support/backend.js';
import { openApp } from '../support/browser.js';
import { candleRedraws } from '../support/candleRedraws.js';
import { chartOn, historyFetched } from '../support/chartPage.js';
import { touchscreenOf } from '../support/touch.js';

const backend = await useBackend();
await backend.controls.setPrice(70_000);
await historyFetched(backend);

const whole = (value) => Math.round(value).toLocaleString('en-US');
const dayOf = ({ t }) =>
  new Date(t).toLocaleDateString('en-US', { dateStyle: 'medium', timeZone: 'UTC' });

async function openMonth(t, options) {
  const page = await openApp(t, {
    path: '/markets',
    state: { chart: { range: '1M' } },
    reducedMotion: 'no-preference',
    ...options,
  });
  const chart = chartOn(page);
  await chart.shows('30 daily');
  await chart.readout.getByText('C 70,000').waitFor();
  await page.getByText(/^Halving (in|within)/).waitFor();
  const top = async () => (await chart.plot().boundingBox()).y;
  const scrolls = () =>
    page.waitForFunction(() =>
      [...document.querySelectorAll('div')].some(({ scrollTop }) => scrollTop > 20),
    );
  return { page, chart, scrolls, y: (await top()) + 120 };
}

test('the chart under a finger', async (t) => {
  const { page, chart, scrolls, y } = await openMonth(t, { hasTouch: true });
  const touch = await touchscreenOf(page);
  const { items } = (await backend.get('candles?interval=1d&range=1M')).body;
  const twoFingers = (from, to) =>
    chart.viewAfter(async () => {
      await touch.press(...from.map((x) => [x, y]));
      await touch.moveTo(...to.map((x) => [x, y]));
      await touch.lift();
    });

  await t.test('a drag stops on the last candle and the first, and redraws none', async () => {
    const { o, h, l, c } = items[0];
    const redraws = await candleRedraws(page, async () => {
      await touch.press([150, y]);
      await touch.moveTo([388, y]);
      await chart.crosshair.getByText(dayOf(items.at(-1))).waitFor();
      await chart.crosshair.getByText('70,000').waitFor();

      await touch.moveTo([2, y]);
      await touch.moveTo([2, 30]);
      await chart.crosshair.getByText(dayOf(items[0])).waitFor();
      assert.match(
        await chart.readout.textContent(),
        new RegExp(`^O ${whole(o)}H ${whole(h)}L ${whole(l)}C ${whole(c)}.*V \\d.*EMA 20 \\d`),
      );

      await touch.lift();
      await chart.crosshair.waitFor({ state: 'detached' });
    });
    assert.equal(redraws, 0);
  });

  await t.test('a hold shows the crosshair without a drag', async () => {
    await touch.press([150, y]);
    await chart.crosshair.waitFor();
    await touch.lift();
    await chart.crosshair.waitFor({ state: 'detached' });
  });

  await t.test('two fingers zoom about their middle, and pan', async () => {
    const all = await chart.view();
    const zoomed = await twoFingers([140, 190], [60, 270]);
    assert.ok(zoomed.count < 20 && zoomed.from > all.from && zoomed.to < all.to);

    const panned = await twoFingers([60, 160], [180, 280]);
    assert.ok(panned.from < zoomed.from && panned.to < zoomed.to);
    assert.ok(Math.abs(panned.count - zoomed.count) <= 2);
    assert.equal(await chart.crosshair.count(), 0);

    // Chromium would take a tap this soon after a swipe as the stop of a fling.
    await page.getByRole('button', { name: 'Reset zoom' }).press('Enter');
    await chart.shows('30 daily');
  });

  await t.test('while a price is being picked, a touch chooses it', async () => {
    await page.getByRole('button', { name: 'Chart tools' }).click();
    await page.getByRole('button', { name: 'Pick a price' }).click();
    await chart.plot().tap({ position: { x: 100, y: 120 } });
    await page.getByRole('button', { name: 'Save level' }).waitFor();
    await page.getByRole('button', { name: 'Cancel' }).click();
  });

  await t.test('a drag upwards still scrolls the page', async () => {
    await touch.press([150, y + 60]);
    await touch.moveTo([150, y - 140]);
    await touch.lift();
    await scrolls();
    assert.equal(await chart.crosshair.count(), 0);
  });
});

test('the chart on a desktop', async (t) => {
  const { page, chart, scrolls, y } = await openMonth(t, {
    viewport: { width: 1280, height: 800 },
  });
  const { mouse, keyboard } = page;
  const all = await chart.view();

  await t.test(
    'the wheel zooms where the mouse points, and a drag slides what is drawn',
    async () => {
      await mouse.move(1190, y, { steps: 2 });
      await chart.crosshair.waitFor();
      const zoomed = await chart.viewAfter(() => mouse.wheel(0, -300));
      assert.deepEqual([zoomed.count, zoomed.to], [15, all.to]);

      await mouse.move(100, y);
      await mouse.down();
      const drawing = await page.getByTestId('candles').locator('svg').first().elementHandle();
      const { x } = await drawing.boundingBox();
      await mouse.move(130, y, { steps: 5 });
      await page.waitForFunction(
        ([svg, before]) => svg.isConnected && svg.getBoundingClientRect().x > before + 10,
        [drawing, x],
      );

      const panned = await chart.viewAfter(async () => {
        await mouse.move(600, y, { steps: 5 });
        await mouse.up();
      });
      assert.ok(panned.count === 15 && panned.to < all.to);

      await mouse.dblclick(600, y);
      await chart.shows('30 daily');
      await mouse.move(600, 20);
      await chart.crosshair.waitFor({ state: 'detached' });
    },
  );

  await t.test('keys zoom, pan and step through the candles', async () => {
    const after = (key) => chart.viewAfter(() => keyboard.press(key));
    await chart.plot().focus();
    assert.equal((await after('+')).to, all.to);
    assert.ok((await after('ArrowLeft')).to < all.to);
    assert.equal((await after('Home')).from, all.from);
    assert.deepEqual(await after('0'), all);

    const { items } = (await backend.get('candles?interval=1d&range=1M')).body;
    await keyboard.press('Shift+ArrowLeft');
    await chart.crosshair.getByText(dayOf(items.at(-2))).waitFor();
  });

  await t.test('with nothing to zoom out of, the wheel scrolls the page', async () => {
    await mouse.move(600, y);
    await mouse.wheel(0, 200);
    await scrolls();
  });
});
