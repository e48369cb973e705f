import { SCREENS } from '@satlight/core/schemas/assistant';

import { findLessonOutline } from '../../courses/catalog.js';
import { LINK } from '../../content/prose.js';
import { findTopic } from '../../content/topics.js';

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

const withoutImages = (text) => text.replace(IMAGE, '').replace(HTML_TAG, '');

/** Markdown has many ways to write a link, so whatever could still begin one is escaped. */
const inert = (text) => text.replace(BARE_ADDRESS, '(link removed)').replace(LINK_MARK, '\\$&');

/** Leaves a model's text with no image or HTML, and no link but to the app and the given stories. */
export function keepOwnLinks(text, stories) {
  const pieces = withoutImages(text).split(LINK);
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
