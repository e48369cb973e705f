import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { LEVELS } from '@satlight/core/levels';
import { REPORT_SLOTS } from '@satlight/core/schemas/account';
import { MAX_ANSWER_CHARACTERS, MAX_QUESTION_CHARACTERS } from '@satlight/core/schemas/assistant';
import { DAY_MS } from '@satlight/core/time';
import { deleteField, serverTimestamp, setLogLevel } from 'firebase/firestore';
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, beforeEach, test } from 'node:test';

import { LOOPBACK } from '../../dev/setup/ports.js';
import { REPORT_KEPT_DAYS, REPORT_REASONS } from '../../src/domain/assistant/reports.js';
import { useBackend } from '../support/backend.js';

const SERVER_ONLY = [
  ...['assistantAddresses', 'assistantTotals', 'assistantUsage', 'feedHealth', 'feedPages'],
  ...[
    'feeds',
    'deletedAccounts',
    'devices',
    'alertChecks',
    'receipts',
    'signInCodes',
    'signInSends',
  ],
  ...['roles', 'users/ada/roles'],
];

const backend = await useBackend();
setLogLevel('silent');
const rules = readFileSync(new URL('../../firestore.rules', import.meta.url), 'utf8');
const environment = await initializeTestEnvironment({
  projectId: `${backend.projectId}-rules`,
  firestore: { rules, host: LOOPBACK, port: backend.ports.firestore },
});
const owner = environment.authenticatedContext('ada').firestore();
const stranger = environment.authenticatedContext('eve').firestore();
const signedOut = environment.unauthenticatedContext().firestore();

beforeEach(() => environment.clearFirestore());
after(() => environment.cleanup());

const seed = (path, data) =>
  environment.withSecurityRulesDisabled((admin) => admin.firestore().doc(path).set(data));

const isAllowed = (attempt) =>
  attempt.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );

const inDays = (days) => new Date(Date.now() + days * DAY_MS);

const REPORT = {
  question: '₿'.repeat(MAX_QUESTION_CHARACTERS),
  answer: '₿'.repeat(MAX_ANSWER_CHARACTERS),
  level: 'beginner',
  engine: 'builtin',
  reason: 'wrong',
  createdAt: serverTimestamp(),
  expireAt: inDays(REPORT_KEPT_DAYS),
};

async function rightsOf(caller, path, data) {
  const ref = caller.doc(path);
  await environment.clearFirestore();
  const create = await isAllowed(ref.set(data));
  await seed(path, data);
  const rights = {
    create,
    get: await isAllowed(ref.get()),
    list: await isAllowed(ref.parent.get()),
    update: await isAllowed(ref.update(data)),
    delete: await isAllowed(ref.delete()),
  };
  return Object.keys(rights).filter((right) => rights[right]);
}

for (const [path, data, ownersRights] of [
  ['entitlements/ada', { premium: true, expiresAt: null }, ['get']],
  ['users/ada', { pushToken: 'token' }, ['create', 'get', 'update']],
  ['users/ada/reports/0', REPORT, ['create', 'get', 'list', 'update', 'delete']],
  ...SERVER_ONLY.map((collection) => [`${collection}/ada`, { uid: 'ada' }, []]),
]) {
  test(`${path}: its owner can ${ownersRights.join(', ') || 'do nothing'}, and others nothing`, async () => {
    assert.deepEqual(await rightsOf(owner, path, data), ownersRights);
    assert.deepEqual(await rightsOf(stranger, path, data), []);
    assert.deepEqual(await rightsOf(signedOut, path, data), []);
  });
}

test('an owner can neither give themselves a role or premium, nor erase a server’s field', async () => {
  const own = owner.doc('users/ada');
  const unfit = [
    { role: 'admin' },
    { premium: true },
    { pushToken: 7 },
    { pushToken: 'x'.repeat(4097) },
  ];
  for (const data of unfit) assert.equal(await isAllowed(own.set(data)), false);

  await seed('users/ada', { role: 'reader', pushToken: 'token' });
  for (const data of unfit) assert.equal(await isAllowed(own.update(data)), false);
  assert.equal(await isAllowed(own.set({ pushToken: 'token' })), false);
  assert.equal(await isAllowed(own.update({ pushToken: deleteField() })), true);
});

const mayReport = (changes, slot = 0) =>
  isAllowed(owner.doc(`users/ada/reports/${slot}`).set({ ...REPORT, ...changes }));

test('every report that the app can write is accepted', async () => {
  assert.equal(await mayReport({ engine: 'model' }, REPORT_SLOTS - 1), true);
  for (const level of LEVELS) assert.equal(await mayReport({ level }), true);
  for (const reason of Object.keys(REPORT_REASONS)) assert.equal(await mayReport({ reason }), true);
});

test('reports are limited in number, size, fields and life', async () => {
  for (const slot of [REPORT_SLOTS, '00', '1a']) assert.equal(await mayReport({}, slot), false);
  for (const changes of [
    { question: `${REPORT.question}?` },
    { answer: `${REPORT.answer}.` },
    { reason: 'spam' },
    { premium: true },
    { createdAt: inDays(-1) },
    { expireAt: inDays(40) },
    { expireAt: null },
  ]) {
    assert.equal(await mayReport(changes), false, Object.keys(changes)[0]);
  }
  assert.equal(await isAllowed(owner.collectionGroup('reports').get()), false);
});
