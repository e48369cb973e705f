import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, fireEvent, render, screen, within } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Modal } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { BackupReminder, BackUpRow } from '@/components/backup/BackUp';
import { RestoreRow } from '@/components/backup/Restore';
import { ToastHost } from '@/components/shell/ToastHost';
import { clearOldExports } from '@/services/cachedFiles';
import { openStore } from '@/store/openStore';
import { dataErased } from '@/store/savedSlice';
import { saveNow } from '@/store/saving';
import { changeLedger } from '@/store/slices/ledger';

import { buy, manyTrades } from '../support/trades';
import { disk } from './support/disk';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('@expo/vector-icons/Ionicons', () => () => null);
// At its real cost, which the unit tests pay, scrypt takes most of a minute in Jest's sandbox.
jest.mock('@noble/hashes/scrypt.js', () => {
  const { scryptAsync } = jest.requireActual('@noble/hashes/scrypt.js');
  return { scryptAsync: (typed, salt, cost) => scryptAsync(typed, salt, { ...cost, N: 2 }) };
});
configure({ asyncUtilTimeout: 30_000 });

const INSETS = { top: 0, bottom: 0, left: 0, right: 0 };
const folder = new Directory(Paths.document, 'picked');
const pickFolder = jest.spyOn(Directory, 'pickDirectoryAsync');
let store;

const run = (action) => act(async () => store.dispatch(action));
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
// A toast would lie under the sheet.
const sheetSays = (text) => within(screen.UNSAFE_getByType(Modal)).findByText(text);
const trades = () => store.getState().ledger.transactions;

async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}

async function backUp() {
  await press(/^Back up to a file/);
  await press('Save backup');
}

async function pickBackup() {
  const [{ uri, name, size }] = folder.list();
  getDocumentAsync.mockResolvedValue({ assets: [{ uri, name, size }] });
  await press('Restore from a file');
}

beforeEach(async () => {
  await AsyncStorage.clear();
  if (folder.exists) folder.delete();
  folder.create();
  pickFolder.mockResolvedValue(folder);

  ({ store } = await openStore());
  await store.dispatch(changeLedger({ put: [...manyTrades(5), buy(1, 9, { note: 'Für Zoë' })] }));
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <Provider store={store}>
        <ToastHost>
          <BackupReminder />
          <BackUpRow />
          <RestoreRow />
        </ToastHost>
      </Provider>
    </SafeAreaInsetsContext>,
  );
});

afterEach(() => {
  disk.mend();
  return run(saveNow());
});

test.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
  'a cancelled picker (%s) records no backup',
  async (code) => {
    pickFolder.mockRejectedValue({ code });
    await backUp();
    await sheetSays('No file was saved.');
    expect(store.getState().settings.lastBackupAt).toBeNull();
  },
);

test('a write that fails records no backup and leaves no file', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });
  await backUp();
  await sheetSays(/^Couldn’t save the file/);
  expect([store.getState().settings.lastBackupAt, folder.list()]).toEqual([null, []]);
});

test('each backup is a new file, none is cached, and the reminder rests until work builds up', async () => {
  screen.getByText('6 changes not backed up');
  await backUp();
  await backUp();
  expect(
    folder
      .list()
      .map(({ name }) => name.replace(/\d{4}-\d\d-\d\d/, 'DAY'))
      .sort(),
  ).toEqual(['satlight-backup-DAY-2.json', 'satlight-backup-DAY.json']);
  expect(Paths.cache.list()).toEqual([]);

  for (const trade of trades().slice(0, 5)) {
    expect(screen.queryByText(/not backed up/)).toBeNull();
    await run(changeLedger({ put: [{ ...trade, note: 'Edited' }] }));
  }
  screen.getByText('5 changes not backed up');
  screen.getByText(/^Last saved .* · 5 portfolio changes since$/);
  await press('Remind me next week');
  expect(screen.queryByText(/not backed up/)).toBeNull();
});

test('a locked backup opens only with its passphrase, and is read in place and kept', async () => {
  const before = trades();
  await press('Back up now');
  await press(/^Lock with a passphrase/, 'switch');
  type('Passphrase', 'caf\u00e9 under the moon');
  type('Type it again', 'cafe under the moon');
  await press('Save backup');
  await screen.findByText('The two don’t match.');
  type('Type it again', 'caf\u00e9 under the moon');
  await press('Save backup');
  await screen.findByText('File saved');
  expect(await folder.list()[0].text()).not.toMatch(/Zoë|ledger/);

  await run(dataErased());
  await pickBackup();
  type('Passphrase', 'cafe\u0301 under the moon ');
  await press('Unlock');
  await press('Restore');
  await screen.findByText('Backup restored');

  expect(trades()).toEqual(before);
  expect(getDocumentAsync.mock.lastCall[0].copyToCacheDirectory).toBe(false);
  expect(folder.list()).toHaveLength(1);
});

test('a restore that does not fit changes nothing, in memory or on the device', async () => {
  await run(changeLedger({ put: manyTrades(1500) }));
  await backUp();
  await run(dataErased());
  await run(changeLedger({ put: [buy(2, 100)] }));
  const everything = async () => [
    store.getState(),
    await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
  ];
  const before = await everything();

  disk.leaveFree(30_000);
  await pickBackup();
  await press('Restore');
  await screen.findByText(/^This device has no room for it/);
  expect(await everything()).toEqual(before);
});

test('exports that release 1.0 left in the cache are removed', async () => {
  const names = [
    'satlight-backup-2027-01-07.json',
    'satlight-transactions-2027-01-07.csv',
    'font.ttf',
  ];
  for (const name of names) new File(Paths.cache, name).create();
  await clearOldExports();
  expect(Paths.cache.list().map(({ name }) => name)).toEqual(['font.ttf']);
});
