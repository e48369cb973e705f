// A reply can have the right shape and still be wrong. These checks judge its figures.
import { BLOCK_MS, PAST_HALVINGS } from '@satlight/core/halving';
import { factorBetween, median, SUDDEN_FACTOR } from '@satlight/core/quote';
import { DAY_MS } from '@satlight/core/time';

const NEIGHBOURS = 3;
const BAD_ROWS_SHARE = 0.01;
// A node may lag, or the chain drop its newest blocks, and blocks can come in bursts.
const BLOCKS_BEHIND = 6;
const BLOCKS_AHEAD = 30;

/**
 * Whether a figure could have moved so far from one that was known `ageMs` ago. The allowance
 * doubles each day, so a true collapse gets through, and a wrong saved figure does not last.
 * Where nothing is known, any figure could.
 */
export const couldFollow = (figure, known, ageMs = 0) =>
  !(factorBetween(figure, known) > SUDDEN_FACTOR ** (1 + ageMs / DAY_MS));

/**
 * Leaves out rows whose `field`, measured from its `floor`, is far from their neighbours'. A lasting
 * step is no spike.
 */
export function withoutSpikes(rows, field, floor = 0) {
  const figures = rows.map((row) => Math.max(0, row[field] - floor));
  return rows.filter((_, at) =>
    couldFollow(
      figures[at],
      median(figures.slice(Math.max(0, at - NEIGHBOURS), at + NEIGHBOURS + 1)),
    ),
  );
}

/** A long history is kept without its odd bad row. A reply with more of them is turned down. */
export function mostlySound(sound, rows) {
  if (sound.length > 0 && sound.length >= rows.length * (1 - BAD_ROWS_SHARE)) return sound;
  throw new Error(`Only ${sound.length} of ${rows.length} rows are sound`);
}

/** Whether the chain can be at a height, given any that was saved `ageMs` before `nowMs`. */
export function couldBeHeight(height, saved, ageMs, nowMs) {
  const gained = height - saved;
  if (gained >= -BLOCKS_BEHIND && gained <= BLOCKS_AHEAD + (2 * ageMs) / BLOCK_MS) return true;
  const landmark = PAST_HALVINGS.at(-1);
  const expected = landmark.height + (nowMs - Date.parse(landmark.at)) / BLOCK_MS;
  if (!saved) return couldFollow(height, expected);
  // One of the two is wrong, and the calendar says which.
  return Math.abs(height - expected) < Math.abs(saved - expected);
}
