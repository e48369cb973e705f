import { MINUTE_MS } from '@satlight/core/time';
import { transpose } from 'd3-array';

import { seededNormal } from '../market/random.js';
import { HEADLINES } from './headlines.js';

export const OUTLETS = [
  'Ledger Lantern',
  'The Daily Sat',
  'Blockside Wire',
  'Nonce & Co',
  'Halving Herald',
];

const STORY_EVERY_MS = 95 * MINUTE_MS;
const FOLLOWED_AFTER_MS = 25 * MINUTE_MS;

const bySection = Object.entries(HEADLINES).map(([section, events]) =>
  events.map((wordings) => ({ section, titles: [wordings].flat() })),
);
const EVENTS = transpose(bySection).flat();

/** The stories take turns by section and by outlet, and the whole round repeats without end. */
const ROUND = EVENTS.flatMap(({ section, titles }, index) => {
  const brokeMs =
    index * STORY_EVERY_MS + Math.round(20 * seededNormal('story', index)()) * MINUTE_MS;
  return titles.map((title, turn) => ({
    section,
    title,
    id: turn === 0 ? `${index + 1}` : `${index + 1}-${turn}`,
    outlet: OUTLETS[(index + turn) % OUTLETS.length],
    offsetMs: brokeMs + turn * FOLLOWED_AFTER_MS,
  }));
});
const ROUND_MS = EVENTS.length * STORY_EVERY_MS;

export function createNewsroom(clock, publicHost) {
  let added = [];

  function stories() {
    const now = clock.now();
    const scheduled = ROUND.map(({ offsetMs, ...story }) => ({
      ...story,
      publishedAt: now - ((now - offsetMs) % ROUND_MS),
    }));
    return [...added, ...scheduled].sort((a, b) => b.publishedAt - a.publishedAt);
  }

  return {
    originFor: (req) => `http://${publicHost}:${req.socket.localPort}`,
    storiesOf: (outlet) => stories().filter((story) => story.outlet === outlet),
    findStory: (id) => stories().find((story) => story.id === id),
    add({ title, section = 'News' }) {
      const id = `added-${added.length + 1}`;
      added.unshift({ id, title, section, outlet: OUTLETS[0], publishedAt: clock.now() });
    },
    reset() {
      added = [];
    },
  };
}
