const FIGURE_MARK = /^!\[\]\(figure:(\d+)\)$/m;

export const QUIZ_SIZE = 5;

export const figureMark = (index) => `![](figure:${index})`;

/** A lesson in reading order: each block is `{ text }` or one of its figures. */
export const blocksOf = ({ body, figures }) =>
  body
    .split(FIGURE_MARK)
    .map((piece, index) => (index % 2 ? figures[piece] : { text: piece.trim() }))
    .filter((block) => block.text !== '');

/** A lesson's Markdown without its figures. */
export const proseOf = (lesson) =>
  blocksOf(lesson)
    .flatMap(({ text }) => text ?? [])
    .join('\n\n');

/** All that a lesson can ask. A quiz draws from them. */
export const questionsOf = ({ quiz, bank }) => [...quiz, ...bank];

export const isLocked = (course, limits) => course.premium && !limits.advancedCourses;

/** Every lesson in teaching order, each with its course's id, level and `premium`. */
export const lessonsOf = (courses) =>
  courses.flatMap(({ id: courseId, level, premium, lessons }) =>
    lessons.map((lesson) => ({ ...lesson, courseId, level, premium })),
  );

/** The lessons that teach a topic: free ones first, then those in which it matters most. */
export const lessonsTeaching = (lessons, topicId) =>
  lessons
    .filter(({ topics }) => topics.includes(topicId))
    .sort((a, b) => a.premium - b.premium || a.topics.indexOf(topicId) - b.topics.indexOf(topicId));
