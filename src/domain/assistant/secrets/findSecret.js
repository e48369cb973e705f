import { hasRecoveryPhrase } from './recoveryPhrase.js';

// Known by shape and not by checksum: a key with one wrong character is still a key.
const KEY_SHAPES = [
  /(^|[^a-zA-Z\d])[59KLc](?=[a-z\d]*[A-Z])(?=[A-Z\d]*[a-z])[a-zA-Z\d]{48,53}(?![a-zA-Z\d])/, // WIF
  /[xyztuv]prv[a-z\d]{20}/i, // extended
  /\b6P[a-zA-Z\d]{56}\b/, // encrypted with BIP-38
];

const HEX_32_BYTES = /(?:[\da-f]{2}[\s:-]?){32,}/gi;
const BLOCK_HASH = /^0{8}/;
const CALLED_SECRET = /\b(keys?|priv\w*|secret|seed|entropy|pk|sk)\b/i;
const CALLED_PUBLIC = /\b(transactions?|tx\w*|hash|block|payment|transfer|(un)?confirm\w*)\b/i;

/**
 * What must not leave the phone: 'phrase' or 'key', or null. A key in hex looks the same as a
 * transaction id, so the words around it decide; with none to go by it is 'possibleKey'.
 */
export function findSecret(text) {
  if (hasRecoveryPhrase(text)) return 'phrase';
  if (KEY_SHAPES.some((shape) => shape.test(text))) return 'key';

  const hex = text.match(HEX_32_BYTES);
  if (!hex) return null;
  const calledPublic = CALLED_PUBLIC.test(text);
  if (CALLED_SECRET.test(text)) return calledPublic ? 'possibleKey' : 'key';
  return calledPublic || hex.every((digits) => BLOCK_HASH.test(digits)) ? null : 'possibleKey';
}
