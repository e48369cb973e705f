import { proseOf, questionsOf } from '@satlight/core/lessons';
import { lexer, walkTokens } from 'marked';
import { createRequire } from 'node:module';

import { countWords } from '../../functions/src/content/prose.js';
import { handsOnFaults, isHandsOn } from './handsOnChecks.js';
import { quizFaults } from './quizChecks.js';

const ICONS = createRequire(import.meta.url)(
  '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json',
);
const [FEWEST_WORDS, MOST_WORDS] = [400, 800];

export const iconFaults = (names) =>
  names
    .filter((name) => !ICONS[`${name}-outline`])
    .map((name) => `there is no icon called ${name}`);

function tokenFault({ type, href, lang, depth }, links) {
  if (type === 'link' && !links.has(href)) return `broken link: ${href}`;
  if (type === 'image') return `the picture ${href} must be a paragraph of its own`;
  if (type === 'html' || type === 'table') return `a lesson cannot show Markdown’s ${type}`;
  if (type === 'heading' && depth === 1) return 'headings start at ##';
  if (type === 'code' && lang) return `a \`\`\`${lang} block does not belong here`;
}

/** `links` holds every address that leads somewhere, such as `topic:halving`. */
export function lessonFaults(lesson, links) {
  const { topics, figures } = lesson;
  const questions = questionsOf(lesson);
  const prose = proseOf(lesson);
  const words = countWords(prose);
  const diagrams = figures.flatMap((figure) => (figure.exercise ?? figure).diagram ?? []);
  const steps = diagrams.flatMap((diagram) => diagram.steps ?? []);

  return [
    ...walkTokens(lexer(prose), (token) => tokenFault(token, links)),
    ...[...topics, ...questions.map(({ topic }) => topic)].map(
      (id) => !links.has(`topic:${id}`) && `there is no topic called ${id}`,
    ),
    (words < FEWEST_WORDS || words > MOST_WORDS) &&
      `it has ${words} words; a lesson has ${FEWEST_WORDS} to ${MOST_WORDS}`,
    !/^## Recap$/m.test(prose) && 'it needs a ## Recap',
    !figures.some(({ diagram, picture }) => diagram || picture) &&
      'missing picture: it needs a diagram or a picture file',
    ...iconFaults(steps.map(({ icon }) => icon)),
    ...quizFaults(questions),
    ...(isHandsOn(lesson) ? handsOnFaults(lesson) : []),
  ].filter(Boolean);
}
