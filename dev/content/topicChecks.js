import { median } from '@satlight/core/quote';
import { SCREENS } from '@satlight/core/schemas/assistant';
import { lexer, walkTokens } from 'marked';
import path from 'node:path';

import { FIGURE_IDS } from '../../functions/src/assistant/skills/figure.js';
import { countWords, plainText, WORD_LIMITS } from '../../functions/src/content/prose.js';
import { asksOf, readTopic, statementsOf, topicFiles } from '../../functions/src/content/topics.js';
import {
  beginnerFaults,
  JARGON_FILE,
  levelFaults,
  readAlike,
  readingGrade,
  readJargon,
} from './levelChecks.js';
import { readEach } from './readEach.js';

const ANSWER_WORD_LIMITS = { beginner: 45, intermediate: 55, advanced: 70 };
const SIMPLER_WORDS = { least: 25, most: 50 };
const HIGHEST_MEDIAN_GRADE = 7;

export const within = (place, faults) => faults.filter(Boolean).map((fault) => `${place} ${fault}`);

export const hasOneWording = ({ say }) => new Set(Object.values(say)).size === 1;

function answerFaults(answer, topic) {
  const { beginner } = answer.say;
  const most = ANSWER_WORD_LIMITS.beginner;
  return hasOneWording(answer)
    ? [...beginnerFaults(beginner, topic), countWords(beginner) > most && `has over ${most} words`]
    : within('at', levelFaults(answer.say, { wordLimits: ANSWER_WORD_LIMITS, topic }));
}

function simplerFaults(topic) {
  const { least, most } = SIMPLER_WORDS;
  const words = countWords(topic.simpler);
  return [
    ...beginnerFaults(topic.simpler, topic),
    (words < least || words > most) && `needs ${least} to ${most} words`,
    readAlike(topic.simpler, topic.passages.beginner) && 'reads like the Beginner passage',
  ];
}

function wordingFaults(topic) {
  const { passages, definition, simpler, answers } = topic;
  return [
    ...levelFaults(passages, { wordLimits: WORD_LIMITS, topic }),
    ...within('the definition', [
      ...beginnerFaults(definition, topic),
      plainText(definition) !== definition && 'is shown as plain text, so it cannot hold Markdown',
    ]),
    ...within('simpler', simpler ? simplerFaults(topic) : []),
    ...answers.flatMap((answer) =>
      within(`the answer to “${answer.asks[0]}”`, answerFaults(answer, topic)),
    ),
  ];
}

export const linkTargets = (contentDir) =>
  new Set([
    ...topicFiles(contentDir).map((file) => `topic:${path.basename(file, '.md')}`),
    ...SCREENS.map((screen) => `screen:${screen}`),
  ]);

export const markdownFaults = (texts, links) =>
  walkTokens(lexer(texts.join('\n\n')), ({ type, href }) => {
    if (type === 'link' && !links.has(href)) return `broken link: ${href}`;
    if (['image', 'html', 'table', 'heading'].includes(type))
      return `an answer cannot show Markdown’s ${type}`;
  });

function referenceFaults(topic, links) {
  return [
    ...markdownFaults(statementsOf(topic), links),
    ...topic.related.map(
      (id) => !links.has(`topic:${id}`) && `there is no related topic called ${id}`,
    ),
    topic.figure &&
      !FIGURE_IDS.includes(topic.figure) &&
      `there is no figure called ${topic.figure}`,
  ];
}

/** A question that is listed twice could be answered in only one of its places. */
function repeatFaults(topic, seen) {
  return asksOf(topic).map((ask) => {
    const key = ask.toLowerCase().replace(/[^\p{L}\d ]/gu, '');
    const other = seen.get(key);
    seen.set(key, topic.id);
    return other && `“${ask}” is already listed in ${other}`;
  });
}

/** Every fault in the topics of a content folder, each naming its file. */
export function checkTopics(contentDir) {
  const unreadable = readEach([JARGON_FILE], readJargon).faults;
  if (unreadable.length > 0) return unreadable;

  const files = topicFiles(contentDir);
  const { read: topics, faults } = readEach(files, readTopic);
  const dir = path.relative(process.cwd(), path.join(contentDir, 'topics'));
  const links = linkTargets(contentDir);

  const seenAsks = new Map();
  for (const topic of topics) {
    const found = [
      ...wordingFaults(topic),
      ...referenceFaults(topic, links),
      ...repeatFaults(topic, seenAsks),
    ];
    faults.push(...within(`${path.join(dir, topic.id)}.md:`, found));
  }
  const grade = median(topics.map(({ passages }) => readingGrade(passages.beginner)));
  if (grade > HIGHEST_MEDIAN_GRADE) {
    faults.push(
      `${dir}: Beginner passages have a median grade of ${grade.toFixed(1)}; the most is ${HIGHEST_MEDIAN_GRADE}`,
    );
  }
  return faults;
}
