import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { savedReplies } from '@/services/savedReplies';
import { openStore } from '@/store/openStore';
import { createSavedSlice } from '@/store/savedSlice';
import { saveNow, selectSaveFailed } from '@/store/saving';
import { settingsChanged } from '@/store/slices/settings';
import { setRowAside } from '@/store/stateRows';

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

beforeEach(() => savedReplies.clear().then(() => AsyncStorage.clear()));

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

describe('cached replies', () => {
  const HOURLY = 'candles?interval=1h&range=1Y';
  const kept = (keys) => keys.filter((key) => savedReplies.read(key, z.string()) !== undefined);

  test('hourly candles make way first and opened courses last', async () => {
    const keys = ['courses/one#free', HOURLY, 'news', 'courses/two#free'];
    for (const key of keys.slice(0, 3)) await savedReplies.write(key, 'x'.repeat(800_000));
    expect(kept(keys)).toEqual(['courses/one#free', 'news']);

    await savedReplies.write(keys[3], 'x'.repeat(800_000));
    await savedReplies.load();
    expect(kept(keys)).toEqual(['courses/one#free', 'courses/two#free']);
  });

  test('a reply that no longer fits its schema is ignored', async () => {
    await savedReplies.write('quote', { price: 1 });
    expect(savedReplies.read('quote', z.object({ priceUsd: z.number() }))).toBeUndefined();
  });
});
