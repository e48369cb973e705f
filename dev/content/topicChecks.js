import { LEVELS } from '@satlight/core/levels';
import { median } from '@satlight/core/quote';
import { SCREENS } from '@satlight/core/schemas/assistant';
import { fleschKincaid } from 'flesch-kincaid';
import { lexer, walkTokens } from 'marked';
import path from 'node:path';
import { syllable } from 'syllable';

import { FIGURE_IDS } from '../../functions/src/assistant/figures/index.js';
import { lineOf } from '../../functions/src/assistant/language/cues.js';
import { wordsOf } from '../../functions/src/assistant/language/words.js';
import {
  countWords,
  plainText,
  sentencesOf,
  WORD_LIMITS,
} from '../../functions/src/content/prose.js';
import { asksOf, readTopic, statementsOf, topicFiles } from '../../functions/src/content/topics.js';
import { readEach } from './readEach.js';

const MOST_SHARED_SENTENCES = 0.3;
const MOST_DIRECT_ANSWER_WORDS = 45;
const HIGHEST_MEDIAN_GRADE = 7;
const HIGHEST_GRADE = 9;
const ANALOGY = /\b(think of|imagine|is like an?)\b/i;

export const readingGrade = (markdown) =>
  fleschKincaid({
    sentence: sentencesOf(markdown.replaceAll('\n- ', '\n\n')).length,
    word: countWords(markdown),
    syllable: syllable(plainText(markdown)),
  });

function levelFaults({ passages }) {
  const grade = readingGrade(passages.beginner);
  return [
    grade > HIGHEST_GRADE &&
      `Beginner reads at grade ${grade.toFixed(1)}; the most is ${HIGHEST_GRADE}`,
    ANALOGY.test(passages.advanced) && 'Advanced uses a beginner’s analogy',
    ...LEVELS.flatMap((level, at) => [
      countWords(passages[level]) > WORD_LIMITS[level] &&
        `${level} has over ${WORD_LIMITS[level]} words`,
      ...LEVELS.slice(at + 1).map((other) => {
        const [ours, theirs] = [passages[level], passages[other]].map((text) =>
          sentencesOf(plainText(text)),
        );
        const shared = ours.filter((sentence) => theirs.includes(sentence)).length;
        const share = shared / Math.min(ours.length, theirs.length);
        return (
          share > MOST_SHARED_SENTENCES && `${level} and ${other} share over 30% of their sentences`
        );
      }),
    ]),
  ];
}

function referenceFaults(topic, links) {
  return [
    ...walkTokens(lexer(statementsOf(topic).join('\n\n')), ({ type, href }) => {
      if (type === 'link' && !links.has(href)) return `broken link: ${href}`;
      if (['image', 'html', 'table', 'heading'].includes(type))
        return `an answer cannot show Markdown’s ${type}`;
    }),
    ...topic.related.map(
      (id) => !links.has(`topic:${id}`) && `there is no related topic called ${id}`,
    ),
    topic.figure &&
      !FIGURE_IDS.includes(topic.figure) &&
      `there is no figure called ${topic.figure}`,
    ...topic.answers.map(
      ({ asks, say }) =>
        countWords(say) > MOST_DIRECT_ANSWER_WORDS &&
        `the answer to “${asks[0]}” has over ${MOST_DIRECT_ANSWER_WORDS} words`,
    ),
  ];
}

/** A question that is listed twice could be answered in only one of its places. */
function repeatFaults(topic, seen) {
  return asksOf(topic).map((ask) => {
    const key = lineOf(wordsOf(ask));
    const other = seen.get(key);
    seen.set(key, topic.id);
    return other && `“${ask}” is already listed in ${other}`;
  });
}

/** Every fault in the topics of a content folder, each naming its file. */
export function checkTopics(contentDir) {
  const files = topicFiles(contentDir);
  const { read: topics, faults } = readEach(files, readTopic);
  const dir = path.relative(process.cwd(), path.join(contentDir, 'topics'));
  const links = new Set([
    ...files.map((file) => `topic:${path.basename(file, '.md')}`),
    ...SCREENS.map((screen) => `screen:${screen}`),
  ]);

  const seenAsks = new Map();
  for (const topic of topics) {
    const found = [
      ...levelFaults(topic),
      ...referenceFaults(topic, links),
      ...repeatFaults(topic, seenAsks),
    ].filter(Boolean);
    faults.push(...found.map((fault) => `${path.join(dir, `${topic.id}.md`)}: ${fault}`));
  }
  const grade = median(topics.map(({ passages }) => readingGrade(passages.beginner)));
  if (grade > HIGHEST_MEDIAN_GRADE) {
    faults.push(
      `${dir}: Beginner passages have a median grade of ${grade.toFixed(1)}; the most is ${HIGHEST_MEDIAN_GRADE}`,
    );
  }
  return faults;
}
