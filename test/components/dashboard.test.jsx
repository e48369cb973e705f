import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { halving } from '@/components/dashboard/widgets/halving';

import { savedDashboards } from '../support/dashboardPage';

jest.mock('@/services/http', () => ({
  ...jest.requireActual('@/services/http'),
  request: () => new Promise(() => {}),
}));

const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

async function openWith(dashboards) {
  const settings = {
    level: 'beginner',
    currency: 'USD',
    theme: 'system',
    userId: null,
    onboarded: true,
  };
  await AsyncStorage.multiSet(
    Object.entries({ settings, dashboards }).map(([name, row]) => [
      `satlight:live:state:${name}`,
      JSON.stringify({ ...row, _persist: { version: 1 } }),
    ]),
  );
  renderRouter('./app');
  await screen.findByText('Overview');
}

afterEach(() => jest.restoreAllMocks());

test('a widget that throws spares its neighbours, and comes back on Retry', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { Content } = halving;
  const content = jest.spyOn(halving, 'Content').mockImplementation(() => {
    throw new Error('Broken');
  });
  await openWith(savedDashboards({ Overview: ['halving S', 'portfolio S'] }));
  expect(screen.getByText('This widget couldn’t be shown.')).toBeOnTheScreen();
  expect(screen.getByText('Add a buy to see its value here')).toBeOnTheScreen();

  content.mockImplementation(Content);
  await press('Retry');
  expect(screen.getByLabelText('Loading the countdown')).toBeOnTheScreen();
});

test('a setting that makes no sense gives way to its default', async () => {
  const dashboards = savedDashboards({ Overview: ['news M'] });
  dashboards.widgets[0].config = { tags: ['Gossip'] };
  await openWith(dashboards);
  expect(screen.getByRole('button', { name: 'News, open' })).toBeOnTheScreen();
});

test('a screen reader moves a widget with the actions that its place allows', async () => {
  await openWith(savedDashboards({ Overview: ['halving S', 'portfolio S'] }));
  await press('Edit dashboard');
  const at = (place) => screen.getByLabelText(`Halving countdown options, place ${place} of 2`);
  const actionsAt = (place) => at(place).props.accessibilityActions.map(({ label }) => label);
  expect(actionsAt(1)).toEqual(['Move down']);

  const nativeEvent = { actionName: 'Move down' };
  await act(async () => fireEvent(at(1), 'accessibilityAction', { nativeEvent }));
  expect(actionsAt(2)).toEqual(['Move up']);
});
