const SCREEN_ROUTES = new Map([
  ['markets', { href: '/markets', isTab: true }],
  ['portfolio', { href: '/portfolio', isTab: true }],
  ['learn', { href: '/learn', isTab: true }],
  ['compare', { href: '/compare' }],
  ['sentiment', { href: '/sentiment' }],
  ['onchain', { href: '/on-chain' }],
  ['cycles', { href: '/cycles' }],
  ['fees', { href: '/fees' }],
  ['etf', { href: '/etf' }],
  ['news', { href: '/news' }],
  ['holdings', { href: '/holdings' }],
  ['plan', { href: '/plan' }],
]);

const TOPIC = /^topic:([\w-]+)$/;
const LESSON = /^lesson:([\w-]+)\/([\w-]+)$/;
const SCREEN = /^screen:(\w+)$/;

export const screenRoute = (name) => SCREEN_ROUTES.get(name);

export const lessonRoute = ({ courseId, lessonId }) => ({
  href: `/courses/${courseId}/${lessonId}`,
});

/** Where a link leads: `{ topicId }`, `{ route }` or `{ story }`. Any other link is null. */
export function linkTarget(href, citedStories = []) {
  const [, topicId] = TOPIC.exec(href) ?? [];
  if (topicId) return { topicId };

  const [, courseId, lessonId] = LESSON.exec(href) ?? [];
  const route = lessonId
    ? lessonRoute({ courseId, lessonId })
    : screenRoute(SCREEN.exec(href)?.[1]);
  if (route) return { route };

  const story = citedStories.find(({ id }) => href === `story:${id}`);
  return story ? { story } : null;
}
