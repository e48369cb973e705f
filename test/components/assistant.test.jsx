import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { openStore } from '@/store/openStore';
import { saveNow } from '@/store/saving';
import { threadReplaced } from '@/store/slices/chat';
import { settingsChanged } from '@/store/slices/settings';

import { savedThread } from '../support/assistantPage';

const EVERY_KIND_OF_MARKDOWN = `## A *heading*

A [node](topic:node), **bold**, ~~struck~~, \`code\`, 1 \\* 2 and <b>tags</b>.
[![A picture](/a.png)](/a) ![Another](/b.png) [Away](https://example.com)

- Tight
  1. Nested

  Loose

> **A callout**

<div>A block</div>

| Coin | Cap |
|---|---|
| **BTC** | 21M |

---

\`\`\`
a = b
\`\`\``;

// A phone, unlike a browser, throws on a string outside a Text.
const strayStrings = ({ type, children }) =>
  (children ?? []).flatMap((child) => {
    if (typeof child !== 'string') return strayStrings(child);
    return type === 'Text' ? [] : [child];
  });

test('a saved answer is drawn on a phone, and its terms open a sheet', async () => {
  const { store } = await openStore();
  store.dispatch(settingsChanged({ onboarded: true }));
  store.dispatch(threadReplaced(savedThread(1, EVERY_KIND_OF_MARKDOWN).messages));
  await store.dispatch(saveNow());
  renderRouter('./app', { initialUrl: '/assistant' });

  expect(await screen.findByText('Question 1')).toBeOnTheScreen();
  expect(screen.getByText('a = b')).toBeOnTheScreen();
  expect([screen.toJSON()].flat().flatMap(strayStrings)).toEqual([]);
  fireEvent.press(screen.getByRole('link'));
  expect(await screen.findByRole('heading', { name: 'Definition' })).toBeOnTheScreen();
});
