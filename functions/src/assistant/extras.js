import { lessonsForTopic } from '../courses/catalog.js';
import { findTopic } from '../content/topics.js';

const MOST_CARDS = 3;
const MOST_FOLLOW_UPS = 3;
const LONGEST_CHIP = 48;

export const lessonLink = ({ courseId, id, title }) => ({ courseId, lessonId: id, title });

const storySource = ({ id, title, source, url }) => ({ kind: 'story', id, title, source, url });

const uniqueBy = (items, keyOf) => [...new Map(items.map((item) => [keyOf(item), item])).values()];

/** One more question on the same topic, then the related topics. */
function questionsAround({ topicId, answer }, isFresh) {
  const topic = findTopic(topicId);
  if (!topic) return [];
  const others = topic.answers.filter(({ say }) => say !== answer?.say).map(({ asks }) => asks[0]);
  return [others.find(isFresh), ...topic.related.map((id) => findTopic(id)?.asks[0])];
}

function followUpsFor(reading, drafts, questions) {
  const asked = new Set(questions.map((text) => text.toLowerCase()));
  const isFresh = (text) => text?.length <= LONGEST_CHIP && !asked.has(text.toLowerCase());
  const { followUps, spareFollowUps } = reading.kind.content.file();
  const candidates = [
    ...drafts.flatMap((draft) => draft.followUps ?? []),
    ...followUps,
    ...questionsAround(reading, isFresh),
    ...spareFollowUps,
  ];
  return [...new Set(candidates.filter(isFresh))].slice(0, MOST_FOLLOW_UPS);
}

/** What the app draws around an answer, whichever engine wrote it. */
export function extrasFor({ readings, drafts, questions }, citedStories) {
  const all = (name) => drafts.flatMap((draft) => draft[name] ?? []).filter(Boolean);
  const [lesson] = [
    ...all('lessons'),
    ...readings.flatMap(({ topicId }) => lessonsForTopic(topicId)),
  ];
  return {
    sources: [
      ...uniqueBy([...all('stories'), ...citedStories], ({ id }) => id).map(storySource),
      ...(lesson ? [{ kind: 'lesson', ...lessonLink(lesson) }] : []),
    ],
    figures: uniqueBy(all('cards'), ({ label }) => label).slice(0, MOST_CARDS),
    followUps: followUpsFor(readings.at(-1), drafts, questions),
    portfolioCard: drafts.some(({ portfolioCard }) => portfolioCard),
  };
}
