// Loads the server in the current folder, and reads what it can serve with no Firestore.
import express from 'express';
import assert from 'node:assert/strict';
import { pathToFileURL } from 'node:url';

import { serve } from '../setup/ports.js';

const { api } = await import(pathToFileURL('index.js'));
const { url, stop } = await serve(express().use((req, res) => api(req, res)));

for (const path of ['courses', 'glossary', 'holders', 'events', 'account/options']) {
  const response = await fetch(`${url}/${path}`);
  assert.equal(response.status, 200, `${path} answered ${await response.text()}`);
}
await stop();
