import { findTopic } from '../content/topics.js';
import { lessonsForTopic } from '../courses/catalog.js';

const MOST_CARDS = 3;
const MOST_FOLLOW_UPS = 3;
const LONGEST_CHIP = 48;

export const lessonLink = ({ courseId, id, title }) => ({ courseId, lessonId: id, title });

const storySource = ({ id, title, source, url }) => ({ kind: 'story', id, title, source, url });

const uniqueBy = (items, keyOf) => [...new Map(items.map((item) => [keyOf(item), item])).values()];

/** The result's own suggestions, one more question on its topic, and then the related topics. */
function followUpsOf({ followUps = [], topicId, say } = {}, messages) {
  const asked = new Set(messages.map(({ text }) => text.slice(0, LONGEST_CHIP).toLowerCase()));
  const isFresh = (text) => text?.length <= LONGEST_CHIP && !asked.has(text.toLowerCase());
  const { answers = [], related = [] } = findTopic(topicId) ?? {};
  const sibling = answers
    .filter((answer) => answer.say !== say)
    .map(({ asks }) => asks[0])
    .find(isFresh);
  const candidates = [...followUps, sibling, ...related.map((id) => findTopic(id)?.asks[0])];
  return [...new Set(candidates.filter(isFresh))].slice(0, MOST_FOLLOW_UPS);
}

/** What the app draws around an answer, from the results of the skills that either engine ran. */
export function extrasOf(results, messages) {
  const all = (name) => results.flatMap((result) => result[name] ?? []);
  const [lesson] = [...all('lesson'), ...all('topicId').flatMap(lessonsForTopic)];
  const cards = uniqueBy(all('card'), JSON.stringify);
  return {
    sources: [
      ...uniqueBy(all('stories'), ({ id }) => id).map(storySource),
      ...(lesson ? [{ kind: 'lesson', ...lessonLink(lesson) }] : []),
    ],
    figures: uniqueBy(all('figures'), ({ label }) => label).slice(0, MOST_CARDS),
    cards: cards.filter(({ skill }) => skill !== 'portfolio').slice(0, MOST_CARDS),
    portfolioCard: cards.some(({ skill }) => skill === 'portfolio'),
    followUps: followUpsOf(
      results.findLast(({ topicId, followUps }) => topicId ?? followUps),
      messages,
    ),
  };
}
