import { classify, trained, vectorOf } from '../trained.js';
import { featuresOf, stemsOf } from '../words.js';
import { plainly } from './amounts.js';
import { likeness } from './candidates.js';
import { readMessage } from './message.js';
import { rank } from './rank.js';

/** More words than this drown the ones that matter. */
const READ_CHARACTERS = 600;
/** A sentence, or a stretch of text that has no full stops. */
const PIECE = /\S.{12,200}?[.?!](?=\s|$)|\S.{0,200}(?=\s|$)|\S{200}/gs;
const MOST_PIECES = 40;
const SURE_OF_A_SCAM = 0.6;

/** The pieces with the highest `worth` that there is room for, in their order. */
function best(pieces, worth) {
  let left = READ_CHARACTERS;
  const kept = pieces
    .toSorted((a, b) => worth(b) - worth(a))
    .filter((piece) => worth(piece) > 0 && (left -= piece.text.length) >= 0);
  return pieces.flatMap((piece) => (kept.includes(piece) ? piece.text : [])).join(' ');
}

/** What to read of a long message: the part that tells of a scam, or else the parts most like some answer. */
export function focusOf(typed) {
  if (typed.length <= READ_CHARACTERS) return typed;
  const { router, scamRules } = trained();
  const answers = router.labels.filter(({ skill }) => skill !== 'reply');
  const pieces = (typed.match(PIECE) ?? []).slice(0, MOST_PIECES).map((text) => {
    const plain = plainly(text).slice(0, READ_CHARACTERS);
    const features = featuresOf(stemsOf(plain));
    const chances = classify(router.families, vectorOf(features));
    const scam = scamRules.some(({ pattern }) => pattern.test(plain)) ? 1 : chances.scam;
    const terms = features.filter((feature) => feature.startsWith('~'));
    const like = likeness(terms, router.profiles, router);
    const nearness = answers.map(({ at, group }) => like[at] + like[group]);
    return { text, scam, weight: Math.max(...nearness) * (text.includes('?') ? 1.5 : 1) };
  });

  const alarm = best(pieces, ({ scam }) => scam - 0.4);
  const [first] = alarm ? rank(readMessage(alarm)).readings : [];
  if (first?.kind === 'scam' && first.sureness > SURE_OF_A_SCAM) return alarm;
  const most = Math.max(...pieces.map(({ weight }) => weight));
  return best(pieces, ({ weight }) => weight - 0.85 * most);
}
