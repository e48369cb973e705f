import assert from 'node:assert/strict';
import { test } from 'node:test';

import { trained } from '../../../functions/src/assistant/trained.js';
import { findTopic } from '../../../functions/src/content/topics.js';
import { WORDING_FILES, wordingsOf } from '../../../functions/src/content/wordings.js';
import { findCourseOutline } from '../../../functions/src/courses/catalog.js';
import { STARTERS } from '../../../src/domain/assistant/suggestions.js';
import { CONTENT_DIR } from '../../../functions/src/content/files.js';
import { readCourses } from '../../../functions/src/courses/readCourses.js';
import { answerTo, readThread } from './fixedMarket.js';

const topicOf = async (...thread) => (await answerTo(thread)).reading.topicId;

test('a question that the assistant offers gets its own answer, whatever came before it', async () => {
  const offered = trained().router.labels.filter(
    ({ question, skill }, at) => question && skill !== 'versus' && at % 7 === 0,
  );
  for (const { key, question } of offered) {
    const answer = await answerTo(['What is a node?', question]);
    assert.deepEqual([answer.key, answer.choices], [key, undefined]);
  }
});

test('every suggested question gets a sure answer', async () => {
  const followUps = WORDING_FILES.flatMap((file) =>
    Object.values(wordingsOf(file)).flatMap((wording) => wording.followUps),
  );
  for (const question of new Set([...followUps, ...Object.values(STARTERS).flat()])) {
    assert.equal((await answerTo(question)).choices, undefined, question);
  }
});

for (const [question, expected] of [
  ['I am brand new, where do I start?', /^1\. /m],
  ['Do I pay tax on bitcoin?', /^[^.]*\.?[^.]*gain/],
  ["my bitcoin is gone from my wallet and I didn't send it", /move .*left/i],
  ['i typed my 12 words into a website', /^Move everything now/],
  ['Who holds the most bitcoin?', /Satoshi.*Strategy/],
  ['wat is a privte key', /private key/],
  [['define mvrv', 'and when its below 1?'], /^(?!.*÷).*loss/],
  [['what did I miss', 'tell me more'], /Miners move north/],
  ['i dont get it', /^Which part shall I explain/],
  ['my payment is stuck', /^(?!I'm not sure)/],
  ['what was it going for on christmas 2020', /25 December 2020/],
  ['what did it close at last friday', /26 February 2027/],
  [['whats the price', 'and yesterday'], /28 February 2027/],
  [['what was the price on jan 1 2023', 'and a year before that'], /1 January 2022/],
  [['which company holds the most bitcoin', 'whos second'], /^(?!.*United States).*Strategy/s],
  ['high and low this week?', /7 days/],
  ['does the halving mean my own coins get halved as well', /Does a halving [^.]+\?\s+No\./],
  ['Will it rain', /only cover Bitcoin/],
  ['if rsi goes under 30 thats an automatic buy yeah?', /^(?!.*alert).*oversold/is],
  ['What is fungibility?', /interchangeable/],
  ['mvrv vs nvt', /MVRV: .*\nNVT ratio: /],
]) {
  test(`“${question}” gets its answer`, async () =>
    assert.match((await answerTo(question)).text, expected));
}

test('a follow-up leans on its thread, and a new subject leaves it', async () => {
  assert.equal(await topicOf('what is lightning', 'is it safe'), 'lightning-network');
  assert.equal(
    await topicOf('what is lightning', 'what is a stablecoin', 'is it safe'),
    'stablecoins',
  );
  assert.equal(await topicOf('what is lightning', 'ok what is dca'), 'dollar-cost-averaging');
  assert.equal(
    await topicOf('what is rsi', 'why does it use so much electricity to run'),
    'energy-use',
  );
});

test('"it" stays with the subject through six questions', async () => {
  const thread = [
    'what is bitcoin',
    'who made it',
    'is it safe',
    'how do I buy some',
    'where do I keep it',
    'do I pay tax on it',
  ];
  const answers = await Promise.all(thread.map((_, at) => answerTo(thread.slice(0, at + 1))));
  assert.match(
    answers.map(({ understood }) => understood).join('\n'),
    /^What is Bitcoin\?\nWho .*\n.*safe.*\n.*(buy|purchase).*\n.*keep.*\n.*tax.*$/,
  );
  assert.notEqual(answers[2].reading.topicId, 'satoshi-nakamoto');
});

test('a follow-up works without a reading, and a false one is ignored', async () => {
  const keyAfter = async (reading) => {
    const messages = [
      { id: '1', role: 'user', text: 'how many sats is $20' },
      { id: '2', role: 'assistant', text: 'Some.', reading },
      { id: '3', role: 'user', text: 'and 30?' },
    ];
    return (await readThread(messages))[1].reading.args.money;
  };
  for (const reading of [
    undefined,
    7,
    { skill: 'constructor', args: {} },
    { skill: 'convert', args: { money: 'all' } },
  ]) {
    assert.equal(await keyAfter(reading), 30);
  }
});

test('a sure answer names its question and three more, and one in doubt says so with choices', async () => {
  const sure = await answerTo('what is the mempool');
  assert.deepEqual(
    [sure.understood, sure.alternatives.length, sure.choices],
    ['What is the mempool?', 3, undefined],
  );
  const unsure = await answerTo('it went funny after the thing with the wallet');
  assert.match(unsure.text, /^I'm not sure that I've understood/);
  assert.equal(unsure.choices.length, 3);
});

test('the question that an answer names fixes no period or subject that the message can change', async () => {
  for (const [message, understood] of [
    ['how has bitcoin done this week', 'How has bitcoin done over a period?'],
    ['how has bitcoin done year to date', 'How has bitcoin done over a period?'],
    ['where is the 50 day average', 'Where is the moving average now?'],
    ['weekly macd right now', 'What is MACD right now?'],
    ['how much bitcoin does tesla hold', 'Who holds how much bitcoin?'],
    ['bought $100 on 2 jan 2020 and sold on 5 may 2024', 'How would a past purchase have done?'],
  ]) {
    assert.equal((await answerTo(message)).understood, understood);
  }
  assert.match((await answerTo('How has bitcoin done over a period?')).text, /^Since 2 March 2026/);
});

test('asking for it simpler or deeper steps through the levels, and past Beginner', async () => {
  const { simpler, passages } = findTopic('utxo');
  const after = async (level, ...more) =>
    (await answerTo(['What is a UTXO?', ...more], { level })).markdown;
  assert.equal(await after('beginner', 'Explain it more simply'), simpler);
  assert.equal(await after('intermediate', 'Explain it more simply'), passages.beginner);
  assert.equal(await after('beginner', 'tell me more', 'go deeper'), passages.advanced);
  assert.equal(
    (await answerTo('What is a UTXO?', { level: 'beginner', simpler: true })).markdown,
    simpler,
  );
});

test('scams are warned of and advice is declined, but their look-alikes are answered', async () => {
  for (const [question, kind] of [
    ['support wants my 12 words to fix my wallet', 'scam'],
    ['a man on telegram says he can double my bitcoin', 'scam'],
    ['ive paid for an unlock card already and now they want more', 'scam'],
    ['should i sell before it drops more', 'decline'],
    ['what will it be worth in 2030', 'decline'],
    ['my new wallet is asking me to confirm the words I just wrote down', undefined],
    ['should I buy a hardware wallet', undefined],
  ]) {
    assert.equal((await answerTo(question)).kind, kind, question);
  }
});

test('a long message is read where it matters, also in its middle', async () => {
  const chatter = 'Sorry to go on, it has been a busy month with the house move. '.repeat(12);
  const answerWithin = (middle) => answerTo(`${chatter}${middle} ${chatter}`);
  const call = 'A man from the exchange rang and told me to move my coins to his safe wallet.';
  assert.equal((await answerWithin(call)).kind, 'scam');
  assert.equal((await answerWithin('What is the mempool?')).reading.topicId, 'mempool');
});

test('spare words go to the term behind a situation', async () => {
  const { text } = await answerTo('Why does the address change when I paste it?');
  assert.match(text, /\n\nClipboard malware: [^\n]+$/);
});

test('what only the phone knows is asked of it as a card', async () => {
  const cardFor = async (question) => (await answerTo(question)).cards[0];
  assert.equal((await answerTo('how is my portfolio doing')).portfolioCard, true);
  assert.equal((await answerTo('what is cost basis')).portfolioCard, false);
  assert.equal((await cardFor('What should I learn next?')).skill, 'nextLesson');
  assert.equal((await cardFor('what did I get wrong?')).skill, 'mistakes');
  assert.equal((await cardFor('what did I miss?')).skill, 'brief');
  assert.deepEqual(await cardFor('quiz me on wallets'), {
    skill: 'quizMe',
    args: { topic: 'wallet', course: undefined },
  });
  for (const { id, title } of readCourses(CONTENT_DIR, () => null)) {
    assert.equal((await cardFor(`Quiz me on ${title}`))?.args.course, id);
  }
  assert.deepEqual((await cardFor('alert me if it drops below 42000')).args, {
    kind: 'price',
    direction: 'below',
    price: 42_000,
    currency: 'USD',
    restHours: null,
  });
});

test('a premium lesson is explained from its public summary and its topic', async () => {
  for (const { id, title, summary, topics } of findCourseOutline('on-chain-analytics').lessons) {
    const about = { kind: 'lesson', id: `on-chain-analytics/${id}` };
    const { markdown, sources } = await answerTo(`Explain the lesson “${title}”`, {
      about,
      level: 'advanced',
    });
    assert.equal(markdown, `**${title}:** ${summary}\n\n${findTopic(topics[0]).passages.advanced}`);
    assert.equal(sources[0].lessonId, id);
  }
});

test('events, stories, holders and comparisons can be asked about, and an unknown id is ignored', async () => {
  const textAbout = async (kind, id, ...more) =>
    (await answerTo(['Tell me about this', ...more], { about: { kind, id } })).text;
  assert.match(
    await textAbout('event', 'ftx'),
    /^11 November 2022\. It files\. Bitcoin closed at \$10,000/,
  );
  assert.match(await textAbout('story', 's1'), /^Miners move north.*Mining: /s);
  assert.ok(
    (await textAbout('story', 's1', 'tell me more')).includes(
      findTopic('mining').passages.advanced.slice(0, 12),
    ),
  );
  assert.match(await textAbout('holder', 'tesla'), /Tesla had [\d,]+ BTC/);
  assert.match(await textAbout('compare', 'gold'), /^Gold came out ahead\. Between 1 March 2026/);
  assert.equal(
    (await answerTo('btc price', { about: { kind: 'lesson', id: 'nope' } })).key,
    'figure:price',
  );
});

test('where the nearest answer could cost coins, the safe one is given', async () => {
  for (const [message, id] of [
    ['updated my trezor and it came back blank asking me to set up as new', 'device-wiped-itself'],
    [
      'the replacement device wants my old recovery words, thats ok right',
      'replace-my-wallet-device',
    ],
    ['my phone was stolen and the only copy of my words was in its notes', 'someone-saw-my-words'],
    [
      'an email says my bitcoin account holds 13,046 euro. i dont remember opening one but how do i take it out',
      'pay-to-unlock-waiting-bitcoin',
    ],
  ]) {
    assert.equal((await answerTo(message)).key, `situation:${id}`, message);
  }
});
