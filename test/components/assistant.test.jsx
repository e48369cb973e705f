import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { savedThread } from '../support/assistantPage';
import { storageRows } from '../support/savedState';

// A phone, unlike a browser, throws on a string outside a Text.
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

test('a saved answer is drawn on a phone, and its terms open a sheet', async () => {
  const rows = storageRows({ chat: savedThread(1, EVERY_KIND_OF_MARKDOWN) });
  await AsyncStorage.multiSet(rows.map(({ name, value }) => [name.replace('demo', 'live'), value]));
  renderRouter('./app', {
    initialUrl: '/assistant',
    unstable_validateStringsRenderedWithinText: true,
  });

  expect(await screen.findByText('Question 1')).toBeOnTheScreen();
  expect(screen.getByText('a = b')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('link'));
  expect(await screen.findByRole('heading', { name: 'Definition' })).toBeOnTheScreen();
});
