import { SCREENS } from '@satlight/core/schemas/assistant';

import { findLessonOutline } from '../../courses/catalog.js';
import { LINK } from '../prose.js';
import { findTopic } from '../topics.js';

const LINK_OR_IMAGE = new RegExp(`(!?)${LINK.source}`, 'g');
const HTML_TAG = /<\/?[a-z][^<>]*>/gi;
const BARE_ADDRESS = /\b(?:[a-z][a-z\d+.-]*:\/\/|www\.)\S*[^\s.,;:!?)]/gi;
const LINK_OPENING = /!\[|<(?=[a-z/!?])|\]\(([^()]*\))?|\](?=:)/gi;

function isOurs(target, stories) {
  const [, scheme, id] = target.match(/^(topic|lesson|screen|story):([\w/-]+)$/) ?? [];
  if (scheme === 'topic') return Boolean(findTopic(id));
  if (scheme === 'lesson') return Boolean(findLessonOutline(...id.split('/')));
  if (scheme === 'screen') return SCREENS.includes(id);
  return scheme === 'story' && stories.some((story) => story.id === id);
}

/** Leaves a model's text with no image or HTML, and no link but to the app and the given stories. */
export function keepOwnLinks(text, stories) {
  const tidied = text
    .replace(LINK_OR_IMAGE, (link, isImage, label, target) => {
      if (isImage) return '';
      return isOurs(target, stories) ? link : label;
    })
    .replace(HTML_TAG, '')
    .replace(BARE_ADDRESS, '(link removed)');

  // Markdown has more ways to write a link than are tidied above, so what is left of one is broken.
  return tidied.replace(LINK_OPENING, (opening, rest) =>
    rest && isOurs(rest.slice(0, -1), stories)
      ? opening
      : `${opening[0]} ${keepOwnLinks(opening.slice(1), stories)}`,
  );
}
