import assert from 'node:assert/strict';
import { test } from 'node:test';

import { useBackend } from '../support/backend.js';
import { openApp } from '../support/browser.js';
import { basicTypes, dashboardOn, savedDashboards } from '../support/dashboardPage.js';
import { restart, savedSlice } from '../support/savedState.js';
import { touchscreenOf } from '../support/touch.js';

const backend = await useBackend();

test('a free user’s seventh widget opens the Paywall', async (t) => {
  const dashboards = savedDashboards({ Overview: Array(5).fill('halving S') });
  const app = dashboardOn(await openApp(t, { state: { dashboards } }));
  const refused = (reason) => app.sees(reason).then(() => app.press('Close'));

  await app.add('halving');
  await app.add('price');
  await refused(/^A free dashboard holds 6 widgets/);
  await app.holds(Array(6).fill('halving'));

  await t.test('as do a comparison and a second dashboard', async () => {
    await app.add('comparison');
    await refused('The comparison widget is part of Premium.');
    await app.press('Overview');
    await app.press('New dashboard');
    await refused(/^The free plan has 1 dashboard/);
  });

  await t.test('and a purchase adds the widget that led there', async () => {
    await app.add('price');
    await app.press(/^Subscribe for/);
    await app.holds([...Array(6).fill('halving'), 'price']);
  });
});

test('a free dashboard', async (t) => {
  const page = await openApp(t, {
    hasTouch: true,
    reducedMotion: 'no-preference',
    state: { settings: { currency: 'EUR' } },
  });
  const app = dashboardOn(page);
  const finger = await touchscreenOf(page);
  const boxOf = (type) => app.widget(type).boundingBox();

  async function until(type, condition, argument) {
    await page.waitForFunction(condition, [await app.widget(type).elementHandle(), argument]);
  }

  async function pickUp(type) {
    await app.widget(type).hover();
    const { x, y, width } = await boxOf(type);
    await finger.press([x + 60, y + 60]);
    await until(type, ([card, was]) => card.getBoundingClientRect().width > was * 1.02, width);
  }

  await t.test('starts from a layout, in the display currency', async () => {
    await app.press('Start from a layout');
    await app.press(/^Newcomer/);
    await app.holds(['price', 'sentiment', 'halving', 'news']);
    await app.shows('price', /^€\d/);
  });

  await t.test('takes more widgets in edit mode, and scrolls to them', async () => {
    await app.press('Edit dashboard');
    await app.add('etf');
    await app.add('portfolio');
    await app.sees('Hold a widget to move it · 6 of 6');
    await until('price', ([card]) => card.getBoundingClientRect().bottom < -100);
  });

  await t.test('is reordered by a drag, which scrolls at the screen’s edge', async () => {
    await pickUp('price');
    const edge = 790;
    await finger.moveTo([200, edge]);
    const leavesRoomAt = ([card, y]) =>
      card.getBoundingClientRect().bottom < y - card.offsetHeight / 2;
    await until('portfolio', leavesRoomAt, edge);
    await finger.lift();
    await app.holds(['sentiment', 'halving', 'news', 'etf', 'portfolio', 'price']);
    assert.equal(await page.getByRole('dialog').count(), 0);
  });

  await t.test('keeps its order and sizes after a restart', async () => {
    for (const [type, name] of Object.entries({ price: 'S', halving: 'M', sentiment: 'Full' })) {
      await app.widget(type).getByRole('radio', { name, exact: true }).click();
    }
    await app.press('Done');
    await restart(page);
    await app.holds(['sentiment', 'halving', 'news', 'etf', 'portfolio', 'price']);

    const [small, medium, full] = await Promise.all(['price', 'halving', 'sentiment'].map(boxOf));
    const tabs = await page.getByRole('tablist').boundingBox();
    assert.deepEqual([small.width, medium.width, full.width], [173, 358, 358]);
    assert.ok(Math.abs(tabs.y - (full.y + full.height)) < 24, 'Full ends at the tab bar');
  });
});

test('a dashboard in edit mode', async (t) => {
  const Overview = ['sentiment S', 'halving S', 'news M', 'etf M', 'portfolio M', 'price M'];
  const page = await openApp(t, { state: { dashboards: savedDashboards({ Overview }) } });
  const app = dashboardOn(page);
  await app.press('Edit dashboard');

  await t.test('is reordered and set up without dragging', async () => {
    await app.button('News feed options, place 3 of 6').press('Enter');
    await app.press('Move down');
    await page.getByRole('checkbox', { name: 'Mining' }).click();
    await app.press('Close');
    await app.holds(['sentiment', 'halving', 'etf', 'news', 'portfolio', 'price']);
  });

  await t.test('gets a removed widget back in its place with Undo', async () => {
    await app.press('Remove Portfolio value');
    await app.press('Remove News feed');
    await app.holds(['sentiment', 'halving', 'etf', 'price']);
    await app.press('Undo');
    await app.holds(['sentiment', 'halving', 'etf', 'news', 'price']);
  });

  await t.test('keeps those changes after a restart', async () => {
    await restart(page);
    await app.holds(['sentiment', 'halving', 'etf', 'news', 'price']);
    await app.shows('news', 'News · Mining');
  });
});

test('a subscriber’s dashboards', async (t) => {
  const user = await backend.newUser({ premium: true });
  const page = await openApp(t, {
    user,
    premium: true,
    state: {
      dashboards: savedDashboards({ Overview: [...basicTypes('S').reverse(), 'weather S'] }),
    },
  });
  const app = dashboardOn(page);
  const locked = page.getByRole('group').filter({ hasText: 'Premium' });

  await t.test('keep a widget of a type that this release lacks', () =>
    app.sees('Update Satlight to see this widget.'),
  );

  await t.test('compare up to three assets', async () => {
    await app.press('Edit dashboard');
    await app.press(/^Comparison options/);
    await page.getByRole('checkbox', { name: 'Silver' }).click();
    await page.getByRole('checkbox', { name: 'Ether' }).click();
    await app.sees('A widget compares 3 assets. Remove one first.');
    await app.press('Close');
    await app.press('Done');
    await app.shows('comparison', 'Silver');
  });

  await t.test('are made, with a name of 1 to 30 characters, and renamed', async () => {
    await app.press('Overview');
    await app.press('New dashboard');
    await app.press('Create');
    await app.sees('Give the dashboard a name.');
    await app.fill({ Name: 'x'.repeat(31) });
    await app.sees('Use 30 characters or fewer.');
    await app.fill({ Name: 'overview ' });
    await app.sees('You already have a dashboard with this name.');
    await app.fill({ Name: 'Mornings' });
    await app.press('Create');
    await app.press('Add your first widget');
    await app.pick('halving');

    await app.press('Mornings');
    await app.press('Edit Mornings');
    await app.fill({ Name: '<b>Daily</b>' });
    await app.press('Save');
    await app.press('Close');
    await app.button('<b>Daily</b>').waitFor();
  });

  await t.test('are locked by a lapse, and all back after a renewal', async () => {
    const before = await savedSlice(page, 'dashboards');
    await backend.grantPremium(user.uid, new Date(0));
    await restart(page);
    await app.shows('comparison', 'Premium');
    await app.shows('price', 'Premium');
    assert.equal(await locked.count(), 3);
    await app.press('Overview');
    await app.choose(/Daily.*Premium/);
    await app.sees(/^The free plan has 1 dashboard/);

    await backend.grantPremium(user.uid);
    await restart(page, '/');
    await app.holds(['halving']);
    assert.deepEqual(await savedSlice(page, 'dashboards'), before);
  });

  await t.test('are reordered, and deleted with Undo', async () => {
    await app.press('<b>Daily</b>');
    await app.press('Reorder');
    await app.press('Move down: Overview');
    await app.press('Done');
    await app.press('Edit <b>Daily</b>');
    await app.press('Delete dashboard');
    await app.shows('comparison', 'Silver');
    assert.equal(await locked.count(), 0);

    await app.press('Undo');
    await app.holds(['halving']);
    await app.press('<b>Daily</b>');
    await page.getByRole('radio').first().getByText('Daily').waitFor();
  });
});
