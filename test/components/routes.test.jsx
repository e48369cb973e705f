import AsyncStorage from '@react-native-async-storage/async-storage';
import { courseSchema, coursesSchema } from '@satlight/core/schemas/courses';
import { newsSchema } from '@satlight/core/schemas/market';
import { sum } from 'd3-array';
import { Directory, Paths } from 'expo-file-system';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { Buffer } from 'node:buffer';
import { readdirSync } from 'node:fs';
import { format } from 'node:util';
import { Appearance, DeviceEventEmitter, Platform, StyleSheet } from 'react-native';
import { z } from 'zod';

import { server } from './support/realServer';

import { WIDGET_TYPES } from '@/components/dashboard/widgets';
import { request } from '@/services/http';
import { signedRequest } from '@/services/identity';
import { queryClient } from '@/services/queryClient';
import { savedReplies } from '@/services/savedReplies';

import { livedInRows } from './support/livedIn';
import { nativeFaults } from './support/nativeFaults';
import { nativeViews, open, press } from './support/phone';
import { ROUTES } from './support/routes';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const routeFiles = readdirSync('app', { recursive: true })
  .filter((file) => /(?<!_layout)\.jsx?$/.test(file))
  .map((file) => file.replaceAll('\\', '/').replace(/\.jsx?$/, ''));

// Every route loads on both platforms. What the app does alike on both is then tried on one.
const onAndroid = Platform.OS === 'android';

let rows;
let latestStory;
let logged;

beforeAll(async () => {
  rows = await livedInRows();
  const { items } = await request('news', { schema: newsSchema });
  latestStory = items.find(({ pinned }) => !pinned);
});

beforeEach(async () => {
  server.reachable = true;
  queryClient.clear();
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(rows);
  logged = [];
  // NativeWind reports a remount with `log`.
  for (const level of ['error', 'warn', 'log']) {
    jest.spyOn(console, level).mockImplementation((...parts) => logged.push(format(...parts)));
  }
});

afterEach(() => {
  jest.useRealTimers();
  // The stand-ins' records of their calls would keep every screen that was drawn in memory.
  jest.clearAllMocks();
});

function expectSound(text) {
  expect(logged).toEqual([]);
  expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
  expect(nativeFaults(nativeViews())).toEqual([]);
}

/** A chart's label is on its drawing, or on a surface for touches that lies over it. */
function drawingOf(labelled) {
  if (StyleSheet.flatten(labelled.props.style)?.position !== 'absolute') return labelled;
  let frame = labelled.parent;
  while (typeof frame.type !== 'string') frame = frame.parent;
  return frame;
}

/** Has the server say, of each reply under `path`, that its sources have failed. */
async function failFeeds(path) {
  const predicate = ({ queryKey: [key], state }) => key.startsWith(path) && state.data?.at;
  queryClient.setQueriesData({ predicate }, (data) => ({ ...data, refreshFailed: true }));
  await act(() => jest.advanceTimersByTimeAsync(100));
}

const MAIN_FEEDS = {
  '(tabs)/markets': 'candles',
  chart: 'candles',
  compare: 'assets/gold',
  sentiment: 'sentiment',
  etf: 'etf',
  'alerts/new': 'quote',
  fees: 'fees',
  'cycles/index': 'cycle',
  'news/index': 'news',
};

test('every route is listed', () => {
  expect(Object.keys(ROUTES).sort()).toEqual(routeFiles.sort());
});

describe.each(Object.entries(ROUTES))('%s', (file, route) => {
  const { url = `/${file.replace(/\/index$/, '')}`, shows, chart, failed = shows } = route;

  async function openRoute() {
    if (route.freshInstall) await AsyncStorage.clear();
    await open(url.replace('LATEST', latestStory.id));
  }

  test('loads', async () => {
    await openRoute();
    expectSound(shows);
    expect(screen.queryAllByText(/^Couldn’t load/)).toHaveLength(0);
    expect(screen.queryAllByLabelText(/^Loading (?!the story)/)).toHaveLength(0);
    if (!chart) return;
    const drawing = drawingOf(screen.getAllByLabelText(chart)[0]);
    const marks = ['RNSVGPath', 'RNSVGRect'].flatMap((type) => drawing.findAllByType(type));
    expect(marks.length).toBeGreaterThan(1);
  });

  if (!onAndroid) return;

  if (MAIN_FEEDS[file]) {
    test('gives the time of its figures once their sources fail', async () => {
      await openRoute();
      expect(screen.queryAllByText(/as of/)).toHaveLength(0);
      await failFeeds(MAIN_FEEDS[file]);
      expectSound(/^Delayed · as of/);
    });
  }
  test('holds up when the server cannot be reached', async () => {
    server.reachable = false;
    await openRoute();
    expectSound(failed);
  });
});

/** The dashboard of every large widget takes seconds to draw, so tests about others start here. */
async function openOneWidget() {
  const [key, row] = rows.find(([name]) => name.endsWith(':dashboards'));
  await AsyncStorage.setItem(key, JSON.stringify({ ...JSON.parse(row), chosenId: 'One widget' }));
  await open('/');
}

test.each([
  ['/', 'Edit dashboard', /^Hold a widget to move it/],
  ['/learn', 'Menu', 'Countries and companies'],
  ['/assistant', 'New thread', 'What would you like to know?'],
  ['/assistant', 'Report', 'Report this answer'],
  ['/plan', 'Change the amount', 'Daily amount'],
  ['/sentiment', /^Alert me/, /^Sentiment turns /],
  ['/settings', /^Back up to a file/, /^Left out: chats, price alerts/],
  ['/settings', /Currency/, 'Euro'],
  ['/settings', /Delete my data/, 'Delete everything'],
])('on %s, %s opens its view', async (url, button, text) => {
  await open(url);
  await press(button);
  expectSound(text);
});

test('a plan’s day reaches the form, though a phone has no address bar', async () => {
  await open('/plan');
  await press('Log today’s buy');
  expect(screen.getByRole('switch', { name: /Count toward my plan/ })).toBeChecked();
});

test('a tap sends a toast away', async () => {
  await openOneWidget();
  await press('Add a widget');
  await press(/Halving countdown/);
  fireEvent.press(screen.getByText('Halving countdown added'));
  expect(screen.queryByText('Halving countdown added')).toBeNull();
});

test('the system’s own dialogs take the chosen theme', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await open('/settings');
  await press('Dark', 'radio');
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
  await press(/^Auto/, 'radio');
  expect(setColorScheme).toHaveBeenLastCalledWith('unspecified');
  expectSound('Theme');
});

if (onAndroid) {
  test.each(['All S', 'All M'])('the dashboard “%s” draws its widgets', async (name) => {
    await openOneWidget();
    await press(/^One widget/);
    await press(new RegExp(name), 'radio');
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
    expectSound(/% 24h$/);

    await failFeeds('');
    const dated = nativeViews()
      .filter((view) => view.props.role === 'group' && within(view).queryByText(/as of/))
      .map(({ props }) => props.accessibilityLabel);
    const fed = WIDGET_TYPES.filter(({ id }) => id !== 'learn').map(({ title }) => title);
    expect(dated).toEqual(expect.arrayContaining(fed));
  });

  test('a new dashboard draws its empty state', async () => {
    await openOneWidget();
    await press(/^One widget/);
    await press('New dashboard');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Fresh');
    await press('Create');
    expectSound('Make this screen yours');
  });

  test('Progress shows a finished course as 100%, beside its labelled average', async () => {
    await open('/progress');
    const course = screen.getByRole('button', { name: /quiz average/ });
    expect(course).toHaveTextContent(/Bitcoin basics.* · quiz average 80%.*100%/);

    expectSound(/One step a day keeps your streak/);

    const labels = screen.getByLabelText(/active day/).findAllByType('RNSVGTSpan');
    expect(labels.map(({ props }) => props.content).join('')).toBe('MTWTFSS');
  });

  test('a subscriber saves the itemised gains as a file', async () => {
    const folder = new Directory(Paths.document, 'gains');
    folder.create();
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(folder);
    await open('/gains');
    await press('Export CSV');

    expectSound(/^This is not tax advice/);
    expect(await folder.list()[0].text()).toMatch(
      /^Disposal,[\d-]+,Sell,,0\.10000000,[\d-]*,6000,/m,
    );
  });

  test('every course stays saved at once, within Android’s storage', async () => {
    await open('/learn');
    const { items } = await request('courses', { schema: coursesSchema });
    const paths = items.map(({ id }) => `courses/${id}`);
    const others = [
      'glossary?level=beginner',
      'assets/bitcoin',
      'rates/EUR',
      'candles?interval=1h',
    ];
    for (const path of [...paths, ...others]) {
      await savedReplies.write(path, await signedRequest(path, { schema: z.any() }));
    }

    expect(paths.filter((path) => !savedReplies.read(path, courseSchema))).toEqual([]);
    const saved = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    const sizes = saved.map(([, text]) => Buffer.byteLength(text));
    // Android reads no row over 2 MB, and half of its 6 MB is left for the user's own data.
    expect(Math.max(...sizes)).toBeLessThan(2e6);
    expect(sum(sizes)).toBeLessThan(3e6);
  });

  test('every kind of live figure is drawn in a lesson', async () => {
    const examples = new Map();
    for (const { id } of (await request('courses', { schema: coursesSchema })).items) {
      const { lessons } = await signedRequest(`courses/${id}`, { schema: courseSchema });
      for (const lesson of lessons) {
        for (const { live } of lesson.figures) {
          if (live) examples.set(live.kind, { ...live, url: `/courses/${id}/${lesson.id}` });
        }
      }
    }

    expect(examples.size).toBeGreaterThan(15);
    for (const { url, caption } of examples.values()) {
      await open(url);
      expectSound(caption);
      expect(screen.queryAllByText(/^Couldn’t load/)).toHaveLength(0);
      screen.unmount();
    }
  });

  const pressBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

  test('Back returns from the sign-in code to the address', async () => {
    const address = `${Date.now()}@example.com`;
    await open('/sign-in');
    await act(async () => fireEvent.changeText(screen.getByLabelText('Email address'), address));
    await press('Send code');
    expectSound('Enter your code');
    await pressBack();
    expect(screen.getByDisplayValue(address)).toBeOnTheScreen();
  });

  test('Back ends the editing of a dashboard', async () => {
    await openOneWidget();
    await press('Edit dashboard');
    await pressBack();
    expect(screen.getByRole('button', { name: 'Edit dashboard' })).toBeOnTheScreen();
  });

  test('Back asks before it drops a half-typed trade', async () => {
    await open('/portfolio');
    await press('Add');
    await act(async () => fireEvent.changeText(screen.getByLabelText('Amount'), '0.2'));
    await pressBack();
    expectSound('Discard your changes?');
  });
}
