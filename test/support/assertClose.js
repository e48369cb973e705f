import assert from 'node:assert/strict';

export function assertClose(actual, expected, tolerance = 1e-9, label = 'value') {
  const close = Number.isNaN(expected)
    ? Number.isNaN(actual)
    : Math.abs(actual - expected) <= tolerance;
  assert.ok(close, `${label} is ${actual}, not within ${tolerance} of ${expected}`);
}
