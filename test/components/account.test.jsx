import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';
import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { resumeWipe, wipeDevice } from '@/workflows/deleteData';
import { accountTask } from '@/workflows/tasks';
import { openStore } from '@/store/openStore';
import { saveNow } from '@/store/saving';
import { settingsChanged } from '@/store/slices/settings';

const ONBOARDED = settingsChanged({ onboarded: true });

async function onboardedStore() {
  const { store } = await openStore();
  store.dispatch(ONBOARDED);
  await store.dispatch(saveNow());
  return store;
}

beforeEach(() => AsyncStorage.clear());

test('a wipe takes queued writes, rows that it has never heard of, exports and site data', async () => {
  const store = await onboardedStore();
  await AsyncStorage.setItem('satlight:live:state:addedLater', '{}');
  const exported = new File(Paths.cache, 'satlight-backup.json');
  exported.create();
  const siteData = new Directory(Paths.document.parentDirectory, 'app_webview');
  siteData.create({ intermediates: true });
  store.dispatch(settingsChanged({ currency: 'JPY' }));

  await store.dispatch(wipeDevice());
  await store.dispatch(saveNow());

  expect(await AsyncStorage.getAllKeys()).toEqual(['satlight:live:deletion']);
  expect([exported.exists, siteData.exists]).toEqual([false, false]);
});

test('a reply that arrives after a wipe changes nothing', async () => {
  const store = await onboardedStore();
  const task = accountTask(async ({ dispatch }) => {
    await store.dispatch(wipeDevice());
    dispatch(ONBOARDED);
  });
  await expect(store.dispatch(task)).rejects.toMatchObject({ code: 'abandoned' });
  expect(store.getState().settings.onboarded).toBe(false);
});

test('a wipe that was cut off is finished once, and spares what is entered later', async () => {
  const store = await onboardedStore();
  await AsyncStorage.setItem('satlight:live:deletion', 'device');
  await store.dispatch(resumeWipe());
  expect(store.getState().settings.onboarded).toBe(false);

  store.dispatch(ONBOARDED);
  await store.dispatch(resumeWipe());
  expect(store.getState().settings.onboarded).toBe(true);
});

test('a build with no adapters offers neither notifications nor purchases', async () => {
  await onboardedStore();
  renderRouter('./app', { initialUrl: '/settings' });

  const subscription = await screen.findByRole('button', { name: /Manage subscription/ });
  expect(screen.queryByRole('switch')).toBeNull();
  fireEvent.press(subscription);

  expect(await screen.findByText('Purchases are unavailable')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Subscribe|Restore purchases/ })).toBeNull();
});
