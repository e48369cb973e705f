import { byCoverage } from '@satlight/core/news';
import { DAY_MS } from '@satlight/core/time';
import { least, max } from 'd3-array';
import { lightFormat } from 'date-fns/lightFormat';

// One page, so that loading more never changes the lead.
const LEAD_FROM_FIRST = 30;
const LEAD_WITHIN_MS = 1.5 * DAY_MS;

const timeOf = ({ publishedAt }) => Date.parse(publishedAt);

/** The most covered of the latest stories, if more than one outlet carried it. */
function leadOf(stories) {
  const latest = stories.slice(0, LEAD_FROM_FIRST);
  const from = max(latest, timeOf) - LEAD_WITHIN_MS;
  return byCoverage(latest).find((story) => story.also.length > 0 && timeOf(story) > from);
}

export function leadFirst(stories) {
  const lead = leadOf(stories);
  return lead ? [lead, ...stories.filter((story) => story !== lead)] : stories;
}

/**
 * The list's entries. Each has its story's `form`, the `section` that it opens (a local day, or
 * 'pinned'), and the `term` to explain: of its own, the one that was explained longest ago.
 */
export function frontPage(stories, { withLead }) {
  const lead = withLead && leadOf(stories);
  const explainedAt = new Map();
  let current;

  return (lead ? leadFirst(stories) : stories).map((story, at) => {
    const term = least(story.terms, ({ id }) => explainedAt.get(id) ?? -1);
    explainedAt.set(term?.id, at);
    if (story === lead) return { id: story.id, story, term, form: 'lead' };

    const belongsIn = story.pinned ? 'pinned' : lightFormat(timeOf(story), 'yyyy-MM-dd');
    const section = belongsIn === current ? undefined : belongsIn;
    current = belongsIn;
    return { id: story.id, story, term, section, form: story.also.length > 0 ? 'card' : 'row' };
  });
}

/** The tags to show on a story: all that the reader chose, or else its first. */
export function badgesOf({ tags }, chosen = []) {
  const matching = tags.filter((tag) => chosen.includes(tag));
  return matching.length > 0 ? matching : tags.slice(0, 1);
}

/** "CoinDesk" is CD, "The Daily Sat" DS and "Decrypt" D. */
export const initialsOf = (outlet) =>
  (outlet.replace(/^The /, '').match(/[A-Z]/g) ?? [...outlet.toUpperCase()]).slice(0, 2).join('');
