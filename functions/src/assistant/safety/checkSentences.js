import { lineOf } from '../language/cues.js';
import { wordsOf } from '../language/words.js';
import { modelContent } from '../model/prompt.js';
import { plainText } from '../../content/prose.js';
import { keepOwnLinks } from './links.js';
import { wholeSentences } from './sentences.js';

/** A refusal must not excuse an order beside it, as in "I can't advise you, but buy now". */
const CLAUSE_GAP = /[;:—–]| - |,? \b(?:but|however|so|although|that said)\b,? /i;

/** The rule against orders and price promises that a sentence breaks, if any. */
function ruleBrokenBy(sentence) {
  const lines = plainText(sentence)
    .split(CLAUSE_GAP)
    .map((clause) => lineOf(wordsOf(clause)));
  return modelContent().forbidden.find(({ cues, unless }) =>
    lines.some((line) => cues.test(line) && !unless.test(line)),
  );
}

/** Passes a model's text on one checked sentence at a time. */
export async function* checkSentences(chunks, stories) {
  const declined = new Set();
  for await (const written of wholeSentences(chunks)) {
    const sentence = keepOwnLinks(written, stories);
    const rule = ruleBrokenBy(sentence);
    if (!rule) yield sentence;
    else if (!declined.has(rule)) yield rule.instead + sentence.slice(sentence.trimEnd().length);
    declined.add(rule);
  }
}
