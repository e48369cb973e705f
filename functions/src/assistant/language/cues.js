import { z } from 'zod';

import { oncePerKey } from '../../cache/derive.js';
import { assistantContent } from './content.js';
import { stem } from './words.js';

const phrases = assistantContent('phrases', { sets: z.record(z.string(), z.string()) });

const MARKS = new Map([
  ['(', '(?:'],
  ['|', '|'],
  [')', ')'],
  ['...', '(?:\\S+ ){0,5}'],
  ['<start>', '(?<=^ )'],
  ['<end>', '$'],
  ['<word>', '\\S+ '],
  ['<number>', '(?:[$€£] )?[\\d.]+ '],
  ['$', '\\$ '],
]);

function sourceOf(phrase) {
  const pieces = phrase.match(/[(|)]|[^\s(|)]+/g).map((piece) => {
    if (MARKS.has(piece)) return MARKS.get(piece);
    if (!piece.startsWith('<')) return `${stem(piece)} `;
    const set = phrases().sets[piece.slice(1, -1)];
    if (!set) throw new Error(`there is no phrase set ${piece}`);
    return sourceOf(set.replaceAll(',', '|'));
  });
  return `(?:${pieces.join('')})`;
}

/** What cues are matched against: stems, with a space on both sides of each. */
export const lineOf = (words) => ` ${words.map((word) => `${stem(word)} `).join('')}`;

/** Compiles a list of cues, whose notation content/assistant/phrases.yaml describes. */
function compileCues(list) {
  const cues = list.map((cue) =>
    cue.split(' + ').map((phrase) => new RegExp(`(?<= )${sourceOf(phrase)}`, 'g')),
  );
  const fitting = (line) => (parts) => parts.every((part) => line.search(part) >= 0);
  return {
    test: (line) => cues.some(fitting(line)),
    opens: (line) => cues.some(([first]) => line.search(first) === 1),
    strip: (line) =>
      cues
        .filter(fitting(line))
        .flat()
        .reduce((rest, part) => rest.replace(part, ''), line),
  };
}

export const cuesSchema = z.array(z.string()).default([]).transform(compileCues);

/** One of the shared phrase sets, as cues. */
export const phraseSet = oncePerKey((name) => compileCues([`<${name}>`]));

export const says = (question, setName) => phraseSet(setName).test(question.line);
