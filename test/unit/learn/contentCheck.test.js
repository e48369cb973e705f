import assert from 'node:assert/strict';
import { test } from 'node:test';

import { checkCourses } from '../../../dev/content/courseChecks.js';
import { folderWith } from '../../support/folderWith.js';

const fence = (kind, text) => `\`\`\`${kind}\n${text}\n\`\`\``;
const question = (id) =>
  `- { id: ${id}, question: Which?, right: Red, wrong: [Tan, Ash, Sky], explanation: So., topic: wallet }`;

const COURSE =
  '---\ntitle: Wallets\nlevel: beginner\norder: 1\nicon: wallet\nlessons: [keys]\n---\nAbout.';
const PICTURE = '![A card](card.png)';
const LESSON = [
  '---\ntitle: Keys\nsummary: What keys do.\ntopics: [wallet]\n---',
  `A [wallet](topic:wallet) ${'holds keys. '.repeat(210)}`,
  PICTURE,
  '## Recap',
  fence('quiz', ['q1', 'q2', 'q3', 'q4', 'q5'].map(question).join('\n')),
].join('\n\n');

/** The faults of a one-lesson course once `files` are written over it. */
function faultsWith(files, options) {
  const inFolder = Object.entries({
    'course.md': COURSE,
    'keys.md': LESSON,
    'card.png': 'x',
    ...files,
  }).map(([name, text]) => [`courses/wallets/${name}`, text]);
  return checkCourses(
    folderWith({ 'topics/wallet.md': '', ...Object.fromEntries(inFolder) }),
    options,
  ).join('; ');
}

const inLesson = (from, to) => ({ 'keys.md': LESSON.replaceAll(from, to) });
const inCourse = (from, to) => ({ 'course.md': COURSE.replace(from, to) });

test('a sound course has no faults, also as Windows saves it or with blank lines at its end', () => {
  assert.equal(faultsWith({}), '');
  assert.equal(faultsWith({ 'keys.md': `\ufeff${LESSON}\n\n\n`.replaceAll('\n', '\r\n') }), '');
});

const EXPLAINED = 'wrong: { Tan: Too pale., Ash: Too grey., Sky: Too blue. }';
const ORDER = fence(
  'exercise',
  '{ kind: order, id: steps, prompt: Go., steps: [A, B, C], explanation: So. }',
);
const STORY = fence(
  'exercise',
  `{ kind: story, id: call, prompt: Go., explanation: So., scenes: { start: { text: A call., choices: { Pay: lost, Stop: safe } },
    lost: { text: Gone., end: bad }, safe: { text: Kept., end: good } } }`,
);
const STRETCH = 'It holds keys. '.repeat(50);
const HANDS_ON = [
  LESSON.split('\n\n')[0],
  ...[STRETCH, ORDER, STRETCH, STORY, STRETCH, PICTURE, '## Recap'],
  fence(
    'quiz',
    [...'0123456789'].map((n) => question(`q${n}`).replace(/wrong: \[.*\]/, EXPLAINED)).join('\n'),
  ),
].join('\n\n');
const inHandsOn = (from, to) => ({ 'keys.md': HANDS_ON.replace(from, to) });

test('so has one with exercises and ten explained questions', () => {
  assert.equal(faultsWith({ 'keys.md': HANDS_ON }), '');
});

const FAULTS = {
  'keys.md: it needs 2 exercises': inHandsOn(ORDER, PICTURE),
  'keys.md: 300 words pass with nothing to do or look at': inHandsOn(ORDER, ''),
  'keys.md: the exercise id call is repeated': inHandsOn('id: steps', 'id: call'),
  'keys.md: every choice must lead to a later scene': inHandsOn('Pay: lost', 'Pay: start'),
  'keys.md: the quiz needs 10 questions': inHandsOn(/- \{ id: q9.*\n/, ''),
  'keys.md: the question q0 needs its own explanation for each wrong option': inHandsOn(
    'grey',
    'pale',
  ),
  'could be a real address': inHandsOn('It holds', `bc1q${'x'.repeat(38)}`),
  'always choosing the mildest option scores 100%': inLesson('[Tan, Ash, Sky]', '[All, Any, Only]'),
  'keys.md: broken link: topic:walet': inLesson('topic:wallet', 'topic:walet'),
  'keys.md: broken link: lesson:wallets/fees': inLesson('topic:wallet', 'lesson:wallets/fees'),
  'keys.md: broken link: https://shop.example': inLesson('topic:wallet', 'https://shop.example'),
  'keys.md: there is no topic called purse': inLesson('topic: wallet', 'topic: purse'),
  'keys.md: the picture gone.png is missing': inLesson('card.png', 'gone.png'),
  'keys.md: the picture ../card.png must be': inLesson('card.png', '../card.png'),
  'keys.md: the picture card.png is over 60 KB': { 'card.png': 'x'.repeat(61 * 1024) },
  'keys.md: missing picture': inLesson(PICTURE, ''),
  'keys.md: candles.0 must be [open, high, low, close]': inLesson(
    PICTURE,
    fence('diagram', 'kind: candles\ncaption: A day.\ncandles: [[5, 1, 9, 6]]'),
  ),
  'keys.md: a ```diagrm block does not belong here': inLesson(
    PICTURE,
    fence('diagrm', 'kind: flow'),
  ),
  'keys.md: a lesson cannot show Markdown’s html': inLesson('A [wallet]', '<b>A</b> [wallet]'),
  'keys.md: it has 4 words': inLesson('holds keys. ', ''),
  'keys.md: the question id q1 is repeated': inLesson('q2', 'q1'),
  'keys.md: the question q1 has the same option twice': inLesson('Tan', 'Red'),
  'keys.md: the question q1 refers to an option’s position': inLesson('Tan', 'All of the above'),
  'keys.md: the quiz can be guessed: always choosing the longest option scores 100%': inLesson(
    'Red',
    'Crimson',
  ),
  'keys.md: it must end with its ```quiz block': { 'keys.md': `${LESSON}\n\nMore.` },
  'keys.md: the lesson id keys is repeated': {
    '../safety/course.md': COURSE,
    '../safety/keys.md': LESSON,
  },
  'course.md: the lesson fees.md is missing': inCourse('[keys]', '[keys, fees]'),
  'course.md: its lessons leave out fees.md': { 'fees.md': LESSON },
  'course.md: there is no icon called purse': inCourse('icon: wallet', 'icon: purse'),
};

for (const [fault, files] of Object.entries(FAULTS)) {
  test(`the check reports “${fault}”`, () => {
    const faults = faultsWith(files);
    assert.ok(faults.includes(fault), faults);
  });
}

test('content that ships must reach the totals', () => {
  const faults = faultsWith({ 'keys.md': HANDS_ON, '../../topics/dust.md': '' }, { shipped: true });
  assert.match(
    faults,
    /the least is 96 in 16.*no lesson teaches dust.*no lesson uses predict.*mystery-year/,
  );
});

test('a released lesson may move to another course, but not be renamed', () => {
  const faultsAs = (id) =>
    faultsWith({ ...inCourse('[keys]', `[keys, ${id}]`), [`${id}.md`]: LESSON }, { shipped: true });

  assert.doesNotMatch(faultsAs('counting-in-sats'), /counting-in-sats\.md is gone/);
  assert.match(faultsAs('counting-sats'), /the released lesson counting-in-sats\.md is gone/);
});
