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

const bySection = Object.entries(HEADLINES).map(([section, titles]) =>
  titles.map((title) => ({ section, title })),
);

/** The stories take turns by section and by outlet, and the whole round repeats without end. */
const ROUND = transpose(bySection)
  .flat()
  .map((story, index) => ({
    ...story,
    id: `${index + 1}`,
    outlet: OUTLETS[index % OUTLETS.length],
    offsetMs: index * STORY_EVERY_MS + Math.round(20 * seededNormal('story', index)()) * MINUTE_MS,
  }));
const ROUND_MS = ROUND.length * STORY_EVERY_MS;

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
