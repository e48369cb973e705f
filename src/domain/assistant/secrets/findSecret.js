import { couldBePartOfPhrase, hasHalfAPhrase, hasRecoveryPhrase } from './recoveryPhrase.js';

// Known by shape and not by checksum: a key with one wrong character is still a key.
const KEY_SHAPES = [
  /(^|[^a-zA-Z\d])[59KLc](?=[a-z\d]*[A-Z])(?=[A-Z\d]*[a-z])[a-zA-Z\d]{48,53}(?![a-zA-Z\d])/, // WIF
  /[xyztuv]prv[a-z\d]{20}/i, // extended
  /\b6P[a-zA-Z\d]{56}\b/, // encrypted with BIP-38
];

const HEX_32_BYTES = /(?:[\da-f]{2}[\s:-]?){32,}/i;
const CALLED_SECRET = /\b(keys?|priv\w*|secret|seed|entropy|pk|sk)\b/i;
const EARLIER_MESSAGES = 3;

/** The `earlier` messages that hold the rest of a phrase that this text ends. */
function earlierParts(text, earlier) {
  const parts = earlier.slice(-EARLIER_MESSAGES).filter(couldBePartOfPhrase);
  const before = parts.join('\n');
  return hasRecoveryPhrase(`${before}\n${text}`) && !hasRecoveryPhrase(before) ? parts : [];
}

/**
 * What must not leave the phone: 'phrase' or 'key', or null. It is 'restOfPhrase' if the `earlier`
 * messages began it. A key in hex looks the same as a transaction id, and people mistake one for
 * the other, so unless it is called a key it is 'possibleKey'.
 */
export function findSecret(text, earlier = []) {
  if (hasRecoveryPhrase(text)) return 'phrase';
  if (earlierParts(text, earlier).length > 0) return 'restOfPhrase';
  if (hasHalfAPhrase(text)) return 'phrase';
  if (KEY_SHAPES.some((shape) => shape.test(text))) return 'key';
  if (!HEX_32_BYTES.test(text)) return null;
  return CALLED_SECRET.test(text) ? 'key' : 'possibleKey';
}

/** The texts that hold a phrase or a key, or part of a phrase that a later one or the `draft` ends. */
export function secretsAmong(texts, draft) {
  const all = draft ? [...texts, draft] : texts;
  const found = all.flatMap((text, at) => {
    const earlier = all.slice(0, at);
    const kind = findSecret(text, earlier);
    if (kind === 'restOfPhrase') return [...earlierParts(text, earlier), text];
    return kind === 'phrase' || kind === 'key' ? [text] : [];
  });
  return texts.filter((text) => found.includes(text));
}
