import { cachedTierOf } from '@satlight/core/tiers';
import assert from 'node:assert/strict';
import { test } from 'node:test';

const CHECKED = { premium: true, expiresAt: null, lastChecked: '2026-03-01T12:00:00Z' };

const tierAt = (time, changes) => cachedTierOf({ ...CHECKED, ...changes }, Date.parse(time));

test('unchecked, premium holds for seven days and no longer', () => {
  assert.equal(tierAt('2026-03-08T12:00:00Z'), 'premium');
  assert.equal(tierAt('2026-03-08T12:00:01Z'), 'free');
});

test('an expiry ends it sooner, and never later', () => {
  const expiresAt = '2026-03-03T00:00:00Z';
  assert.equal(tierAt('2026-03-02T23:59:59Z', { expiresAt }), 'premium');
  assert.equal(tierAt(expiresAt, { expiresAt }), 'free');
  assert.equal(tierAt('2026-03-09T12:00:00Z', { expiresAt: '2027-01-01T00:00:00Z' }), 'free');
});

test('a check that was never made, or is dated far ahead, grants nothing', () => {
  assert.equal(tierAt('2026-03-01T12:00:00Z', { lastChecked: null }), 'free');
  assert.equal(tierAt('2025-03-01T12:00:00Z'), 'free');
});
