import AsyncStorage from '@react-native-async-storage/async-storage';
import { courseSchema, coursesSchema } from '@satlight/core/schemas/courses';
import { newsSchema } from '@satlight/core/schemas/market';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { readdirSync } from 'node:fs';
import { format } from 'node:util';
import { Appearance, DeviceEventEmitter, Platform, StyleSheet } from 'react-native';

import { server } from './support/realServer';

import { request } from '@/services/http';
import { signedRequest } from '@/services/identity';
import { queryClient } from '@/services/queryClient';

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

afterEach(() => jest.useRealTimers());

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
  });

  test('a new dashboard draws its empty state', async () => {
    await open('/');
    await press(/^All Full/);
    await press('New dashboard');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Fresh');
    await press('Create');
    expectSound('Make this screen yours');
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
