import { hasRecoveryPhrase } from './recoveryPhrase.js';

// Known by shape and not by checksum: a key with one wrong character is still a key.
const KEY_SHAPES = [
  /(^|[^a-zA-Z\d])[59KLc](?=[a-z\d]*[A-Z])(?=[A-Z\d]*[a-z])[a-zA-Z\d]{48,53}(?![a-zA-Z\d])/, // WIF
  /[xyztuv]prv[a-z\d]{20}/i, // extended
  /\b6P[a-zA-Z\d]{56}\b/, // encrypted with BIP-38
];

const HEX_32_BYTES = /(?:[\da-f]{2}[\s:-]?){32,}/i;
const CALLED_SECRET = /\b(keys?|priv\w*|secret|seed|entropy|pk|sk)\b/i;
const EARLIER_MESSAGES = 3;

/**
 * What must not leave the phone: 'phrase' or 'key', or null. A phrase may have begun in the
 * `earlier` messages. A key in hex looks the same as a transaction id, and people mistake one for
 * the other, so unless it is called a key it is 'possibleKey'.
 */
export function findSecret(text, earlier = []) {
  const before = earlier.slice(-EARLIER_MESSAGES).join('\n');
  if (
    hasRecoveryPhrase(text) ||
    (hasRecoveryPhrase(`${before}\n${text}`) && !hasRecoveryPhrase(before))
  )
    return 'phrase';
  if (KEY_SHAPES.some((shape) => shape.test(text))) return 'key';
  if (!HEX_32_BYTES.test(text)) return null;
  return CALLED_SECRET.test(text) ? 'key' : 'possibleKey';
}
