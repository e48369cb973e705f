import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { server } from './realServer';

const LAYOUT = { x: 0, y: 0, width: 358, height: 240 };
const STEP_MS = 100;

Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

const laidOut = new WeakSet();

/** The views that a phone would be asked to draw. */
export const nativeViews = () => screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string');

/** Waits for replies and gives each new view a size, until that brings nothing new. */
async function settle(before) {
  await act(() => Promise.all(server.pending).then(() => jest.advanceTimersByTimeAsync(STEP_MS)));

  const views = nativeViews();
  await act(async () => {
    for (const view of views.filter((view) => !laidOut.has(view))) {
      laidOut.add(view);
      view.props.onLayout?.({ nativeEvent: { layout: LAYOUT }, persist() {} });
    }
  });
  const now = `${views.length} views, ${server.requestCount} requests`;
  if (now !== before) await settle(now);
}

export async function open(initialUrl) {
  renderRouter('./app', { initialUrl });
  await settle();
}

export async function press(name, role = 'button') {
  await act(async () => fireEvent.press(screen.getAllByRole(role, { name })[0]));
  await settle();
}
