import escapeHtml from 'escape-html';
import { Router } from 'express';

export const storyPath = ({ id }) => `/stories/${id}`;

const toPage = ({ title, outlet, section, publishedAt }) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<link rel="icon" href="data:,">
<title>${escapeHtml(title)}</title>
<style>
  body { max-width: 38rem; margin: 2rem auto; padding: 0 1.25rem; font: 1.1rem/1.6 Georgia, serif }
  header { border-bottom: 2px solid; font-weight: bold; letter-spacing: 0.05em }
  h1 { line-height: 1.2 }
</style>
<header>${escapeHtml(outlet)}</header>
<main>
  <h1>${escapeHtml(title)}</h1>
  <p><small>${escapeHtml(section)} · ${new Date(publishedAt).toUTCString()}</small></p>
  <p>This story and its outlet were invented for the Satlight demo. None of it happened.</p>
  <p>On live feeds, a headline opens the publisher's own article here.</p>
</main>
</html>`;

export const storyPages = (newsroom) =>
  Router().get(storyPath({ id: ':id' }), ({ params }, res, next) => {
    const story = newsroom.findStory(params.id);
    return story ? res.send(toPage(story)) : next();
  });
