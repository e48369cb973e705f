export const BRIEF_STORIES = 3;
export const MAX_SEARCH_LENGTH = 100;

const wordsOf = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/['’]s\b|[\u0300-\u036f.]|,(?=\d)/g, '')
    .split(/[\s!-/:-@[-`{-~‘-”–—]+/)
    .filter(Boolean);

/**
 * A test for the stories that have any of `tags`, and a word that starts with each word of `q` in
 * their headlines, outlets or tags. The phone runs it on what it has saved.
 */
export function storyFilter({ tags = [], q = '' }) {
  const wanted = wordsOf(q).map((word) => word.replace(/(...)s$/, '$1'));
  return (story) => {
    if (tags.length > 0 && !story.tags.some((tag) => tags.includes(tag))) return false;
    if (wanted.length === 0) return true;
    const reports = [story, ...(story.also ?? [])].map(({ title, source }) => `${title} ${source}`);
    const words = wordsOf([...reports, ...story.tags].join(' '));
    return wanted.every((start) => words.some((word) => word.startsWith(start)));
  };
}

/** The cards that most outlets carried first, and of those the newest. */
export const byCoverage = (cards) =>
  [...cards].sort(
    (a, b) => b.also.length - a.also.length || b.publishedAt.localeCompare(a.publishedAt),
  );
