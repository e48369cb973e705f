import AsyncStorage from '@react-native-async-storage/async-storage';
import { DAY_MS } from '@satlight/core/time';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';

import { resourceQuery } from '@/hooks/useResource';
import { queryClient } from '@/services/queryClient';
import { savedReplies } from '@/services/savedReplies';
import { openStore } from '@/store/openStore';
import { createSavedSlice, dataRestored } from '@/store/savedSlice';
import { saveNow, selectSaveFailed } from '@/store/saving';
import { settingsChanged } from '@/store/slices/settings';
import { setRowAside } from '@/store/stateRows';

import { disk } from './support/disk';

const SETTINGS_ROW = 'satlight:live:state:settings';

const everyRow = async () => AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
const savedCurrency = async () => JSON.parse(await AsyncStorage.getItem(SETTINGS_ROW)).currency;

async function launch() {
  const { store } = await openStore();
  await store.dispatch(saveNow());
  return store;
}

function saveCurrency(store, currency) {
  store.dispatch(settingsChanged({ currency }));
  return store.dispatch(saveNow());
}

/** Any slice can be long. This one has the simplest shape, and its records compress poorly. */
const longRecords = (count) =>
  Array.from({ length: count }, () => `${randomUUID()} 🎁 `.repeat(4) + randomUUID().repeat(50));

function saveBoth(store, currency, read) {
  const { settings, news } = store.getState();
  store.dispatch(dataRestored({ settings: { ...settings, currency }, news: { ...news, read } }));
  return store.dispatch(saveNow());
}

async function bothAfterRestart() {
  disk.mend();
  const { settings, news } = (await launch()).getState();
  return [settings.currency, news.read];
}

const pageKeys = async () => (await AsyncStorage.getAllKeys()).filter((key) => /:page:/.test(key));

beforeEach(() => savedReplies.clear().then(() => AsyncStorage.clear()));
afterEach(disk.mend);

describe('loading', () => {
  test('a failed read writes nothing, and the next launch has it all', async () => {
    await saveCurrency(await launch(), 'JPY');
    const before = await everyRow();

    AsyncStorage.getItem.mockRejectedValueOnce(new Error('The disk is busy'));
    await expect(launch()).rejects.toThrow('The disk is busy');

    expect(await everyRow()).toEqual(before);
    expect((await launch()).getState().settings.currency).toBe('JPY');
  });

  test.each([
    ['cut short', (row) => row.slice(0, 20)],
    ['of the wrong shape', (row) => row.replace('beginner', 'wizard')],
    ['from a newer release', (row) => row.replace('"version":1', '"version":2')],
  ])('a row %s is refused, and kept when set aside', async (_, damage) => {
    await launch();
    const damaged = damage(await AsyncStorage.getItem(SETTINGS_ROW));
    await AsyncStorage.setItem(SETTINGS_ROW, damaged);

    await expect(launch()).rejects.toMatchObject({ sliceName: 'settings' });
    expect(await AsyncStorage.getItem(SETTINGS_ROW)).toBe(damaged);

    await setRowAside('settings');
    expect((await launch()).getState().settings.level).toBe('beginner');
    expect(await everyRow()).toContainEqual([expect.stringContaining(':unreadable:'), damaged]);
  });

  test('an older row goes through each later migration in turn', () => {
    const addStep = (step) => (row) => ({ steps: [...row.steps, step] });
    const slice = createSavedSlice({
      name: 'sample',
      version: 3,
      schema: z.object({ steps: z.array(z.number()) }),
      migrations: { 2: addStep(2), 3: addStep(3) },
      initialState: {},
      reducers: {},
    });

    expect([1, 2, 3].map((version) => slice.unpack({ steps: [] }, version).steps)).toEqual([
      [2, 3],
      [3],
      [],
    ]);
  });
});

describe('saving', () => {
  test('a full store gives up cached replies to keep the user’s change', async () => {
    const store = await launch();
    await savedReplies.write('quote', 70_000);

    AsyncStorage.setItem.mockRejectedValueOnce(new Error('Full'));

    expect(await saveCurrency(store, 'EUR')).toBe(true);
    expect(await savedCurrency()).toBe('EUR');
    expect(savedReplies.read('quote', z.number())).toBeUndefined();
  });

  test('a save that still fails is reported, and goes through once there is room', async () => {
    const store = await launch();
    const write = AsyncStorage.setItem.getMockImplementation();
    AsyncStorage.setItem.mockRejectedValue(new Error('Full'));

    expect(await saveCurrency(store, 'EUR')).toBe(false);
    expect(selectSaveFailed(store.getState())).toBe(true);
    expect(await savedCurrency()).toBe('USD');

    AsyncStorage.setItem.mockImplementation(write);
    expect(await store.dispatch(saveNow())).toBe(true);
    expect(selectSaveFailed(store.getState())).toBe(false);
    expect(await savedCurrency()).toBe('EUR');
  });
});

test('on slow storage, a change made during a write is saved after it', async () => {
  const store = await launch();
  const release = disk.holdWrites();
  const first = saveCurrency(store, 'EUR');
  await disk.writeWaits();
  const second = saveCurrency(store, 'USD');
  release();

  expect(await Promise.all([first, second])).toEqual([true, true]);
  expect(await savedCurrency()).toBe('USD');
});

describe('a slice too long for one row', () => {
  test('can be replaced whole in a browser’s 5 MB, and one edit writes one page', async () => {
    const store = await launch();
    disk.leaveFree(5_000_000);
    const records = longRecords(2000);
    expect(JSON.stringify(records).length).toBeGreaterThan(3_900_000);
    expect(await saveBoth(store, 'USD', longRecords(2000))).toBe(true);
    expect(await saveBoth(store, 'USD', records)).toBe(true);

    const before = await pageKeys();
    const edited = records.with(725, 'edited');
    await saveBoth(store, 'USD', edited);

    const after = await pageKeys();
    expect(after.filter((key) => !before.includes(key))).toHaveLength(1);
    expect(after).toHaveLength(before.length);
    expect(Math.max(...(await everyRow()).map(([, text]) => text.length))).toBeLessThan(200_000);
    expect(await bothAfterRestart()).toEqual(['USD', edited]);
  });

  test('is refused if a page is missing, and its other pages are kept when set aside', async () => {
    await saveBoth(await launch(), 'EUR', longRecords(150));
    await AsyncStorage.removeItem((await pageKeys())[1]);
    await expect(launch()).rejects.toMatchObject({ sliceName: 'news' });

    await setRowAside('news');
    expect(await bothAfterRestart()).toEqual(['EUR', []]);
    expect((await everyRow()).filter(([key]) => /:unreadable:/.test(key))).toHaveLength(3);
  });
});

test('a change to several rows is whole or absent, wherever the power is cut', async () => {
  const [before, after] = ['EUR', 'JPY'].map((currency) => [currency, longRecords(120)]);
  const outcomes = [];
  for (let steps = 0; steps < 12; steps++) {
    await saveBoth(await launch(), ...before);
    const store = await launch();
    disk.cutPowerAfter(steps);
    const saved = await saveBoth(store, ...after);

    expect(await bothAfterRestart()).toEqual(saved ? after : before);
    outcomes.push(saved);
  }
  // Three pages, and then the write that lists them.
  expect(outcomes.indexOf(true)).toBe(4);
  expect(await pageKeys()).toHaveLength(3);
});

test('a change that does not fit gives back the room that it took', async () => {
  const store = await launch();
  const before = await everyRow();
  disk.leaveFree(30_000);

  expect(await saveBoth(store, 'JPY', longRecords(2000))).toBe(false);
  expect(await everyRow()).toEqual(before);
});

test('an unsaved change passes to the next store, unless that has a newer one', async () => {
  const first = await openStore();
  await saveCurrency(first.store, 'CHF');
  disk.cutPowerAfter(0);
  await saveCurrency(first.store, 'EUR');
  const unsaved = first.stopSaving();
  disk.mend();

  const second = await openStore();
  const takeOver = () => (second.takeOver(unsaved), second.store.dispatch(saveNow()));
  await takeOver();
  expect(await savedCurrency()).toBe('EUR');

  await saveCurrency(second.store, 'JPY');
  await takeOver();
  expect(await savedCurrency()).toBe('JPY');
});

describe('cached replies', () => {
  const HOURLY = 'candles?interval=1h&range=1Y';
  const kept = (keys) => keys.filter((key) => savedReplies.read(key, z.string()) !== undefined);

  test('hourly candles make way first and exchange rates last', async () => {
    const keys = ['rates/EUR', HOURLY, 'news', 'rates/GBP'];
    for (const key of keys.slice(0, 3)) await savedReplies.write(key, 'x'.repeat(800_000));
    expect(kept(keys)).toEqual(['rates/EUR', 'news']);

    await savedReplies.write(keys[3], 'x'.repeat(800_000));
    await savedReplies.load().then(savedReplies.loadRest);
    expect(kept(keys)).toEqual(['rates/EUR', 'rates/GBP']);
  });

  test('courses are compressed before anything is dropped, and read back whole', async () => {
    const text = 'A learner’s lesson. '.repeat(40_000);
    const keys = ['courses/one', 'news', 'courses/two', 'courses/three'];
    for (const key of keys) await savedReplies.write(key, text);
    await savedReplies.load().then(savedReplies.loadRest);
    expect(keys.filter((key) => savedReplies.read(key, z.string()) === text)).toEqual(keys);
  });

  test('a launch waits only for the price, and what is deleted meanwhile stays deleted', async () => {
    const keys = ['quote', 'rates', 'news'];
    for (const key of keys) await savedReplies.write(key, 'saved');
    await savedReplies.load();
    expect(kept(keys)).toEqual(['quote', 'rates']);
    await savedReplies.loadRest();
    expect(kept(keys)).toEqual(keys);

    await savedReplies.load();
    AsyncStorage.multiGet.mockResolvedValueOnce([['satlight:live:cache:news', '1 "saved"']]);
    await Promise.all([savedReplies.loadRest(), savedReplies.clear()]);
    expect(kept(keys)).toEqual([]);
  });

  test('a reply that came while the clock was fast is fetched again once it is put right', async () => {
    const read = jest.fn(async () => 'courses');
    const use = () =>
      queryClient.fetchQuery(resourceQuery('courses', { schema: z.string(), read }));
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 30 * DAY_MS);
    await use();
    await use();
    clock.mockRestore();
    expect(read).toHaveBeenCalledTimes(1);

    await use();
    queryClient.clear();
    expect(read).toHaveBeenCalledTimes(2);
  });

  test('a reply that no longer fits its schema is ignored', async () => {
    await savedReplies.write('quote', { price: 1 });
    expect(savedReplies.read('quote', z.object({ priceUsd: z.number() }))).toBeUndefined();
  });
});
