import { DAY_MS } from '@satlight/core/time';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import {
  DAMAGED,
  isBackup,
  lockBackup,
  TOO_NEW,
  unlockBackup,
} from '../../../src/domain/saved/backupFile.js';
import {
  cutIntoPages,
  packPage,
  PAGE_LENGTH,
  unpackPage,
} from '../../../src/domain/saved/pages.js';
import { changesSinceBackup, isBackupDue } from '../../../src/domain/saved/reminder.js';

test('after any edit, stored pages give back the text, emoji and all', () => {
  const text = Array.from({ length: 30_000 }, (_, index) => `${index}🎁🎁🎁`);
  const earlier = cutIntoPages(text.join(''), []);
  const edit = [fc.nat(30_000), fc.nat(12_000), fc.string({ unit: 'grapheme' })];
  fc.assert(
    fc.property(...edit, (at, removed, added) => {
      const edited = text.toSpliced(at, removed, added).join('');
      const pages = cutIntoPages(edited, earlier);
      assert.ok(pages.every(({ length }) => length > 0 && length <= PAGE_LENGTH + 1));
      assert.ok(pages.map(packPage).map(unpackPage).join('') === edited);
    }),
    { numRuns: 15 },
  );
});

test('a locked backup tells a wrong passphrase from a damaged or newer file', async () => {
  const locked = await lockBackup('{"note":"Zoë ₿"}', 'four quite unrelated words', randomBytes);
  const open = (text) => unlockBackup(text, 'four quite unrelated words');
  const edited = (fields) => JSON.stringify({ ...JSON.parse(locked), ...fields });

  assert.deepEqual(await open(`\uFEFF${locked}\r\n`), { text: '{"note":"Zoë ₿"}' });
  assert.deepEqual(await unlockBackup(locked, 'a guess'), { wrongPassphrase: true });
  assert.deepEqual(await open(locked.slice(0, -9)), { problem: DAMAGED });
  assert.deepEqual(await open(edited({ cost: 30 })), { problem: DAMAGED });
  assert.deepEqual(await open(edited({ version: 2 })), { problem: TOO_NEW });
});

test('a backup is known by its opening, also after an editor has saved it', () => {
  const texts = [
    '\uFEFF{\r\n  "format": "satlight-backup",',
    '{"format":"satlight-backup-locked",',
    'Date,BTC,Price,Note\n2025-01-01,1,9,{"format":"satlight-backup"}',
  ];
  assert.deepEqual(texts.map(isBackup), [true, true, false]);
});

test('an import counts by its rows, and a backup from 1.0 by its date', () => {
  const rows = ['2026-01-01', '2026-06-01', '2026-07-01'].map((date) => ({ date }));
  const changes = (since) =>
    changesSinceBackup({ edits: 0, backedUp: null, lastBackupAt: null, ...since }, rows);

  assert.equal(changes({ edits: 1 }), 3);
  assert.equal(changes({ edits: 4, backedUp: 3 }), 4);
  assert.equal(changes({ lastBackupAt: '2026-06-01T10:00:00.000Z' }), 1);
});

test('a backup is due at five changes, or at one after 30 days, unless put off this week', () => {
  const now = Date.parse('2027-01-09');
  const ago = (days) => new Date(now - days * DAY_MS).toISOString();
  const cases = [
    [{ changes: 4 }, false],
    [{ changes: 5 }, true],
    [{ changes: 1, lastBackupAt: ago(29) }, false],
    [{ changes: 1, lastBackupAt: ago(31) }, true],
    [{ changes: 0, lastBackupAt: ago(400) }, false],
    [{ changes: 9, putOffAt: ago(6) }, false],
    [{ changes: 9, putOffAt: ago(7) }, true],
    [{ changes: 9, putOffAt: ago(-30) }, true],
  ];
  for (const [standing, due] of cases)
    assert.equal(isBackupDue(standing, now), due, JSON.stringify(standing));
});

test('a backup that release 1.1 locked opens, and says how far it has come', async () => {
  const file = (name) =>
    readFileSync(new URL(`../../fixtures/1.1/${name}.json`, import.meta.url), 'utf8');
  let done;
  const { text } = await unlockBackup(
    file('locked'),
    'plum orchid café pearl',
    (share) => (done = share),
  );
  // The two were made in turn, so their settings hold different times.
  const partsOf = (backup) => ({ ...JSON.parse(backup).parts, settings: undefined });
  assert.deepEqual([partsOf(text), done], [partsOf(file('backup')), 1]);
});
