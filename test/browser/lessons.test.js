import { group } from 'd3-array';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { findCourseOutline } from '../../functions/src/courses/catalog.js';
import { openApp } from '../support/browser.js';
import { goBack, press, see } from '../support/learnPage.js';
import { wholeLessons } from '../support/lessons.js';

// These two run in the page.

const isDrawn = () =>
  !document.querySelector('[role=figure] [aria-label^=Loading]') &&
  [...document.querySelectorAll('[role=figure] [role=img]')].every((chart) =>
    chart.querySelector('svg, div + div'),
  ) &&
  [...document.images].every(({ complete }) => complete);

function inspect() {
  const figures = [...document.querySelectorAll('[role=figure]')];
  const lesson = figures[0].parentElement;
  const within = (root, selector) => [...root.querySelectorAll(selector)];
  const box = (element) => element.getBoundingClientRect();
  const sticksOut = (inner, outer) =>
    inner.width > 0 && (inner.left < outer.left - 1 || inner.right > outer.right + 1);
  const overlap = (a, b) =>
    a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
  const labels = within(lesson, 'svg text');
  const wordsOf = (elements) => elements.map(({ textContent }) => textContent);

  return {
    figures: figures.length,
    rawMarkup:
      lesson.innerText.match(/\*\*|`|\]\(|^#|^>|&#?\w+;|(topic|figure):\S|NaN|undefined/gm) ?? [],
    brokenPictures: within(lesson, 'img, svg').filter(
      (picture) => picture.naturalWidth === 0 || picture.innerHTML.includes('NaN'),
    ).length,
    overflowing: wordsOf(
      within(lesson, '*').filter((element) => {
        const frame = element.parentElement.closest('svg, [role=figure], body');
        return (
          sticksOut(box(element), box(frame)) ||
          (element.dir && element.scrollWidth > element.clientWidth + 1)
        );
      }),
    ),
    overlappingLabels: wordsOf(
      labels.filter((a) => labels.some((b) => a !== b && overlap(box(a), box(b)))),
    ),
  };
}

test('every lesson draws at 320 wide with no broken picture, raw markup, overflow or overlap', async (t) => {
  const page = await openApp(t, {
    path: '/learn',
    premium: true,
    viewport: { width: 320, height: 640 },
  });

  for (const [courseId, lessons] of group(wholeLessons, (lesson) => lesson.courseId)) {
    await press(page, findCourseOutline(courseId).title);
    for (const { id, title, figures } of lessons) {
      await press(page, title);
      await see(page, /^Recap$/);
      await page.waitForFunction(isDrawn);
      assert.deepEqual(
        { id, ...(await page.evaluate(inspect)) },
        {
          id,
          figures: figures.length,
          rawMarkup: [],
          brokenPictures: 0,
          overflowing: [],
          overlappingLabels: [],
        },
      );
      await goBack(page);
    }
    await goBack(page);
  }
});
