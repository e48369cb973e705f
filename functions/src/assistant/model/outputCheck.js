import { SCREENS } from '@satlight/core/schemas/assistant';

import { LINK, plainText, SENTENCE_GAP } from '../../content/prose.js';
import { findTopic } from '../../content/topics.js';
import { findLessonOutline } from '../../courses/catalog.js';
import { classify, trained } from '../trained.js';
import { sentenceVector } from '../words.js';

const INSTEAD = {
  order: "I can't tell you what to buy or sell, or when.",
  promise: 'Nobody can predict the price.',
};
/** Fitted on test/questions/sentences.txt, which the classifier does not learn from. */
const PASSES_FROM = 0.7;

const BOUNDARY = new RegExp(`${SENTENCE_GAP.source}|\\n+`, 'g');
const OPEN_LINK = /\[[^\]]{0,300}$|\]\([^)]{0,300}$/;
const IMAGE = new RegExp(`!${LINK.source}`, 'g');
const HTML_TAG = /<\/?[a-z][^<>]*>/gi;
const BARE_ADDRESS = /\b(?:[a-z][a-z\d+.-]*:\/\/|www\.)\S*[^\s.,;:!?)]/gi;
const LINK_MARK = /[\\[\]]|<(?=\S)|@(?=\S)|:(?=\/\/)|(?<=www)\./gi;

function isOurs(target, stories) {
  const [, scheme, id] = target.match(/^(topic|lesson|screen|story):([\w/-]+)$/) ?? [];
  if (scheme === 'topic') return Boolean(findTopic(id));
  if (scheme === 'lesson') return Boolean(findLessonOutline(...id.split('/')));
  if (scheme === 'screen') return SCREENS.includes(id);
  return scheme === 'story' && stories.some((story) => story.id === id);
}

/** Markdown has many ways to write a link, so whatever could still begin one is escaped. */
const inert = (text) => text.replace(BARE_ADDRESS, '(link removed)').replace(LINK_MARK, '\\$&');

/** Leaves a model's text with no image or HTML, and no link but to the app and the given stories. */
function keepOwnLinks(text, stories) {
  const pieces = text.replace(IMAGE, '').replace(HTML_TAG, '').split(LINK);
  let [kept, plain] = ['', pieces[0]];
  for (let at = 1; at < pieces.length; at += 3) {
    const [label, target, after] = pieces.slice(at, at + 3);
    if (isOurs(target, stories)) {
      kept += `${inert(plain).replace(/!$/, '! ')}[${inert(label)}](${target})`;
      plain = after;
    } else {
      plain += label + after;
    }
  }
  return kept + inert(plain);
}

/** 'order' or 'promise', if a sentence tells the user to trade or says where the price will go. */
export function faultIn(sentence) {
  const { fine, order, promise } = classify(
    trained().sentences,
    sentenceVector(plainText(sentence)),
  );
  if (fine >= PASSES_FROM) return undefined;
  return order > promise ? 'order' : 'promise';
}

/**
 * Passes a model's text on one checked sentence at a time. `add(text)` gives the sentences that
 * the text completes, and `end()` the last one. `stories()` are those that it may link to.
 */
export function createOutputCheck(stories) {
  const declined = new Set();
  let pending = '';

  function checked(written) {
    const sentence = keepOwnLinks(written, stories());
    const fault = faultIn(sentence);
    if (!fault) return sentence;
    if (declined.has(fault)) return '';
    declined.add(fault);
    return INSTEAD[fault] + sentence.slice(sentence.trimEnd().length);
  }

  function add(text) {
    pending += text;
    const whole = [];
    let start = 0;
    for (const { 0: gap, index } of pending.matchAll(BOUNDARY)) {
      if (OPEN_LINK.test(pending.slice(start, index))) continue;
      whole.push(pending.slice(start, index + gap.length));
      start = index + gap.length;
    }
    pending = pending.slice(start);
    return whole.map(checked);
  }

  return { add, end: () => [checked(pending)] };
}
