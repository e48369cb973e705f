import { LEVELS } from '@satlight/core/levels';
import { courseSchema, coursesSchema } from '@satlight/core/schemas/courses';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { useBackend } from '../support/backend.js';
import { premiumTextIn, wholeLessons } from '../support/lessons.js';

const backend = await useBackend();
const PREMIUM_PATH = 'courses/on-chain-analytics';

function assertOutlinesOnly({ text }, courses) {
  for (const lesson of courses.flatMap(({ lessons }) => lessons)) {
    assert.deepEqual(
      ['body', 'quiz', 'bank', 'figures', 'exercises'].filter((field) => field in lesson),
      [],
    );
  }
  assert.deepEqual(premiumTextIn(text), []);
}

test('the list has every course’s outline, and no word from inside a premium lesson', async () => {
  const reply = await backend.get('courses', await backend.newUser({ premium: true }));
  const { items } = coursesSchema.parse(reply.body);

  assertOutlinesOnly(reply, reply.body.items);
  assert.equal(items.flatMap(({ lessons }) => lessons).length, wholeLessons.length);
});

test('a free course comes whole, picture files included, without a token', async () => {
  const { locked, lessons } = courseSchema.parse((await backend.get('courses/first-wallet')).body);
  const { picture } = lessons.flatMap(({ figures }) => figures).find((figure) => figure.picture);

  assert.equal(locked, false);
  assert.match(picture.uri, /^data:image\/png;base64,iVBOR/);
});

test('a subscriber gets a premium course, in a reply that no cache may keep', async () => {
  const { body, text, headers } = await backend.get(
    PREMIUM_PATH,
    await backend.newUser({ premium: true }),
  );

  assert.equal(courseSchema.parse(body).locked, false);
  assert.ok(premiumTextIn(text).length > 100);
  assert.equal(headers.get('Cache-Control'), 'no-store');
});

test('a visitor, a free user and a lapsed subscriber get only its outline', async () => {
  const lapsed = await backend.newUser();
  await backend.grantPremium(lapsed.uid, new Date(Date.now() - 1000));

  for (const caller of [{}, await backend.newUser(), lapsed]) {
    const reply = await backend.get(`${PREMIUM_PATH}?premium=true`, caller);
    assert.equal(reply.body.locked, true);
    assertOutlinesOnly(reply, [reply.body]);
  }
});

test('a made-up token and an unknown course are refused', async () => {
  assert.equal((await backend.get(PREMIUM_PATH, { token: 'premium' })).status, 401);
  for (const path of [
    'courses/nothing',
    'courses/constructor',
    `${PREMIUM_PATH}/reading-mvrv.md`,
  ]) {
    assert.equal((await backend.get(path)).status, 404);
  }
});

test('at each level the glossary links every term to a lesson, and holds no premium text', async () => {
  for (const level of LEVELS) {
    const { status, body, text } = await backend.get(`glossary?level=${level}`);
    assert.equal(status, 200);
    assert.deepEqual(
      body.items.filter(({ lesson }) => !lesson),
      [],
    );
    assert.deepEqual(premiumTextIn(text), []);
  }
});

test('a free user who asks about a premium lesson gets an answer without its text', async () => {
  for (const { courseId, id, title } of wholeLessons.filter(({ premium }) => premium)) {
    const { text } = await backend.request('POST', 'assistant', {
      ...(await backend.newUser()),
      body: {
        level: 'advanced',
        messages: [{ id, role: 'user', text: `Explain the lesson “${title}”` }],
        context: { about: { kind: 'lesson', id: `${courseId}/${id}` } },
      },
    });
    const lines = text
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));

    assert.equal(lines.at(-1).type, 'done');
    assert.deepEqual(premiumTextIn(lines.map((line) => line.text).join('')), []);
  }
});
