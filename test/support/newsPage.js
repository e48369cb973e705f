import { isoTime, MINUTE_MS } from '@satlight/core/time';

const LINE = 'Machines race to add the next page of payments, and the winner earns new coins.';
const MINING = {
  id: 'mining',
  title: 'Mining',
  background: { beginner: LINE, intermediate: LINE, advanced: LINE },
};

export const someStories = (count) =>
  Array.from({ length: count }, (_, index) => ({
    id: `story-${index}`,
    title:
      `Story ${index + 1}: ${'miners and funds weigh the week. '.repeat(1 + (index % 3))}`.trim(),
    source: 'The Daily Sat',
    url: `http://localhost/stories/${index}`,
    publishedAt: isoTime(Date.now() - (index + 90) * MINUTE_MS),
    tags: ['Mining'],
    pinned: false,
    also: [],
    terms: [MINING],
  }));

/** Answers a page's requests for news from `stories`, which the caller may go on changing. */
export const serveStories = (page, stories, pageSize) =>
  page.route(/\/api\/news\?/, (route) => {
    const query = new URL(route.request().url()).searchParams;
    const matching = stories.filter(
      ({ tags }) => !query.get('tags') || query.get('tags').includes(tags[0]),
    );
    const start = matching.findIndex(({ id }) => id === query.get('cursor')) + 1;
    const items = matching.slice(start, start + pageSize);
    const nextCursor = start + pageSize < matching.length ? items.at(-1).id : null;
    return route.fulfill({ json: { items, nextCursor, at: isoTime(Date.now()) } });
  });

/** The element that scrolls the stories. */
export const storyScroller = (page) =>
  page
    .getByRole('link')
    .first()
    .evaluateHandle((link) => link.parentElement.closest('[tabindex]'));

export async function scrollUntil(page, text) {
  await page.waitForFunction(
    ([scroller, wanted]) => {
      scroller.scrollBy(0, 400);
      return scroller.textContent.includes(wanted);
    },
    [await storyScroller(page), text],
  );
}
