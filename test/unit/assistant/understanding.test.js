import assert from 'node:assert/strict';
import { test } from 'node:test';

import { figureContent } from '../../../functions/src/assistant/figures/index.js';
import { KINDS } from '../../../functions/src/assistant/kinds/index.js';
import { termsOf } from '../../../functions/src/assistant/language/words.js';
import { allTopics, findTopic } from '../../../functions/src/content/topics.js';
import { understand } from '../../../functions/src/assistant/understand.js';
import { listCourses } from '../../../functions/src/courses/catalog.js';
import { answerTo } from './fixedMarket.js';

const read = (...thread) => understand(thread, { today: '2027-03-01', currency: 'USD' }).at(-1);
const contents = [...new Set(KINDS.map(({ content }) => content))];
const DECLINED = ['advice', 'forecast', 'order'];

for (const { name, file } of contents.filter((content) => content.file().examples.length > 0)) {
  test(`every example of the ${name} kind is read as one`, () => {
    const accepted = DECLINED.includes(name) ? DECLINED : [name];
    const missed = file().examples.filter(
      (example) => !accepted.includes(read(example).kind.content.name),
    );
    assert.deepEqual(missed, []);
  });
}

test("every figure's examples ask for that figure", () => {
  const missed = Object.entries(figureContent().figures).flatMap(([id, { examples }]) =>
    examples.filter((example) => !read(example).figureIds?.includes(id)),
  );
  assert.deepEqual(missed, []);
});

test('every follow-up chip gets a sure answer, whatever came before it', () => {
  const chips = [
    ...contents.flatMap(({ file }) => [...file().followUps, ...file().spareFollowUps]),
    ...Object.values(figureContent().figures).flatMap(({ followUps }) => followUps),
  ];
  assert.deepEqual(
    [...new Set(chips)].filter((chip) => read('What is a node?', chip).doubt),
    [],
  );

  const astray = [...allTopics().values()].flatMap((topic) =>
    [topic, ...topic.answers]
      .map(({ asks }) => asks[0])
      .filter((ask) => {
        const { kind, topicId } = read('What is a node?', ask);
        return kind.content.name === 'topic' && topicId !== topic.id;
      }),
  );
  assert.deepEqual(astray, []);
});

test('typos and slang find their topic', () => {
  assert.equal(read('wat is a privte key').topicId, 'private-key');
  assert.equal(read('hw does the lightnign netwrok work').topicId, 'lightning-network');
});

test('words that share a stem by accident stay apart', () => {
  for (const [one, other] of [
    ['us', 'use'],
    ['news', 'new'],
    ['dating', 'date'],
    ['futures', 'future'],
  ]) {
    assert.notDeepEqual(termsOf(one), termsOf(other));
  }
});

test('a follow-up leans on its thread, and a new subject leaves it', () => {
  assert.equal(read('what is lightning', 'is it safe').topicId, 'lightning-network');
  assert.equal(read('what is a stablecoin', 'is it safe').topicId, 'stablecoins');
  assert.equal(read('what is lightning', 'ok what is dca').topicId, 'dollar-cost-averaging');
  assert.equal(
    read('should i buy', 'wont the chain get too big to store').topicId,
    'blockchain-size',
  );
  assert.equal(
    read('what is rsi', 'why does it use so much electricity to run').topicId,
    'energy-use',
  );
  assert.equal(read('should i buy', 'come on, just tell me').kind.content.name, 'advice');
});

test('a follow-up that only names another topic asks the same thing of it', async () => {
  assert.match((await answerTo(["what is ibit's fee", 'and grayscale?'])).text, /^[^.]*1\.5/);
});

test('a thread is read from its last change of subject', () => {
  const thread = ['should i buy', 'what is lightning', 'what is a stablecoin', 'is it safe'];
  assert.equal(read(...thread).topicId, 'stablecoins');
});

test('chatter around a plain question does not make the answer unsure', () => {
  const { topicId, doubt } = read('stuck at the dentist with a flat tyre, what is a mempool');
  assert.deepEqual([topicId, doubt], ['mempool', undefined]);
});

test('"why" is not answered with a date, nor "when" with a reason', async () => {
  assert.match((await answerTo('why did bch split')).text, /^It came from a dispute/);
  assert.match((await answerTo('when did bch split')).text, /^On 1 August 2017/);
});

test('both parts of a question are answered, and a shared passage is given once', async () => {
  const { kinds, markdown } = await answerTo("What's RSI, and is it high right now?", {
    level: 'beginner',
  });
  assert.deepEqual(kinds, ['topic', 'figure']);
  assert.ok(markdown.startsWith(findTopic('rsi').passages.beginner));
  assert.match(markdown, /reads \*\*100\*\* out of 100\. That is high[^\n]*$/);
});

test('two topics are set side by side', async () => {
  assert.match((await answerTo('mvrv vs nvt')).text, /^MVRV: .*\nNVT ratio: /);
});

test('a Yes or No is kept only for the question that it was written for', async () => {
  assert.match((await answerTo('is bitcoin anonymous')).text, /^No\. /);
  assert.doesNotMatch((await answerTo('is wbtc safe')).text, /^(Yes|No)\b/);
});

test('a question that it cannot place is called that, with topics to try', async () => {
  const { text, followUps } = await answerTo('bitcoin zebra marmalade trombone');
  assert.match(text, /^I'm not sure what you mean/);
  assert.equal(followUps.length, 3);
});

test('an exposed recovery phrase is met with what to do now', async () => {
  assert.match(
    (await answerTo('i typed my 12 words into a website')).text,
    /^Move your bitcoin to a new wallet/,
  );
});

test("a question about the user's own holdings asks the phone for its card", async () => {
  assert.equal((await answerTo('how is my portfolio doing')).portfolioCard, true);
  assert.equal((await answerTo('what is cost basis')).portfolioCard, false);
});

test('a lesson, premium or not, is explained from its public summary and its topic', async () => {
  for (const course of listCourses().items) {
    for (const { id, title, summary, topics } of course.lessons) {
      const about = { kind: 'lesson', id: `${course.id}/${id}` };
      const { markdown, sources } = await answerTo(`Explain the lesson “${title}”`, {
        about,
        level: 'advanced',
      });
      assert.equal(
        markdown,
        `**${title}:** ${summary}\n\n${findTopic(topics[0]).passages.advanced}`,
      );
      assert.equal(sources[0].lessonId, id);
    }
  }
});

test('events, stories, holders and comparisons can be asked about, and an unknown id is ignored', async () => {
  const textAbout = async (kind, id) =>
    (await answerTo('Tell me about this', { about: { kind, id } })).text;
  assert.match(
    await textAbout('event', 'ftx'),
    /^11 November 2022\. It files\. Bitcoin closed that day at \$10,000\./,
  );
  assert.match(await textAbout('story', 's1'), /^I can see only the headline.*Miners move north/);
  assert.match(await textAbout('holder', 'tesla'), /^Tesla held [\d,]+ BTC as of/);
  assert.match(await textAbout('compare', 'gold'), /^Gold did better\. From 1 March 2026/);
  assert.deepEqual((await answerTo('btc price', { about: { kind: 'lesson', id: 'nope' } })).kinds, [
    'figure',
  ]);
});

test('a leaked extended key is an exposed secret, and a bet with borrowed money is declined', async () => {
  assert.match(
    (await answerTo('my zprv was visible on a stream')).text,
    /^Move your bitcoin to a new wallet/,
  );
  assert.deepEqual(
    (await answerTo('a loan costs 6% and bitcoin should outpace that, right?')).kinds,
    ['advice'],
  );
});
