import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { BackHandler, Share, View } from 'react-native';

import { newsPath } from '@/hooks/news/useNews';
import { request } from '@/services/http';
import { openStore } from '@/store/openStore';
import { saveNow } from '@/store/saving';
import { newsSlice, storyRead } from '@/store/slices/news';
import { settingsChanged } from '@/store/slices/settings';

import { someStories } from '../support/newsPage';

const mockCommands = { goBack: jest.fn(), reload: jest.fn(), injectJavaScript: jest.fn() };

jest.mock('@/services/http', () => ({
  ...jest.requireActual('@/services/http'),
  request: jest.fn(),
}));
jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  return {
    WebView({ ref, ...props }) {
      useImperativeHandle(ref, () => mockCommands);
      return mockPage(props);
    },
  };
});

const mockPage = (props) => <View testID="page" {...props} />;
const story = { ...someStories(1)[0], url: 'https://www.example.com/story' };
const page = () => screen.getByTestId('page');
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

async function open(initialUrl) {
  request.mockImplementation(async (path) => {
    if (path !== newsPath({})) throw Object.assign(new Error('Not found'), { status: 404 });
    return { items: [story], nextCursor: null, at: new Date().toISOString() };
  });
  const { store } = await openStore();
  store.dispatch(settingsChanged({ onboarded: true }));
  await store.dispatch(saveNow());
  renderRouter('./app', { initialUrl });
}

async function openStory() {
  await open('/news');
  fireEvent.press(await screen.findByText(story.title));
  await screen.findByText('example.com');
}

test('a story opens with its host and progress, and closing returns to the list', async () => {
  await openStory();
  expect(page().props).toMatchObject({ source: { uri: story.url }, incognito: true });

  fireEvent(page(), 'loadProgress', { nativeEvent: { progress: 0.4 } });
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
  fireEvent(page(), 'loadProgress', { nativeEvent: { progress: 1 } });
  expect(screen.queryByRole('progressbar')).toBeNull();

  press('Close');
  expect(await screen.findByText(/ · Read$/)).toBeOnTheScreen();
});

test('the host, Share and the back button follow the page that is showing', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await openStory();
  const url = 'http://example.com@example.org/next';
  fireEvent(page(), 'navigationStateChange', { url, canGoBack: true });

  expect(screen.getByText('example.org')).toBeOnTheScreen();
  expect(screen.getByText('Not secure')).toBeOnTheScreen();
  press('Share');
  expect(share).toHaveBeenCalledWith({ message: url });
  const [, pressBack] = listen.mock.lastCall;
  expect(pressBack()).toBe(true);
  expect(mockCommands.goBack).toHaveBeenCalledTimes(1);
});

test('a page can lead only to other web pages', async () => {
  await openStory();
  const { onShouldStartLoadWithRequest: mayLoad, originWhitelist } = page().props;

  expect(originWhitelist).toEqual(['*']);
  expect(mayLoad({ url: 'https://example.org' })).toBe(true);
  for (const url of [
    'bitcoin:address',
    'satlight://settings',
    'file:///notes.txt',
    'javascript:void 0',
    'about:blank',
  ]) {
    expect(mayLoad({ url, isTopFrame: true })).toBe(false);
    fireEvent(page(), 'openWindow', { nativeEvent: { targetUrl: url } });
  }
  fireEvent(page(), 'openWindow', { nativeEvent: { targetUrl: 'https://example.org' } });
  expect(mockCommands.injectJavaScript.mock.calls).toEqual([
    ['location.assign("https://example.org");'],
  ]);
});

test('a deep link cannot choose the page', async () => {
  const address = encodeURIComponent('https://example.org');
  await open(`/news/${address}?url=${address}`);

  expect(await screen.findByText('That story isn’t here')).toBeOnTheScreen();
  expect(screen.queryByTestId('page')).toBeNull();
});

test('read marks are kept once each, and the oldest go after 2,000', () => {
  const read = someStories(2000).map(({ id }) => id);
  const after = (id) => newsSlice.reducer({ read }, storyRead(id)).read;

  expect(after('story-7')).toEqual(read);
  expect(after('new')).toEqual([...read.slice(1), 'new']);
});
