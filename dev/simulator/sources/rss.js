import { utcDate } from '@satlight/core/time';
import escapeHtml from 'escape-html';
import { Router } from 'express';

import { storyPath } from '../news/storyPages.js';

// The date makes a story that comes round again a new one to the server, which goes by links.
const toItem = (origin, story) => `<item>
  <title>${escapeHtml(story.title)}</title>
  <link>${origin}${storyPath(story)}?on=${utcDate(story.publishedAt)}&amp;utm_source=rss</link>
  <guid isPermaLink="false">${story.id}</guid>
  <pubDate>${new Date(story.publishedAt).toUTCString()}</pubDate>
  <category>Bitcoin</category>
  <category>${escapeHtml(story.section)}</category>
</item>`;

/** The feed at a real publisher's `path`, filled with the stories of an invented outlet. */
export const rss = (path, outlet) => (_market, newsroom) =>
  Router().get(path, (req, res) => {
    const origin = newsroom.originFor(req);
    res.type('application/rss+xml').send(`<?xml version="1.0" encoding="UTF-8"?>
<rss version="2.0">
<channel>
<title>${escapeHtml(outlet)}</title>
<link>${origin}</link>
<description>Invented stories for the Satlight demo.</description>
${newsroom
  .storiesOf(outlet)
  .map((story) => toItem(origin, story))
  .join('\n')}
</channel>
</rss>`);
  });
